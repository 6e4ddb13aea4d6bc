import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@siltline/domain/auth';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import {
  Card,
  FormScreen,
  PasswordField,
  showToast,
  useDiscardGuard,
  useSchemaForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useApiClient } from '../../sync';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const api = useApiClient();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function changePassword(passwords: z.output<typeof passwordChangeSchema>): Promise<void> {
    await api.changePassword(passwords);
    showToast('Password changed');
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={changePassword}>
      <Card>
        <PasswordField
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <PasswordField
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
        />
      </Card>
    </FormScreen>
  );
}
