import manifest from '@siltline/tiles/manifest.json';
import archiveAssetId from '@siltline/tiles/tiles.zip';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

/** File writes are synchronous, so the loop lets touches through after this many. */
const WRITE_BATCH_SIZE = 25;

/**
 * Unpacks the bundled archive, once for each version of it, because `UrlTile` reads only plain
 * files. The cache directory is not backed up, and tiles that the OS clears are unpacked again.
 *
 * @returns The URI of the directory that holds `{z}/{x}/{y}`.
 */
export async function unpackBundledTiles(): Promise<string> {
  const tileDirectory = new Directory(Paths.cache, 'tiles');
  const versionFile = new File(tileDirectory, manifest.version);
  if (!versionFile.exists) {
    if (tileDirectory.exists) tileDirectory.delete();
    const asset = await Asset.fromModule(archiveAssetId).downloadAsync();
    const entries = Object.entries(unzipSync(await new File(asset.localUri ?? asset.uri).bytes()));
    for (const [index, [tilePath, image]] of entries.entries()) {
      const tileFile = new File(tileDirectory, tilePath);
      tileFile.create({ intermediates: true });
      tileFile.write(image);
      if (index % WRITE_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    }
    versionFile.create();
  }
  // Both platforms append a slash to `tileCachePath`.
  return tileDirectory.uri.replace(/\/$/, '');
}
