import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RoutesScreen(): ReactElement {
  return <View />;
}
