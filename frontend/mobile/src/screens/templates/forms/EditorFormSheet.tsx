import type { TemplateContent } from '@siltline/domain/schemas';
import { createFormSchema } from '@siltline/domain/templates';
import type { EditorAction, EditorForm } from '@siltline/domain/templates';
import { useEffect } from 'react';
import type { Dispatch, ReactElement } from 'react';
import { FormScreen, ModalSheet, showErrorToast, useSchemaForm } from '../../../components';
import { useAccount } from '../../../sync';
import { ItemFields } from './ItemFields';
import { DetailsFields, PasteFields, SectionFields } from './OutlineFields';

const FIELDS_BY_KIND = {
  details: DetailsFields,
  section: SectionFields,
  item: ItemFields,
  paste: PasteFields,
};

interface EditorFormSheetProps {
  editorForm: EditorForm;
  content: TemplateContent;
  /** Where the typed values are stored, so that they survive a restart. */
  draftName: string;
  dispatch: Dispatch<EditorAction>;
}

export function EditorFormSheet({
  editorForm,
  content,
  draftName,
  dispatch,
}: EditorFormSheetProps): ReactElement {
  const { kind, title, initialValues, restoredValues } = editorForm;
  const { generateId, saveDraft } = useAccount();
  const form = useSchemaForm(
    createFormSchema(kind, content, generateId),
    restoredValues ?? initialValues,
  );
  const Fields = FIELDS_BY_KIND[kind];

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          saveDraft(draftName, { ...editorForm, restoredValues: values }).catch(showErrorToast),
      }),
    [form, editorForm, draftName, saveDraft],
  );

  return (
    <ModalSheet
      title={title}
      hasUnsavedInput={form.formState.isDirty || Boolean(restoredValues)}
      onClose={() => dispatch({ type: 'closeForm' })}
    >
      <FormScreen
        form={form}
        submitLabel="Apply"
        onSubmit={async (editedContent) => dispatch({ type: 'edit', content: editedContent })}
      >
        <Fields content={content} />
      </FormScreen>
    </ModalSheet>
  );
}
