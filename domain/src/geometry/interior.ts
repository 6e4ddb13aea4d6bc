import { calculateBounds } from './bounds';
import { getPolygons } from './rings';
import type { AreaGeometry, Geometry, Position } from './types';

/** The longitudes, west to east, at which the parallel at `latitude` enters and leaves a polygon. */
function findCrossingLongitudes(rings: Position[][], latitude: number): number[] {
  const longitudes: number[] = [];
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index++) {
      const start = ring[index]!;
      const end = ring[(index + 1) % ring.length]!;
      if (start[1] > latitude === end[1] > latitude) continue;
      const fraction = (latitude - start[1]) / (end[1] - start[1]);
      longitudes.push(start[0] + fraction * (end[0] - start[0]));
    }
  }
  return longitudes.sort((first, second) => first - second);
}

export function containsPosition(area: AreaGeometry, [longitude, latitude]: Position): boolean {
  return getPolygons(area).some((rings) => {
    const crossings = findCrossingLongitudes(rings, latitude);
    return crossings.filter((crossing) => crossing < longitude).length % 2 === 1;
  });
}

/**
 * A point's own position, or the middle of an area's widest stretch at half its height. Unlike a
 * centroid, that lies inside the area also when the area is concave or has a hole.
 */
export function getRepresentativePosition(geometry: Geometry): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  let position: Position = [0, 0];
  let maxWidth = -1;
  for (const rings of getPolygons(geometry)) {
    const [, south, , north] = calculateBounds(rings[0] ?? []);
    const latitude = (south + north) / 2;
    findCrossingLongitudes(rings, latitude).forEach((west, index, longitudes) => {
      const east = longitudes[index + 1] ?? west;
      if (index % 2 === 1 || east - west <= maxWidth) return;
      maxWidth = east - west;
      position = [(west + east) / 2, latitude];
    });
  }
  return position;
}
