import manifest from '@siltline/tiles/manifest.json';
import archiveAssetId from '@siltline/tiles/tiles.zip';
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import type { TileUriResolver } from './map-images';

/** Gives the fake map view the real bundled tiles in a browser. */
export async function loadTileUriResolver(): Promise<TileUriResolver> {
  const response = await fetch(Asset.fromModule(archiveAssetId).uri);
  const images = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const urisByPath = new Map(
    Object.entries(images).map(([tilePath, image]) => [
      tilePath,
      URL.createObjectURL(new Blob([image], { type: manifest.contentType })),
    ]),
  );
  return ({ z, x, y }) => urisByPath.get(`${z}/${x}/${y}`);
}
