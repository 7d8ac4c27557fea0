import type { ReactElement } from 'react';
import type { BillingStore, Plan } from '../../domain/entitlement';
import type { Offer } from '../../domain/offers';
import type { PurchaseStatus } from '../../domain/purchaseStatus';
import { Button, Text } from '../ui';
import { STORE_NAMES } from './labels';

interface SubscribeButtonProps {
  offer: Offer | undefined;
  store: BillingStore;
  status: PurchaseStatus;
  onPress: () => void;
}

const PERIOD_NAMES: Record<Plan, string> = { annual: 'year', monthly: 'month' };

/** Both stores require the price, the period and the renewal terms beside the button. */
export function SubscribeButton({
  offer,
  store,
  status,
  onPress,
}: SubscribeButtonProps): ReactElement {
  const isPurchasing = status === 'purchasing';
  const price = offer ? ` at ${offer.displayPrice} a ${PERIOD_NAMES[offer.plan]}` : '';
  return (
    <>
      <Button
        label={isPurchasing ? 'Waiting for the store…' : 'Subscribe'}
        haptic="medium"
        isLoading={isPurchasing}
        isDisabled={!offer || status === 'restoring' || status === 'unrecorded'}
        onPress={onPress}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {`Starts today and renews automatically${price} until you cancel in ${STORE_NAMES[store]}.`}
      </Text>
    </>
  );
}
