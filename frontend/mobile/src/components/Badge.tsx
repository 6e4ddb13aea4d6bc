import { getStatusAppearance } from '@siltline/theme';
import type { Tone } from '@siltline/theme';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = usePalette().tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-[20px] border px-2.5 py-0.5"
      style={{ backgroundColor: colors.fill, borderColor: colors.border }}
    >
      {icon && <Icon name={icon} size={14} color={colors.text} />}
      <Text
        className="shrink text-[13px] font-semibold leading-[20px]"
        style={{ color: colors.text }}
      >
        {label}
      </Text>
    </View>
  );
}

/** The badge of any status, decision, result or answer. */
export function StatusBadge({ status }: { status: string }): ReactElement {
  return <Badge {...getStatusAppearance(status)} />;
}
