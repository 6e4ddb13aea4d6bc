import { formatQuantity } from '@siltline/domain/loads';
import { PROJECT_STATUSES } from '@siltline/domain/schemas';
import type { Project } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoFolderOpenOutline } from 'react-icons/io5';
import {
  PageHeader,
  RecordFormButton,
  RecordTable,
  createDateColumn,
  createLazyComponent,
  createReferenceColumn,
  createStatusColumn,
  useSession,
} from '../../components';
import type { Column } from '../../components';

const ProjectFields = createLazyComponent(() => import('./ProjectFields'), 'ProjectFields');

const COLUMNS: Column<Project>[] = [
  { key: 'name', header: 'Project' },
  { key: 'permitNo', header: 'Permit', className: 'min-w-28 max-w-40' },
  createStatusColumn(),
  createReferenceColumn('assignedInspectorId', 'Inspector'),
  createDateColumn('lastInspectedDate', 'Last inspected'),
  {
    key: 'disturbedAcres',
    header: 'Acres',
    isNumeric: true,
    render: (project) => formatQuantity(project.disturbedAcres),
  },
];

function NewProjectButton({ label }: { label?: string }): ReactElement {
  return (
    <RecordFormButton resource="projects" label={label} variant="primary" opensSavedRecord>
      <ProjectFields />
    </RecordFormButton>
  );
}

export function ProjectsPage(): ReactElement {
  const { user } = useSession();
  const inspectorOptions = [
    { value: user.id, label: 'Assigned to me' },
    { value: 'null', label: 'Unassigned' },
  ];
  return (
    <>
      <PageHeader
        title="Projects"
        description="Every site, from plan submittal to closeout."
        actions={<NewProjectButton />}
      />
      <RecordTable
        resource="projects"
        label="projects"
        columns={COLUMNS}
        defaultSort="name"
        filters={[
          { field: 'status', label: 'Status', options: createEnumOptions(PROJECT_STATUSES) },
          { field: 'assignedInspectorId', label: 'Inspector', options: inspectorOptions },
        ]}
        emptyState={{
          icon: IoFolderOpenOutline,
          title: 'No projects yet',
          description: 'A project holds the plans, fees, BMPs and inspections of one site.',
          action: <NewProjectButton label="Create a project" />,
        }}
      />
    </>
  );
}
