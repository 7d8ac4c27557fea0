import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RouteDetailScreen(): ReactElement {
  return <View />;
}
