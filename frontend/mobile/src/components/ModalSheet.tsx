import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Modal, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ConfirmProvider, useConfirm } from './ConfirmProvider';
import { ToastHost } from './ToastHost';
import { DISCARD_CONFIRMATION } from './use-discard-guard';

interface ModalSheetProps {
  title: string;
  /** Asks before the user closes the sheet. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

interface SheetHandle {
  requestClose: () => void;
}

function SheetContent({
  title,
  hasUnsavedInput,
  onClose,
  children,
  ref,
}: ModalSheetProps & { ref: Ref<SheetHandle> }): ReactElement {
  const { top } = useSafeAreaInsets();
  const confirm = useConfirm();
  useImperativeHandle(ref, () => ({ requestClose }));

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <View className="flex-1 bg-page">
      <View className="border-b border-border bg-card" style={{ paddingTop: top }}>
        <View className="min-h-14 flex-row items-center pl-4 pr-1">
          <AppText variant="heading" role="heading" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          <IconButton label="Close" icon="close-outline" onPress={requestClose} />
        </View>
      </View>
      {children}
    </View>
  );
}

/**
 * A full-screen modal, visible while it is mounted. A native modal covers the app's tab bar, dialogs
 * and toasts, so it hosts its own dialogs and toasts.
 */
export function ModalSheet(props: ModalSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => sheetRef.current?.requestClose()}
    >
      <BottomTabBarHeightContext value={undefined}>
        <Portal.Host>
          <ConfirmProvider>
            <SheetContent {...props} ref={sheetRef} />
          </ConfirmProvider>
        </Portal.Host>
        <ToastHost />
      </BottomTabBarHeightContext>
    </Modal>
  );
}
