import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatCount } from '@siltline/domain/text';
import { readTileDirectory } from './read-tile-directory';
import { BUNDLE_DIRECTORY, writeBundle } from './write-bundle';

const USAGE = 'Usage: npm run bundle --workspace tiles -- DIRECTORY --attribution TEXT';

async function bundleTiles(): Promise<void> {
  const {
    positionals: [directory],
    values: { attribution },
  } = parseArgs({ allowPositionals: true, options: { attribution: { type: 'string' } } });
  if (!directory || !attribution) throw new Error(USAGE);

  // npm runs the script in the workspace, and sets INIT_CWD to where the command was typed.
  const tileSet = await readTileDirectory(path.resolve(process.env.INIT_CWD ?? '', directory));
  await writeBundle({ ...tileSet, attribution }, BUNDLE_DIRECTORY);
  console.log(`Bundled ${formatCount(tileSet.tiles.length, 'tile')}. Rebuild the server and apps.`);
}

bundleTiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
