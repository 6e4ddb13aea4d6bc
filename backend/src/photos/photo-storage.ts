import { randomUUID } from 'node:crypto';
import {
  link,
  mkdir,
  open,
  readFile,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

const MAX_TEMPORARY_FILE_AGE_MS = 24 * 60 * 60 * 1000;

async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  await handle.sync().finally(() => handle.close());
}

/** Photo and plan files on disk, named by id. `organizationId` and `photoId` must be UUIDs. */
export class PhotoStorage {
  /** Receives uploads. It is on the same file system as the stored files, so they can be linked. */
  readonly temporaryDirectory: string;

  constructor(private readonly storageDirectory: string) {
    this.temporaryDirectory = path.join(storageDirectory, 'partial-uploads');
  }

  getFilePath(organizationId: string, photoId: string): string {
    // The end of an id is random in every UUID version, so the subdirectories fill evenly.
    return path.join(this.storageDirectory, organizationId, photoId.slice(-2), photoId);
  }

  getThumbnailPath(organizationId: string, photoId: string): string {
    return `${this.getFilePath(organizationId, photoId)}.thumbnail`;
  }

  async hasFile(organizationId: string, photoId: string): Promise<boolean> {
    return (await stat(this.getFilePath(organizationId, photoId)).catch(() => null)) !== null;
  }

  /** Hard-links `sourcePath` durably into the storage. A file that is already stored is kept. */
  async storeFile(organizationId: string, photoId: string, sourcePath: string): Promise<void> {
    const filePath = this.getFilePath(organizationId, photoId);
    const directory = path.dirname(filePath);
    await flushToDisk(sourcePath);
    await mkdir(directory, { recursive: true });
    await link(sourcePath, filePath).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await Promise.all([directory, path.dirname(directory), this.storageDirectory].map(flushToDisk));
  }

  /** The photo's file must be stored first. */
  async storeThumbnail(organizationId: string, photoId: string, content: Buffer): Promise<void> {
    const temporaryPath = path.join(this.temporaryDirectory, randomUUID());
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, this.getThumbnailPath(organizationId, photoId));
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  readThumbnail(organizationId: string, photoId: string): Promise<Buffer | null> {
    return readFile(this.getThumbnailPath(organizationId, photoId)).catch(() => null);
  }

  /** Removes what a killed process left behind. A newer file may be another process's upload. */
  async removeStaleUploads(): Promise<void> {
    await mkdir(this.temporaryDirectory, { recursive: true });
    for (const name of await readdir(this.temporaryDirectory)) {
      const filePath = path.join(this.temporaryDirectory, name);
      const stats = await stat(filePath).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > MAX_TEMPORARY_FILE_AGE_MS) {
        await rm(filePath, { force: true });
      }
    }
  }
}
