import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { TileAddress } from '@siltline/domain/map';
import { zipSync } from 'fflate';

export const BUNDLE_DIRECTORY = path.join(__dirname, '../bundle');

/** A fixed entry time makes the same tiles give the same archive. */
const ENTRY_TIME = new Date(2000, 0, 1);

export interface Tile extends TileAddress {
  image: Uint8Array;
}

export interface TileSet {
  tiles: Tile[];
  contentType: string;
  attribution: string;
}

/** Entries are named `{z}/{x}/{y}` without an extension, as in the cache of react-native-maps. */
export async function writeBundle(
  { tiles, contentType, attribution }: TileSet,
  outputDirectory: string,
): Promise<void> {
  const entries = Object.fromEntries(tiles.map(({ z, x, y, image }) => [`${z}/${x}/${y}`, image]));
  const archive = zipSync(entries, { level: 0, mtime: ENTRY_TIME });
  const zooms = new Set(tiles.map((tile) => tile.z));
  const manifest = {
    version: createHash('sha256').update(archive).digest('hex').slice(0, 16),
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
    contentType,
    attribution,
  };
  await writeFile(path.join(outputDirectory, 'tiles.zip'), archive);
  await writeFile(
    path.join(outputDirectory, 'manifest.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}
