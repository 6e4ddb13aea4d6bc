import type { Template } from '@siltline/domain/schemas';
import {
  NEW_VERSION_MESSAGE,
  TEMPLATE_FIELDS,
  compareTemplates,
  createSaveValues,
  findStaleDraftWarning,
  saveFormSchema,
  summarizeChanges,
} from '@siltline/domain/templates';
import type { SaveFormValues, TemplateDraft } from '@siltline/domain/templates';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { v4 as generateId } from 'uuid';
import {
  FormDialog,
  Notice,
  TextAreaField,
  TextField,
  useApiClient,
  useInvalidateQueries,
  useRecordMutations,
  useSchemaForm,
  useToast,
} from '../../../components';
import { useBmpTypes } from '../BmpTypesProvider';
import { ChangeList } from '../history/ChangeList';

interface SaveDialogProps {
  template: Template | null;
  draft: TemplateDraft;
  onSaved: (templateId: string) => void;
  onClose: () => void;
}

export function SaveDialog({ template, draft, onSaved, onClose }: SaveDialogProps): ReactElement {
  const apiClient = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  const { createRecord } = useRecordMutations('templates');
  const showToast = useToast();
  const changes = compareTemplates(draft.base, draft.content, useBmpTypes());
  const [staleWarning] = useState(() => findStaleDraftWarning(draft, template));

  async function saveTemplate(formValues: SaveFormValues): Promise<Template> {
    const values = createSaveValues(draft, formValues);
    if (!template) return createRecord(values.changes);
    // `updateRecord` would send only the changed fields.
    const { record } = await apiClient.sendMutation({
      ...values,
      mutationId: generateId(),
      resource: 'templates',
      operation: 'update',
      id: template.id,
    });
    await invalidateQueries();
    return record;
  }

  const form = useSchemaForm(saveFormSchema, {
    defaultValues: { name: draft.content.name, versionNote: draft.note },
    async onSubmit(formValues) {
      const { id, version } = await saveTemplate(formValues);
      showToast(`Saved as version ${version}`);
      onClose();
      onSaved(id);
    },
  });

  return (
    <FormDialog
      form={form}
      title={template ? 'Save a new version' : 'Save the checklist'}
      submitLabel={template ? 'Save version' : 'Save checklist'}
      onClose={onClose}
    >
      {staleWarning && <Notice tone="warning">{staleWarning}</Notice>}
      {template ? (
        <p className="text-secondary">{NEW_VERSION_MESSAGE}</p>
      ) : (
        <TextField {...TEMPLATE_FIELDS.name} />
      )}
      <TextAreaField {...TEMPLATE_FIELDS.versionNote} rows={2} />
      {template && (
        <div>
          <h3 className="mb-2 font-semibold">{summarizeChanges(changes)}</h3>
          <ChangeList changes={changes} />
        </div>
      )}
    </FormDialog>
  );
}
