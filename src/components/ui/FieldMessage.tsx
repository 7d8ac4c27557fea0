import type { ReactElement } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: `error` if there is one, otherwise `hint`. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);

  if (error) {
    return (
      <Text role="alert" variant="callout" weight="medium" tone="danger">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="callout" color="textSecondary">
      {hint}
    </Text>
  );
}
