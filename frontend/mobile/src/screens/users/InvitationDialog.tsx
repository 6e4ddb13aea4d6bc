import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Dialog, showErrorToast } from '../../components';
import { useDependencies } from '../../dependencies';
import { useAccount } from '../../sync';

export interface Invitation {
  email: string;
  invitationCode: string;
}

export function InvitationDialog({
  email,
  invitationCode,
  onDismiss,
}: Invitation & { onDismiss: () => void }): ReactElement {
  const { sharing } = useDependencies();
  const { serverUrl } = useAccount();
  const instructions = [
    'Open Siltline and choose “I have an invitation code”.',
    `Server address: ${serverUrl}`,
    `Email: ${email}`,
    `Invitation code: ${invitationCode}`,
  ].join('\n');
  return (
    <Dialog
      title="Invitation code"
      message={`Give this code to ${email}, who signs in with it once and chooses a password. It is not shown again.`}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Done" onPress={onDismiss} />
          <Button
            icon="share-outline"
            label="Share"
            onPress={() => sharing.shareText(instructions).catch(showErrorToast)}
          />
        </>
      }
    >
      <View className="rounded-xl bg-input px-2 py-4">
        <AppText variant="heading" selectable className="text-center">
          {invitationCode}
        </AppText>
      </View>
    </Dialog>
  );
}
