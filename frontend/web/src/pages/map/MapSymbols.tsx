import { formatClusterCount } from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import { MAP_COLORS } from '@siltline/theme';
import clsx from 'clsx';
import type { ReactElement } from 'react';

const SHAPE_CLASSES: Record<MapLayer, string> = {
  projects: 'rounded',
  bmps: 'rounded-full',
  complaints: 'rotate-45 rounded-full rounded-br-none',
};

interface LayerSymbolProps {
  layer: MapLayer;
  color: string;
}

/** A square for a project, a dot for a BMP and a pin for a complaint. */
export function LayerSymbol({ layer, color }: LayerSymbolProps): ReactElement {
  return (
    <span
      className={clsx('block size-[18px] shrink-0 border-2 shadow', SHAPE_CLASSES[layer])}
      style={{ backgroundColor: color, borderColor: MAP_COLORS.outline }}
    />
  );
}

/** A `LayerSymbol` on the map, where a pin's tip marks the spot. */
export function FeatureSymbol(props: LayerSymbolProps): ReactElement {
  return (
    <div className={clsx(props.layer === 'complaints' && '-translate-y-3')}>
      <LayerSymbol {...props} />
    </div>
  );
}

export function ClusterSymbol({ recordCount }: { recordCount: number }): ReactElement {
  return (
    <span
      className="flex size-8 items-center justify-center rounded-full border-2 border-current text-xs font-bold shadow"
      style={{ backgroundColor: MAP_COLORS.cluster, color: MAP_COLORS.outline }}
    >
      {formatClusterCount(recordCount)}
    </span>
  );
}

export function VertexSymbol({ isSelected }: { isSelected: boolean }): ReactElement {
  const { drawing, outline } = MAP_COLORS;
  return (
    <span
      className={clsx(
        'block cursor-move rounded-full border-[3px] shadow',
        isSelected ? 'size-[22px]' : 'size-4',
      )}
      style={
        isSelected
          ? { backgroundColor: drawing, borderColor: outline }
          : { backgroundColor: outline, borderColor: drawing }
      }
    />
  );
}
