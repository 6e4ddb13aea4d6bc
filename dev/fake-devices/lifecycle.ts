import type { AppLifecycle } from '@siltline/mobile/src/sync/dependencies';

export interface FakeLifecycle extends AppLifecycle {
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground() {
      for (const listener of listeners) listener();
    },
  };
}
