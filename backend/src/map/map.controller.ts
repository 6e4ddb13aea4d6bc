import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { parseInput } from '@siltline/domain/errors';
import { viewportQuerySchema } from '@siltline/domain/map';
import type { MapOverview, ViewportFeatures } from '@siltline/domain/map';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodQuery } from '../http/openapi-decorators';
import { MapService } from './map.service';

@ApiTags('map')
@Controller('map')
export class MapController {
  constructor(private readonly mapService: MapService) {}

  @Get('overview')
  @ApiOperation({ summary: 'Count the mapped records, and get their bounds without outliers' })
  getOverview(@CurrentActor() actor: Actor): Promise<MapOverview> {
    return this.mapService.getOverview(actor);
  }

  @Get('features')
  @ApiOperation({ summary: 'Get the markers, clusters and areas in a viewport' })
  @ApiZodQuery(viewportQuerySchema)
  selectFeatures(@CurrentActor() actor: Actor, @Query() query: unknown): Promise<ViewportFeatures> {
    return this.mapService.selectFeatures(actor, parseInput(viewportQuerySchema, query));
  }
}
