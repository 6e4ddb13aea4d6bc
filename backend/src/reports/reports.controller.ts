import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import type { StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiParam, ApiTags } from '@nestjs/swagger';
import { parseInput } from '@siltline/domain/errors';
import {
  FILING_ROLES,
  REPORT_TYPES,
  filedInputQuerySchema,
  parseReportType,
  reportParametersSchema,
  rowSelectionSchema,
  snapshotRequestSchema,
} from '@siltline/domain/reports';
import type { Dashboard, ReportSnapshot } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import { CurrentActor, Roles } from '../auth/decorators';
import { ApiZodBody, ApiZodQuery } from '../http/openapi-decorators';
import { DashboardService } from './dashboard.service';
import { formatSchema } from './report-encoding';
import { ReportsService } from './reports.service';

const querySchema = reportParametersSchema
  .extend(rowSelectionSchema.shape)
  .extend(formatSchema.shape);

@ApiTags('reports')
@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly dashboard: DashboardService,
  ) {}

  @Get('reports/:reportType')
  @ApiOperation({ summary: 'Run a report' })
  @ApiParam({ name: 'reportType', enum: REPORT_TYPES })
  @ApiZodQuery(querySchema)
  getReport(
    @CurrentActor() actor: Actor,
    @Param('reportType') reportType: string,
    @Query() query: unknown,
  ): Promise<StreamableFile> {
    return this.reports.getReport(actor, parseReportType(reportType), query);
  }

  @Get('dashboard')
  @ApiOperation({ summary: "Read today's headline figures and chart data" })
  getDashboard(@CurrentActor() actor: Actor): Promise<Dashboard> {
    return this.dashboard.getDashboard(actor);
  }

  @Post('report-snapshots')
  @Roles(FILING_ROLES)
  @ApiOperation({ summary: 'Run a report and save it as filed, never to change' })
  @ApiZodBody(snapshotRequestSchema)
  fileReport(@CurrentActor() actor: Actor, @Body() body: unknown): Promise<ReportSnapshot> {
    return this.reports.fileReport(actor, parseInput(snapshotRequestSchema, body));
  }

  @Get('report-snapshots')
  @ApiOperation({ summary: 'List the filed reports, newest first' })
  async listSnapshots(@CurrentActor() actor: Actor): Promise<{ items: ReportSnapshot[] }> {
    return { items: await this.reports.listSnapshots(actor) };
  }

  @Get('report-snapshots/:id')
  @ApiOperation({ summary: 'Read a report as it was filed' })
  @ApiZodQuery(filedInputQuerySchema.extend(querySchema.shape))
  getFiledReport(
    @CurrentActor() actor: Actor,
    @Param('id') id: string,
    @Query() query: unknown,
  ): Promise<StreamableFile> {
    return this.reports.getFiledReport(actor, id, query);
  }
}
