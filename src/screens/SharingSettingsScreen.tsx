import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SharingSettingsScreen(): ReactElement {
  return <View />;
}
