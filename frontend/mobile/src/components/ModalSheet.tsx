import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './ToastHost';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A full-screen modal, visible while it is mounted. A native modal covers the app's tab bar, dialogs
 * and toasts, so it hosts its own dialogs and toasts.
 */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <BottomTabBarHeightContext value={undefined}>
        <Portal.Host>
          <ConfirmProvider>
            <View aria-modal className="flex-1 bg-page">
              <View className="border-b border-border bg-card" style={{ paddingTop: top }}>
                <View className="min-h-14 flex-row items-center pl-4 pr-1">
                  <AppText variant="heading" role="heading" numberOfLines={2} className="flex-1">
                    {title}
                  </AppText>
                  <IconButton label="Close" icon="close-outline" onPress={onClose} />
                </View>
              </View>
              {children}
            </View>
          </ConfirmProvider>
        </Portal.Host>
        <ToastHost />
      </BottomTabBarHeightContext>
    </Modal>
  );
}
