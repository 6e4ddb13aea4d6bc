import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { parseInput } from '@siltline/domain/errors';
import { createOptionalTextSchema } from '@siltline/domain/schemas';
import type { RecordLink, ResourceName } from '@siltline/domain/schemas';
import { normalizeText } from '@siltline/domain/text';
import { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { Database } from '../database/database';
import { buildLowercaseSql } from '../database/letter-case';
import { getTableName } from '../database/record-tables';
import { sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { ApiZodQuery } from '../http/openapi-decorators';
import { buildSearchCondition } from '../records/text-search';

type SearchResult = RecordLink & { detail: string };

const MAX_RESULTS_PER_RESOURCE = 10;
const searchQuerySchema = z.object({ q: createOptionalTextSchema() });

/** `detail` tells apart records with the same name. */
const SEARCHED_RESOURCES: { resource: ResourceName; detail: Sql }[] = [
  { resource: 'projects', detail: sql`record.permit_no` },
  { resource: 'bmps', detail: sql`(SELECT name FROM projects WHERE id = record.project_id)` },
  { resource: 'contacts', detail: sql`record.organization` },
];

@ApiTags('search')
@Controller('search')
export class SearchController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOperation({ summary: 'Search projects, BMPs and contacts' })
  @ApiZodQuery(searchQuerySchema)
  async searchRecords(
    @CurrentActor() { organizationId }: Actor,
    @Query() query: unknown,
  ): Promise<{ items: SearchResult[] }> {
    const searchText = normalizeText(parseInput(searchQuerySchema, query).q);
    if (!searchText) return { items: [] };

    const store = this.database.getRecordStore(organizationId);
    const lowercaseName = buildLowercaseSql(sql`record.name`, searchText);
    const searches = SEARCHED_RESOURCES.map(({ resource, detail }) =>
      store.queryRows<SearchResult>(
        sql`SELECT ${resource}::text AS resource, id, name, ${detail} AS detail
            FROM ${getTableName(resource)} record
            WHERE organization_id = ${organizationId}::uuid AND deleted_at IS NULL
              AND ${buildSearchCondition(organizationId, resource, searchText)}
            ORDER BY starts_with(${lowercaseName}, ${searchText}) DESC, lower(name), id
            LIMIT ${MAX_RESULTS_PER_RESOURCE}`,
      ),
    );
    return { items: (await Promise.all(searches)).flat() };
  }
}
