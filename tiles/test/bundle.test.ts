import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { readTileDirectory } from '../src/read-tile-directory';
import { writeBundle } from '../src/write-bundle';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'siltline-tiles-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function writeTile(relativePath: string, size = 256) {
  const filePath = path.join(directory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await sharp({ create: { width: size, height: size, channels: 3, background: 'green' } }).toFile(
    filePath,
  );
  return filePath;
}

it("bundles an agency's tiles unchanged, with their zoom range and credit", async () => {
  const tilePath = await writeTile('9/145/196.jpg');
  await writeTile('10/290/393.jpg');
  await writeFile(path.join(directory, 'metadata.json'), '{}');

  await writeBundle(
    { ...(await readTileDirectory(directory)), attribution: 'County GIS' },
    directory,
  );

  const entries = unzipSync(await readFile(path.join(directory, 'tiles.zip')));
  expect(Object.keys(entries).sort()).toEqual(['10/290/393', '9/145/196']);
  expect(Buffer.from(entries['9/145/196'])).toEqual(await readFile(tilePath));
  expect(JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8'))).toMatchObject({
    minZoom: 9,
    maxZoom: 10,
    contentType: 'image/jpeg',
    attribution: 'County GIS',
  });
});

it('rejects a directory without tiles', async () => {
  await expect(readTileDirectory(directory)).rejects.toThrow(
    'has no {z}/{x}/{y}.png or .jpg files',
  );
});

it('names a tile of the wrong size', async () => {
  await writeTile('9/145/196.png', 512);

  await expect(readTileDirectory(directory)).rejects.toThrow(
    '196.png is not an image of 256 by 256 pixels',
  );
});

it('names a tile that is not an image', async () => {
  await writeFile(await writeTile('9/145/196.png'), 'Not found');

  await expect(readTileDirectory(directory)).rejects.toThrow('196.png is not an image');
});

it('rejects mixed formats', async () => {
  await writeTile('9/145/196.png');
  await writeTile('9/145/197.jpg');

  await expect(readTileDirectory(directory)).rejects.toThrow('mixes png and jpeg tiles');
});
