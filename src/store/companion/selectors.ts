import { createSelector } from '@reduxjs/toolkit';
import {
  expireSnapshot,
  type CompanionPartner,
  type CompanionProgress,
  type CompanionSharing,
  type CompanionSnapshot,
} from '../../domain/companionSnapshot';
import type { DayProgress } from '../../domain/days';
import { selectCurrentTime } from '../clock/slice';
import { selectConsent, selectSharingStatus } from '../consent/selectors';
import { selectPlusExpiresAt } from '../entitlement/selectors';
import { selectPartner, selectPartnerToday } from '../partner/selectors';
import { selectToday } from '../steps/selectors';
import { selectActiveStride } from '../stride/selectors';
import type { RootState } from '../types';

function convertToProgress(
  day: DayProgress | null,
  updatedAt: number | null,
): CompanionProgress | null {
  if (day === null || day.steps === null) return null;
  const { date, startsAt, endsAt, steps, goal } = day;
  // The update is shown as a time of day, so one from an earlier day would be misread.
  const isUpdatedInDay = updatedAt !== null && updatedAt >= startsAt;
  return { date, endsAt, steps, goal, updatedAt: isUpdatedInDay ? updatedAt : null };
}

const selectOwnProgress = createSelector(
  [selectToday, (state: RootState) => state.steps.lastReadAt],
  convertToProgress,
);

const selectCompanionPartner = createSelector(
  [selectPartner, selectPartnerToday],
  (partner, today): CompanionPartner => {
    if (!partner) return { status: 'unpaired' };
    if (partner.areStepsHidden) return { status: 'hidden' };
    const progress = convertToProgress(today, partner.stepsUpdatedAt);
    return { status: 'shared', name: partner.displayName, progress };
  },
);

const selectCompanionSharing = createSelector(
  [selectSharingStatus, selectConsent],
  ({ mode, level, isPaused, pendingUpgrade, hasPendingDowngrade }, consent): CompanionSharing => ({
    mode,
    level,
    isPaused,
    isContinuous: consent.continuousLevel !== 'off',
    hasPendingUpgrade: Boolean(pendingUpgrade?.strideLevel ?? pendingUpgrade?.continuousLevel),
    hasPendingDowngrade,
  }),
);

/** The one source of what the watch and the widgets show. */
export const selectCompanionSnapshot = createSelector(
  [
    selectCurrentTime,
    selectPlusExpiresAt,
    selectOwnProgress,
    selectCompanionPartner,
    selectActiveStride,
    selectCompanionSharing,
  ],
  (time, plusExpiresAt, own, partner, activeStride, sharing): CompanionSnapshot => {
    const stride = activeStride && { id: activeStride.id, timer: activeStride.timer };
    return expireSnapshot({ plusExpiresAt, own, partner, stride, sharing }, time);
  },
);
