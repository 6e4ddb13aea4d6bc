import { containsPosition } from '../geometry';
import type { Position } from '../geometry';
import type { AreaFeature } from './features';
import type { MapMarker } from './markers';
import { projectToWorld } from './projection';

/** Half of a 48 dp touch target. */
const HIT_RADIUS_PIXELS = 24;

export function findMarkerAt(
  markers: readonly MapMarker[],
  position: Position,
  zoom: number,
): MapMarker | undefined {
  const target = projectToWorld(position, zoom);
  let nearestMarker: MapMarker | undefined;
  let minDistance = HIT_RADIUS_PIXELS;
  for (const marker of markers) {
    const { x, y } = projectToWorld(marker.position, zoom);
    const distance = Math.hypot(x - target.x, y - target.y);
    if (distance > minDistance) continue;
    nearestMarker = marker;
    minDistance = distance;
  }
  return nearestMarker;
}

/** Every area that contains `position`, topmost first, so that an overlapped one stays reachable. */
export function findAreasAt(areas: readonly AreaFeature[], position: Position): AreaFeature[] {
  return areas.filter((area) => containsPosition(area.geometry, position)).reverse();
}
