import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SignInScreen(): ReactElement {
  return <View />;
}
