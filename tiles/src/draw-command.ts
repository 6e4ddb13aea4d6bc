import type { Bounds } from '@siltline/domain/geometry';
import { listTileAddresses } from '@siltline/domain/map';
import { formatCount } from '@siltline/domain/text';
import { drawTile } from './draw-tile';
import { OUTLINE_ATTRIBUTION } from './outlines';
import { BUNDLE_DIRECTORY, writeBundle } from './write-bundle';
import type { Tile } from './write-bundle';

const REGIONS: Record<string, { bounds: Bounds; zooms: number[] }> = {
  world: { bounds: [-180, -85, 180, 85], zooms: [0, 1, 2, 3, 4] },
  northAmerica: { bounds: [-170, 10, -55, 72], zooms: [5, 6] },
  contiguousStates: { bounds: [-125, 24, -66.5, 49.5], zooms: [7, 8] },
  centralAlaska: { bounds: [-153, 59, -145, 65.5], zooms: [7, 8] },
  hawaii: { bounds: [-160.5, 18.5, -154.5, 22.5], zooms: [7, 8] },
  puertoRico: { bounds: [-67.5, 17.5, -64.5, 18.7], zooms: [7, 8] },
};

async function drawDefaultTiles(): Promise<void> {
  const addresses = Object.values(REGIONS).flatMap(({ bounds, zooms }) =>
    zooms.flatMap((zoom) => listTileAddresses(bounds, zoom)),
  );
  const tiles: Tile[] = [];
  for (const address of addresses) tiles.push({ ...address, image: await drawTile(address) });
  await writeBundle(
    { tiles, contentType: 'image/png', attribution: OUTLINE_ATTRIBUTION },
    BUNDLE_DIRECTORY,
  );
  console.log(`Drew ${formatCount(tiles.length, 'tile')}.`);
}

void drawDefaultTiles();
