import type { Template } from '@siltline/domain/schemas';
import {
  RETIRE_CONFIRMATION,
  createCopyDraft,
  createTemplateFile,
} from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import {
  IoArchiveOutline,
  IoCopyOutline,
  IoCreateOutline,
  IoDownloadOutline,
  IoRefreshOutline,
} from 'react-icons/io5';
import {
  Button,
  ButtonLink,
  saveFile,
  useAction,
  useConfirm,
  useRecordMutations,
} from '../../components';
import { useBmpTypes } from './BmpTypesProvider';
import { useStartDraft, useStoredDraft } from './stored-drafts';

export function TemplateActions({ template }: { template: Template }): ReactElement {
  const { active } = template;
  const { updateRecord } = useRecordMutations('templates');
  const bmpTypes = useBmpTypes();
  const confirm = useConfirm();
  const startDraft = useStartDraft();
  const hasDraft = useStoredDraft(template.id).readDraft() !== null;
  const toggleAction = useAction(() => updateRecord(template, { active: !active }));

  async function toggleActive(): Promise<void> {
    if (!active || (await confirm(RETIRE_CONFIRMATION))) toggleAction.mutate();
  }

  function exportFile(): void {
    const { content, fileName } = createTemplateFile(template, bmpTypes);
    saveFile(content, fileName);
  }

  return (
    <>
      <Button
        icon={active ? IoArchiveOutline : IoRefreshOutline}
        isLoading={toggleAction.isPending}
        onClick={toggleActive}
      >
        {active ? 'Retire' : 'Reactivate'}
      </Button>
      <Button icon={IoDownloadOutline} onClick={exportFile}>
        Export
      </Button>
      <Button icon={IoCopyOutline} onClick={() => startDraft(createCopyDraft(template))}>
        Duplicate
      </Button>
      <ButtonLink to="edit" variant="primary" icon={IoCreateOutline}>
        {hasDraft ? 'Continue editing' : 'Edit checklist'}
      </ButtonLink>
    </>
  );
}
