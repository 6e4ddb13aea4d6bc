import { Body, Controller, Delete, Headers, HttpCode, Ip, Post, UseGuards } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { SessionResponse } from '@siltline/domain/api';
import { passwordChangeSchema, signInSchema } from '@siltline/domain/auth';
import { parseInput } from '@siltline/domain/errors';
import { z } from 'zod';
import { ApiZodBody } from '../http/openapi-decorators';
import type { Actor } from './actor';
import { CredentialsService } from './credentials.service';
import { CurrentActor, Public } from './decorators';
import { SessionsService } from './sessions.service';

const refreshSchema = z.object({ refreshToken: z.string('refreshToken must be a string.') });

@ApiTags('auth')
@Controller('auth')
export class AuthController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('session')
  @Public()
  @UseGuards(ThrottlerGuard)
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in, with an invitation code on first use', security: [] })
  @ApiZodBody(signInSchema)
  async signIn(@Body() body: unknown, @Ip() clientAddress: string): Promise<SessionResponse> {
    const request = parseInput(signInSchema, body);
    const account = await this.credentials.authenticateUser(request, clientAddress);
    return this.sessions.createSession(account);
  }

  @Post('refresh')
  @Public()
  @HttpCode(200)
  @ApiOperation({ summary: 'Exchange a refresh token for new tokens', security: [] })
  @ApiZodBody(refreshSchema)
  refreshSession(@Body() body: unknown): Promise<SessionResponse> {
    return this.sessions.refreshSession(parseInput(refreshSchema, body).refreshToken);
  }

  @Delete('session')
  @Public()
  @HttpCode(204)
  @ApiOperation({ summary: 'End the session of the refresh token, or else of the access token' })
  @ApiZodBody(refreshSchema.partial())
  async signOut(
    @Body() body: unknown,
    @Headers() headers: { authorization?: string },
  ): Promise<void> {
    const { refreshToken } = parseInput(refreshSchema.partial(), body ?? {});
    const sessionId = refreshToken
      ? await this.sessions.findSessionId(refreshToken)
      : (await this.sessions.getActor(headers.authorization)).sessionId;
    if (sessionId) await this.sessions.deleteSession(sessionId);
  }

  @Post('password')
  @HttpCode(204)
  @ApiOperation({ summary: 'Change your password and end your other sessions' })
  @ApiZodBody(passwordChangeSchema)
  changePassword(
    @CurrentActor() actor: Actor,
    @Body() body: unknown,
    @Ip() clientAddress: string,
  ): Promise<void> {
    const change = parseInput(passwordChangeSchema, body);
    return this.credentials.changePassword(actor, change, clientAddress);
  }
}
