import { describeLocationVisibility } from '../components/sharing/describeSharing';
import {
  CONSENT_NOTICES,
  createArrivalNotice,
  createFailureNotice,
  createPendingArrivalNotice,
  createPendingDowngradeNotice,
  createPendingStepsNotice,
  PENDING_PAIRING_END_NOTICE,
  STRIDE_PROMPTS,
} from '../components/sharing/locationNotices';
import type { NoticeContent } from '../components/sharing/NoticeList';
import { selectIsOffline } from '../store/connection/selectors';
import {
  selectConsentNotice,
  selectIsHidingStepsPending,
  selectSharingStatus,
} from '../store/consent/selectors';
import { dismissConsentNotice, removeArrivalPoint } from '../store/consent/thunks';
import { selectPendingItems } from '../store/outbox/selectors';
import { END_PAIRING_KIND } from '../store/pairing/thunks';
import { selectStridePrompt } from '../store/stride/selectors';
import { dismissStridePrompt } from '../store/stride/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDelayedFlag } from './useDelayedFlag';
import { useLocationSettingsAction } from './useLocationSettingsAction';
import { usePartnerName } from './usePartnerName';

/** A downgrade that is confirmed sooner would only make the notice flash and the layout jump. */
const PENDING_NOTICE_DELAY_MS = 700;

/** Returns what the walker must be told about sharing and the running stride, most urgent first. */
export function useLocationNotices(): NoticeContent[] {
  const dispatch = useAppDispatch();
  const partnerName = usePartnerName();
  const status = useAppSelector(selectSharingStatus);
  const consentNotice = useAppSelector(selectConsentNotice);
  const stridePrompt = useAppSelector(selectStridePrompt);
  const isOffline = useAppSelector(selectIsOffline);
  const isHidingStepsPending = useAppSelector(selectIsHidingStepsPending);
  const isPairingEndPending = useAppSelector(
    (state) => selectPendingItems(state, END_PAIRING_KIND).length > 0,
  );
  const isDowngradeSlow = useDelayedFlag(
    status.hasPendingDowngrade || isPairingEndPending || isHidingStepsPending,
    PENDING_NOTICE_DELAY_MS,
  );
  const settingsAction = useLocationSettingsAction();

  // A downgrade can outlive the pairing or the session.
  const name = partnerName ?? 'Your partner';
  const notices: NoticeContent[] = [];
  function getPendingNotice(): NoticeContent | null {
    if (status.hasPendingDowngrade) {
      return status.mode === 'arrival'
        ? createPendingArrivalNotice(name)
        : createPendingDowngradeNotice(name);
    }
    if (isPairingEndPending) return PENDING_PAIRING_END_NOTICE;
    return isHidingStepsPending ? createPendingStepsNotice(name) : null;
  }

  const pendingNotice = getPendingNotice();
  if (pendingNotice && (isOffline || isDowngradeSlow)) notices.push(pendingNotice);
  if (status.failure && !status.hasPendingDowngrade) {
    const action = status.failure === 'noPermission' ? settingsAction : undefined;
    notices.push({ ...createFailureNotice(name, status.failure), action });
  }
  if (stridePrompt) {
    notices.push({
      ...STRIDE_PROMPTS[stridePrompt],
      message: `${stridePrompt === 'inactive' ? 'You haven’t moved for a while. ' : ''}${describeLocationVisibility(partnerName, status)}`,
      action: {
        label: stridePrompt === 'inactive' ? 'Yes, keep going' : 'Got it',
        onPress: () => dispatch(dismissStridePrompt()),
      },
    });
  }
  if (consentNotice) {
    const action = { label: 'Got it', onPress: () => dispatch(dismissConsentNotice()) };
    notices.push({ ...CONSENT_NOTICES[consentNotice], action });
  }
  if (status.mode === 'arrival' && !status.hasPendingDowngrade) {
    const action = { label: 'Remove it now', onPress: () => dispatch(removeArrivalPoint()) };
    notices.push({ ...createArrivalNotice(name), action });
  }
  return notices;
}
