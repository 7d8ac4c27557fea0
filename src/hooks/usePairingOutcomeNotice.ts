import type { PairingPrompt } from '../components/home/PairingPromptCard';
import { selectPairing, selectPairingOutcome } from '../store/pairing/selectors';
import type { PairingOutcome } from '../store/pairing/slice';
import { useAppSelector } from './useAppStore';

type OutcomeNotice = Omit<PairingPrompt, 'action'>;

const OUTCOME_NOTICES: Record<PairingOutcome['reason'] | 'expired', OutcomeNotice> = {
  expired: {
    icon: 'time-outline',
    title: 'The invite expired',
    message: 'Invites last 24 hours. You can create a new one.',
  },
  declined: {
    icon: 'close-circle-outline',
    title: 'The pairing wasn’t confirmed',
    message: 'Nothing was shared. You can try again with a new invite.',
  },
  ended: {
    icon: 'shield-checkmark-outline',
    title: 'Your pairing has ended',
    message: 'Nothing is shared any more. Your own steps and streak stay with you.',
  },
};

/** Returns how the last invite or pairing ended, unless the user ended it. */
export function usePairingOutcomeNotice(): OutcomeNotice | null {
  const reason = useAppSelector((state) =>
    selectPairing(state)?.status === 'expired' ? 'expired' : selectPairingOutcome(state)?.reason,
  );
  return reason ? OUTCOME_NOTICES[reason] : null;
}
