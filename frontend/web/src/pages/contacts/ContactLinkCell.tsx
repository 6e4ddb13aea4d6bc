import type { Contact, Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Badge, Button, useAction, useRecordMutations } from '../../components';

/** Says how `contact` is linked to `project`, and removes a direct link. */
export function ContactLinkCell({
  contact,
  project,
}: {
  contact: Contact;
  project: Project;
}): ReactElement {
  const { updateRecord } = useRecordMutations('contacts');
  const unlink = useAction(
    () =>
      updateRecord(contact, { projectIds: contact.projectIds.filter((id) => id !== project.id) }),
    'Contact unlinked.',
  );
  const isOwner = contact.id === project.ownerContactId;
  const isDirectLink = contact.projectIds.includes(project.id);
  if (!isOwner && !isDirectLink)
    return <span className="text-secondary">Through a BMP, work item or complaint</span>;
  return (
    <div className="flex items-center justify-end gap-2">
      {isOwner && <Badge tone="info">Project owner</Badge>}
      {isDirectLink && (
        <Button size="small" isLoading={unlink.isPending} onClick={() => unlink.mutate()}>
          Unlink
        </Button>
      )}
    </div>
  );
}
