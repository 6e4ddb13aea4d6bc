import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Camera, PickedFile } from './types';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.7;

async function shrinkPhoto(uri: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const image = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [image, original, context]) nativeObject.release();
  return {
    uri: result.uri,
    fileName: '',
    contentType: 'image/jpeg',
    byteCount: new File(result.uri).size,
  };
}

/** Shrinks one photo at a time, because each decoded photo takes about 50 MB. */
async function shrinkPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const { uri } of assets ?? []) photos.push(await shrinkPhoto(uri));
  return photos;
}

export const camera: Camera = {
  async requestPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    const [photo = null] = await shrinkPhotos(await ImagePicker.launchCameraAsync());
    return photo;
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result || !('assets' in result)) return null;
    const [photo = null] = await shrinkPhotos(result);
    return photo;
  },

  async pickPhotos() {
    return shrinkPhotos(
      await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true }),
    );
  },
};
