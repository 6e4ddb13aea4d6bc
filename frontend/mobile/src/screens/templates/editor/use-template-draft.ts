import { useIsFocused } from '@react-navigation/native';
import type { Template } from '@siltline/domain/schemas';
import {
  createEditorState,
  getDraftName,
  getFormDraftName,
  hasUnsavedWork,
  reduceEditorState,
} from '@siltline/domain/templates';
import type { EditorAction, EditorState } from '@siltline/domain/templates';
import { useEffect, useReducer } from 'react';
import type { Dispatch } from 'react';
import { showErrorToast, useDiscardGuard } from '../../../components';
import { useAccount } from '../../../sync';

interface TemplateDraftState extends EditorState {
  dispatch: Dispatch<EditorAction>;
  /** Call it after a save, before navigating. */
  releaseDraft: () => void;
}

/** The editor's state. It is on disk from the first change until it is saved or discarded. */
export function useTemplateDraft(template: Template | null): TemplateDraftState {
  const { getDraft, saveDraft, deleteDraft } = useAccount();
  const draftName = getDraftName(template?.id);
  const formName = getFormDraftName(template?.id);
  const [state, dispatch] = useReducer(reduceEditorState, null, () =>
    createEditorState(template, getDraft(draftName), getDraft(formName)),
  );
  const { draft, form } = state;
  const isUnsaved = hasUnsavedWork(state);

  useEffect(() => {
    (isUnsaved ? saveDraft(draftName, draft) : deleteDraft(draftName)).catch(showErrorToast);
  }, [draft, draftName, isUnsaved, saveDraft, deleteDraft]);

  useEffect(() => {
    if (!form) deleteDraft(formName).catch(showErrorToast);
  }, [form, formName, deleteDraft]);

  function discardDraft(): void {
    deleteDraft(draftName).catch(showErrorToast);
  }

  const disableGuard = useDiscardGuard(isUnsaved, discardDraft);
  return {
    ...state,
    dispatch,
    releaseDraft() {
      disableGuard();
      discardDraft();
    },
  };
}

/** Without `templateId`, whether there is a draft of a new checklist. */
export function useHasDraft(templateId?: string): boolean {
  // Drafts are not in the store, so they are read again when the editor above this screen closes.
  useIsFocused();
  return useAccount().getDraft(getDraftName(templateId)) !== null;
}
