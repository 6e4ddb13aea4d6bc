import { Injectable } from '@nestjs/common';
import type { CanActivate, ExecutionContext } from '@nestjs/common';
import type { AuthenticatedRequest } from '../auth/decorators';
import { Database } from '../database/database';
import { readClock } from './clock';
import { parseCursorQuery } from './cursor';

/**
 * Refuses a write whose optional `?cursor` has expired. A phone pushes before it pulls, so it
 * would otherwise build on records that a restore has rolled back.
 */
@Injectable()
export class CursorGuard implements CanActivate {
  constructor(private readonly database: Database) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { actor, query } = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const cursor = parseCursorQuery(query);
    if (cursor) await readClock(this.database.getRecordStore(actor.organizationId), cursor);
    return true;
  }
}
