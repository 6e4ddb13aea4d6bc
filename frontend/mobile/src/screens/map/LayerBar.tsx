import { LAYER_DEFINITIONS, MAP_LAYERS, toggleLayer } from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import { listLegendEntries } from '@siltline/theme';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, Button, Chip, Dialog, IconButton } from '../../components';
import { LayerSymbol } from './MapSymbols';

function LegendDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog
      title="Legend"
      onDismiss={onClose}
      actions={<Button variant="text" label="Close" onPress={onClose} />}
    >
      {MAP_LAYERS.map((layer) => (
        <View key={layer} className="gap-1.5">
          <AppText variant="heading">{LAYER_DEFINITIONS[layer].label}</AppText>
          {listLegendEntries(LAYER_DEFINITIONS[layer].statuses).map(({ color, label }) => (
            <View key={color} className="flex-row items-center gap-3">
              <LayerSymbol layer={layer} color={color} />
              <AppText className="flex-1">{label}</AppText>
            </View>
          ))}
        </View>
      ))}
      <AppText color="secondary">Tap a number to see its records.</AppText>
    </Dialog>
  );
}

interface LayerBarProps {
  layers: readonly MapLayer[];
  onChange: (layers: MapLayer[]) => void;
}

export function LayerBar({ layers, onChange }: LayerBarProps): ReactElement {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <View className="flex-row items-center border-t border-border bg-card py-1 pr-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-3"
      >
        {MAP_LAYERS.map((layer) => (
          <Chip
            key={layer}
            label={LAYER_DEFINITIONS[layer].label}
            isSelected={layers.includes(layer)}
            onPress={() => onChange(toggleLayer(layers, layer))}
          />
        ))}
      </ScrollView>
      <IconButton
        label="Legend"
        icon="information-circle-outline"
        onPress={() => setIsLegendOpen(true)}
      />
      {isLegendOpen && <LegendDialog onClose={() => setIsLegendOpen(false)} />}
    </View>
  );
}
