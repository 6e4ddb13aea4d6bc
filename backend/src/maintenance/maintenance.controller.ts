import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { CreditExplanation } from '@siltline/domain/bmps';
import type { DuePage } from '@siltline/domain/due';
import { createNotFoundError, parseInput } from '@siltline/domain/errors';
import { factorChangeSchema } from '@siltline/domain/load-factors';
import type { FactorChangePreview } from '@siltline/domain/load-factors';
import { ADMINISTRATORS } from '@siltline/domain/resources';
import { idSchema } from '@siltline/domain/schemas';
import type { Actor } from '../auth/actor';
import { CurrentActor, Roles } from '../auth/decorators';
import { CSV_CONTENT_TYPE } from '../csv/format-csv';
import { ApiZodBody, ApiZodQuery } from '../http/openapi-decorators';
import { dueRequestSchema } from './due-query';
import { MaintenanceService } from './maintenance.service';

@ApiTags('loads and maintenance')
@Controller()
export class MaintenanceController {
  constructor(private readonly maintenanceService: MaintenanceService) {}

  @Get('due-list')
  @ApiOperation({ summary: 'List the construction sites and BMPs that need a visit' })
  @ApiZodQuery(dueRequestSchema)
  getDueList(@CurrentActor() actor: Actor, @Query() query: unknown): Promise<DuePage> {
    return this.maintenanceService.getDueList(actor, parseInput(dueRequestSchema, query));
  }

  @Get('due-list/csv')
  @ApiOperation({ summary: 'Download every page of the due list' })
  @ApiZodQuery(dueRequestSchema)
  async getDueCsv(@CurrentActor() actor: Actor, @Query() query: unknown): Promise<StreamableFile> {
    const csv = await this.maintenanceService.getDueCsv(actor, parseInput(dueRequestSchema, query));
    return new StreamableFile(Buffer.from(csv), { type: CSV_CONTENT_TYPE });
  }

  @Get('bmps/:id/credit')
  @ApiOperation({ summary: "Read a BMP's credit, credit at risk and neighbors in its series" })
  getBmpCredit(@CurrentActor() actor: Actor, @Param('id') id: string): Promise<CreditExplanation> {
    const { data: bmpId } = idSchema.safeParse(id);
    if (!bmpId) throw createNotFoundError('BMP');
    return this.maintenanceService.getBmpCredit(actor, bmpId);
  }

  @Post('factor-change-previews')
  @HttpCode(HttpStatus.OK)
  @Roles(ADMINISTRATORS)
  @ApiOperation({ summary: 'Calculate the effect of a BMP type or loading rate without saving it' })
  @ApiZodBody(factorChangeSchema)
  previewChange(@CurrentActor() actor: Actor, @Body() body: unknown): Promise<FactorChangePreview> {
    return this.maintenanceService.previewChange(actor, parseInput(factorChangeSchema, body));
  }
}
