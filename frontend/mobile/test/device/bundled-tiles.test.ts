import { Directory, File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { unpackBundledTiles } from '../../src/device/map/bundled-tiles';

const mockArchiveFile = new File(Paths.cache, 'archive.zip');

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockArchiveFile.uri }) }) },
}));

beforeEach(() => {
  jest.useRealTimers();
  const tileDirectory = new Directory(Paths.cache, 'tiles');
  if (tileDirectory.exists) tileDirectory.delete();
  mockArchiveFile.write(zipSync({ '8/72/98': strToU8('image') }));
});

it('unpacks tiles to {z}/{x}/{y} without an extension', async () => {
  const directoryUri = await unpackBundledTiles();

  expect(await new File(`${directoryUri}/8/72/98`).text()).toBe('image');
});

it('does not read the archive a second time', async () => {
  const directoryUri = await unpackBundledTiles();
  mockArchiveFile.delete();

  expect(await unpackBundledTiles()).toBe(directoryUri);
});

it('removes the tiles of an earlier or interrupted unpacking', async () => {
  const staleTile = new File(Paths.cache, 'tiles/3/1/1');
  staleTile.create({ intermediates: true });

  await unpackBundledTiles();

  expect(staleTile.exists).toBe(false);
});
