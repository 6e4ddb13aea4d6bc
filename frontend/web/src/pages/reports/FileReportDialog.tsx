import {
  FILING_NOTICE,
  FILING_TIMEOUT_MS,
  describeUnfinishedPeriod,
  snapshotNameSchema,
  suggestSnapshotName,
} from '@siltline/domain/reports';
import type { Report, ReportSnapshot, SnapshotRequest } from '@siltline/domain/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { v4 as generateId } from 'uuid';
import {
  FormDialog,
  Notice,
  TextField,
  useApiClient,
  useInvalidateQueries,
  useSchemaForm,
  useSession,
} from '../../components';
import { getFiledReportPath } from './paths';

interface FileReportDialogProps {
  report: Report;
  onClose: () => void;
}

export function FileReportDialog({ report, onClose }: FileReportDialogProps): ReactElement {
  const { settings, today } = useSession();
  const apiClient = useApiClient();
  const navigate = useNavigate();
  const invalidateQueries = useInvalidateQueries();
  const [id] = useState(() => generateId());
  const form = useSchemaForm(snapshotNameSchema, {
    defaultValues: { name: suggestSnapshotName(report, settings.timeZone) },
    async onSubmit({ name }) {
      const { reportType, parameters } = report;
      const body: SnapshotRequest = { id, name, reportType, parameters };
      await apiClient.requestJson<ReportSnapshot>({
        method: 'POST',
        path: '/report-snapshots',
        body,
        timeoutMs: FILING_TIMEOUT_MS,
      });
      await navigate(getFiledReportPath(id));
      await invalidateQueries();
    },
  });
  const periodWarning = describeUnfinishedPeriod(report, today);
  return (
    <FormDialog form={form} title="Save as filed" submitLabel="File report" onClose={onClose}>
      <TextField name="name" label="Name" />
      {periodWarning && <Notice tone="warning">{periodWarning}</Notice>}
      <Notice>{FILING_NOTICE}</Notice>
    </FormDialog>
  );
}
