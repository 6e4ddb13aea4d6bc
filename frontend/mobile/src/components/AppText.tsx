import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'text-[22px] font-bold leading-[28px]',
  heading: 'text-[17px] font-semibold leading-[22px]',
  body: 'text-[16px] leading-[22px]',
  label: 'text-[14px] font-semibold leading-[20px]',
  detail: 'text-[14px] leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
};

const COLOR_CLASSES = {
  default: 'text-foreground',
  secondary: 'text-secondary',
  primary: 'text-primary',
  danger: 'text-danger',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: keyof typeof COLOR_CLASSES;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'default',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
});
