import type { ReactElement } from 'react';
import { View } from 'react-native';

export function InspectionsTabScreen(): ReactElement {
  return <View />;
}
