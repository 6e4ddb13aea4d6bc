import { POLLUTANTS } from '@siltline/domain/loads';
import type { Pollutant } from '@siltline/domain/loads';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';

interface PollutantFiguresProps {
  /** What the figures are, with their unit. */
  caption: string;
  formatValue: (pollutant: Pollutant) => string;
}

/** One figure for each pollutant, side by side. */
export function PollutantFigures({ caption, formatValue }: PollutantFiguresProps): ReactElement {
  return (
    <View className="gap-1 rounded-xl bg-input px-3 py-2">
      <AppText variant="caption" color="secondary">
        {caption}
      </AppText>
      <View className="flex-row gap-2">
        {POLLUTANTS.map((pollutant) => (
          <View key={pollutant.key} accessible className="flex-1">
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
