import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TogetherScreen(): ReactElement {
  return <View />;
}
