import { ApiError, isRetryableError } from '../../api/ApiError';
import type { Plan } from '../../domain/entitlement';
import type { PurchaseStatus } from '../../domain/purchaseStatus';
import type { Purchase } from '../../services/billing/Billing';
import { callApi } from '../connection/callApi';
import { selectEntitlement, selectIsSubscribed } from '../entitlement/selectors';
import { loadEntitlements } from '../entitlement/thunks';
import { toastRequested } from '../events';
import { selectAccountId, selectIsSignedIn } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectIsBillingBusy, selectIsPurchaseUnrecorded } from './selectors';
import { offersReceived, offersRequested, purchaseStatusChanged } from './slice';

type StatusThunk = AppThunk<Promise<PurchaseStatus>>;

export function loadOffers(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(offersRequested());
    dispatch(offersReceived(await billing.getOffers().catch(() => [])));
  };
}

function convertRecordingError(error: unknown): PurchaseStatus {
  if (!(error instanceof ApiError) || isRetryableError(error)) return 'unrecorded';
  return error.code === 'purchase_owned_by_another_account'
    ? 'ownedByAnotherAccount'
    : 'verificationFailed';
}

/** Sends `purchase` to the server, and finishes it with the store only once it is recorded. */
function recordPurchase(purchase: Purchase): StatusThunk {
  return async (dispatch, getState, { billing, crashReporter }) => {
    const wasSubscribed = selectIsSubscribed(getState());
    try {
      const body = { store: billing.store, receipt: purchase.receipt };
      await dispatch(callApi({ route: 'POST /purchases', body }));
      await dispatch(loadEntitlements());
    } catch (error) {
      return convertRecordingError(error);
    }
    // After a failure the purchase stays unfinished, so `syncPurchase` repeats this.
    await billing.finishPurchase(purchase).catch(crashReporter.reportError);
    if (!selectIsSubscribed(getState())) return 'nothingToRestore';
    if (!wasSubscribed) dispatch(toastRequested({ message: 'Welcome to Plus.', tone: 'success' }));
    return 'idle';
  };
}

function requestRestore(): StatusThunk {
  return async (dispatch, _getState, { billing }) => {
    const purchase = await billing.restore();
    return purchase ? dispatch(recordPurchase(purchase)) : 'nothingToRestore';
  };
}

function requestPurchase(plan: Plan, isConfirmed: boolean): StatusThunk {
  return async (dispatch, getState, { billing }) => {
    // The account or the partner may have subscribed since the last load.
    await dispatch(loadEntitlements());
    const source = selectEntitlement(getState())?.source;
    const accountId = selectAccountId(getState());
    if (source === 'own' || accountId === null) return 'idle';
    if (source === 'partner' && !isConfirmed) return 'confirmationRequired';

    // Google Play would sell the other plan alongside one that the store account already pays for.
    const activePurchase = await billing.currentEntitlement();
    if (activePurchase) {
      const status = await dispatch(recordPurchase(activePurchase));
      if (status !== 'nothingToRestore') return status;
    }

    const result = await billing.purchase(plan, accountId);
    switch (result.status) {
      case 'purchased':
        return dispatch(recordPurchase(result.purchase));
      case 'alreadyOwned':
        return dispatch(requestRestore());
      case 'pending':
        return 'pending';
      case 'cancelled':
        return 'idle';
    }
  };
}

/** `isConfirmed` means that the user chose to pay although the partner's subscription covers them. */
export function purchasePlan(plan: Plan, { isConfirmed = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsBillingBusy(getState())) return;
    dispatch(purchaseStatusChanged('purchasing'));
    const status = await dispatch(requestPurchase(plan, isConfirmed)).catch(
      (error: unknown): PurchaseStatus =>
        error instanceof ApiError ? 'serverUnreachable' : 'purchaseFailed',
    );
    dispatch(purchaseStatusChanged(status));
  };
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsBillingBusy(getState())) return;
    dispatch(purchaseStatusChanged('restoring'));
    const status = await dispatch(requestRestore()).catch((): PurchaseStatus => 'restoreFailed');
    dispatch(purchaseStatusChanged(status));
  };
}

/** Records a purchase without a tap. A failure is shown only to a user who awaits the result. */
export function handlePurchaseUpdate(purchase: Purchase): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = await dispatch(recordPurchase(purchase));
    if (status === 'idle' || selectIsPurchaseUnrecorded(getState())) {
      dispatch(purchaseStatusChanged(status));
    }
  };
}

/** Records a purchase whose recording failed, or that completed while the app was closed. */
export function syncPurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (!selectIsSignedIn(getState())) return;
    // The query fails on a phone without a store account, which has no purchase either.
    const purchase = await billing.currentEntitlement().catch(() => null);
    if (purchase && (!purchase.isFinished || selectIsPurchaseUnrecorded(getState()))) {
      await dispatch(handlePurchaseUpdate(purchase));
    }
  };
}
