import { Readable } from 'node:stream';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { ListResponse } from '@siltline/domain/api';
import { findDuplicateContacts } from '@siltline/domain/contacts';
import { parseInput } from '@siltline/domain/errors';
import { findLinkedProjectIds } from '@siltline/domain/resources';
import { createOptionalTextSchema } from '@siltline/domain/schemas';
import type { Response } from 'express';
import { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { Database } from '../database/database';
import { ExportsService } from '../exports/exports.service';
import { sendDownload } from '../exports/send-download';
import { ApiZodQuery } from '../http/openapi-decorators';
import { requireRecord } from '../records/require-record';

const candidateSchema = z.object({
  id: createOptionalTextSchema(),
  email: createOptionalTextSchema(),
  phone: createOptionalTextSchema(),
});

@ApiTags('contacts')
@Controller('contacts')
export class ContactsController {
  constructor(
    private readonly database: Database,
    private readonly exportsService: ExportsService,
  ) {}

  @Get('duplicates')
  @ApiOperation({ summary: 'List contacts other than `id` with this email or phone number' })
  @ApiZodQuery(candidateSchema)
  async listDuplicates(
    @CurrentActor() actor: Actor,
    @Query() query: unknown,
  ): Promise<ListResponse<'contacts'>> {
    const candidate = parseInput(candidateSchema, query);
    const store = this.database.getRecordStore(actor.organizationId);
    const contacts = await store.listFields('contacts', ['id', 'email', 'phone']);
    const ids = findDuplicateContacts(candidate, contacts).map((contact) => contact.id);
    return { items: await store.getRecordsByIds('contacts', ids), hasMore: false };
  }

  @Get(':id/projects')
  @ApiOperation({ summary: 'List the projects that link to a contact in any way' })
  async listLinkedProjects(
    @CurrentActor() actor: Actor,
    @Param('id') id: string,
  ): Promise<ListResponse<'projects'>> {
    const store = this.database.getRecordStore(actor.organizationId);
    const ids = await findLinkedProjectIds(await requireRecord(store, 'contacts', id), store);
    const projects = await store.getRecordsByIds('projects', ids);
    projects.sort((first, second) => first.name.localeCompare(second.name));
    return { items: projects, hasMore: false };
  }

  @Get(':id/projects/csv')
  @ApiOperation({ summary: 'Download the projects that link to a contact in any way' })
  async exportLinkedProjects(
    @CurrentActor() actor: Actor,
    @Param('id') id: string,
    @Res() response: Response,
  ): Promise<void> {
    const { items } = await this.listLinkedProjects(actor, id);
    // The filter value "null" matches no id, which leaves only the header.
    const query = { id: items.map((project) => project.id).join() || 'null', sort: 'name' };
    const chunks = this.exportsService.streamCsv(actor, 'projects', query);
    await sendDownload(response, 'projects.csv', Readable.from(chunks, { objectMode: false }));
  }
}
