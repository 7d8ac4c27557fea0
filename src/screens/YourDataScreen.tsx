import type { ReactElement } from 'react';
import { View } from 'react-native';

export function YourDataScreen(): ReactElement {
  return <View />;
}
