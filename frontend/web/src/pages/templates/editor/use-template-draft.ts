import type { Template } from '@siltline/domain/schemas';
import { createEditorState, hasUnsavedWork, reduceEditorState } from '@siltline/domain/templates';
import type { EditorAction, EditorState } from '@siltline/domain/templates';
import { useEffect, useReducer } from 'react';
import type { Dispatch } from 'react';
import { useUnsavedChangesGuard } from '../../../components';
import { useStoredDraft, useStoredForm } from '../stored-drafts';
import type { ContentEdit } from './editor-context';

type DraftAction = EditorAction | { type: 'update'; applyEdit: ContentEdit };

interface TemplateDraftState extends EditorState {
  dispatch: Dispatch<DraftAction>;
  /** Call it after a save, before navigating. */
  releaseDraft: () => void;
}

function reduceDraftState(state: EditorState, action: DraftAction): EditorState {
  if (action.type !== 'update') return reduceEditorState(state, action);
  return reduceEditorState(state, { type: 'edit', content: action.applyEdit(state.draft.content) });
}

/** The editor's state. It is stored from the first change until it is saved or discarded. */
export function useTemplateDraft(template: Template | null): TemplateDraftState {
  const storedDraft = useStoredDraft(template?.id);
  const storedForm = useStoredForm(template?.id);
  const [state, dispatch] = useReducer(reduceDraftState, null, () =>
    createEditorState(template, storedDraft.readDraft(), storedForm.readDraft()),
  );
  const { draft, form } = state;
  const isUnsaved = hasUnsavedWork(state);
  const releaseGuard = useUnsavedChangesGuard(isUnsaved, storedDraft.clearDraft);

  useEffect(() => {
    if (isUnsaved) storedDraft.writeDraft(draft);
    else storedDraft.clearDraft();
    if (!form) storedForm.clearDraft();
  }, [draft, form, isUnsaved, storedDraft, storedForm]);

  return {
    ...state,
    dispatch,
    releaseDraft() {
      releaseGuard();
      storedDraft.clearDraft();
    },
  };
}
