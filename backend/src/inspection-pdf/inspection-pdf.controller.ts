import { Controller, Get, Param, Query } from '@nestjs/common';
import type { StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces, ApiTags } from '@nestjs/swagger';
import { parseInput } from '@siltline/domain/errors';
import { createIntegerSchema } from '@siltline/domain/schemas';
import { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodQuery } from '../http/openapi-decorators';
import { PDF_CONTENT_TYPE } from '../pdf/render-pdf';
import { InspectionPdfService } from './inspection-pdf.service';

const pdfQuerySchema = z.object({ submissionNumber: createIntegerSchema(1, 10_000).optional() });

@ApiTags('inspections')
@Controller('inspections')
export class InspectionPdfController {
  constructor(private readonly service: InspectionPdfService) {}

  @Get(':id/pdf')
  @ApiOperation({ summary: 'Print an inspection, or one of its earlier submissions' })
  @ApiZodQuery(pdfQuerySchema)
  @ApiProduces(PDF_CONTENT_TYPE)
  getPdf(
    @CurrentActor() actor: Actor,
    @Param('id') id: string,
    @Query() query: unknown,
  ): Promise<StreamableFile> {
    return this.service.createPdf(actor, id, parseInput(pdfQuerySchema, query).submissionNumber);
  }
}
