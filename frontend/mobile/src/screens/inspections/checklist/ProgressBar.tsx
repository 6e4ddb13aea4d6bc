/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import type { Progress } from '@siltline/domain/checklists';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../theme/use-palette';

/** Decorative: the same figures always appear as text beside it. */
export function ProgressBar({ answeredCount, failedCount, totalCount }: Progress): ReactElement {
  const { primary, tones } = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: tones.neutral.border }]}>
      <View style={{ backgroundColor: primary, flexGrow: answeredCount - failedCount }} />
      <View style={{ backgroundColor: tones.error.border, flexGrow: failedCount }} />
      <View style={{ flexGrow: totalCount - answeredCount }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: 4 },
});
