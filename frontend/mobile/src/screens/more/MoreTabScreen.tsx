import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MoreTabScreen(): ReactElement {
  return <View />;
}
