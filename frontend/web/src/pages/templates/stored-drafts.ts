import {
  REPLACE_DRAFT_CONFIRMATION,
  getDraftName,
  getFormDraftName,
} from '@siltline/domain/templates';
import type { EditorForm, TemplateDraft } from '@siltline/domain/templates';
import { useNavigate } from 'react-router';
import { useConfirm, useDraftStorage } from '../../components';
import type { DraftStorage } from '../../components';

export const NEW_TEMPLATE_PATH = '/templates/new';

/** A checklist can take days to write, so its draft outlasts the browser tab. */
export function useStoredDraft(templateId?: string): DraftStorage<TemplateDraft> {
  return useDraftStorage(getDraftName(templateId), localStorage);
}

export function useStoredForm(templateId?: string): DraftStorage<EditorForm> {
  return useDraftStorage(getFormDraftName(templateId), localStorage);
}

/** Returns a function that opens the editor on `draft` as a new checklist. */
export function useStartDraft(): (draft: TemplateDraft) => Promise<void> {
  const storedDraft = useStoredDraft();
  const storedForm = useStoredForm();
  const navigate = useNavigate();
  const confirm = useConfirm();
  return async (draft) => {
    if (storedDraft.readDraft() && !(await confirm(REPLACE_DRAFT_CONFIRMATION))) return;
    storedForm.clearDraft();
    storedDraft.writeDraft(draft);
    await navigate(NEW_TEMPLATE_PATH);
  };
}
