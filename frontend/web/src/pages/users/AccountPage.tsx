import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@siltline/domain/auth';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  Card,
  Form,
  PageHeader,
  SubmitButton,
  TextField,
  useApiClient,
  useSchemaForm,
  useSession,
  useToast,
} from '../../components';
import { UserDetailsCard } from './UserDetailsCard';

const passwordFormSchema = passwordChangeSchema
  .extend({ repeatedPassword: z.string() })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: 'The two new passwords differ.',
  });

export function AccountPage(): ReactElement {
  const { user } = useSession();
  const apiClient = useApiClient();
  const showToast = useToast();
  const form = useSchemaForm(passwordFormSchema, {
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await apiClient.changePassword({ currentPassword, newPassword });
      form.discardChanges();
      showToast('Password changed.');
    },
  });
  return (
    <>
      <PageHeader title="Your account" description={user.displayName} />
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <UserDetailsCard user={user} />
        <Card title="Change password">
          <Form form={form}>
            <TextField
              name="currentPassword"
              label="Current password"
              type="password"
              autoComplete="current-password"
            />
            <TextField
              name="newPassword"
              label="New password"
              type="password"
              autoComplete="new-password"
              hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            />
            <TextField
              name="repeatedPassword"
              label="Repeat the new password"
              type="password"
              autoComplete="new-password"
            />
            <SubmitButton form={form} className="self-end">
              Change password
            </SubmitButton>
          </Form>
        </Card>
      </div>
    </>
  );
}
