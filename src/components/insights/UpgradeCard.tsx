import type { ReactElement } from 'react';

import { Button, Card, RingIllustration, Row, RowLabel, useIsLargeText } from '../ui';

interface UpgradeCardProps {
  onUpgrade: () => void;
}

export function UpgradeCard({ onUpgrade }: UpgradeCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="lg">
        {!isLargeText && <RingIllustration icon="lock-closed" tone="plus" size={84} />}
        <RowLabel
          title="See the whole picture"
          description="Plus adds weekly and monthly trends, your best days, a goal calendar and your month together."
        />
      </Row>
      <Button label="See Plus" onPress={onUpgrade} />
    </Card>
  );
}
