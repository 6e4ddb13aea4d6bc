import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { createStylesHook } from '../theme/create-styles-hook';

type TextVariant = 'title' | 'heading' | 'body' | 'label' | 'detail' | 'caption';

function createVariantStyles(color: string): Record<TextVariant, TextStyle> {
  return {
    title: { color, fontSize: 22, lineHeight: 28, fontWeight: '700' },
    heading: { color, fontSize: 17, lineHeight: 22, fontWeight: '600' },
    body: { color, fontSize: 16, lineHeight: 22 },
    label: { color, fontSize: 14, lineHeight: 20, fontWeight: '600' },
    detail: { color, fontSize: 14, lineHeight: 20 },
    caption: { color, fontSize: 13, lineHeight: 18 },
  };
}

const useStyles = createStylesHook((palette) => ({
  default: createVariantStyles(palette.text),
  secondary: createVariantStyles(palette.secondaryText),
  primary: createVariantStyles(palette.primary),
  danger: createVariantStyles(palette.danger),
}));

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: keyof ReturnType<typeof useStyles>;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'default',
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      {...textProps}
      style={styles[color][variant]}
      // NativeWind's wrapper takes longer to mount than the text, so only class names get one.
      cssInterop={textProps.className !== undefined}
    />
  );
});
