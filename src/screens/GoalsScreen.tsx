import type { ReactElement } from 'react';
import { View } from 'react-native';

export function GoalsScreen(): ReactElement {
  return <View />;
}
