import { useState } from 'react';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ContactFields } from './ContactFields';
import type { FieldProps } from './FieldFrame';
import { RecordFormDialog } from './FormDialog';
import { RecordField } from './RecordField';

/** Chooses a contact, or creates one without leaving the form. */
export function ContactField(props: FieldProps): ReactElement {
  const { setValue } = useFormContext();
  const [newContactName, setNewContactName] = useState<string | null>(null);

  function selectContact({ id }: { id: string }): void {
    setValue(props.name, id, { shouldDirty: true, shouldValidate: true });
    setNewContactName(null);
  }

  return (
    <>
      <RecordField {...props} resource="contacts" onCreate={setNewContactName} />
      {newContactName !== null && (
        <RecordFormDialog
          resource="contacts"
          initialValues={{ name: newContactName }}
          onSaved={selectContact}
          onClose={() => setNewContactName(null)}
        >
          <ContactFields onSelectDuplicate={selectContact} />
        </RecordFormDialog>
      )}
    </>
  );
}
