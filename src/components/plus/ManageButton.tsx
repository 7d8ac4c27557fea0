import type { ReactElement } from 'react';
import type { BillingStore } from '../../domain/entitlement';
import { Button, Notice } from '../ui';
import { STORE_NAMES } from './labels';

interface ManageButtonProps {
  subscriptionStore: BillingStore;
  phoneStore: BillingStore;
  onPress: () => void;
}

export function ManageButton({
  subscriptionStore,
  phoneStore,
  onPress,
}: ManageButtonProps): ReactElement {
  if (subscriptionStore !== phoneStore) {
    const storeName = STORE_NAMES[subscriptionStore];
    return (
      <Notice message={`You subscribed through ${storeName}. Change or cancel your plan there.`} />
    );
  }
  return <Button label="Manage subscription" variant="tinted" onPress={onPress} />;
}
