import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { usePalette } from '../theme/use-palette';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  message?: string;
  /** `Button`s, with the main one last. */
  actions: ReactNode;
  onDismiss: () => void;
  /** Rendered in a portal, outside the screen's React contexts. */
  children?: ReactNode;
}

/** Visible while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { border } = usePalette();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <PaperDialog
        testID="dialog"
        visible
        onDismiss={onDismiss}
        style={{ borderRadius: 16, borderWidth: 1, borderColor: border, maxHeight: '85%' }}
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-3 px-6">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondary">{message}</AppText>}
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-2 p-4">{actions}</View>
      </PaperDialog>
    </Portal>
  );
}
