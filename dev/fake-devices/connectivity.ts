import type { Connectivity } from '@siltline/mobile/src/sync/dependencies';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isOnline = true): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener(value);
    },
  };
}
