import { createSelector } from '@reduxjs/toolkit';
import { selectAccountId, selectIsSignedIn, selectIsSignOutPending } from '../session/selectors';
import type { RootState } from '../types';
import { SIGN_OUT_KIND, type OutboxItem } from './slice';

const selectAccountItems = createSelector(
  [(state: RootState) => state.outbox.items, selectAccountId],
  (items, accountId) => items.filter((item) => item.accountId === accountId),
);

/** Returns the current account's unconfirmed items of `kind`, oldest first. */
export const selectPendingItems = createSelector(
  [selectAccountItems, (_state: RootState, kind: string) => kind],
  (items, kind) => items.filter((item) => item.kind === kind),
);

export const selectPendingDowngrades = createSelector([selectAccountItems], (items) =>
  items.filter((item) => item.priority === 'downgrade'),
);

export function selectSendableDowngrades(state: RootState): OutboxItem[] {
  return selectIsSignedIn(state) || selectIsSignOutPending(state)
    ? selectPendingDowngrades(state)
    : [];
}

export function selectSendableNormalItems(state: RootState): OutboxItem[] {
  if (selectPendingDowngrades(state).length > 0) return [];
  if (selectIsSignOutPending(state)) return selectPendingItems(state, SIGN_OUT_KIND);
  return selectIsSignedIn(state) ? selectAccountItems(state) : [];
}
