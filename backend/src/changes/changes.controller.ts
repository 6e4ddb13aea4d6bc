import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { SentWork } from '@siltline/domain/api';
import { parseInput } from '@siltline/domain/errors';
import type { Actor } from '../auth/actor';
import { CurrentActor } from '../auth/decorators';
import { ApiZodBody, ApiZodQuery } from '../http/openapi-decorators';
import { ChangesService } from './changes.service';
import { cursorQuerySchema, parseCursorQuery } from './cursor';
import { MissingWorkService, sentWorkSchema } from './missing-work.service';

@ApiTags('sync')
@Controller('changes')
export class ChangesController {
  constructor(
    private readonly changes: ChangesService,
    private readonly missingWork: MissingWorkService,
  ) {}

  @Get()
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: 'One page of changes to everything that the phone caches' })
  @ApiZodQuery(cursorQuerySchema)
  getChanges(@CurrentActor() actor: Actor, @Query() query: unknown): Promise<string> {
    return this.changes.readChanges(actor, parseCursorQuery(query));
  }

  @Post('missing')
  @HttpCode(200)
  @ApiOperation({ summary: 'Which of these mutations and uploaded files the server does not have' })
  @ApiZodBody(sentWorkSchema)
  findMissingWork(@CurrentActor() actor: Actor, @Body() body: unknown): Promise<SentWork> {
    return this.missingWork.findMissingWork(actor.organizationId, parseInput(sentWorkSchema, body));
  }
}
