import type { EncouragementSenderProps } from '../components/encouragements/EncouragementBar';
import { showToast } from '../components/ui';
import { selectIsOffline } from '../store/connection/selectors';
import { selectRemainingEncouragementCount } from '../store/encouragements/selectors';
import { sendEncouragement } from '../store/encouragements/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the props of EncouragementBar and EncourageButton. */
export function useEncouragementSender(partnerName: string): EncouragementSenderProps {
  const dispatch = useAppDispatch();
  const remainingCount = useAppSelector(selectRemainingEncouragementCount);
  const isOffline = useAppSelector(selectIsOffline);

  return {
    partnerName,
    remainingCount,
    onSend(kind) {
      if (!dispatch(sendEncouragement(kind))) return;
      if (isOffline) showToast(`${partnerName} will get it when you’re back online.`);
      else showToast(`On its way to ${partnerName}.`, 'success');
    },
  };
}
