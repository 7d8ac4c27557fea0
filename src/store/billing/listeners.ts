import { socketConnected, storeRestored } from '../events';
import type { AppStartListening } from '../types';
import { selectIsBillingBusy } from './selectors';
import { offersReceived, offersRequested, purchaseStatusChanged } from './slice';
import { handlePurchaseUpdate, syncUnfinishedPurchase } from './thunks';

const OFFERS_TIMEOUT_MS = 10_000;
/** Ends only the spinner. The user may still be filling in the store's payment sheet. */
const PURCHASE_TIMEOUT_MS = 20_000;

export function addBillingListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: storeRestored,
    effect: (_action, { dispatch, extra: { billing } }) => {
      billing.addPurchaseListener((purchase) => void dispatch(handlePurchaseUpdate(purchase)));
    },
  });

  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => dispatch(syncUnfinishedPurchase()),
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
