import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ContactsTabScreen(): ReactElement {
  return <View />;
}
