import type { PhotoRecord } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, Pressable, View } from 'react-native';
import { usePhotoFile, useRecord, useSyncState } from '../../sync';
import { usePalette } from '../../theme/use-palette';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SYNC_BADGES } from '../SyncBadge';

/** `contentType` is unknown until the upload, so before that the file name decides. */
export function isImage({ contentType, fileName }: PhotoRecord): boolean {
  return /^$|[/.](jpe?g|png|webp|gif)$/i.test(contentType ?? fileName);
}

function ThumbnailImage({ photoId }: { photoId: string }): ReactElement {
  const { uri, isLoading } = usePhotoFile(photoId);
  if (uri) return <Image source={{ uri }} resizeMethod="resize" className="h-full w-full" />;
  return isLoading ? <ActivityIndicator /> : <Icon name="image-outline" size={28} />;
}

interface PhotoThumbnailProps {
  photoId: string;
  index: number;
  onPress: () => void;
}

export function PhotoThumbnail({
  photoId,
  index,
  onPress,
}: PhotoThumbnailProps): ReactElement | null {
  const { tones } = usePalette();
  const photo = useRecord('photo-records', photoId);
  const syncState = useSyncState(photoId);
  if (!photo) return null;

  const badge = SYNC_BADGES[syncState];
  return (
    <Pressable
      role="button"
      accessibilityLabel={photo.fileName || `Photo ${index + 1}`}
      accessibilityValue={{ text: badge.label }}
      onPress={onPress}
      className="h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-xl bg-input active:opacity-60"
    >
      {isImage(photo) ? (
        <ThumbnailImage photoId={photoId} />
      ) : (
        <>
          <Icon name="document-text-outline" size={28} />
          <AppText variant="caption" numberOfLines={2} className="px-1 text-center">
            {photo.fileName}
          </AppText>
        </>
      )}
      {syncState !== 'synced' && (
        <View
          className="absolute right-1 top-1 rounded-full p-1"
          style={{ backgroundColor: tones[badge.tone].fill }}
        >
          <Icon name={badge.icon} size={16} color={tones[badge.tone].text} />
        </View>
      )}
    </Pressable>
  );
}
