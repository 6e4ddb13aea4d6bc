import { rm } from 'node:fs/promises';
import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Query,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import type { StreamableFile } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiOperation, ApiTags } from '@nestjs/swagger';
import { createValidationError, parseInput } from '@siltline/domain/errors';
import { MAX_UPLOAD_BYTES, createIdSchema } from '@siltline/domain/schemas';
import type { Response } from 'express';
import { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodBody, ApiZodQuery } from '../http/openapi-decorators';
import { UploadLimitInterceptor } from '../http/upload-limit.interceptor';
import { PhotosService } from './photos.service';

const SIZE_LIMIT_MESSAGE = `A photo or plan file can be at most ${MAX_UPLOAD_BYTES / 1024 ** 2} MB.`;

const FILE_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'Cache-Control': 'private, max-age=900',
  Vary: 'Authorization',
};

const uploadSchema = z.object({ id: createIdSchema('id must be the UUID of a photo record.') });
const fileQuerySchema = z.object({ size: z.literal('thumbnail').optional() });

@ApiTags('photos')
@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post()
  @UseInterceptors(
    new UploadLimitInterceptor(MAX_UPLOAD_BYTES, SIZE_LIMIT_MESSAGE),
    FileInterceptor('file', { limits: { fileSize: MAX_UPLOAD_BYTES, fields: 10 } }),
  )
  @ApiOperation({ summary: 'Upload the file of a photo record' })
  @ApiConsumes('multipart/form-data')
  @ApiZodBody(uploadSchema.extend({ file: z.file() }))
  async uploadFile(
    @CurrentActor() actor: Actor,
    @Body() body: unknown,
    @UploadedFile() file?: { path: string; size: number },
  ): Promise<{ url: string }> {
    if (!file) throw createValidationError({ file: 'Attach a file.' });
    try {
      const { id } = parseInput(uploadSchema, body);
      if (file.size === 0) throw createValidationError({ file: 'This file is empty.' });
      return { url: await this.photos.saveUpload(actor, id, file.path) };
    } finally {
      await rm(file.path, { force: true });
    }
  }

  @Get(':id')
  @ApiOperation({ summary: 'Download a photo or plan file, or a JPEG thumbnail of a photo' })
  @ApiZodQuery(fileQuerySchema)
  async downloadFile(
    @CurrentActor() actor: Actor,
    @Param('id') id: string,
    @Query() query: unknown,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const file = parseInput(fileQuerySchema, query).size
      ? await this.photos.openThumbnail(actor, id)
      : await this.photos.openFile(actor, id);
    response.set(FILE_HEADERS);
    return file;
  }
}
