import { setImmediate } from 'node:timers/promises';
import {
  Body,
  Controller,
  HttpCode,
  Post,
  Query,
  Res,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
  applyDecorators,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, ApiOperation, ApiQuery, ApiTags } from '@nestjs/swagger';
import { createValidationError, parseInput } from '@siltline/domain/errors';
import {
  IMPORT_SIZE_MESSAGE,
  MAX_IMPORT_BYTES,
  analyzeSheets,
  importOptionsSchema,
  sourceOptionsSchema,
} from '@siltline/domain/imports';
import type { FileAnalysis, ImportEvent } from '@siltline/domain/imports';
import { OFFICE_STAFF } from '@siltline/domain/resources';
import type { Response } from 'express';
import type { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor, Roles } from '../auth/decorators';
import { CSV_CONTENT_TYPE } from '../csv/format-csv';
import { toOpenApiSchema } from '../http/openapi-decorators';
import { UploadLimitInterceptor } from '../http/upload-limit.interceptor';
import { ImportQueueInterceptor } from './import-queue.interceptor';
import { ImportsService } from './imports.service';
import { readSheets } from './readers/read-sheets';
import type { ImportFile } from './readers/read-sheets';
import { formatRejectedRows } from './rejected-rows';

function parseOptions<Schema extends z.ZodType>(schema: Schema, json: unknown): z.output<Schema> {
  let input: unknown;
  try {
    input = JSON.parse(json as string);
  } catch {
    throw createValidationError({
      options: 'Send the options as JSON in a text part named "options".',
    });
  }
  return parseInput(schema, input);
}

function PostImportFile(path: string, summary: string, optionsSchema: z.ZodType): MethodDecorator {
  const properties = {
    file: { type: 'string', format: 'binary' },
    options: toOpenApiSchema(optionsSchema),
  };
  return applyDecorators(
    Post(path),
    HttpCode(200),
    ApiOperation({ summary }),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: ['file', 'options'], properties } }),
  );
}

@ApiTags('Imports')
@Roles(OFFICE_STAFF)
@UseInterceptors(
  new UploadLimitInterceptor(MAX_IMPORT_BYTES, IMPORT_SIZE_MESSAGE),
  FileInterceptor('file', {
    limits: { fileSize: MAX_IMPORT_BYTES, fields: 10 },
    defParamCharset: 'utf8',
  }),
  new ImportQueueInterceptor(),
)
@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @PostImportFile('', 'Import a CSV, XLSX or GeoJSON file', importOptionsSchema)
  @ApiQuery({ name: 'progress', type: Boolean, required: false })
  async importFile(
    @CurrentActor() actor: Actor,
    @UploadedFile() file: ImportFile | undefined,
    @Body('options') optionsJson: unknown,
    @Query('progress') progressFlag: string | undefined,
    @Res() response: Response,
  ): Promise<void> {
    const plan = await this.imports.createPlan(
      actor,
      file,
      parseOptions(importOptionsSchema, optionsJson),
    );
    if (progressFlag !== 'true') {
      response.json(await this.imports.runImport(actor, plan));
      return;
    }
    // Compression and proxy buffering would hold the lines back until the end.
    response.set({
      'Content-Type': 'application/x-ndjson',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    const writeEvent = (event: ImportEvent): boolean =>
      response.write(`${JSON.stringify(event)}\n`);
    writeEvent({
      result: await this.imports.runImport(actor, plan, (progress) => writeEvent({ progress })),
    });
    response.end();
  }

  @PostImportFile(
    'analysis',
    "Describe a file's sheets and columns, and suggest mappings",
    sourceOptionsSchema,
  )
  async analyzeFile(
    @UploadedFile() file: ImportFile | undefined,
    @Body('options') optionsJson: unknown,
  ): Promise<FileAnalysis> {
    const options = parseOptions(sourceOptionsSchema, optionsJson);
    return analyzeSheets(await readSheets(file, options), options, setImmediate);
  }

  @PostImportFile(
    'rejected-rows',
    'List the rows that an import rejects as CSV, and save nothing',
    importOptionsSchema,
  )
  async listRejectedRows(
    @CurrentActor() actor: Actor,
    @UploadedFile() file: ImportFile | undefined,
    @Body('options') optionsJson: unknown,
  ): Promise<StreamableFile> {
    const options = { ...parseOptions(importOptionsSchema, optionsJson), dryRun: true };
    const plan = await this.imports.createPlan(actor, file, options);
    const csv = await formatRejectedRows(plan, await this.imports.runImport(actor, plan));
    return new StreamableFile(csv, {
      type: CSV_CONTENT_TYPE,
      disposition: 'attachment; filename="rejected-rows.csv"',
    });
  }
}
