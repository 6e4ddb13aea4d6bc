import { createNotFoundError } from '@siltline/domain/errors';
import { createMemoryReader } from '@siltline/domain/repository';
import { checkPhotoAccess } from '@siltline/domain/resources';
import { getPhotoUrl } from '@siltline/domain/schemas';
import { FakeFileResponse } from '../types';
import type { FakeRoute } from '../types';

export const PHOTO_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/photos',
    async handleRequest({ organization, user, body }) {
      // React Native's `FormData` has no `get`.
      const [id] = (body as FormData).getAll('id') as [string];
      const [file] = (body as FormData).getAll('file') as [File];
      const bytes = new Uint8Array(await file.arrayBuffer());

      const reader = createMemoryReader(organization.repository);
      const photo = await reader.getRecord('photo-records', id);
      if (!photo) throw createNotFoundError('photo');
      await checkPhotoAccess(photo, { user, reader });
      const url = getPhotoUrl(id);
      if (!organization.photoFiles.has(id))
        organization.photoFiles.set(id, { bytes, contentType: file.type });
      if (!photo.url)
        organization.saveRecord('photo-records', { ...photo, url, contentType: file.type });
      return { url };
    },
  },
  {
    method: 'GET',
    path: '/photos/:id',
    handleRequest({ organization, params: { id = '' } }) {
      const file = organization.photoFiles.get(id);
      if (!file) throw createNotFoundError('photo');
      return new FakeFileResponse(file.bytes, file.contentType);
    },
  },
];
