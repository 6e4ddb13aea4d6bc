import type { TokenStorage, Tokens } from '@siltline/api-client';
import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'tokens';

// A sync may still run after the screen locks, and a backup must not copy a session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async getTokens() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json ? (JSON.parse(json) as Tokens) : null;
  },

  setTokens: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
