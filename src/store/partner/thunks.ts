import { ApiError } from '../../api/ApiError';
import { parseDay } from '../../api/days';
import type { ApiSchemas } from '../../api/types';
import type { DateRange } from '../../domain/dates';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { selectActivePairingId } from '../pairing/selectors';
import { fetchPairing } from '../pairing/thunks';
import type { AppThunk } from '../types';
import { partnerDaysLoaded, partnerFetchFailed, partnerReceived } from './slice';

/** Ignores the view of a pairing that this phone has ended or does not know yet. */
export function receivePartner(view: ApiSchemas['Partner']): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (view.pairingId !== selectActivePairingId(getState())) return;
    dispatch(partnerReceived({ view, receivedAt: clock.getTime() }));
  };
}

/** Keeps the stored view if the request fails. */
export const fetchPartner: () => AppThunk<Promise<void>> = createSerialThunk(
  async (dispatch, getState) => {
    const pairingId = selectActivePairingId(getState());
    if (pairingId === null) return;
    const { messageCount } = getState().partner;
    try {
      const view = await dispatch(callApi({ route: 'GET /partner' }));
      if (view.pairingId !== pairingId) {
        await dispatch(fetchPairing());
      } else if (getState().partner.messageCount === messageCount) {
        dispatch(receivePartner(view));
      } else {
        // A socket message that arrived during the request, such as a revoke, can be newer.
        void dispatch(fetchPartner());
      }
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      dispatch(partnerFetchFailed());
      if (error.code === 'not_paired') await dispatch(fetchPairing());
    }
  },
);

export function fetchPartnerDays(range: DateRange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pairingId = selectActivePairingId(getState());
    if (pairingId === null) return;
    const { steps } = await dispatch(callApi({ route: 'GET /partner/steps', query: range }));
    if (!steps) return;
    dispatch(partnerDaysLoaded({ pairingId, from: range.from, days: steps.days.map(parseDay) }));
  };
}
