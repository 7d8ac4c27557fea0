import { createSelector } from '@reduxjs/toolkit';
import { getWeekRange, type DateRange } from '../../domain/dates';
import {
  createDay,
  filterDaysInRange,
  isEndingAtNextMidnight,
  REREAD_DAY_COUNT,
  sumSteps,
  type DayRecord,
} from '../../domain/days';
import type { StepHistory } from '../../domain/insights';
import { calculateStreak } from '../../domain/streaks';
import { deviceTimeZone } from '../../domain/timeZone';
import type { StepPermission } from '../../services/steps/StepSource';
import { selectCurrentTime } from '../clock/slice';
import { selectProfile } from '../profile/selectors';
import type { RootState } from '../types';

const FIRST_OWNER_KEY = 'first';

interface WeekProgress {
  range: DateRange;
  /** The week's days up to today. */
  days: DayRecord[];
  steps: number;
  goal: number;
}

export function selectRecentDays(state: RootState): DayRecord[] {
  return state.steps.recentDays;
}

/** Returns the key of the days in `stepHistory`, which the phone's first sign-in does not change. */
export function selectOwnerKey(state: RootState, accountId = state.steps.accountId): string {
  return accountId === null || accountId === state.steps.firstAccountId
    ? FIRST_OWNER_KEY
    : accountId;
}

const selectOlderDays = createSelector(
  [
    (state: RootState) => state.stepHistory.daysByOwner[selectOwnerKey(state)],
    (state: RootState) => selectRecentDays(state)[0]?.date,
  ],
  (days = [], firstRecentDate) =>
    days.filter((day) => !firstRecentDate || day.date < firstRecentDate),
);

/** Returns every day, oldest first. */
export const selectDays = createSelector(
  [selectOlderDays, selectRecentDays],
  (olderDays, recentDays) => olderDays.concat(recentDays),
);

const selectEmptyToday = createSelector([selectCurrentTime, selectProfile], (time, profile) =>
  createDay(deviceTimeZone.getDate(time), profile.dailyGoal, deviceTimeZone),
);

/** Before onboarding, returns a day without a count. */
export function selectToday(state: RootState): DayRecord {
  return selectRecentDays(state).at(-1) ?? selectEmptyToday(state);
}

/** Returns the end of today if travel has moved it away from the next local midnight. */
export function selectShiftedDayEnd(state: RootState): number | null {
  const today = selectToday(state);
  return isEndingAtNextMidnight(today, selectCurrentTime(state), deviceTimeZone)
    ? null
    : today.endsAt;
}

const selectOlderStreak = createSelector(
  [selectOlderDays, (state: RootState) => selectRecentDays(state)[0]?.startsAt ?? 0],
  (olderDays, recentDaysStartAt) => calculateStreak(olderDays, recentDaysStartAt),
);

export const selectPersonalStreak = createSelector(
  [selectRecentDays, selectToday, selectOlderStreak],
  (recentDays, today, olderStreak) => calculateStreak(recentDays, today.startsAt, olderStreak),
);

export const selectWeekProgress = createSelector(
  [selectRecentDays, selectToday, selectProfile],
  (recentDays, today, { weekStartsOn, weeklyGoal }): WeekProgress => {
    const range = getWeekRange(today.date, weekStartsOn);
    const days = filterDaysInRange(recentDays, range);
    return { range, days, steps: sumSteps(days), goal: weeklyGoal };
  },
);

export const selectStepHistory = createSelector(
  [selectDays, selectToday, selectProfile],
  (days, today, { dailyGoal, weeklyGoal, weekStartsOn }): StepHistory => ({
    days,
    todayDate: today.date,
    dailyGoal,
    weeklyGoal,
    weekStartsOn,
  }),
);

export function selectIsGoalCelebrated(state: RootState): boolean {
  return state.steps.celebratedDate === selectToday(state).date;
}

export function selectStepPermission(state: RootState): StepPermission | null {
  return state.steps.permission;
}

/** HealthKit reports a refusal as granted, so a health store that is empty for a week also counts. */
export function selectAreStepsUnavailable(state: RootState): boolean {
  const { permission, lastReadAt, recentDays, accountSwitch } = state.steps;
  const { stepSource } = selectProfile(state);
  if (stepSource === 'none') return true;
  if (permission === null) return false;
  if (permission !== 'granted') return true;
  if (stepSource === 'pedometer' || selectToday(state).steps !== null) return false;
  const lastSuccessAt = lastReadAt ?? accountSwitch?.time ?? 0;
  return lastSuccessAt < (recentDays.at(-REREAD_DAY_COUNT)?.startsAt ?? 0);
}
