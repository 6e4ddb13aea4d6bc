import { Controller, Get, Post, Query, Res } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { createUnauthorizedError } from '@siltline/domain/auth';
import { ADMINISTRATORS } from '@siltline/domain/resources';
import type { Response } from 'express';
import type { Actor } from '../auth/actor';
import { CurrentActor, Public, Roles } from '../auth/decorators';
import { SessionsService } from '../auth/sessions.service';
import { ArchiveService } from './archive.service';
import { sendDownload } from './send-download';

// Keeps a link's token from passing as an access token, and the reverse.
const LINK_AUDIENCE = 'siltline-archive';

@ApiTags('Exports')
@Roles(ADMINISTRATORS)
@Controller('exports/archive')
export class ArchiveController {
  constructor(
    private readonly archives: ArchiveService,
    private readonly jwtService: JwtService,
    private readonly sessions: SessionsService,
  ) {}

  @Get()
  @ApiOperation({ summary: "Download all of the organization's records and files as ZIP" })
  downloadArchive(@CurrentActor() actor: Actor, @Res() response: Response): Promise<void> {
    return sendDownload(
      response,
      `siltline-${actor.today}.zip`,
      this.archives.createArchive(actor),
    );
  }

  @Post('links')
  @ApiOperation({
    summary: 'Create a link to the archive that needs no header and lasts one minute',
  })
  async createLink(
    @CurrentActor() { organizationId, user, sessionId }: Actor,
  ): Promise<{ url: string }> {
    const token = await this.jwtService.signAsync(
      { organizationId, userId: user.id, sessionId },
      { audience: LINK_AUDIENCE, expiresIn: '1m' },
    );
    return { url: `/exports/archive/file?token=${token}` };
  }

  @Get('file')
  @Public()
  @ApiOperation({ summary: 'Download the archive through a link' })
  async downloadLinkedArchive(
    @Query('token') token: string,
    @Res() response: Response,
  ): Promise<void> {
    const actor = await this.sessions.getActor(String(token), LINK_AUDIENCE);
    if (!ADMINISTRATORS.includes(actor.user.role)) throw createUnauthorizedError();
    await this.downloadArchive(actor, response);
  }
}
