import { getInspectionOutcome, getPdfFileName } from '@siltline/domain/checklists';
import { formatDate, getLocalDate } from '@siltline/domain/dates';
import { canEditInspection } from '@siltline/domain/resources';
import { wasEverSubmitted } from '@siltline/domain/schemas';
import type { Inspection, InspectionContent } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoLockOpenOutline } from 'react-icons/io5';
import {
  DeleteRecordButton,
  DialogButton,
  DownloadButton,
  PageHeader,
  StatusBadge,
  createLazyComponent,
  getRecordPath,
  useRecord,
  useSession,
} from '../../components';

const ReopenDialog = createLazyComponent(() => import('./ReopenDialog'), 'ReopenDialog');

interface InspectionHeaderProps {
  inspection: Inspection;
  content: InspectionContent;
  submissionNumber?: number;
}

export function InspectionHeader({
  inspection,
  content,
  submissionNumber,
}: InspectionHeaderProps): ReactElement {
  const { user, settings } = useSession();
  const { timeZone } = settings;
  const project = useRecord('projects', inspection.projectId).data;
  const listPath = `${getRecordPath('projects', inspection.projectId)}/inspections`;
  const canDelete = !wasEverSubmitted(inspection) && canEditInspection(inspection, user);
  const canReopen =
    user.role === 'admin' && content === inspection && inspection.status === 'submitted';
  return (
    <PageHeader
      title={`Inspection of ${formatDate(getLocalDate(content.date, timeZone))}`}
      badge={<StatusBadge status={getInspectionOutcome(content)} />}
      backLink={{ label: project?.name ?? 'Project', path: listPath }}
      actions={
        <>
          {canDelete && (
            <DeleteRecordButton
              resource="inspections"
              record={inspection}
              redirectPath={listPath}
            />
          )}
          {canReopen && (
            <DialogButton label="Reopen" icon={IoLockOpenOutline}>
              {(closeDialog) => <ReopenDialog inspection={inspection} onClose={closeDialog} />}
            </DialogButton>
          )}
          <DownloadButton
            variant="primary"
            path={`/inspections/${inspection.id}/pdf`}
            params={{ submissionNumber }}
            fileName={getPdfFileName(content, {
              permitNo: project?.permitNo,
              timeZone,
              submissionNumber,
            })}
          >
            Download PDF
          </DownloadButton>
        </>
      }
    />
  );
}
