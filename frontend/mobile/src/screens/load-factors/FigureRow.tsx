import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';

interface FigureRowProps {
  label: string;
  figure: string;
  /** How `figure` was calculated. */
  detail: string | null;
}

export function FigureRow({ label, figure, detail }: FigureRowProps): ReactElement {
  return (
    <View accessible className="gap-0.5 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <AppText>{label}</AppText>
        <AppText variant="heading">{figure}</AppText>
      </View>
      {detail !== null && (
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
