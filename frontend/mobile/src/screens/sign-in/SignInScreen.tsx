import { MIN_PASSWORD_LENGTH, signInSchema } from '@siltline/domain/auth';
import { createRequiredTextSchema } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appIcon from '../../../assets/icon.png';
import {
  AppText,
  Button,
  Card,
  EmailField,
  FormScreen,
  Notice,
  PasswordField,
  TextField,
  useSchemaForm,
} from '../../components';
import { useDependencies } from '../../dependencies';
import { useSession, useSyncEngine } from '../../sync';

const SIGN_OUT_MESSAGES = {
  session_expired: 'Your session ended. Sign in again. Any unsent work is still on this phone.',
  account_deactivated:
    'Your account was deactivated. Ask your administrator. Any unsent work is still on this phone.',
};

const formSchema = signInSchema.safeExtend({
  serverUrl: createRequiredTextSchema('Enter the server address from your administrator.'),
});

const invitationFormSchema = formSchema.safeExtend({
  invitationCode: createRequiredTextSchema('Enter the code from your administrator.'),
});

export function SignInScreen(): ReactElement {
  const { defaultServerUrl } = useDependencies();
  const engine = useSyncEngine();
  const { serverUrl, email, signOutReason } = useSession();
  const { top } = useSafeAreaInsets();
  const [hasInvitation, setHasInvitation] = useState(false);
  const form = useSchemaForm(hasInvitation ? invitationFormSchema : formSchema, {
    serverUrl: serverUrl ?? defaultServerUrl,
    email,
  });

  function toggleInvitation(): void {
    form.setValue('invitationCode', '');
    setHasInvitation(!hasInvitation);
  }

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <FormScreen form={form} submitLabel="Sign in" onSubmit={engine.signIn}>
        <View className="items-center gap-1 pb-3 pt-6">
          <Image source={appIcon} aria-hidden style={{ width: 72, height: 72, borderRadius: 16 }} />
          <AppText variant="title" role="heading" className="mt-2">
            Siltline
          </AppText>
          <AppText color="secondary" className="text-center">
            Stormwater projects and inspections
          </AppText>
        </View>
        {signOutReason && <Notice tone="warning" message={SIGN_OUT_MESSAGES[signOutReason]} />}
        <Card>
          <TextField
            name="serverUrl"
            label="Server address"
            placeholder="siltline.example.gov"
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <EmailField name="email" label="Email" autoComplete="username" />
          {hasInvitation ? (
            <>
              <PasswordField
                name="password"
                label="New password"
                hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
                autoComplete="new-password"
              />
              <TextField
                name="invitationCode"
                label="Invitation code"
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <TextField
                name="displayName"
                label="Your name"
                hint="Not needed to reset a password."
                autoCapitalize="words"
                autoComplete="name"
              />
            </>
          ) : (
            <PasswordField name="password" label="Password" autoComplete="current-password" />
          )}
        </Card>
        <Button
          variant="text"
          label={hasInvitation ? 'I already have a password' : 'I have an invitation code'}
          onPress={toggleInvitation}
        />
        {!hasInvitation && (
          <AppText variant="detail" color="secondary" className="-mt-2 text-center">
            New here, or forgot your password? Ask your administrator for a code.
          </AppText>
        )}
      </FormScreen>
    </View>
  );
}
