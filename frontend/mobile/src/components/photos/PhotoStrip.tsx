import type { PhotoRecord } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button, IconButton } from '../Button';
import { showErrorToast } from '../ToastHost';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoCapture } from './use-photo-capture';
import type { PhotoCaptureOptions } from './use-photo-capture';

interface PhotoGridProps {
  photoIds: readonly string[];
  /** Called after the user confirms. The caller deletes the photo record. */
  onRemove?: (photo: PhotoRecord) => Promise<unknown> | void;
}

/** Thumbnails that open the viewer. Renders nothing without photos. */
export function PhotoGrid({ photoIds, onRemove }: PhotoGridProps): ReactElement | null {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photoIds.length === 0) return null;

  function removePhoto(photo: PhotoRecord): void {
    setViewedIndex(null);
    Promise.resolve(onRemove?.(photo)).catch(showErrorToast);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          index={index}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onRemove={onRemove && removePhoto}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

interface PhotoStripProps extends PhotoGridProps, PhotoCaptureOptions {
  allowsFiles?: boolean;
  isReadOnly?: boolean;
}

/** A `PhotoGrid` with the buttons that add to it. */
export function PhotoStrip({
  photoIds,
  onRemove,
  allowsFiles,
  isReadOnly,
  ...captureOptions
}: PhotoStripProps): ReactElement {
  const { takePhoto, pickPhotos, pickFiles, isBusy, isCameraDenied } =
    usePhotoCapture(captureOptions);
  if (isReadOnly) {
    return photoIds.length > 0 ? (
      <PhotoGrid photoIds={photoIds} />
    ) : (
      <AppText color="secondary">None</AppText>
    );
  }
  return (
    <View className="gap-2">
      <PhotoGrid photoIds={photoIds} onRemove={onRemove} />
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Take photo"
            isLoading={isBusy}
            onPress={takePhoto}
          />
        </View>
        <IconButton
          icon="images-outline"
          label="Choose photos"
          disabled={isBusy}
          onPress={pickPhotos}
        />
        {allowsFiles && (
          <IconButton
            icon="document-attach-outline"
            label="Attach files"
            disabled={isBusy}
            onPress={pickFiles}
          />
        )}
      </View>
      {isCameraDenied && <CameraDeniedNotice />}
    </View>
  );
}
