import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { PALETTES } from '@siltline/theme';
import type { ColorScheme } from '@siltline/theme';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const palette = PALETTES[colorScheme];
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryTint,
      onPrimaryContainer: palette.primaryPressed,
      secondary: palette.primary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.primaryPressed,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.input,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.tones.neutral.border,
      outlineVariant: palette.border,
      error: palette.danger,
      backdrop: 'rgba(0, 0, 0, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const palette = PALETTES[colorScheme];
  return {
    ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.primary,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
  };
}
