import { REOPENING_EXPLANATION } from '@siltline/domain/checklists';
import { reopeningSchema } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  FormScreen,
  TextField,
  showToast,
  useDiscardGuard,
  useSchemaForm,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/param-list';
import { useAccount } from '../../../sync';

export function InspectionReopenScreen({
  route,
  navigation,
}: ScreenProps<'InspectionReopen'>): ReactElement {
  const account = useAccount();
  const form = useSchemaForm(reopeningSchema, { reopenReason: '' });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function reopenInspection({ reopenReason }: { reopenReason: string }): Promise<void> {
    await account.updateRecord('inspections', route.params.id, { status: 'draft', reopenReason });
    showToast('Inspection reopened');
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitLabel="Reopen inspection" onSubmit={reopenInspection}>
      <Card>
        <AppText color="secondary">{REOPENING_EXPLANATION}</AppText>
        <TextField name="reopenReason" label="Reason" multiline />
      </Card>
    </FormScreen>
  );
}
