import type { RootState } from '../types';

export function selectIsDeletionUnconfirmed(state: RootState): boolean {
  return state.account.isDeletionUnconfirmed;
}
