import type { Entitlement } from '../../domain/entitlement';
import { selectCurrentTime } from '../clock/slice';
import type { RootState } from '../types';

/** Returns the first unexpired entitlement in the order own, partner, preview. */
export function selectEntitlement(state: RootState): Entitlement | null {
  const { own, partner, preview } = state.entitlement;
  const time = selectCurrentTime(state);
  return (
    [own, partner, preview].find((entitlement) => entitlement && entitlement.expiresAt > time) ??
    null
  );
}

export function selectHasPlus(state: RootState): boolean {
  return selectEntitlement(state) !== null;
}

export function selectIsSubscribed(state: RootState): boolean {
  return selectEntitlement(state)?.source === 'own';
}

/** Returns the time at which the last entitlement expires, or null without Plus. */
export function selectPlusExpiresAt(state: RootState): number | null {
  const { own, partner, preview } = state.entitlement;
  const expiresAt = Math.max(own?.expiresAt ?? 0, partner?.expiresAt ?? 0, preview?.expiresAt ?? 0);
  return selectHasPlus(state) ? expiresAt : null;
}
