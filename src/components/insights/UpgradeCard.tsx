import type { ReactElement } from 'react';

import { Button, Card, RingIllustration, Row, RowLabel } from '../ui';

interface UpgradeCardProps {
  onUpgrade: () => void;
}

export function UpgradeCard({ onUpgrade }: UpgradeCardProps): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <RingIllustration icon="lock-closed" tone="plus" size={84} />
        <RowLabel
          title="See the whole picture"
          description="Plus adds weekly and monthly trends, your best days, a goal calendar and your month together."
        />
      </Row>
      <Button label="See Plus" onPress={onUpgrade} />
    </Card>
  );
}
