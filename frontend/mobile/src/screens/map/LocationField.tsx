import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LocationField(_props: {
  name: string;
  label: string;
  allowsPolygon?: boolean;
}): ReactElement {
  return <View />;
}
