import type { Links } from '@siltline/mobile/src/device/types';

export const SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends Links {
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openSettings: async () => void openedUrls.push(SETTINGS_URL),
  };
}
