import { Body, Controller, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { invitationSchema } from '@siltline/domain/auth';
import { parseInput } from '@siltline/domain/errors';
import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { Actor } from '../auth/actor';
import { CurrentActor, Roles } from '../auth/decorators';
import { Database } from '../database/database';
import { ApiZodBody } from '../http/openapi-decorators';
import { createInvitation } from './invitations';
import type { InvitationResponse } from './invitations';

@ApiTags('auth')
@Controller('invitations')
export class InvitationsController {
  constructor(private readonly database: Database) {}

  @Post()
  @Roles(ADMINISTRATORS)
  @ApiOperation({ summary: "Invite a new user, or reset an existing user's password" })
  @ApiZodBody(invitationSchema)
  inviteUser(@CurrentActor() actor: Actor, @Body() body: unknown): Promise<InvitationResponse> {
    const { email } = parseInput(invitationSchema, body);
    return createInvitation(this.database, actor.organizationId, email);
  }
}
