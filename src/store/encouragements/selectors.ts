import { createSelector } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../api/types';
import { DAILY_ENCOURAGEMENT_LIMIT, type Encouragement } from '../../domain/encouragements';
import { deviceTimeZone } from '../../domain/timeZone';
import { selectCurrentTime } from '../clock/slice';
import { selectPendingItems } from '../outbox/selectors';
import type { RootState } from '../types';
import { OUTBOX_KIND } from './slice';

function convertEncouragement(item: ApiSchemas['Encouragement']): Encouragement {
  const ownStatus = item.readAt === null ? 'sent' : 'seen';
  return {
    id: item.id,
    kind: item.kind,
    status: item.direction === 'received' ? 'received' : ownStatus,
    sentAt: Date.parse(item.sentAt),
  };
}

function selectConfirmedItems(state: RootState): ApiSchemas['Encouragement'][] {
  return state.encouragements.items;
}

/** After a lost response an encouragement is both confirmed and in the outbox. It counts once. */
const selectQueuedEncouragements = createSelector(
  [(state: RootState) => selectPendingItems(state, OUTBOX_KIND), selectConfirmedItems],
  (pendingItems, confirmedItems) =>
    pendingItems
      .flatMap(({ request }) => (request.route === 'POST /encouragements' ? [request.body] : []))
      .filter(({ id }) => confirmedItems.every((item) => item.id !== id))
      .map(({ id, kind }): Encouragement => ({ id, kind, status: 'queued', sentAt: null }))
      .reverse(),
);

/** Returns the loaded encouragements of both people, newest first. */
export const selectEncouragements = createSelector(
  [selectQueuedEncouragements, selectConfirmedItems],
  (queued, confirmedItems) => [...queued, ...confirmedItems.map(convertEncouragement)],
);

export function selectRemainingEncouragementCount(state: RootState): number {
  const { allowance } = state.encouragements;
  const date = deviceTimeZone.getDate(selectCurrentTime(state));
  const remainingCount =
    allowance?.date === date ? allowance.remainingCount : DAILY_ENCOURAGEMENT_LIMIT;
  return Math.max(0, remainingCount - selectQueuedEncouragements(state).length);
}

export function selectUnreadEncouragementCount(state: RootState): number {
  return state.encouragements.unreadCount;
}
