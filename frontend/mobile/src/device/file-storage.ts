import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../sync/dependencies';

export const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export const fileStorage: FileStorage = {
  async moveToDocuments(sourceUri, relativePath) {
    const destination = new File(Paths.document, relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  getDocumentUri: (relativePath) => new File(Paths.document, relativePath).uri,

  async deleteDocument(relativePath) {
    const file = new File(Paths.document, relativePath);
    if (file.exists) file.delete();
  },

  async writeCacheFile(fileName, bytes) {
    // An interrupted write must not leave a truncated file for `findCacheFile`.
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, `${fileName}.partial`);
    const destination = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    file.moveSync(destination, { overwrite: true });
    return destination.uri;
  },

  async findCacheFile(fileName) {
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName);
    return file.exists ? file.uri : null;
  },

  async clearCacheFiles() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },

  createFilePart: async (file) => file,
};
