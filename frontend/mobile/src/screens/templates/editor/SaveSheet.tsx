import type { Template } from '@siltline/domain/schemas';
import {
  NEW_VERSION_MESSAGE,
  TEMPLATE_FIELDS,
  compareTemplates,
  createSaveValues,
  findStaleDraftWarning,
  saveFormSchema,
} from '@siltline/domain/templates';
import type { SaveFormValues, TemplateDraft } from '@siltline/domain/templates';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  FormScreen,
  ModalSheet,
  Notice,
  TextField,
  useSchemaForm,
} from '../../../components';
import { useAccount, useRecords, useUnsyncedItems } from '../../../sync';
import { ChangeList } from '../history/ChangeList';

interface SaveSheetProps {
  template: Template | null;
  draft: TemplateDraft;
  onSaved: (templateId: string) => void;
  onClose: () => void;
}

export function SaveSheet({ template, draft, onSaved, onClose }: SaveSheetProps): ReactElement {
  const { createRecord, updateRecord } = useAccount();
  const bmpTypes = useRecords('bmp-types');
  // Edits that wait in the queue together become one version, so they share one note.
  const queuedItem = useUnsyncedItems().find(({ id }) => id === template?.id);
  const versionNote = [queuedItem?.changes.versionNote, draft.note].filter(Boolean).join(' ');
  const form = useSchemaForm(saveFormSchema, { name: draft.content.name, versionNote });
  const [staleWarning] = useState(() => findStaleDraftWarning(draft, template));

  async function saveVersion(values: SaveFormValues): Promise<void> {
    const { changes, baseValues } = createSaveValues(draft, values);
    const { id } = template
      ? await updateRecord('templates', template.id, changes, { baseValues })
      : await createRecord('templates', changes);
    onClose();
    onSaved(id);
  }

  return (
    <ModalSheet
      title={template ? 'Save a new version' : 'Save the checklist'}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormScreen
        form={form}
        submitLabel={template ? 'Save version' : 'Save checklist'}
        onSubmit={saveVersion}
      >
        {staleWarning !== null && <Notice tone="warning" message={staleWarning} />}
        <Card>
          {template ? (
            <AppText color="secondary">{NEW_VERSION_MESSAGE}</AppText>
          ) : (
            <TextField {...TEMPLATE_FIELDS.name} />
          )}
          <TextField {...TEMPLATE_FIELDS.versionNote} multiline />
        </Card>
        {template && <ChangeList changes={compareTemplates(draft.base, draft.content, bmpTypes)} />}
      </FormScreen>
    </ModalSheet>
  );
}
