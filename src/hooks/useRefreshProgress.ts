import { fetchEncouragements } from '../store/encouragements/thunks';
import { flushOutbox } from '../store/outbox/thunks';
import { fetchPairing } from '../store/pairing/thunks';
import { fetchPartner } from '../store/partner/thunks';
import { refreshSteps } from '../store/steps/thunks';
import { useAppDispatch } from './useAppStore';

/** Returns the pull-to-refresh handler of Home, Together and Insights. */
export function useRefreshProgress(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () =>
    Promise.all([
      dispatch(refreshSteps()).then(() => dispatch(flushOutbox())),
      dispatch(fetchPairing()),
      dispatch(fetchPartner()),
      dispatch(fetchEncouragements()),
    ]);
}
