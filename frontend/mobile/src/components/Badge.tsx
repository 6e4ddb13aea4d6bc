import { getStatusAppearance } from '@siltline/theme';
import type { Tone } from '@siltline/theme';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const PILL_CLASSES = 'max-w-full self-start rounded-[20px] border px-2.5 py-0.5';
const LABEL_CLASSES = 'text-[13px] font-semibold leading-[20px]';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = usePalette().tones[tone];
  const pillStyle = { backgroundColor: colors.fill, borderColor: colors.border };
  return icon ? (
    <View className={`${PILL_CLASSES} flex-row items-center gap-1`} style={pillStyle}>
      <Icon name={icon} size={14} color={colors.text} />
      <Text className={`${LABEL_CLASSES} shrink`} style={{ color: colors.text }}>
        {label}
      </Text>
    </View>
  ) : (
    <Text
      className={`${PILL_CLASSES} ${LABEL_CLASSES}`}
      style={{ ...pillStyle, color: colors.text }}
    >
      {label}
    </Text>
  );
});

/** The badge of any status, decision, result or answer. */
export const StatusBadge = memo(function StatusBadge({ status }: { status: string }): ReactElement {
  return <Badge {...getStatusAppearance(status)} />;
});
