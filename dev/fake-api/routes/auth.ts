import type { Tokens } from '@siltline/api-client';
import { invitationSchema, passwordChangeSchema, signInSchema } from '@siltline/domain/auth';
import { createForbiddenError, createValidationError, parseInput } from '@siltline/domain/errors';
import type { FakeRoute } from '../types';

export const AUTH_ROUTES: FakeRoute[] = [
  { method: 'GET', path: '/health', isPublic: true, handleRequest: () => ({ status: 'ok' }) },
  {
    method: 'POST',
    path: '/auth/session',
    isPublic: true,
    handleRequest: ({ accounts, body }) => accounts.signIn(parseInput(signInSchema, body)),
  },
  {
    method: 'POST',
    path: '/auth/refresh',
    isPublic: true,
    handleRequest: ({ accounts, body }) => accounts.refreshSession((body as Tokens).refreshToken),
  },
  {
    method: 'DELETE',
    path: '/auth/session',
    isPublic: true,
    handleRequest: ({ accounts, body }) => accounts.signOut((body as Tokens).refreshToken),
  },
  {
    method: 'POST',
    path: '/auth/password',
    handleRequest({ accounts, user, body }) {
      const { currentPassword, newPassword } = parseInput(passwordChangeSchema, body);
      const login = accounts.loginsByEmail.get(user.email);
      if (login?.password !== currentPassword) {
        throw createValidationError({ currentPassword: 'This is not your current password.' });
      }
      login.password = newPassword;
    },
  },
  {
    method: 'POST',
    path: '/invitations',
    handleRequest({ accounts, organization, user, body }) {
      if (user.role !== 'admin') throw createForbiddenError('Your role cannot do this.');
      return {
        invitationCode: accounts.createInvitation(
          organization,
          parseInput(invitationSchema, body).email,
        ),
      };
    },
  },
];
