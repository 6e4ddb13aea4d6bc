import type { Contact } from '@siltline/domain/schemas';
import { showErrorToast, useConfirm } from '../../components';
import { useAccount } from '../../sync';

type LinkOperation = (contact: Contact, projectId: string) => Promise<void>;

export function useProjectLink(): { linkContact: LinkOperation; unlinkContact: LinkOperation } {
  const account = useAccount();
  const confirm = useConfirm();

  async function saveProjectIds(contact: Contact, projectIds: string[]): Promise<void> {
    const baseValues = { projectIds: contact.projectIds };
    await account
      .updateRecord('contacts', contact.id, { projectIds }, { baseValues })
      .catch(showErrorToast);
  }

  return {
    linkContact: (contact, projectId) =>
      saveProjectIds(contact, [...contact.projectIds, projectId]),

    async unlinkContact(contact, projectId) {
      const isConfirmed = await confirm({
        title: 'Unlink from this project?',
        message: `${contact.name} stays in Contacts.`,
        confirmLabel: 'Unlink',
      });
      if (isConfirmed)
        await saveProjectIds(
          contact,
          contact.projectIds.filter((id) => id !== projectId),
        );
    },
  };
}
