import type { ReactElement } from 'react';
import type { OwnEntitlement } from '../../domain/entitlement';
import { formatDate } from '../../domain/formatTimes';
import { Avatar, ListRow, ListSection } from '../ui';
import { PLAN_NAMES } from './labels';

interface SubscriptionCardProps {
  subscription: OwnEntitlement;
  /** Null without a pairing. */
  partnerName: string | null;
}

function describeRenewal({ status, periodEndsAt }: OwnEntitlement): string {
  const date = formatDate(periodEndsAt, 'long');
  switch (status) {
    case 'renewing':
      return `Renews on ${date}`;
    case 'cancelled':
      return `Ends on ${date} and won’t renew`;
    case 'gracePeriod':
      // Google Play extends the expiry throughout a grace period, so `date` is not its end.
      return 'The last payment failed. Update your payment method to keep Plus.';
  }
}

export function SubscriptionCard({
  subscription,
  partnerName,
}: SubscriptionCardProps): ReactElement {
  const hasPaymentFailed = subscription.status === 'gracePeriod';
  return (
    <ListSection>
      <ListRow
        icon={hasPaymentFailed ? 'alert-circle' : 'calendar'}
        tone={hasPaymentFailed ? 'warning' : 'self'}
        title={`${PLAN_NAMES[subscription.plan]} plan`}
        description={describeRenewal(subscription)}
      />
      {partnerName !== null && (
        <ListRow
          leading={<Avatar name={partnerName} tone="partner" size={36} />}
          title={`${partnerName} has Plus too`}
          description="For as long as you’re paired"
        />
      )}
    </ListSection>
  );
}
