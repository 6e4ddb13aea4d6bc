import type { Tone } from '@siltline/theme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  active: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  title,
  message,
  action,
  children,
}: NoticeProps): ReactElement {
  const colors = usePalette().tones[tone];
  const textStyle = { color: colors.text };
  return (
    <View
      aria-live="polite"
      className="gap-2 rounded-xl border p-3"
      style={{ backgroundColor: colors.fill, borderColor: colors.border }}
    >
      <View className="flex-row gap-2">
        <Icon name={TONE_ICONS[tone]} size={20} color={colors.text} />
        <View className="flex-1">
          {title !== undefined && (
            <Text className="text-[15px] font-semibold leading-[21px]" style={textStyle}>
              {title}
            </Text>
          )}
          <Text className="text-[15px] leading-[21px]" style={textStyle}>
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => action.onPress()}
              className="-mb-3 min-h-12 justify-center active:opacity-60"
            >
              <Text className="text-[15px] font-semibold underline" style={textStyle}>
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
