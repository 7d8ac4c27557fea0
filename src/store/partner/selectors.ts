import { createSelector } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/dates';
import type { DayProgress } from '../../domain/days';
import { selectCurrentTime } from '../clock/slice';
import { selectPairing } from '../pairing/selectors';
import type { RootState } from '../types';
import type { Partner } from './slice';

/** Non-null exactly while a pairing is active. It has no days until the first view arrives. */
export const selectPartner = createSelector(
  [selectPairing, (state: RootState) => state.partner.current],
  (pairing, partner): Partner | null => {
    if (pairing?.status !== 'active') return null;
    if (partner?.pairingId === pairing.id) return partner;
    return {
      pairingId: pairing.id,
      displayName: pairing.partnerName ?? '',
      startDate: null,
      areStepsHidden: false,
      days: [],
      stepsUpdatedAt: null,
      coupleStreak: { current: 0, best: 0 },
    };
  },
);

/** Returns the day that is running for the partner, whose date can differ from the user's. */
export function selectPartnerToday(state: RootState): DayProgress | null {
  const lastDay = selectPartner(state)?.days.at(-1);
  return lastDay && lastDay.endsAt > selectCurrentTime(state) ? lastDay : null;
}

/** Returns the loaded range that starts on `from` plus the latest days, or `null` until loaded. */
export const selectPartnerDays = createSelector(
  [selectPartner, (state: RootState, from: IsoDate) => state.partner.loadedDays[from]],
  (partner, loadedDays): DayProgress[] | null => {
    if (!partner || !loadedDays) return null;
    const latestDates = partner.days.map((day) => day.date);
    return [...loadedDays.filter((day) => !latestDates.includes(day.date)), ...partner.days];
  },
);
