/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import { getStatusAppearance } from '@siltline/theme';
import type { Tone } from '@siltline/theme';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = usePalette().tones[tone];
  const pillStyle = [styles.pill, { backgroundColor: colors.fill, borderColor: colors.border }];
  const labelStyle = [styles.label, { color: colors.text }];
  return icon ? (
    <View style={[pillStyle, styles.iconRow]}>
      <Icon name={icon} size={14} color={colors.text} />
      <Text style={[labelStyle, styles.iconLabel]}>{label}</Text>
    </View>
  ) : (
    <Text style={[pillStyle, labelStyle]}>{label}</Text>
  );
});

/** The badge of any status, decision, result or answer. */
export const StatusBadge = memo(function StatusBadge({ status }: { status: string }): ReactElement {
  return <Badge {...getStatusAppearance(status)} />;
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    borderRadius: 20,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  label: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  iconLabel: { flexShrink: 1 },
});
