import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, IconCircle, Row, RowLabel, type ButtonAction, type IconName } from '../ui';

/** The next step for a user who has no active pairing. */
export interface PairingPrompt {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function PairingPromptCard({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: PairingPrompt): ReactElement {
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone="partner" />
        <RowLabel title={title} description={message} />
      </Row>
      <Row isSpread gap="sm">
        <Button variant="tinted" tone="partner" size="small" {...action} style={styles.action} />
        {secondaryAction && (
          <Button
            variant="tinted"
            tone="neutral"
            size="small"
            {...secondaryAction}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
