import { useEffect, useState } from 'react';

import type { DateRange } from '../domain/dates';
import { createMonthReview, type MonthReviewState } from '../domain/monthReview';
import { selectIsOffline } from '../store/connection/selectors';
import { selectPartner, selectPartnerDays } from '../store/partner/selectors';
import { fetchPartnerDays } from '../store/partner/thunks';
import { selectDays, selectToday } from '../store/steps/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Loads the partner's days in `month`, again on each new day and when the connection returns. */
export function useMonthReview(month: DateRange): {
  state: MonthReviewState;
  retryRequest: () => void;
} {
  const dispatch = useAppDispatch();
  const selfDays = useAppSelector(selectDays);
  const partner = useAppSelector(selectPartner);
  const partnerDays = useAppSelector((state) => selectPartnerDays(state, month.from));
  const todayDate = useAppSelector((state) => selectToday(state).date);
  const isOffline = useAppSelector(selectIsOffline);
  const [retryCount, setRetryCount] = useState(0);
  const [failedRequestKey, setFailedRequestKey] = useState<string>();

  const { from, to } = month;
  const requestKey = [
    partner?.pairingId,
    partner?.startDate,
    from,
    todayDate,
    isOffline,
    retryCount,
  ].join();
  const areStepsShared = Boolean(partner?.coupleStreak);
  useEffect(() => {
    if (!areStepsShared) return;
    dispatch(fetchPartnerDays({ from, to })).catch(() => setFailedRequestKey(requestKey));
  }, [areStepsShared, dispatch, from, requestKey, to]);

  function getState(): MonthReviewState {
    if (!partner) return { status: 'unpaired' };
    const pairingDate = partner.startDate ?? from;
    if (to < pairingDate) return { status: 'beforePairing' };
    if (!areStepsShared) return { status: 'hidden' };
    if (!partnerDays) return { status: failedRequestKey === requestKey ? 'failed' : 'loading' };
    return {
      status: 'ready',
      partnerName: partner.displayName,
      review: createMonthReview(selfDays, partnerDays, month, pairingDate),
    };
  }

  return { state: getState(), retryRequest: () => setRetryCount(retryCount + 1) };
}
