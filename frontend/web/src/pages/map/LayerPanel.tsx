import { LAYER_DEFINITIONS, MAP_LAYERS, toggleLayer } from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import { listLegendEntries } from '@siltline/theme';
import type { ReactElement } from 'react';
import { Card } from '../../components';
import { LayerSymbol } from './MapSymbols';

interface LayerPanelProps {
  layers: MapLayer[];
  onChange: (layers: MapLayer[]) => void;
}

/** The layer switches, each with its legend. */
export function LayerPanel({ layers, onChange }: LayerPanelProps): ReactElement {
  return (
    <Card title="Layers">
      <div className="flex flex-wrap gap-x-10 gap-y-5">
        {MAP_LAYERS.map((layer) => (
          <div key={layer} className="w-52">
            <label className="flex cursor-pointer items-center gap-2 py-1 font-semibold">
              <input
                type="checkbox"
                className="size-[18px] accent-primary"
                checked={layers.includes(layer)}
                onChange={() => onChange(toggleLayer(layers, layer))}
              />
              {LAYER_DEFINITIONS[layer].label}
            </label>
            <ul className="mt-1 space-y-1.5 text-caption">
              {listLegendEntries(LAYER_DEFINITIONS[layer].statuses).map(({ color, label }) => (
                <li key={color} className="flex items-center gap-2">
                  <LayerSymbol layer={layer} color={color} />
                  {label}
                </li>
              ))}
            </ul>
          </div>
        ))}
      </div>
      <p className="mt-5 text-caption text-secondary">
        A number counts records that are close together. Click it to see them.
      </p>
    </Card>
  );
}
