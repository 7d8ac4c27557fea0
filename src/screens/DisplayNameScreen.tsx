import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DisplayNameScreen(): ReactElement {
  return <View />;
}
