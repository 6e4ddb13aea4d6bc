import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '../theme/use-palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control that holds it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette.secondaryText} aria-hidden />;
});
