import { OFFICE_STAFF } from '@siltline/domain/resources';
import type { Project } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import {
  ConfirmActionDialog,
  DeleteRecordButton,
  DialogButton,
  RecordFormButton,
  createLazyComponent,
  useRecordMutations,
  useSession,
} from '../../components';

const ProjectFields = createLazyComponent(() => import('./ProjectFields'), 'ProjectFields');

export function ProjectActions({ project }: { project: Project }): ReactNode {
  const { updateRecord } = useRecordMutations('projects');
  if (!OFFICE_STAFF.includes(useSession().user.role)) return null;
  return (
    <>
      <DeleteRecordButton resource="projects" record={project} redirectPath="/projects" />
      {project.status !== 'closed' && (
        <DialogButton label="Close project" icon={IoCheckmarkDoneOutline}>
          {(closeDialog) => (
            <ConfirmActionDialog
              title="Close this project?"
              confirmLabel="Close project"
              onConfirm={() => updateRecord(project, { status: 'closed' })}
              onClose={closeDialog}
            >
              Its records stay readable, and you can reopen it by changing its status. No bond may
              be held and no work item open.
            </ConfirmActionDialog>
          )}
        </DialogButton>
      )}
      <RecordFormButton resource="projects" record={project} variant="primary">
        <ProjectFields />
      </RecordFormButton>
    </>
  );
}
