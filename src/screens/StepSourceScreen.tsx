import type { ReactElement } from 'react';
import { View } from 'react-native';

export function StepSourceScreen(): ReactElement {
  return <View />;
}
