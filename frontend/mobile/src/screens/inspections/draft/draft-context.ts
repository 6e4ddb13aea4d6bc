import {
  buildVisitGroups,
  findPreviousFindings,
  getSubjectBmpIds,
} from '@siltline/domain/checklists';
import type { Finding } from '@siltline/domain/checklists';
import { isCompletedInspection } from '@siltline/domain/schemas';
import type { InspectionResult, TemplateVersion } from '@siltline/domain/schemas';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { TextInputProps } from '../../../components';
import { useAccount, useAccountState, useRecordsBy } from '../../../sync';
import { createChecklistStore, useChecklistState } from '../checklist/checklist-store';
import type { ChecklistStore } from '../checklist/checklist-store';
import type { Visit } from '../use-visit';
import { createDraftEditor } from './draft-editor';
import type { DraftEditor } from './draft-editor';

/** Holds nothing that an answer changes, so that an answer renders none of its consumers again. */
export interface Draft {
  inspectionId: string;
  projectId: string;
  template: TemplateVersion;
  editor: DraftEditor;
  checklistStore: ChecklistStore;
  subjectBmpIds: readonly string[];
  previousFindings: ReadonlyMap<string, Finding>;
}

export const DraftContext = createContext<Draft | null>(null);

export function useDraftContextValue(visit: Visit, template: TemplateVersion): Draft {
  const { id: inspectionId, projectId, templateId, date, bmpIds } = visit;
  const account = useAccount();
  const [editor] = useState(() => createDraftEditor(account, inspectionId));
  const checklistStore = useMemo(
    () =>
      createChecklistStore({
        subscribe: account.store.subscribe,
        getContent: () => account.repository.getRecord('inspections', inspectionId),
        buildGroups: (inspection) => (inspection ? buildVisitGroups(template, inspection) : []),
      }),
    [account, inspectionId, template],
  );
  const versions = useRecordsBy('template-versions', 'templateId', templateId);
  const completedInspections = useAccountState(
    useShallow(() =>
      account.repository
        .findRecords('inspections', 'projectId', projectId)
        .filter(isCompletedInspection),
    ),
  );
  const subjectBmpIds = useAccountState(useShallow(() => getSubjectBmpIds(template, bmpIds)));
  return useMemo(() => {
    const previousFindings = findPreviousFindings(
      { templateId, date, subjectBmpIds },
      completedInspections,
      versions,
    );
    return {
      inspectionId,
      projectId,
      template,
      editor,
      checklistStore,
      subjectBmpIds,
      previousFindings,
    };
  }, [
    inspectionId,
    projectId,
    templateId,
    date,
    template,
    editor,
    checklistStore,
    subjectBmpIds,
    completedInspections,
    versions,
  ]);
}

export function useDraft(): Draft {
  const draft = useContext(DraftContext);
  if (!draft) throw new Error('useDraft requires a DraftContext provider.');
  return draft;
}

export function useSuggestedResult(): InspectionResult {
  return useChecklistState(useDraft().checklistStore, (state) => state.suggestedResult);
}

export function useSaveError(field: string): string | undefined {
  return useStore(useDraft().editor.saveErrors, (errors) => errors[field]);
}

/** Binds a text input to `field`. The input keeps the text as typed, which the save trims or parses. */
export function useDraftText(
  field: 'weather' | 'rainfallInches' | 'attendees' | 'notes',
  savedValue: string | number | null,
): Pick<TextInputProps, 'value' | 'error' | 'onChange'> {
  const { editor } = useDraft();
  const [text, setText] = useState(String(savedValue ?? ''));
  const onChange = useCallback(
    (newText: string) => {
      setText(newText);
      void editor.saveField(field, newText);
    },
    [editor, field],
  );
  return { value: text, error: useSaveError(field), onChange };
}
