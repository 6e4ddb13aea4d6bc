import type { TokenStorage, Tokens } from '@siltline/api-client';

export interface AccountTokens extends TokenStorage {
  /** Forgets the tokens, and leaves the device's token storage as it is. */
  close(): void;
}

/** An account never reads `deviceTokens`, so it cannot use a later user's tokens. */
export function createAccountTokens(
  deviceTokens: TokenStorage,
  initialTokens: Tokens,
): AccountTokens {
  let tokens: Tokens | null = initialTokens;

  return {
    getTokens: async () => tokens,
    async setTokens(newTokens) {
      if (!tokens) return;
      try {
        await deviceTokens.setTokens(newTokens);
        tokens &&= newTokens;
      } catch {
        // A full disk must not stop sending. The stored refresh token stays valid while no
        // successor is used.
        tokens &&= newTokens && { ...tokens, accessToken: newTokens.accessToken };
      }
    },
    close() {
      tokens = null;
    },
  };
}
