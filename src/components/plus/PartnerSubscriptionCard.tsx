import type { ReactElement } from 'react';
import { Avatar, ListRow, ListSection } from '../ui';

export function PartnerSubscriptionCard({ partnerName }: { partnerName: string }): ReactElement {
  return (
    <ListSection>
      <ListRow
        leading={<Avatar name={partnerName} tone="partner" size={44} />}
        title={`${partnerName} has you covered`}
        description="There’s nothing to pay while you’re paired and their subscription is active."
      />
    </ListSection>
  );
}
