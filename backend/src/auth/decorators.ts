import { createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Role } from '@siltline/domain/schemas';
import type { Request } from 'express';
import type { Actor } from './actor';

export type AuthenticatedRequest = Request & { actor: Actor };

/** Exempts a route from the global guard. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true });

/** Limits a route to the given roles. */
export const Roles = Reflector.createDecorator<readonly Role[]>();

export const CurrentActor = createParamDecorator(
  (_data, context): Actor => context.switchToHttp().getRequest<AuthenticatedRequest>().actor,
);
