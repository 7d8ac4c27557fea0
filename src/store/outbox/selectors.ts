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
  if (!selectIsSignedIn(state) && !selectIsSignOutPending(state)) return [];
  // The sign-out goes last, because the other downgrades need the session.
  const downgrades = selectPendingDowngrades(state);
  const otherDowngrades = downgrades.filter((item) => item.kind !== SIGN_OUT_KIND);
  return otherDowngrades.length > 0 ? otherDowngrades : downgrades;
}

export function selectSendableNormalItems(state: RootState): OutboxItem[] {
  const canSend = selectIsSignedIn(state) && selectPendingDowngrades(state).length === 0;
  return canSend ? selectAccountItems(state) : [];
}
