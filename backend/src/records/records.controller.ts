import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { ListResponse, MutationResponse } from '@siltline/domain/api';
import { parseInput } from '@siltline/domain/errors';
import type { ResourceName, ViewOf } from '@siltline/domain/schemas';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { CursorGuard } from '../changes/cursor.guard';
import { Database } from '../database/database';
import { MutationsService } from './mutations.service';
import { RecordListService } from './record-list.service';
import {
  creationBodySchema,
  deletionQuerySchema,
  parseRecordPath,
  parseResourceName,
  updateBodySchema,
} from './request-schemas';
import { requireRecord } from './require-record';
import { createView } from './views';

/** The routes of every resource. `buildRecordPaths` documents them one resource at a time. */
@ApiExcludeController()
@Controller(':resource')
export class RecordsController {
  constructor(
    private readonly database: Database,
    private readonly lists: RecordListService,
    private readonly mutations: MutationsService,
  ) {}

  @Get()
  listRecords(
    @CurrentActor() actor: Actor,
    @Param('resource') name: string,
    @Query() query: unknown,
  ): Promise<ListResponse> {
    return this.lists.listRecords(actor, parseResourceName(name), query);
  }

  @Get(':id')
  async getRecord(
    @CurrentActor() { organizationId, today }: Actor,
    @Param('resource') name: string,
    @Param('id') id: string,
  ): Promise<ViewOf<ResourceName>> {
    const resource = parseResourceName(name);
    const store = this.database.getRecordStore(organizationId);
    return createView({ store, resource, today }, await requireRecord(store, resource, id));
  }

  @Post()
  @UseGuards(CursorGuard)
  createRecord(
    @CurrentActor() actor: Actor,
    @Param('resource') name: string,
    @Body() body: unknown,
  ): Promise<MutationResponse> {
    return this.mutations.applyMutation(actor, {
      operation: 'create',
      resource: parseResourceName(name),
      ...parseInput(creationBodySchema, body),
    });
  }

  @Patch(':id')
  @UseGuards(CursorGuard)
  updateRecord(
    @CurrentActor() actor: Actor,
    @Param('resource') name: string,
    @Param('id') id: string,
    @Body() body: unknown,
  ): Promise<MutationResponse> {
    return this.mutations.applyMutation(actor, {
      operation: 'update',
      ...parseRecordPath(name, id),
      ...parseInput(updateBodySchema, body),
    });
  }

  @Delete(':id')
  @UseGuards(CursorGuard)
  deleteRecord(
    @CurrentActor() actor: Actor,
    @Param('resource') name: string,
    @Param('id') id: string,
    @Query() query: unknown,
  ): Promise<MutationResponse> {
    return this.mutations.applyMutation(actor, {
      operation: 'delete',
      ...parseRecordPath(name, id),
      ...parseInput(deletionQuerySchema, query),
      changes: {},
    });
  }
}
