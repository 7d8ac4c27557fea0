import type { DayRecord } from '../../domain/days';
import { selectAccountId } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectDays, selectOwnerKey } from './selectors';
import { daysOwnerChanged, earlierStepsFound } from './slice';

/** Lets the day of an account switch continue from the count that the account already had. */
export function recordEarlierSteps(accountDays: DayRecord[]): AppThunk {
  return (dispatch, getState) => {
    const time = getState().steps.accountSwitch?.time;
    if (time === undefined) return;
    const day = accountDays.find(({ startsAt, endsAt }) => startsAt <= time && time < endsAt);
    if (day?.steps) dispatch(earlierStepsFound(day.steps));
  };
}

/** Sets the days of the previous account aside, and restores those of the current account. */
export function switchDaysOwner(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const accountId = selectAccountId(state);
    const previousAccountId = state.steps.accountId;
    if (accountId === null || previousAccountId === null || accountId === previousAccountId) return;
    const days = state.stepHistory.daysByOwner[selectOwnerKey(state, accountId)] ?? [];
    const previous = { ownerKey: selectOwnerKey(state), days: selectDays(state) };
    dispatch(daysOwnerChanged({ accountId, days, previous, time: clock.getTime() }));
    dispatch(recordEarlierSteps(days));
  };
}
