import { readFile } from 'node:fs/promises';
import { startServer } from '@siltline/dev/testing/server';
import { getSharedServer } from '@siltline/dev/testing/shared-server';
import { createOrganization } from '../harness';
import {
  EXPANDING_IMPORTS,
  OVERSIZED_IMPORTS,
  OVERSIZED_RECORDS,
  WIDE_IMPORTS,
} from './oversized-inputs';

const MAX_PEAK_MEGABYTES = 512;
const itOnLinux = process.platform === 'linux' ? it : it.skip;

async function readPeakMegabytes(processId) {
  const status = await readFile(`/proc/${processId}/status`, 'utf8');
  return Number(/VmHWM:\s*(\d+)/.exec(status)[1]) / 1024;
}

describe.each([
  ['oversized records and photos', OVERSIZED_RECORDS],
  ['oversized imports', OVERSIZED_IMPORTS],
  ['expanding imports', EXPANDING_IMPORTS],
  ['a wide import', WIDE_IMPORTS],
])('a server that receives %s', (_groupName, inputs) => {
  let server, admin;
  beforeAll(async () => {
    server = await startServer({ databaseUrl: getSharedServer().databaseUrl });
    ({ admin } = await createOrganization({}, server));
  });
  afterAll(() => server.stop());

  it.each(inputs)('refuses %s, saying "%s"', async (_name, expectedText, sendRequest) => {
    const { status, body } = await sendRequest(admin);

    expect([413, 422]).toContain(status);
    expect(body.message).toContain(expectedText);
  });

  itOnLinux(`has stayed under ${MAX_PEAK_MEGABYTES} MB of resident memory`, async () => {
    expect(await readPeakMegabytes(server.process.pid)).toBeLessThan(MAX_PEAK_MEGABYTES);
  });
});
