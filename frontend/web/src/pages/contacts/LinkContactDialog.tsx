import { createIdSchema, projectIdSchema } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  ContactField,
  FormDialog,
  RecordField,
  useApiClient,
  useRecordMutations,
  useSchemaForm,
} from '../../components';

const linkSchema = z.object({
  contactId: createIdSchema('Choose a contact.'),
  projectId: projectIdSchema,
});

interface LinkContactDialogProps {
  contactId?: string;
  projectId?: string;
  onClose: () => void;
}

/** Asks for whichever of `contactId` and `projectId` is not given. */
export function LinkContactDialog({
  contactId = '',
  projectId = '',
  onClose,
}: LinkContactDialogProps): ReactElement {
  const apiClient = useApiClient();
  const { updateRecord } = useRecordMutations('contacts');
  const form = useSchemaForm(linkSchema, {
    defaultValues: { contactId, projectId },
    async onSubmit(link) {
      const contact = await apiClient.getRecord('contacts', link.contactId);
      await updateRecord(contact, { projectIds: [...contact.projectIds, link.projectId] });
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={contactId ? 'Link to a project' : 'Link a contact'}
      size="small"
      submitLabel="Link"
      onClose={onClose}
    >
      {contactId ? (
        <RecordField name="projectId" label="Project" resource="projects" />
      ) : (
        <ContactField name="contactId" label="Contact" />
      )}
    </FormDialog>
  );
}
