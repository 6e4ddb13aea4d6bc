import type { ReactNode } from 'react';
import { PhotoGallery, QueryState, useAllRecords } from '../../components';

interface InspectionPhotosProps {
  inspectionId: string;
  photoIds: readonly string[];
}

/** All instances for one inspection share a single request. */
function LoadedPhotos({ inspectionId, photoIds }: InspectionPhotosProps): ReactNode {
  const query = useAllRecords('photo-records', { parentId: inspectionId });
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

/** Most answers have no photo, and so need not subscribe to the request. */
export function InspectionPhotos(props: InspectionPhotosProps): ReactNode {
  return props.photoIds.length > 0 && <LoadedPhotos {...props} />;
}
