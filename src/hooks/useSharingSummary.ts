import { createSharingSummary, type SharingSummary } from '../components/sharing/describeSharing';
import {
  selectConsent,
  selectIsHidingStepsPending,
  selectSharingStatus,
} from '../store/consent/selectors';
import { useAppSelector } from './useAppStore';
import { usePartnerName } from './usePartnerName';

/** Returns what the partner can see now, or null without a partner. */
export function useSharingSummary(): SharingSummary | null {
  const partnerName = usePartnerName();
  const status = useAppSelector(selectSharingStatus);
  const { shareSteps, continuousLevel } = useAppSelector(selectConsent);
  const isHidingStepsPending = useAppSelector(selectIsHidingStepsPending);
  if (partnerName === null) return null;

  return createSharingSummary(partnerName, status, {
    areStepsVisible:
      shareSteps || isHidingStepsPending || status.pendingUpgrade?.shareSteps === true,
    isContinuousOn: continuousLevel !== 'off',
  });
}
