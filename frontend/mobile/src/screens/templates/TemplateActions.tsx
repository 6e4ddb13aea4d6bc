import type { Template } from '@siltline/domain/schemas';
import {
  RETIRE_CONFIRMATION,
  createCopyDraft,
  createTemplateFile,
} from '@siltline/domain/templates';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ModalSheet, showErrorToast, showToast, useConfirm } from '../../components';
import { useDependencies } from '../../dependencies';
import { useAccount, useRecords } from '../../sync';
import { TemplatePreview } from './TemplatePreview';
import { Toolbar, ToolbarButton } from './Toolbar';
import { useStartDraft } from './use-start-draft';

export function TemplateActions({ template }: { template: Template }): ReactElement {
  const { sharing } = useDependencies();
  const { updateRecord } = useAccount();
  const bmpTypes = useRecords('bmp-types');
  const confirm = useConfirm();
  const startDraft = useStartDraft();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { active } = template;

  function exportFile(): void {
    sharing
      .shareContent({ ...createTemplateFile(template, bmpTypes), contentType: 'application/json' })
      .catch(showErrorToast);
  }

  async function toggleActive(): Promise<void> {
    if (active && !(await confirm(RETIRE_CONFIRMATION))) return;
    await updateRecord('templates', template.id, { active: !active });
    showToast(active ? 'Checklist retired' : 'Checklist reactivated');
  }

  return (
    <>
      <Toolbar>
        <ToolbarButton label="Preview" icon="eye-outline" onPress={() => setIsPreviewOpen(true)} />
        <ToolbarButton
          label="Duplicate"
          icon="copy-outline"
          onPress={() => startDraft(createCopyDraft(template))}
        />
        <ToolbarButton label="Export" icon="share-outline" onPress={exportFile} />
        <ToolbarButton
          label={active ? 'Retire' : 'Reactivate'}
          icon={active ? 'archive-outline' : 'refresh-outline'}
          onPress={() => toggleActive().catch(showErrorToast)}
        />
      </Toolbar>
      {isPreviewOpen && (
        <ModalSheet title={template.name} onClose={() => setIsPreviewOpen(false)}>
          <TemplatePreview content={template} />
        </ModalSheet>
      )}
    </>
  );
}
