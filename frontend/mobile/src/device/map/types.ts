import type { Bounds, Position } from '@siltline/domain/geometry';
import type { Viewport } from '@siltline/domain/map';
import type { ComponentType, ReactElement } from 'react';

export type BaseMap =
  { source: 'platform' } | { source: 'bundle' } | { source: 'server'; urlTemplate: string };

export interface MapViewPolygon {
  key: string;
  label: string;
  /** Closed rings, outline first. An outline of two vertices is drawn as a line. */
  rings: Position[][];
  /** `#RRGGBB`. The fill is a translucent version of it. */
  color: string;
}

export interface MapViewMarker {
  /** Must change whenever `symbol` does, because Android draws `symbol` to a bitmap. */
  key: string;
  label: string;
  position: Position;
  /** Centered on `position`. */
  symbol: ReactElement;
}

export interface MapViewProps {
  /** The map moves to show these whenever it gets a new array. */
  targetBounds: Bounds;
  baseMap: BaseMap;
  polygons: MapViewPolygon[];
  markers: MapViewMarker[];
  /** A press on a marker gives the marker's position. iOS may then report the map press too. */
  onPress?: (position: Position) => void;
  /** Called on every frame of a movement. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Called after layout and after each movement. */
  onViewportIdle?: (viewport: Viewport) => void;
}

/** Fills its parent. North is always up, so `projectToScreen` matches what it draws. */
export type MapViewComponent = ComponentType<MapViewProps>;
