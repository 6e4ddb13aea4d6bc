import type { Tone } from '@siltline/theme';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { getErrorMessage } from '../sync';
import { Notice } from './Notice';

type ToastTone = Extract<Tone, 'success' | 'info' | 'error'>;

const HEADER_HEIGHT = 64;
const DURATIONS_MS: Record<ToastTone, number> = { success: 2000, info: 4000, error: 6000 };

function renderToast({ type, text1 = '' }: ToastConfigParams<unknown>): ReactElement {
  return (
    <View pointerEvents="none" className="w-full px-4">
      <Notice tone={type as ToastTone} message={text1} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Shows toasts below the header, where they cover none of its buttons. Taps pass through them. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />;
}

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
