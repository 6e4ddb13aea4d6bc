import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProjectInspectionsSection(_props: { projectId: string }): ReactElement {
  return <View />;
}
