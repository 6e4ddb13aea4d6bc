import type { TemplateContent } from '@siltline/domain/schemas';
import type { EditorForm, OutlineError } from '@siltline/domain/templates';
import { createContext } from 'react';
import { useRequiredContext } from '../../../components/ui/use-required-context';

export type ContentEdit = (content: TemplateContent) => TemplateContent;

/** These keep their identity through edits, so that an unchanged row is not rendered again. */
export interface EditorActions {
  updateContent: (applyEdit: ContentEdit) => void;
  openForm: (form: EditorForm) => void;
}

export interface Editor extends EditorActions {
  content: TemplateContent;
  errors: readonly OutlineError[];
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}
