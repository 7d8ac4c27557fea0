import type { RootState } from '../types';

export function selectIsOnboarded(state: RootState): boolean {
  return state.profile.isOnboarded;
}
