import { selectPairing } from '../store/pairing/selectors';
import { useAppSelector } from './useAppStore';

/** Returns null unless a pairing is active. */
export function usePartnerName(): string | null {
  const pairing = useAppSelector(selectPairing);
  return pairing?.status === 'active' ? (pairing.partnerName ?? 'Your partner') : null;
}
