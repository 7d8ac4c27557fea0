import type { ApiSchemas } from '../../api/types';
import { realtimeMessageReceived } from '../connection/slice';
import { selectActivePairingId } from '../pairing/selectors';
import { partnerReceived } from '../partner/slice';
import type { AppStartListening, AppThunk } from '../types';
import { partnerLocationReceived } from './slice';

function receivePartnerLocation(view: ApiSchemas['PartnerLocation']): AppThunk {
  return (dispatch, getState, { clock }) => {
    // The server keeps sending until it learns that this phone ended the pairing.
    if (selectActivePairingId(getState()) === null) return;
    dispatch(partnerLocationReceived({ view, time: clock.getTime() }));
  };
}

export function addPartnerLocationListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: partnerReceived,
    effect: ({ payload }, { dispatch }) => dispatch(receivePartnerLocation(payload.view.location)),
  });

  startListening({
    actionCreator: realtimeMessageReceived,
    effect: ({ payload: message }, { dispatch }) => {
      if (message.type === 'partnerLocation') dispatch(receivePartnerLocation(message.location));
    },
  });
}
