import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { ManageButton } from '../components/plus/ManageButton';
import { PartnerSubscriptionCard } from '../components/plus/PartnerSubscriptionCard';
import { PlanOptions } from '../components/plus/PlanOptions';
import { PlusFeatures } from '../components/plus/PlusFeatures';
import { PlusHeader } from '../components/plus/PlusHeader';
import { PlusLinks } from '../components/plus/PlusLinks';
import { isPurchaseOutcome, PurchaseNotice } from '../components/plus/PurchaseNotice';
import { SubscribeButton } from '../components/plus/SubscribeButton';
import { SubscriptionCard } from '../components/plus/SubscriptionCard';
import {
  Button,
  ConfirmSheet,
  Screen,
  showToast,
  useIsCompact,
  useIsLargeText,
} from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import type { Plan } from '../domain/entitlement';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { usePartnerName } from '../hooks/usePartnerName';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import type { RootScreenProps } from '../navigation/types';
import {
  selectIsBillingBusy,
  selectOffers,
  selectPurchaseStatus,
} from '../store/billing/selectors';
import { purchaseStatusDismissed } from '../store/billing/slice';
import { loadOffers, purchasePlan, restorePurchase } from '../store/billing/thunks';
import { selectCurrentTime } from '../store/clock/slice';
import { selectEntitlement } from '../store/entitlement/selectors';
import { fetchEntitlement } from '../store/entitlement/thunks';

function showOpenError(): void {
  showToast('That page couldn’t be opened. Please try again.', 'error');
}

export function PlusScreen({ navigation }: RootScreenProps<'Plus'>): ReactElement {
  const { billing, config } = useServices();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn('subscription');
  const entitlement = useAppSelector(selectEntitlement);
  const currentTime = useAppSelector(selectCurrentTime);
  const partnerName = usePartnerName();
  const offers = useAppSelector(selectOffers);
  const status = useAppSelector(selectPurchaseStatus);
  const isBusy = useAppSelector(selectIsBillingBusy);
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const [hasRequestedPlans, setHasRequestedPlans] = useState(false);

  useEffect(() => {
    void dispatch(loadOffers());
    void dispatch(fetchEntitlement());
    return () => void dispatch(purchaseStatusDismissed());
  }, [dispatch]);

  const subscription = entitlement?.source === 'own' ? entitlement : null;
  const isInherited = entitlement?.source === 'partner';
  const arePlansVisible = !subscription && (!isInherited || hasRequestedPlans);
  const offer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];
  const plan = offer?.plan ?? selectedPlan;
  const outcome = !subscription && isPurchaseOutcome(status) ? status : null;
  const isFooterPinned = !isCompact && !isLargeText;

  function confirmPurchase(): void {
    setHasRequestedPlans(true);
    void dispatch(purchasePlan(plan, { isConfirmed: true }));
  }

  const footer = (
    <>
      {outcome && <PurchaseNotice outcome={outcome} />}
      {arePlansVisible && (
        <SubscribeButton
          offer={offer}
          store={billing.store}
          status={status}
          onPress={() => requireSignIn(() => dispatch(purchasePlan(plan)))}
        />
      )}
      {subscription && (
        <ManageButton
          subscriptionStore={subscription.store}
          phoneStore={billing.store}
          onPress={() => billing.showSubscriptionSettings().catch(showOpenError)}
        />
      )}
      {isInherited && !arePlansVisible && (
        <Button
          label="See plans anyway"
          variant="tinted"
          tone="neutral"
          onPress={() => setHasRequestedPlans(true)}
        />
      )}
      <PlusLinks
        onRestore={
          subscription ? undefined : () => requireSignIn(() => dispatch(restorePurchase()))
        }
        isRestoring={status === 'restoring'}
        onOpenTerms={() => Linking.openURL(config.termsUrl).catch(showOpenError)}
        onOpenPrivacy={() => Linking.openURL(config.privacyUrl).catch(showOpenError)}
      />
    </>
  );

  return (
    <Screen gradientTone="plus" onClose={navigation.goBack} footer={isFooterPinned && footer}>
      <PlusHeader
        entitlement={entitlement}
        currentTime={currentTime}
        isCondensed={!isFooterPinned || outcome !== null}
      />
      {subscription && <SubscriptionCard subscription={subscription} partnerName={partnerName} />}
      {isInherited && !arePlansVisible && partnerName !== null && (
        <PartnerSubscriptionCard partnerName={partnerName} />
      )}
      <PlusFeatures />
      {arePlansVisible && (
        <PlanOptions
          offers={offers}
          selectedPlan={plan}
          isDisabled={isBusy}
          onSelect={setSelectedPlan}
          onRetry={() => dispatch(loadOffers())}
        />
      )}
      {!isFooterPinned && footer}
      <ConfirmSheet
        isVisible={status === 'confirmationRequired'}
        title="You already have Plus"
        message={`${partnerName ?? 'Your partner'}’s subscription covers you while you’re paired. If you subscribe too, you’ll both be paying.`}
        confirmLabel="Subscribe anyway"
        cancelLabel="Not now"
        onConfirm={confirmPurchase}
        onCancel={() => dispatch(purchaseStatusDismissed())}
      />
    </Screen>
  );
}
