import { randomUUID } from 'node:crypto';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { createWorkbook, postFile } from '../imports/harness';

const MEGABYTE = 1024 * 1024;
const CSV_HEADER = 'ID,BMP name,Area\n';

function repeatToSize(text, megabytes) {
  return text.repeat((megabytes * MEGABYTE) / Buffer.byteLength(text));
}

function postChanges(client, resource, changesJson) {
  const body = `{"mutationId":"${randomUUID()}","id":"${randomUUID()}","changes":${changesJson}}`;
  return client.post(`/${resource}`).type('json').send(body);
}

function postGeoJson(client, featuresJson) {
  const content = `{"type":"FeatureCollection","features":[${featuresJson}]}`;
  return postFile(client, content, {}, { fileName: 'bmps.geojson' });
}

function postWorkbook(client, rowsXml) {
  const sheet = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  const files = { ...unzipSync(createWorkbook({ BMPs: [] })), 'xl/BMPs.xml': sheet };
  return postFile(client, zipSync(files, { level: 1 }), {}, { fileName: 'bmps.xlsx' });
}

async function getThumbnail(client, image) {
  const parent = { parentType: 'plan', parentId: randomUUID() };
  const { id } = await client.createRecord('photo-records', parent);
  await client.uploadFile(id, await image.toBuffer()).expect(201);
  return client.get(`/photos/${id}`, { size: 'thumbnail' });
}

function createSquareImage(width) {
  return sharp({ create: { width, height: width, channels: 4, background: 'green' } });
}

/** Each entry is a name, text that the refusal must contain, and the request. */
export const OVERSIZED_RECORDS = [
  [
    'JSON over 2 MB',
    'at most 2 MB of JSON',
    (client) => client.create('contacts', { name: repeatToSize('x', 2) }),
  ],
  [
    'JSON that is nested a million deep',
    'Enter a name',
    (client) => postChanges(client, 'contacts', `{"name":${'['.repeat(1e6)}${']'.repeat(1e6)}}`),
  ],
  [
    'a million invalid ids within 200 answers',
    'at most 250,000 values',
    (client) =>
      client.create('inspections', {
        responses: Array(200).fill({ key: 'fence', photoIds: Array(5000).fill(0) }),
      }),
  ],
  [
    'a polygon over 20,000 vertices',
    'at most 20,000 vertices',
    (client) => {
      const ring = Array.from({ length: 20_001 }, (_, index) => [index / 1e6, index % 2]);
      return client.create('projects', { boundary: { type: 'Polygon', coordinates: [ring] } });
    },
  ],
  [
    'a polygon of 240,000 invalid vertices',
    'GeoJSON Polygon',
    (client) =>
      client.create('projects', {
        boundary: { type: 'Polygon', coordinates: [Array(240_000).fill(0)] },
      }),
  ],
  [
    'a template over 500 items',
    'at most 500 items',
    (client) => client.create('templates', { name: 'Long', items: Array(200_000).fill({}) }),
  ],
  [
    'a photo over 100 MB',
    'at most 100 MB',
    (client) => client.uploadFile(randomUUID(), Buffer.alloc(100 * MEGABYTE + 1)),
  ],
  [
    'a small interlaced PNG of 36 million pixels',
    'cannot be shown',
    (client) =>
      getThumbnail(client, createSquareImage(6000).png({ progressive: true, compressionLevel: 1 })),
  ],
];

export const OVERSIZED_IMPORTS = [
  [
    'an import over 50 MB',
    'at most 50 MB',
    (client) => postFile(client, Buffer.alloc(50 * MEGABYTE + 1, 'x')),
  ],
  [
    'a CSV over 100,000 rows',
    'at most 100,000 rows',
    (client) => postFile(client, CSV_HEADER + repeatToSize('1,Pond,1\n', 49)),
  ],
  [
    'a non-ASCII CSV over 100,000 rows',
    'at most 100,000 rows',
    (client) => postFile(client, CSV_HEADER + repeatToSize('1,Λίμνη,1\r\n', 49)),
  ],
  [
    'a CSV of 50 million cells',
    'at most 10,000,000 cells',
    (client) => postFile(client, CSV_HEADER + repeatToSize(`1${','.repeat(480)}\n`, 49)),
  ],
  [
    'GeoJSON over 100,000 features',
    'at most 100,000 features',
    (client) => postGeoJson(client, `${repeatToSize('{},', 49)}{}`),
  ],
];

/** Files that are well under the size limit, but expand when they are parsed. */
export const EXPANDING_IMPORTS = [
  [
    'GeoJSON that is nested a million deep',
    'nested',
    (client) =>
      postGeoJson(client, `{"type":"Feature","geometry":${'['.repeat(1e6)}${']'.repeat(1e6)}}`),
  ],
  [
    'a small workbook that expands to 151 MB',
    'more than 150 MB',
    (client) => postWorkbook(client, repeatToSize(' ', 151)),
  ],
  [
    'a small workbook with one cell in its millionth row',
    'at most 100,000 rows',
    (client) => postWorkbook(client, '<row r="1000000"><c r="Z1000000"><v>1</v></c></row>'),
  ],
  [
    'a small workbook with a billion empty cells',
    'at most 10,000,000 cells',
    (client) => postWorkbook(client, '<row r="90000"><c r="XFD90000"><v>1</v></c></row>'),
  ],
];

/** The costliest refusal: a row just under the cell limit is parsed before it is counted. */
export const WIDE_IMPORTS = [
  [
    'a CSV row of 9 million cells',
    'at most 1,000 columns',
    (client) => postFile(client, `${CSV_HEADER}1${repeatToSize(',', 9)}`),
  ],
];
