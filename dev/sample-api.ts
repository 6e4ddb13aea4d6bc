import { getLocalDate } from '@siltline/domain/dates';
import { createFakeApi } from './fake-api';
import type { FakeApi, FakePhotoFile } from './fake-api';
import { SAMPLE_TIME_ZONE, createSampleTown } from './sample-data';
import { TEST_LOGINS } from './sample-data/test-logins';

/** The fake API answers in process, so no request reaches this address. */
export const FAKE_SERVER_URL = 'https://alderfalls.example';

/** The fake API, serving the sample town. `renderPhoto` converts one of its drawings to a JPEG. */
export async function createSampleApi(
  renderPhoto: (svg: string) => Promise<Uint8Array>,
): Promise<FakeApi> {
  const { repository, photoSvgsById } = await createSampleTown(
    getLocalDate(new Date().toISOString(), SAMPLE_TIME_ZONE),
  );
  const bytesBySvg = new Map<string, Uint8Array>();
  const photoFiles = new Map<string, FakePhotoFile>();
  for (const [id, svg] of photoSvgsById) {
    const bytes = bytesBySvg.get(svg) ?? (await renderPhoto(svg));
    bytesBySvg.set(svg, bytes);
    photoFiles.set(id, { bytes, contentType: 'image/jpeg' });
  }
  const api = createFakeApi();
  api.addOrganization({ repository, password: TEST_LOGINS.admin.password, photoFiles });
  return api;
}
