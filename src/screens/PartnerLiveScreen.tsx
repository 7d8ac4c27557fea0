import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PartnerLiveScreen(): ReactElement {
  return <View />;
}
