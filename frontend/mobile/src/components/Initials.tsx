/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import { getInitials } from '@siltline/domain/contacts';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../theme/use-palette';

/** A decorative circle with the first letters of a person's first two names. */
export function Initials({ name }: { name: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: palette.primaryTint }]}>
      <Text allowFontScaling={false} style={[styles.letters, { color: palette.primaryPressed }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  letters: { fontSize: 16, fontWeight: '600' },
});
