import type { ApiSchemas } from '../../api/types';
import { deviceTimeZone } from '../../domain/timeZone';
import { selectIsForeground } from '../connection/selectors';
import { appForegrounded, resourceChanged, socketConnected } from '../events';
import { requestDelivered, requestRejected } from '../outbox/slice';
import { selectActivePairingId } from '../pairing/selectors';
import type { AppStartListening } from '../types';
import { OUTBOX_KIND, receiptReceived } from './slice';
import { fetchEncouragements, READ_RECEIPT_KIND, reportRejection } from './thunks';

export function addEncouragementsListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      socketConnected.match(action) ||
      (resourceChanged.match(action) && action.payload === 'encouragements') ||
      // A page that was loaded before the read receipt arrived has an outdated unread count.
      (requestDelivered.match(action) && action.payload.item.kind === READ_RECEIPT_KIND) ||
      (selectIsForeground(state) &&
        selectActivePairingId(state) !== selectActivePairingId(previousState)),
    effect: (_action, { dispatch }) => dispatch(fetchEncouragements()),
  });

  startListening({
    actionCreator: requestDelivered,
    effect: async ({ payload }, { dispatch, getState, extra: { clock } }) => {
      const { kind, pairingId } = payload.item;
      if (kind !== OUTBOX_KIND || pairingId !== selectActivePairingId(getState())) return;
      const receipt = payload.response as ApiSchemas['EncouragementReceipt'];
      dispatch(receiptReceived({ ...receipt, date: deviceTimeZone.getDate(clock.getTime()) }));
      // A page that was requested before the send would replace the list without this item.
      await dispatch(fetchEncouragements());
    },
  });

  startListening({
    actionCreator: requestRejected,
    effect: async ({ payload }, { dispatch }) => {
      if (payload.item.kind !== OUTBOX_KIND) return;
      dispatch(reportRejection(payload.code));
      await dispatch(fetchEncouragements());
    },
  });
}
