import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PairingScreen(): ReactElement {
  return <View />;
}
