import { getPhotoUrl } from '@siltline/domain/schemas';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAllRecords } from '../data/queries';
import { useRecordMutations } from '../data/use-record-mutations';
import { ConfirmActionDialog } from '../records/ConfirmActionDialog';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { QueryState } from '../ui/States';
import { AttachmentDropzone } from './AttachmentDropzone';
import { PhotoGallery } from './PhotoGallery';
import { useUploads } from './use-uploads';
import type { UploadOptions } from './use-uploads';

interface AttachmentsProps extends UploadOptions {
  isReadOnly?: boolean;
  onRemoved?: (url: string) => Promise<unknown>;
}

/** The photos or files of one record, with drag-and-drop upload. */
export function Attachments({
  isReadOnly,
  onRemoved,
  ...uploadOptions
}: AttachmentsProps): ReactElement {
  const photosQuery = useAllRecords('photo-records', { parentId: uploadOptions.parentId });
  const { deleteRecord } = useRecordMutations('photo-records');
  const { uploads, addFiles, runUpload, discardUpload } = useUploads(uploadOptions);
  const [photoToRemove, setPhotoToRemove] = useState<PhotoRecord | null>(null);

  async function removePhoto({ id }: PhotoRecord): Promise<void> {
    await deleteRecord(id);
    await onRemoved?.(getPhotoUrl(id));
  }

  return (
    <div className="space-y-3">
      <QueryState query={photosQuery}>
        {(photos) =>
          isReadOnly && photos.length === 0 ? (
            <p className="text-secondary">Nothing is attached.</p>
          ) : (
            <PhotoGallery
              photos={photos.filter(({ id }) => !uploads.some((upload) => upload.photoId === id))}
              onRemove={isReadOnly ? undefined : setPhotoToRemove}
            />
          )
        }
      </QueryState>
      {uploads.map((upload) =>
        upload.errorMessage ? (
          <Notice
            key={upload.photoId}
            tone="error"
            action={
              <>
                <Button size="small" onClick={() => runUpload(upload)}>
                  Retry
                </Button>
                <Button size="small" onClick={() => discardUpload(upload)}>
                  Discard
                </Button>
              </>
            }
          >
            {upload.file.name} was not uploaded. {upload.errorMessage}
          </Notice>
        ) : (
          <p key={upload.photoId} role="status" className="flex items-center gap-2 text-secondary">
            <Spinner /> Uploading {upload.file.name}…
          </p>
        ),
      )}
      {!isReadOnly && (
        <AttachmentDropzone parentType={uploadOptions.parentType} onFiles={addFiles} />
      )}
      {photoToRemove && (
        <ConfirmActionDialog
          title="Remove this attachment?"
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removePhoto(photoToRemove)}
          onClose={() => setPhotoToRemove(null)}
        >
          {photoToRemove.fileName || 'This photo'} will be removed for everyone.
        </ConfirmActionDialog>
      )}
    </div>
  );
}
