/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every keystroke.
import { POLLUTANTS } from '@siltline/domain/loads';
import type { Pollutant } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { usePalette } from '../../theme/use-palette';

interface PollutantFiguresProps {
  /** What the figures are, with their unit. */
  caption: string;
  formatValue: (pollutant: Pollutant) => string;
}

/** One figure for each pollutant, side by side. */
export function PollutantFigures({ caption, formatValue }: PollutantFiguresProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: palette.input }]}>
      <AppText variant="caption" color="secondary">
        {caption}
      </AppText>
      <View style={styles.figures}>
        {POLLUTANTS.map((pollutant) => (
          <View key={pollutant.key} accessible style={styles.figure}>
            <AppText variant="heading">{formatValue(pollutant)}</AppText>
            <AppText variant="caption" color="secondary">
              {pollutant.label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, borderRadius: 12, paddingHorizontal: 12, paddingVertical: 8 },
  figures: { flexDirection: 'row', gap: 8 },
  figure: { flex: 1 },
});
