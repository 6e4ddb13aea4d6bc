import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Injectable, Logger, StreamableFile } from '@nestjs/common';
import { createNotFoundError, createRuleError } from '@siltline/domain/errors';
import { checkPhotoAccess } from '@siltline/domain/resources';
import { getPhotoUrl } from '@siltline/domain/schemas';
import { fileTypeFromFile } from 'file-type';
import type { Actor } from '../auth/actor';
import { Database } from '../database/database';
import { requireRecord } from '../records/require-record';
import { PhotoStorage } from './photo-storage';
import { resizeImage } from './resize-image';

const THUMBNAIL_SIZE_PIXELS = 480;
// Raster images and PDF. The type comes from the file's bytes, and SVG is never detected.
const DISPLAYABLE_TYPE_PATTERN = /^(image\/|application\/pdf$)/;

async function detectContentType(filePath: string): Promise<string> {
  const contentType = (await fileTypeFromFile(filePath))?.mime ?? '';
  return DISPLAYABLE_TYPE_PATTERN.test(contentType) ? contentType : 'application/octet-stream';
}

/** Returns `null` for a file that is not an image, is damaged or is too large to decode. */
async function createThumbnail(filePath: string, contentType: string): Promise<Buffer | null> {
  if (!contentType.startsWith('image/')) return null;
  return resizeImage(filePath, THUMBNAIL_SIZE_PIXELS).catch(() => null);
}

@Injectable()
export class PhotosService {
  private readonly logger = new Logger(PhotosService.name);

  constructor(
    private readonly database: Database,
    private readonly storage: PhotoStorage,
  ) {}

  /** The file is on disk before the record gets its `url`. A repeated upload changes nothing. */
  async saveUpload(
    { organizationId, user }: Actor,
    id: string,
    uploadPath: string,
  ): Promise<string> {
    const reader = this.database.getRecordStore(organizationId);
    await checkPhotoAccess(await requireRecord(reader, 'photo-records', id), { user, reader });
    await this.storage.storeFile(organizationId, id, uploadPath);

    const url = getPhotoUrl(id);
    const filePath = this.storage.getFilePath(organizationId, id);
    const contentType = await detectContentType(filePath);
    // A page asks for dozens of thumbnails at once, and resizing takes tens of milliseconds each.
    const thumbnail = await createThumbnail(filePath, contentType);
    if (thumbnail) {
      // `openThumbnail` works without this file, so a failure must not refuse the photo.
      await this.storage
        .storeThumbnail(organizationId, id, thumbnail)
        .catch((error) => this.logger.error(error));
    }
    await this.database.runWriteTransaction(organizationId, async (transaction) => {
      const photo = await requireRecord(transaction.store, 'photo-records', id);
      if (photo.url) return;
      const record = { ...photo, url, contentType };
      await transaction.saveRecords([{ resource: 'photo-records', record }], user.id);
    });
    return url;
  }

  async openFile(actor: Actor, id: string): Promise<StreamableFile> {
    const { filePath, type, length } = await this.requireFile(actor, id);
    const disposition = type.startsWith('image/') ? 'inline' : 'attachment';
    return new StreamableFile(createReadStream(filePath), { type, length, disposition });
  }

  /** A photo without a stored thumbnail is resized for each request. */
  async openThumbnail(actor: Actor, id: string): Promise<StreamableFile> {
    const { filePath, type } = await this.requireFile(actor, id);
    const thumbnail =
      (await this.storage.readThumbnail(actor.organizationId, id)) ??
      (await createThumbnail(filePath, type));
    if (!thumbnail)
      throw createRuleError('no_thumbnail', 'This file cannot be shown as a picture.');
    return new StreamableFile(thumbnail, { type: 'image/jpeg' });
  }

  private async requireFile(
    { organizationId }: Actor,
    id: string,
  ): Promise<{ filePath: string; type: string; length: number }> {
    const store = this.database.getRecordStore(organizationId);
    const photo = await requireRecord(store, 'photo-records', id);
    const filePath = this.storage.getFilePath(organizationId, photo.id);
    const stats = await stat(filePath).catch(() => null);
    if (!photo.contentType || !stats) throw createNotFoundError('file');
    return { filePath, type: photo.contentType, length: stats.size };
  }
}
