import { describePhoto } from '@siltline/domain/checklists';
import type { PhotoRecord } from '@siltline/domain/schemas';
import { joinDetails } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../dependencies';
import { usePhotoFile, useRecord, useSettings } from '../../sync';
import { usePalette } from '../../theme/use-palette';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { IconButton } from '../Button';
import { useConfirm } from '../ConfirmProvider';
import { ModalSheet } from '../ModalSheet';
import { EmptyState, LoadingState } from '../ScreenStates';
import { showErrorToast } from '../ToastHost';
import { isImage } from './PhotoThumbnail';
import { ZoomableImage } from './ZoomableImage';

interface PhotoPageProps {
  photo: PhotoRecord;
  /** Absent when there is only one photo. */
  onStep?: (offset: number) => void;
  onRemove?: (photo: PhotoRecord) => void;
}

function PhotoPage({ photo, onStep, onRemove }: PhotoPageProps): ReactElement {
  const { sharing } = useDependencies();
  const { timeZone } = useSettings();
  const palette = usePalette();
  const confirm = useConfirm();
  const { uri, errorMessage, reload } = usePhotoFile(photo.id);
  const noun = isImage(photo) ? 'photo' : 'file';

  function shareFile(): void {
    if (!uri) return;
    const file = {
      uri,
      fileName: photo.fileName || 'photo.jpg',
      contentType: photo.contentType ?? undefined,
    };
    sharing.shareFile(file).catch(showErrorToast);
  }

  async function confirmRemoval(): Promise<void> {
    if (
      await confirm({ title: `Remove this ${noun}?`, confirmLabel: 'Remove', isDestructive: true })
    )
      onRemove?.(photo);
  }

  function renderContent(): ReactElement {
    if (uri && isImage(photo)) return <ZoomableImage key={uri} uri={uri} />;
    if (uri) {
      return (
        <EmptyState
          icon="document-text-outline"
          title={photo.fileName}
          action={{ label: 'Open in another app', onPress: shareFile }}
        />
      );
    }
    if (!errorMessage) return <LoadingState message="Downloading…" />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={`This ${noun} is not on this phone`}
        message={errorMessage}
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }

  return (
    <>
      <View className="flex-1">{renderContent()}</View>
      <BottomBar>
        <AppText variant="caption" color="secondary" className="text-center">
          {joinDetails(...describePhoto(photo, timeZone))}
        </AppText>
        <View className="flex-row justify-around">
          {onStep && (
            <IconButton label="Previous" icon="chevron-back-outline" onPress={() => onStep(-1)} />
          )}
          <IconButton
            label={`Share ${noun}`}
            icon="share-outline"
            disabled={!uri}
            onPress={shareFile}
          />
          {onRemove && (
            <IconButton
              label={`Remove ${noun}`}
              icon="trash-outline"
              color={palette.danger}
              onPress={confirmRemoval}
            />
          )}
          {onStep && (
            <IconButton label="Next" icon="chevron-forward-outline" onPress={() => onStep(1)} />
          )}
        </View>
      </BottomBar>
    </>
  );
}

interface PhotoViewerProps extends Pick<PhotoPageProps, 'onRemove'> {
  photoIds: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  photoIds,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const photo = useRecord('photo-records', photoIds[index] ?? null);
  const photoCount = photoIds.length;
  const moveIndex = (offset: number): void => setIndex((index + offset + photoCount) % photoCount);
  return (
    <ModalSheet title={`${index + 1} of ${photoCount}`} onClose={onClose}>
      {photo && (
        <PhotoPage
          photo={photo}
          onStep={photoCount > 1 ? moveIndex : undefined}
          onRemove={onRemove}
        />
      )}
    </ModalSheet>
  );
}
