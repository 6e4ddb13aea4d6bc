import { PALETTES } from '@siltline/theme';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/Icon';
import { createPaperTheme } from './library-themes';
import { PaletteContext, useSystemColorScheme } from './use-palette';

/** Makes every `icon` prop of a Paper component an Ionicons name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useSystemColorScheme();
  const theme = useMemo(() => createPaperTheme(colorScheme), [colorScheme]);
  return (
    <PaletteContext value={PALETTES[colorScheme]}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
