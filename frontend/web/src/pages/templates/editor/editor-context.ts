import type { TemplateContent } from '@siltline/domain/schemas';
import type { EditorForm, OutlineError } from '@siltline/domain/templates';
import { createContext } from 'react';
import { useRequiredContext } from '../../../components/ui/use-required-context';

export interface Editor {
  content: TemplateContent;
  errors: readonly OutlineError[];
  setContent: (content: TemplateContent) => void;
  openForm: (form: EditorForm) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}
