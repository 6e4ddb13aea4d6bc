import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { TILE_SIZE } from '@siltline/domain/map';
import sharp from 'sharp';
import type { Tile, TileSet } from './write-bundle';

const TILE_PATH_PATTERN = /^(\d+)[\\/](\d+)[\\/](\d+)\.(?:png|jpe?g)$/i;

/** The phone and the server each read the whole archive into memory. */
const MAX_BUNDLE_BYTES = 50 * 1024 * 1024;
const MAX_TILE_COUNT = 20_000;

/** Reads the `{z}/{x}/{y}.png` or `.jpg` files under `inputDirectory`, and ignores other files. */
export async function readTileDirectory(
  inputDirectory: string,
): Promise<Omit<TileSet, 'attribution'>> {
  const tiles: Tile[] = [];
  const formats = new Set<string>();
  let byteCount = 0;

  for (const relativePath of (await readdir(inputDirectory, { recursive: true })).sort()) {
    const match = TILE_PATH_PATTERN.exec(relativePath);
    if (!match) continue;
    const image = await readFile(path.join(inputDirectory, relativePath));
    const metadata = await sharp(path.join(inputDirectory, relativePath))
      .metadata()
      .catch(() => null);
    if (metadata?.width !== TILE_SIZE || metadata.height !== TILE_SIZE) {
      throw new Error(`${relativePath} is not an image of ${TILE_SIZE} by ${TILE_SIZE} pixels.`);
    }
    formats.add(metadata.format);
    byteCount += image.length;
    tiles.push({ z: Number(match[1]), x: Number(match[2]), y: Number(match[3]), image });
    if (byteCount > MAX_BUNDLE_BYTES || tiles.length > MAX_TILE_COUNT) {
      throw new Error('A bundle holds at most 20,000 tiles and 50 MB. Remove the highest zoom.');
    }
  }

  const [format, otherFormat] = formats;
  if (!format) throw new Error(`${inputDirectory} has no {z}/{x}/{y}.png or .jpg files.`);
  if (otherFormat) throw new Error(`${inputDirectory} mixes ${format} and ${otherFormat} tiles.`);
  return { tiles, contentType: `image/${format}` };
}
