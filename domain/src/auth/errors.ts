import { DomainError } from '../errors';

export function createUnauthorizedError(): DomainError {
  return new DomainError(401, { code: 'unauthorized', message: 'Sign in to continue.' });
}

export function createInvalidCredentialsError(): DomainError {
  const message = 'The email address or password is not correct.';
  return new DomainError(401, { code: 'invalid_credentials', message });
}

export function createInvalidInvitationError(): DomainError {
  const message =
    'This invitation code is used, expired or for another email address. ' +
    'If you already chose a password, sign in without the code.';
  const fieldErrors = { invitationCode: message };
  return new DomainError(401, { code: 'invalid_invitation', message, fieldErrors });
}

export function createDeactivatedError(): DomainError {
  const message = 'This account has been deactivated. Contact your administrator.';
  return new DomainError(403, { code: 'account_deactivated', message });
}
