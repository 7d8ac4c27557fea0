import type { ReactElement } from 'react';
import { View } from 'react-native';

export function InsightsScreen(): ReactElement {
  return <View />;
}
