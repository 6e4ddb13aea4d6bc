import { describePhoto } from '@siltline/domain/checklists';
import { getPhotoUrl } from '@siltline/domain/schemas';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { useSession } from '../../session/SessionProvider';
import { IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import type { DownloadRequest } from './download';
import { DownloadButton } from './DownloadButton';
import { PhotoImage } from './PhotoImage';

const INDEX_OFFSETS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function getPhotoDownloadRequest(photo: PhotoRecord): DownloadRequest {
  return { path: getPhotoUrl(photo.id), fileName: photo.fileName || 'photo.jpg' };
}

interface PhotoViewerProps {
  photos: readonly PhotoRecord[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { timeZone } = useSession().settings;
  const [index, setIndex] = useState(initialIndex);
  const moveIndex = (offset = 0): void =>
    setIndex((index + offset + photos.length) % photos.length);
  const photo = photos[index];
  if (!photo) return null;

  const title = photo.fileName || 'Photo';
  return (
    <div className="contents" onKeyDown={(event) => moveIndex(INDEX_OFFSETS_BY_KEY[event.key])}>
      <Dialog title={title} size="large" onClose={onClose}>
        <div className="flex h-[65dvh] items-center justify-center overflow-hidden rounded-xl bg-input text-secondary">
          <PhotoImage
            key={photo.id}
            photoId={photo.id}
            alt={title}
            className="size-full object-contain"
          />
        </div>
        <div className="mt-4 flex items-center gap-2 text-secondary">
          <p className="mr-auto">{describePhoto(photo, timeZone).join(' · ')}</p>
          {photos.length > 1 && (
            <>
              <IconButton
                icon={IoChevronBackOutline}
                label="Previous photo"
                onClick={() => moveIndex(-1)}
              />
              <span className="tabular-nums">
                {index + 1} of {photos.length}
              </span>
              <IconButton
                icon={IoChevronForwardOutline}
                label="Next photo"
                onClick={() => moveIndex(1)}
              />
            </>
          )}
          <DownloadButton {...getPhotoDownloadRequest(photo)}>Download</DownloadButton>
        </div>
      </Dialog>
    </div>
  );
}
