import type { ReactElement } from 'react';
import type { FallbackProps } from '../components/recovery/ErrorBoundary';
import { EmptyState, Screen } from '../components/ui';

export function RecoveryScreen({ onRetry }: FallbackProps): ReactElement {
  return (
    <Screen gradientTone="self">
      <EmptyState
        icon="bandage"
        title="Alongside tripped"
        message="Your steps and walks are still on this phone. If this keeps happening, restart your phone."
        action={{ label: 'Back to Alongside', onPress: onRetry }}
      />
    </Screen>
  );
}
