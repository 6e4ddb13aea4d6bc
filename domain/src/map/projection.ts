/** Web Mercator, for drawing only. Areas and distances are measured on the ellipsoid. */
import { RADIANS_PER_DEGREE } from '../geometry';
import type { Bounds, Position } from '../geometry';

export const TILE_SIZE = 256;
export const MAX_MAP_ZOOM = 20;

const MAX_MERCATOR_LATITUDE = 85.051_128;

/** At zoom `z` the world is `256 * 2 ** z` density-independent pixels wide. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface Viewport extends MapCamera, MapSize {}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Pixels from the world's northwest corner at `zoom`. */
export function projectToWorld([longitude, latitude]: Position, zoom: number): ScreenPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const clampedLatitude = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, latitude),
  );
  const northing = Math.asinh(Math.tan(clampedLatitude * RADIANS_PER_DEGREE));
  return {
    x: worldSize * (0.5 + longitude / 360),
    y: worldSize * (0.5 - northing / (2 * Math.PI)),
  };
}

function unprojectFromWorld({ x, y }: ScreenPoint, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return [(x / worldSize - 0.5) * 360, Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE];
}

export function projectToScreen(position: Position, viewport: Viewport): ScreenPoint {
  const point = projectToWorld(position, viewport.zoom);
  const center = projectToWorld(viewport.center, viewport.zoom);
  return {
    x: point.x - center.x + viewport.width / 2,
    y: point.y - center.y + viewport.height / 2,
  };
}

export function unprojectFromScreen({ x, y }: ScreenPoint, viewport: Viewport): Position {
  const center = projectToWorld(viewport.center, viewport.zoom);
  return unprojectFromWorld(
    { x: center.x + x - viewport.width / 2, y: center.y + y - viewport.height / 2 },
    viewport.zoom,
  );
}

export function getViewportBounds(viewport: Viewport): Bounds {
  return [
    ...unprojectFromScreen({ x: 0, y: viewport.height }, viewport),
    ...unprojectFromScreen({ x: viewport.width, y: 0 }, viewport),
  ];
}

/** The closest camera that shows all of `bounds`. */
export function fitCamera([west, south, east, north]: Bounds, size: MapSize): MapCamera {
  const northwest = projectToWorld([west, north], 0);
  const southeast = projectToWorld([east, south], 0);
  const scale = Math.min(
    size.width / (southeast.x - northwest.x),
    size.height / (southeast.y - northwest.y),
  );
  const center = { x: (northwest.x + southeast.x) / 2, y: (northwest.y + southeast.y) / 2 };
  return {
    center: unprojectFromWorld(center, 0),
    zoom: Math.min(MAX_MAP_ZOOM, Math.log2(scale)),
  };
}
