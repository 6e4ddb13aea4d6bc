import { Injectable } from '@nestjs/common';
import type { CanActivate, ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { createForbiddenError } from '@siltline/domain/errors';
import { Public, Roles } from './decorators';
import type { AuthenticatedRequest } from './decorators';
import { SessionsService } from './sessions.service';

/** Requires an access token on every route that is not `@Public()`, and enforces `@Roles()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(Public, targets)) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    request.actor = await this.sessions.getActor(request.headers.authorization);

    const allowedRoles = this.reflector.getAllAndOverride(Roles, targets);
    if (allowedRoles && !allowedRoles.includes(request.actor.user.role)) {
      throw createForbiddenError('Your role does not allow this.');
    }
    return true;
  }
}
