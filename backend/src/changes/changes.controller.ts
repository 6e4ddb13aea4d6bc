import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { parseInput } from '@siltline/domain/errors';
import { createOptionalTextSchema } from '@siltline/domain/schemas';
import { z } from 'zod';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodQuery } from '../http/openapi-decorators';
import { ChangesService } from './changes.service';
import { decodeCursor } from './cursor';

const changesQuerySchema = z.object({ cursor: createOptionalTextSchema(1000) });

@ApiTags('sync')
@Controller('changes')
export class ChangesController {
  constructor(private readonly changes: ChangesService) {}

  @Get()
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: 'One page of changes to everything that the phone caches' })
  @ApiZodQuery(changesQuerySchema)
  getChanges(@CurrentActor() actor: Actor, @Query() query: unknown): Promise<string> {
    const { cursor } = parseInput(changesQuerySchema, query);
    return this.changes.readChanges(actor, cursor ? decodeCursor(cursor) : undefined);
  }
}
