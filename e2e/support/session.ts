import { getSharedServer } from '@siltline/dev/testing/shared-server';
import type { SessionResponse } from '@siltline/domain/api';

export const SIGNED_OUT_STATE = { cookies: [], origins: [] };

/** The browser storage that the web app holds after a sign-in. */
export function createStorageState(
  { accessToken, refreshToken, user }: SessionResponse,
  origin = getSharedServer().url,
) {
  const localStorage = [
    { name: 'siltline.tokens', value: JSON.stringify({ accessToken, refreshToken }) },
    { name: 'siltline.userId', value: user.id },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
