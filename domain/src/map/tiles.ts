import type { Bounds } from '../geometry';
import { TILE_SIZE, projectToWorld } from './projection';

/** How many zoom levels past its own a bundled tile is enlarged. react-native-maps stops at 3. */
export const MAX_TILE_OVERZOOM = 3;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The tiles that cover `bounds` at the integer zoom `z`. */
export function listTileAddresses([west, south, east, north]: Bounds, z: number): TileAddress[] {
  const getTileIndex = (pixels: number): number =>
    Math.max(0, Math.min(2 ** z - 1, Math.floor(pixels / TILE_SIZE)));
  const northwest = projectToWorld([west, north], z);
  const southeast = projectToWorld([east, south], z);
  const addresses: TileAddress[] = [];
  for (let x = getTileIndex(northwest.x); x <= getTileIndex(southeast.x); x += 1) {
    for (let y = getTileIndex(northwest.y); y <= getTileIndex(southeast.y); y += 1) {
      addresses.push({ z, x, y });
    }
  }
  return addresses;
}
