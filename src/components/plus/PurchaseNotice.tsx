import type { ReactElement } from 'react';
import type { PurchaseOutcome, PurchaseStatus } from '../../domain/purchaseStatus';
import { Notice, type NoticeProps } from '../ui';

const NOTICES: Record<PurchaseOutcome, NoticeProps> = {
  pending: {
    tone: 'plus',
    icon: 'hourglass-outline',
    title: 'Waiting for approval',
    message: 'Plus turns on as soon as the payment is approved. You can leave this screen.',
  },
  timedOut: {
    tone: 'plus',
    icon: 'hourglass-outline',
    title: 'The store hasn’t answered yet',
    message: 'Nothing has changed. If the purchase goes through, Plus turns on by itself.',
  },
  purchaseFailed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Nothing has changed. Check your payment method and try again.',
  },
  restoreFailed: {
    tone: 'danger',
    title: 'We couldn’t check your purchases',
    message: 'Make sure you’re online and signed in to the store, then try again.',
  },
  nothingToRestore: {
    title: 'No subscription to restore',
    message: 'This store account has none active. If a payment failed, fix it in the store first.',
  },
  serverUnreachable: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    title: 'We can’t reach Alongside',
    message: 'You haven’t been charged. Check your connection and try again.',
  },
  unrecorded: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    title: 'Your purchase isn’t confirmed yet',
    message: 'There’s no need to pay again. We’ll keep trying, or you can tap Restore.',
  },
  verificationFailed: {
    tone: 'danger',
    title: 'The store didn’t confirm this purchase',
    message: 'If you were charged, tap Restore in a few minutes or ask the store for a refund.',
  },
  ownedByAnotherAccount: {
    tone: 'warning',
    title: 'This subscription is already in use',
    message: 'It belongs to another Alongside account. Sign in to that account to use it.',
  },
};

export function isPurchaseOutcome(status: PurchaseStatus): status is PurchaseOutcome {
  return status in NOTICES;
}

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome }): ReactElement {
  return <Notice isAlert {...NOTICES[outcome]} />;
}
