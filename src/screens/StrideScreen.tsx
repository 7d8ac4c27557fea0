import type { ReactElement } from 'react';
import { View } from 'react-native';

export function StrideScreen(): ReactElement {
  return <View />;
}
