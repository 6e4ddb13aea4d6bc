import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { DOWNLOAD_DIRECTORY_NAME } from './file-storage';
import type { Sharing } from './types';

/** A file name has at most 255 bytes, and a UTF-16 code unit takes up to three. */
const MAX_FILE_NAME_LENGTH = 80;

/** `fileName` may be user input, so it must not act as a path. */
function getSharedFile(fileName: string): File {
  // Below the downloads, so that dropping an account's cache also deletes these copies.
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, 'shared');
  directory.create({ intermediates: true, idempotent: true });
  return new File(
    directory,
    fileName.slice(-MAX_FILE_NAME_LENGTH).replace(/[^\p{L}\p{N} ._()-]|^\./gu, '_'),
  );
}

export const sharing: Sharing = {
  async shareContent({ fileName, contentType, content }) {
    const file = getSharedFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: contentType });
  },

  async shareFile({ fileName, contentType, uri }) {
    const file = getSharedFile(fileName);
    await new File(uri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: contentType });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
