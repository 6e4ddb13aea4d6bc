import {
  REPLACE_DRAFT_CONFIRMATION,
  getDraftName,
  getFormDraftName,
} from '@siltline/domain/templates';
import type { TemplateDraft } from '@siltline/domain/templates';
import { showErrorToast, useConfirm } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useAccount } from '../../sync';

/** Returns a function that opens the editor on `draft` as a new checklist. */
export function useStartDraft(): (draft: TemplateDraft) => void {
  const { getDraft, saveDraft, deleteDraft } = useAccount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  async function startDraft(draft: TemplateDraft): Promise<void> {
    if (getDraft(getDraftName()) && !(await confirm(REPLACE_DRAFT_CONFIRMATION))) return;
    await deleteDraft(getFormDraftName());
    await saveDraft(getDraftName(), draft);
    navigation.navigate('TemplateEditor', {});
  }

  return (draft) => void startDraft(draft).catch(showErrorToast);
}
