import { Linking } from 'react-native';
import type { Links } from './types';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
