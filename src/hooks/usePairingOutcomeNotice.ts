import type { NoticeContent } from '../components/sharing/NoticeList';
import { selectPairing, selectPairingOutcome } from '../store/pairing/selectors';
import { pairingOutcomeDismissed, type PairingOutcome } from '../store/pairing/slice';
import { endPairing } from '../store/pairing/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

const OUTCOME_NOTICES: Record<PairingOutcome['reason'] | 'expired', NoticeContent> = {
  expired: {
    icon: 'time-outline',
    title: 'The invite expired',
    message: 'You can create a new one any time.',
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
export function usePairingOutcomeNotice(): NoticeContent | null {
  const dispatch = useAppDispatch();
  const reason = useAppSelector((state) =>
    selectPairing(state)?.status === 'expired' ? 'expired' : selectPairingOutcome(state)?.reason,
  );
  if (!reason) return null;

  function dismissNotice(): void {
    // The server reports an expired invite until it is cancelled.
    if (reason === 'expired') void dispatch(endPairing());
    else dispatch(pairingOutcomeDismissed());
  }

  return { ...OUTCOME_NOTICES[reason], action: { label: 'Got it', onPress: dismissNotice } };
}
