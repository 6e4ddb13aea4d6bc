import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodQuery } from '../http/openapi-decorators';
import { ChangesService } from './changes.service';
import { cursorQuerySchema, parseCursorQuery } from './cursor';

@ApiTags('sync')
@Controller('changes')
export class ChangesController {
  constructor(private readonly changes: ChangesService) {}

  @Get()
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: 'One page of changes to everything that the phone caches' })
  @ApiZodQuery(cursorQuerySchema)
  getChanges(@CurrentActor() actor: Actor, @Query() query: unknown): Promise<string> {
    return this.changes.readChanges(actor, parseCursorQuery(query));
  }
}
