import { MIN_PASSWORD_LENGTH, signInSchema } from '@siltline/domain/auth';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Form, SubmitButton } from '../components/forms/Form';
import { TextField } from '../components/forms/TextFields';
import { useSchemaForm } from '../components/forms/use-schema-form';
import { Button } from '../components/ui/Button';
import { Logo } from '../components/ui/Logo';
import { Notice } from '../components/ui/Notice';
import { useAuthentication } from './authentication';

const SIGN_OUT_MESSAGES = {
  session_expired: 'Your session has ended. Sign in again to continue.',
  account_deactivated: 'Your account was deactivated. Ask an administrator to restore it.',
};

export function SignInPage(): ReactElement {
  const { store, signIn } = useAuthentication();
  const { signOutReason } = useStore(store);
  const [hasInvitation, setHasInvitation] = useState(false);
  const form = useSchemaForm(signInSchema, {
    defaultValues: { email: '', password: '', invitationCode: '', displayName: '' },
    onSubmit: ({ email, password, ...invitation }) =>
      signIn({ email, password, ...(hasInvitation && invitation) }),
  });

  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-6 p-6">
      <title>Sign in · Siltline</title>
      <div className="flex flex-col items-center text-center">
        <Logo size={56} />
        <h1 className="mt-4 text-title">Sign in to Siltline</h1>
        <p className="mt-1 text-secondary">Stormwater projects, from plan review to maintenance.</p>
      </div>
      <Form form={form} className="rounded-2xl border bg-card p-6 shadow-soft">
        {signOutReason && !form.submitError && (
          <Notice tone="warning">{SIGN_OUT_MESSAGES[signOutReason]}</Notice>
        )}
        <TextField name="email" label="Email" type="email" autoComplete="username" />
        <TextField
          name="password"
          label="Password"
          type="password"
          autoComplete={hasInvitation ? 'new-password' : 'current-password'}
          hint={
            hasInvitation && `Choose a new password of at least ${MIN_PASSWORD_LENGTH} characters.`
          }
        />
        {hasInvitation && (
          <>
            <TextField name="invitationCode" label="Invitation code" />
            <TextField
              name="displayName"
              label="Your name"
              autoComplete="name"
              hint="Not needed when you are resetting your password."
            />
          </>
        )}
        <SubmitButton form={form} className="mt-1">
          Sign in
        </SubmitButton>
        <Button variant="ghost" className="-my-2" onClick={() => setHasInvitation(!hasInvitation)}>
          {hasInvitation ? 'I already have a password' : 'I have an invitation code'}
        </Button>
      </Form>
      <p className="text-center text-caption text-secondary">
        Forgot your password? Ask an administrator for a code.
      </p>
    </main>
  );
}
