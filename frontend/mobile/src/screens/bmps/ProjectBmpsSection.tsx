import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProjectBmpsSection(_props: { projectId: string }): ReactElement {
  return <View />;
}
