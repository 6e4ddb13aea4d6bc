import type { FigureDisplay, ReportTarget } from '@siltline/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, CARD_SHADOW, Icon } from '../../components';

interface FigureGridProps {
  figures: FigureDisplay[];
  /** The figure whose rows are listed. */
  selectedKey?: string;
  onOpen: (target: ReportTarget) => void;
}

interface FigureTileProps extends Pick<FigureGridProps, 'onOpen'> {
  figure: FigureDisplay;
  isSelected: boolean;
}

function FigureTile({ figure, isSelected, onOpen }: FigureTileProps): ReactElement {
  const { label, text, unit, target } = figure;
  return (
    <Pressable
      role={target ? 'button' : undefined}
      aria-label={`${label}: ${text} ${unit ?? ''}`.trim()}
      aria-selected={isSelected}
      onPress={() => target && onOpen(target)}
      className={`grow basis-[45%] justify-between rounded-2xl border py-2.5 pl-3 pr-2 ${isSelected ? 'border-primary bg-primary-tint' : 'border-card bg-card'} ${target ? 'active:bg-primary-tint' : ''}`}
      style={CARD_SHADOW}
    >
      <View className="flex-row gap-1">
        <AppText variant="caption" color="secondary" className="flex-1">
          {label}
        </AppText>
        {target && (
          <Icon name={isSelected ? 'checkmark-outline' : 'chevron-forward-outline'} size={16} />
        )}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </AppText>
        <AppText variant="caption" color="secondary">
          {unit}
        </AppText>
      </View>
    </Pressable>
  );
}

export function FigureGrid({ figures, selectedKey, onOpen }: FigureGridProps): ReactNode {
  if (figures.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map((figure) => (
        <FigureTile
          key={figure.key}
          figure={figure}
          isSelected={figure.key === selectedKey}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}
