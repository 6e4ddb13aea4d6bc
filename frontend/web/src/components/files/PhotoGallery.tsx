import { formatDate, getLocalDate } from '@siltline/domain/dates';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { IoCloudOfflineOutline, IoDocumentTextOutline, IoTrashOutline } from 'react-icons/io5';
import { useSession } from '../../session/SessionProvider';
import { IconButton } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { useDownload } from './download';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer, getPhotoDownloadRequest } from './PhotoViewer';

function isViewableImage(photo: PhotoRecord): boolean {
  return /^image\/(jpeg|png|webp|gif)$/.test(photo.contentType ?? '');
}

interface PhotoTileProps {
  photo: PhotoRecord;
  onView: () => void;
  onRemove?: (photo: PhotoRecord) => void;
}

function PhotoTile({ photo, onView, onRemove }: PhotoTileProps): ReactElement {
  const { timeZone } = useSession().settings;
  const download = useDownload();
  const name = photo.fileName || `Photo, ${formatDate(getLocalDate(photo.takenAt, timeZone))}`;
  const isImage = isViewableImage(photo);
  const Icon = photo.url ? IoDocumentTextOutline : IoCloudOfflineOutline;
  const fileLabel = photo.url ? 'Download' : 'Not uploaded yet';

  return (
    <li className="relative w-36">
      <button
        type="button"
        aria-label={`${isImage ? 'View' : fileLabel} ${name}`}
        disabled={!photo.url}
        onClick={isImage ? onView : () => download.mutate(getPhotoDownloadRequest(photo))}
        className="flex h-28 w-full flex-col items-center justify-center gap-1 overflow-hidden rounded-xl border bg-input text-caption text-secondary enabled:hover:border-primary"
      >
        {isImage ? (
          <PhotoImage
            photoId={photo.id}
            alt={name}
            size="thumbnail"
            className="size-full object-cover"
          />
        ) : (
          <>
            {download.isPending ? <Spinner /> : <Icon aria-hidden size={28} />}
            {fileLabel}
          </>
        )}
      </button>

      <span title={name} className="mt-1 line-clamp-2 text-caption text-secondary">
        {name}
      </span>
      {onRemove && (
        <IconButton
          icon={IoTrashOutline}
          label={`Remove ${name}`}
          className="absolute right-1 top-1 border bg-card"
          onClick={() => onRemove(photo)}
        />
      )}
    </li>
  );
}

interface PhotoGalleryProps extends Pick<PhotoTileProps, 'onRemove'> {
  photos: readonly PhotoRecord[];
}

/** Thumbnails that open a viewer. Files that are not images are downloaded. */
export function PhotoGallery({ photos, onRemove }: PhotoGalleryProps): ReactNode {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const images = photos.filter(isViewableImage);
  if (photos.length === 0) return null;
  return (
    <>
      <ul className="flex flex-wrap gap-3">
        {photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            onView={() => setViewedIndex(images.indexOf(photo))}
            onRemove={onRemove}
          />
        ))}
      </ul>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}
