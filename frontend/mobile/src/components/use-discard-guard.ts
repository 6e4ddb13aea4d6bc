import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from './ConfirmProvider';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen closes while `hasUnsavedInput` is true.
 *
 * @returns A function that disables the guard. Call it after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isDisabled.current) {
      if (!(await confirm(DISCARD_CONFIRMATION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
