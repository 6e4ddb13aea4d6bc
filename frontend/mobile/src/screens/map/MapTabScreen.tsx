import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MapTabScreen(): ReactElement {
  return <View />;
}
