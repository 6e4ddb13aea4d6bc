import { Readable } from 'node:stream';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOperation, ApiParam, ApiTags } from '@nestjs/swagger';
import { createNotFoundError, createValidationError, parseInput } from '@siltline/domain/errors';
import { GEOJSON_RESOURCES } from '@siltline/domain/imports';
import { RESOURCE_NAMES, isResourceName } from '@siltline/domain/resources';
import { formatList } from '@siltline/domain/text';
import type { Response } from 'express';
import { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodQuery } from '../http/openapi-decorators';
import { ExportsService } from './exports.service';
import { sendDownload } from './send-download';

const exportQuerySchema = z.looseObject({
  format: z.enum(['csv', 'geojson'], 'Choose csv or geojson.').default('csv'),
});

@ApiTags('Exports')
@Controller('exports')
export class ExportsController {
  constructor(private readonly exportsService: ExportsService) {}

  @Get(':resource')
  @ApiOperation({ summary: 'Download every record that the same query of GET /{resource} selects' })
  @ApiParam({ name: 'resource', enum: RESOURCE_NAMES })
  @ApiZodQuery(exportQuerySchema)
  async exportRecords(
    @CurrentActor() actor: Actor,
    @Param('resource') resource: string,
    @Query() query: unknown,
    @Res() response: Response,
  ): Promise<void> {
    if (!isResourceName(resource)) throw createNotFoundError('table');
    const { format, ...listQuery } = parseInput(exportQuerySchema, query);
    if (format === 'geojson' && !GEOJSON_RESOURCES.includes(resource)) {
      throw createValidationError({
        format: `Only ${formatList(GEOJSON_RESOURCES)} have a GeoJSON export.`,
      });
    }
    const chunks =
      format === 'csv'
        ? this.exportsService.streamCsv(actor, resource, listQuery)
        : this.exportsService.streamGeoJson(actor, resource, listQuery);
    await sendDownload(
      response,
      `${resource}.${format}`,
      Readable.from(chunks, { objectMode: false }),
    );
  }
}
