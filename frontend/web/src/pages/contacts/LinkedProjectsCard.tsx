import type { ListResponse } from '@siltline/domain/api';
import type { Contact, Project } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoLinkOutline } from 'react-icons/io5';
import {
  Card,
  DataTable,
  DialogButton,
  DownloadButton,
  EmptyState,
  QueryState,
  createLazyComponent,
  createStatusColumn,
  getRecordPath,
  useApiQuery,
} from '../../components';
import type { Column } from '../../components';
import { ContactLinkCell } from './ContactLinkCell';

const LinkContactDialog = createLazyComponent(
  () => import('./LinkContactDialog'),
  'LinkContactDialog',
);

export function LinkedProjectsCard({ contact }: { contact: Contact }): ReactElement {
  const projects = useApiQuery<ListResponse<'projects'>>(`/contacts/${contact.id}/projects`);
  const columns: Column<Project>[] = [
    { key: 'name', header: 'Project' },
    { key: 'permitNo', header: 'Permit' },
    createStatusColumn(),
    {
      key: 'link',
      header: 'Link',
      isSortable: false,
      isNumeric: true,
      render: (project) => <ContactLinkCell contact={contact} project={project} />,
    },
  ];
  return (
    <Card
      isFlush
      title="Linked projects"
      actions={
        <>
          <DownloadButton
            path={`/contacts/${contact.id}/projects/csv`}
            fileName="projects.csv"
            size="small"
          >
            Export CSV
          </DownloadButton>
          <DialogButton label="Link to a project" icon={IoLinkOutline} size="small">
            {(closeDialog) => <LinkContactDialog contactId={contact.id} onClose={closeDialog} />}
          </DialogButton>
        </>
      }
    >
      <QueryState query={projects}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={IoLinkOutline}
              title="No linked projects"
              description="Link this contact so that staff find them from a project."
            />
          ) : (
            <DataTable
              label="linked projects"
              columns={columns}
              rows={items}
              getRowPath={({ id }) => getRecordPath('projects', id)}
            />
          )
        }
      </QueryState>
    </Card>
  );
}
