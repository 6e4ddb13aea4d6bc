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
  async getOverview(@CurrentActor() actor: Actor): Promise<MapOverview> {
    const { initialBounds, features } = await this.mapService.getFeatureSet(actor);
    return { bounds: initialBounds, featureCount: features.length };
  }

  @Get('features')
  @ApiOperation({ summary: 'Get the markers, clusters and areas in a viewport' })
  @ApiZodQuery(viewportQuerySchema)
  async selectFeatures(
    @CurrentActor() actor: Actor,
    @Query() query: unknown,
  ): Promise<ViewportFeatures> {
    const { bbox, zoom, layers } = parseInput(viewportQuerySchema, query);
    const featureSet = await this.mapService.getFeatureSet(actor);
    return featureSet.getIndex(layers).selectFeatures(bbox, zoom);
  }
}
