import fc from 'fast-check';
import { createDigestReader } from './digest';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);

/** Every response must be below 500, and a refusal must have an error body and change no row. */
export async function checkRequests(organization, inputArbitrary, runCount, sendInput) {
  const { readDigest, close } = await createDigestReader(organization.id);
  let digest = await readDigest();
  const property = fc.asyncProperty(inputArbitrary, async (input) => {
    const { status, body, request } = await sendInput(input);
    const previousDigest = digest;
    if (request.method !== 'GET') digest = await readDigest();
    expect(status).toBeLessThan(500);
    if (status < 400) return;
    expect(JSON.parse(body)).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
    expect(digest).toEqual(previousDigest);
  });
  await fc.assert(property, { seed: SEED, numRuns: runCount, endOnFailure: true }).finally(close);
}
