import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProjectBoundaryCard(_props: { projectId: string }): ReactElement {
  return <View />;
}
