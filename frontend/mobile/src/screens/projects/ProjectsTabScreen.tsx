import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProjectsTabScreen(): ReactElement {
  return <View />;
}
