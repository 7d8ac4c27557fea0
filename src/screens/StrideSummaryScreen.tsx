import type { ReactElement } from 'react';
import { View } from 'react-native';

export function StrideSummaryScreen(): ReactElement {
  return <View />;
}
