import {
  createResponseChange,
  getResponseField,
  resolveResponseChanges,
} from '@siltline/domain/checklists';
import type { Question, ResponseChange } from '@siltline/domain/checklists';
import { DomainError } from '@siltline/domain/errors';
import type { FieldErrors } from '@siltline/domain/errors';
import type { FieldValues } from '@siltline/domain/mutations';
import { listPhotoIds } from '@siltline/domain/resources';
import { getResponseKey } from '@siltline/domain/schemas';
import type { Inspection, InspectionValues } from '@siltline/domain/schemas';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { showErrorToast } from '../../../components';
import { getErrorMessage } from '../../../sync';
import type { Account } from '../../../sync';
import { createMutex } from '../../../sync/mutex';

/** Saves every tap and keystroke of one draft, in order. Each save builds on the one before it. */
export interface DraftEditor {
  /** Why an input is not saved, until its next save succeeds. */
  saveErrors: StoreApi<FieldErrors>;
  saveField(field: keyof InspectionValues, value: unknown): Promise<void>;
  saveResponses(changes: ResponseChange[]): Promise<void>;
  /** A `question` of `null` means the overview photos. */
  addPhoto(question: Question | null, photoId: string): Promise<void>;
  removePhoto(question: Question | null, photoId: string): Promise<void>;
  /** A photo is shrunk and stored for a while after the camera has closed. */
  trackCapture(capture: Promise<void>): void;
  /** Resolves to the draft once all earlier saves and captures have settled. */
  waitForSaves(): Promise<Inspection>;
}

export function createDraftEditor(account: Account, inspectionId: string): DraftEditor {
  const runExclusive = createMutex();
  const saveErrors = createStore<FieldErrors>(() => ({}));
  const errorsByInputKey = new Map<string, [field: string, message: string]>();
  const captures: Promise<void>[] = [];

  function getInspection(): Inspection {
    return account.repository.getRecord('inspections', inspectionId)!;
  }

  function saveChanges(getChanges: (inspection: Inspection) => FieldValues): Promise<Inspection> {
    return runExclusive(() =>
      account.updateRecord('inspections', inspectionId, getChanges(getInspection())),
    );
  }

  async function trackSave(save: Promise<unknown>, field: string, inputKey = field): Promise<void> {
    try {
      await save;
      errorsByInputKey.delete(inputKey);
    } catch (error) {
      errorsByInputKey.set(inputKey, [field, getErrorMessage(error)]);
      if (!(error instanceof DomainError)) showErrorToast(error);
    }
    saveErrors.setState(Object.fromEntries(errorsByInputKey.values()), true);
  }

  function savePhotoIds(
    question: Question | null,
    update: (ids: string[]) => string[],
  ): Promise<Inspection> {
    return saveChanges(({ responses, overviewPhotoIds }) => {
      if (!question) return { overviewPhotoIds: update(overviewPhotoIds) };
      const currentResponses = resolveResponseChanges(responses, [
        createResponseChange(question, {}),
      ]);
      return {
        responses: currentResponses.map((response) => ({
          ...response,
          photoIds: update(response.photoIds),
        })),
      };
    });
  }

  return {
    saveErrors,
    trackCapture: (capture) => void captures.push(capture),

    async waitForSaves() {
      await Promise.all(captures);
      return runExclusive(getInspection);
    },

    saveField(field, value) {
      const save = saveChanges(() => ({ [field]: value }));
      return trackSave(save, field);
    },

    async saveResponses(changes) {
      const [firstChange] = changes;
      if (!firstChange) return;
      const field = getResponseField(getResponseKey(firstChange));
      const save = saveChanges(({ responses }) => ({
        responses: resolveResponseChanges(responses, changes),
      }));
      await trackSave(save, field, 'note' in firstChange ? `${field}.note` : field);
    },

    async addPhoto(question, photoId) {
      await savePhotoIds(question, (ids) => [...ids, photoId]);
    },

    async removePhoto(question, photoId) {
      const { previousSubmissions } = await savePhotoIds(question, (ids) =>
        ids.filter((id) => id !== photoId),
      );
      // An earlier submission keeps its photos.
      if (previousSubmissions.flatMap(listPhotoIds).includes(photoId)) return;
      await account.deleteRecord('photo-records', photoId);
    },
  };
}
