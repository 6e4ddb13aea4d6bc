import {
  FILING_NOTICE,
  FILING_TIMEOUT_MS,
  describeUnfinishedPeriod,
  snapshotNameSchema,
} from '@siltline/domain/reports';
import type { SnapshotRequest } from '@siltline/domain/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Card,
  FormScreen,
  Notice,
  TextField,
  useDiscardGuard,
  useSchemaForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useAccount, useApiClient, useToday } from '../../sync';

export function FileReportScreen({ route, navigation }: ScreenProps<'FileReport'>): ReactElement {
  const apiClient = useApiClient();
  const [id] = useState(useAccount().generateId);
  const form = useSchemaForm(snapshotNameSchema, { name: route.params.name });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const periodWarning = describeUnfinishedPeriod(route.params, useToday());

  async function fileReport({ name }: { name: string }): Promise<void> {
    const body: SnapshotRequest = { ...route.params, id, name };
    await apiClient.requestJson({
      method: 'POST',
      path: '/report-snapshots',
      body,
      timeoutMs: FILING_TIMEOUT_MS,
    });
    disableDiscardGuard();
    navigation.replace('Report', { reportType: body.reportType, snapshotId: id });
  }

  return (
    <FormScreen form={form} submitLabel="File report" onSubmit={fileReport}>
      <Card>
        <TextField name="name" label="Name" />
      </Card>
      {periodWarning && <Notice tone="warning" message={periodWarning} />}
      <Notice message={FILING_NOTICE} />
    </FormScreen>
  );
}
