import type { ReactElement } from 'react';

import { Button, EmptyState, Notice, Screen } from '../ui';

interface LinkConfirmationProps {
  isPending: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LinkConfirmation({
  isPending,
  errorMessage,
  onConfirm,
  onCancel,
}: LinkConfirmationProps): ReactElement {
  return (
    <Screen
      onBack={onCancel}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button label="Sign in" isLoading={isPending} onPress={onConfirm} />
          <Button label="Use a code instead" variant="plain" onPress={onCancel} />
        </>
      }
    >
      <EmptyState
        icon="link"
        title="Finish signing in"
        message="Continue only if you asked for this link. Your steps will be saved to its account."
      />
    </Screen>
  );
}
