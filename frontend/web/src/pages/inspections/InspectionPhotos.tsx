import type { ReactNode } from 'react';
import { PhotoGallery, QueryState, useAllRecords } from '../../components';

interface InspectionPhotosProps {
  inspectionId: string;
  photoIds: readonly string[];
}

/** All instances for one inspection share a single request. */
export function InspectionPhotos({ inspectionId, photoIds }: InspectionPhotosProps): ReactNode {
  const query = useAllRecords('photo-records', { parentId: inspectionId });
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
