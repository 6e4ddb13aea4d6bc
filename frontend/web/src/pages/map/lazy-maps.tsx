/** Record pages and forms import maps from here, so that Leaflet loads only when one is shown. */
import { lazy } from 'react';
import type { ReactElement } from 'react';
import { LazyBoundary } from '../../components';
import type { GeometryDialogProps } from './GeometryDialog';
import type { GeometryMapProps } from './GeometryMap';

const GeometryMap = lazy(async () => ({ default: (await import('./GeometryMap')).GeometryMap }));
const GeometryDialog = lazy(async () => ({
  default: (await import('./GeometryDialog')).GeometryDialog,
}));

export function LazyGeometryMap(props: GeometryMapProps): ReactElement {
  return (
    <div className="h-64 overflow-hidden rounded-xl border bg-input">
      <LazyBoundary>
        <GeometryMap {...props} />
      </LazyBoundary>
    </div>
  );
}

export function LazyGeometryDialog(props: GeometryDialogProps): ReactElement {
  return (
    <LazyBoundary>
      <GeometryDialog {...props} />
    </LazyBoundary>
  );
}
