import { selectIsSignedIn } from '../session/selectors';
import type { RootState } from '../types';
import type { Pairing, PairingOutcome } from './slice';

export function selectPairing(state: RootState): Pairing | null {
  return selectIsSignedIn(state) ? state.pairing.current : null;
}

export function selectActivePairingId(state: RootState): string | null {
  const pairing = selectPairing(state);
  return pairing?.status === 'active' ? pairing.id : null;
}

export function selectPairingOutcome(state: RootState): PairingOutcome | null {
  return selectIsSignedIn(state) ? state.pairing.outcome : null;
}
