import { AppState } from 'react-native';
import type { AppLifecycle } from '../sync/dependencies';

export const lifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
