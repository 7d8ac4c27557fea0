import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PlusScreen(): ReactElement {
  return <View />;
}
