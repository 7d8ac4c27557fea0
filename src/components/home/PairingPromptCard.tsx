import type { ReactElement } from 'react';

import { Button, Card, IconCircle, Row, RowLabel, type ButtonAction, type IconName } from '../ui';

/** The next step for a user who has no active pairing. */
export interface PairingPrompt {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonAction;
}

export function PairingPromptCard({ icon, title, message, action }: PairingPrompt): ReactElement {
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone="partner" />
        <RowLabel title={title} description={message} />
      </Row>
      <Button variant="tinted" tone="partner" size="small" {...action} />
    </Card>
  );
}
