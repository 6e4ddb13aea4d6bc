import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import { usePalette } from '../theme/use-palette';

const VARIANT_STYLES = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
});

const COLOR_TOKENS = {
  default: 'text',
  secondary: 'secondaryText',
  primary: 'primary',
  danger: 'danger',
} as const;

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_STYLES;
  color?: keyof typeof COLOR_TOKENS;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'default',
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[VARIANT_STYLES[variant], { color: palette[COLOR_TOKENS[color]] }]}
      // NativeWind's wrapper takes longer to mount than the text, so only class names get one.
      cssInterop={textProps.className !== undefined}
    />
  );
});
