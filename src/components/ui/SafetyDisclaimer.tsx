import type { ReactElement } from 'react';

import { Text } from './Text';

export function SafetyDisclaimer(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Alongside is for connection and reassurance. It can’t guarantee safety or replace emergency
      services.
    </Text>
  );
}
