import { calculateBackoffMs } from '../../api/backoff';
import { socketConnected, storeRestored } from '../events';
import type { AppStartListening } from '../types';
import { selectIsBillingBusy, selectIsPurchaseUnrecorded } from './selectors';
import { offersReceived, offersRequested, purchaseStatusChanged } from './slice';
import { handlePurchaseUpdate, syncPurchase } from './thunks';

const OFFERS_TIMEOUT_MS = 10_000;
/** Ends only the spinner. The user may still be filling in the store's payment sheet. */
const PURCHASE_TIMEOUT_MS = 20_000;
/** Keeps the retries below the server's limit of 30 purchases an hour. */
const MAX_RECORDING_RETRY_DELAY_MS = 10 * 60_000;

export function addBillingListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: storeRestored,
    effect: (_action, { dispatch, extra: { billing } }) => {
      billing.addPurchaseListener((purchase) => void dispatch(handlePurchaseUpdate(purchase)));
    },
  });

  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => dispatch(syncPurchase()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsPurchaseUnrecorded(state) !== selectIsPurchaseUnrecorded(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      for (let failureCount = 1; selectIsPurchaseUnrecorded(getState()); failureCount += 1) {
        await delay(calculateBackoffMs(failureCount, MAX_RECORDING_RETRY_DELAY_MS));
        await dispatch(syncPurchase());
      }
    },
  });

  startListening({
    actionCreator: offersRequested,
    effect: async (_action, { condition, dispatch }) => {
      const hasResponded = await condition(offersReceived.match, OFFERS_TIMEOUT_MS);
      if (!hasResponded) dispatch(offersReceived([]));
    },
  });

  startListening({
    predicate: (action, state) => purchaseStatusChanged.match(action) && selectIsBillingBusy(state),
    effect: async (_action, { condition, dispatch }) => {
      const hasResponded = await condition(
        (_nextAction, state) => !selectIsBillingBusy(state),
        PURCHASE_TIMEOUT_MS,
      );
      if (!hasResponded) dispatch(purchaseStatusChanged('timedOut'));
    },
  });
}
