import type { PhotoRecord } from '@siltline/domain/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PhotoGallery, QueryState } from '../../components';

/** All photos of one inspection. */
export type PhotosQuery = UseQueryResult<PhotoRecord[]>;

interface InspectionPhotosProps {
  query: PhotosQuery;
  photoIds: readonly string[];
}

export function InspectionPhotos({ query, photoIds }: InspectionPhotosProps): ReactNode {
  if (photoIds.length === 0) return null;
  return (
    <div className="mt-3">
      <QueryState query={query}>
        {(photos) => (
          <PhotoGallery
            photos={photoIds.flatMap((photoId) => photos.find(({ id }) => id === photoId) ?? [])}
          />
        )}
      </QueryState>
    </div>
  );
}
