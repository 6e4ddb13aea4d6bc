import type { TemplateContent } from '../schemas';
import { hasSameContent } from './comparison';
import { createEditDraft, createNewDraft } from './drafts';
import type { TemplateDraft } from './drafts';
import type { EditorForm } from './forms';

const MAX_UNDO_COUNT = 100;

export interface EditorState {
  draft: TemplateDraft;
  /** The open form, whose values are not yet in `draft`. */
  form: EditorForm | null;
  /** Earlier content, most recent first. */
  undoStack: TemplateContent[];
}

export type EditorAction =
  | { type: 'edit'; content: TemplateContent }
  | { type: 'undo' }
  | { type: 'openForm'; form: EditorForm }
  | { type: 'closeForm' };

export function createEditorState(
  template: TemplateContent | null,
  storedDraft: TemplateDraft | null,
  storedForm: EditorForm | null,
): EditorState {
  if (storedDraft) return { draft: storedDraft, form: storedForm, undoStack: [] };
  return {
    draft: template ? createEditDraft(template) : createNewDraft(),
    form: null,
    undoStack: [],
  };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { draft, undoStack } = state;
  switch (action.type) {
    case 'edit':
      if (action.content === draft.content) return state;
      return {
        draft: { ...draft, content: action.content },
        form: null,
        undoStack: [draft.content, ...undoStack].slice(0, MAX_UNDO_COUNT),
      };
    case 'undo': {
      const [content = draft.content, ...earlierContents] = undoStack;
      return { ...state, draft: { ...draft, content }, undoStack: earlierContents };
    }
    case 'openForm':
      return { ...state, form: action.form };
    case 'closeForm':
      return { ...state, form: null };
  }
}

export function hasUnsavedWork({ draft, form }: EditorState): boolean {
  return form !== null || !hasSameContent(draft.base, draft.content);
}
