import { createFormSchema } from '@siltline/domain/templates';
import type { EditorForm } from '@siltline/domain/templates';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { v4 as generateKey } from 'uuid';
import { FormDialog, useSchemaForm } from '../../../components';
import { useEditor } from '../editor/editor-context';
import { useStoredForm } from '../stored-drafts';
import { ItemFields } from './ItemFields';
import { DetailsFields, PasteFields, SectionFields } from './OutlineFields';

const FIELDS_BY_KIND = {
  details: DetailsFields,
  section: SectionFields,
  item: ItemFields,
  paste: PasteFields,
};

interface EditorFormDialogProps {
  editorForm: EditorForm;
  templateId: string | undefined;
  onClose: () => void;
}

export function EditorFormDialog({
  editorForm,
  templateId,
  onClose,
}: EditorFormDialogProps): ReactElement {
  const { kind, title, initialValues, restoredValues } = editorForm;
  const { content, updateContent } = useEditor();
  const storedForm = useStoredForm(templateId);
  const form = useSchemaForm(createFormSchema(kind, content, generateKey), {
    defaultValues: restoredValues ?? initialValues,
    onSubmit: async (editedContent) => updateContent(() => editedContent),
  });
  const isDraftRestored = restoredValues !== undefined;
  const Fields = FIELDS_BY_KIND[kind];

  useEffect(
    () =>
      form.methods.subscribe({
        formState: { values: true },
        callback: ({ values }) => storedForm.writeDraft({ ...editorForm, restoredValues: values }),
      }),
    [form.methods, editorForm, storedForm],
  );

  return (
    <FormDialog
      form={{ ...form, isDraftRestored, isDirty: form.isDirty || isDraftRestored }}
      title={title}
      size={kind === 'item' ? 'large' : 'medium'}
      submitLabel="Apply"
      onClose={onClose}
    >
      <Fields />
    </FormDialog>
  );
}
