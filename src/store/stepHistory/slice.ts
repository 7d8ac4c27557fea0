import { createSlice } from '@reduxjs/toolkit';
import type { DayRecord } from '../../domain/days';
import { localDataErased } from '../events';
import type { SlicePersistence } from '../persistence';
import { allDaysChanged, daysOwnerChanged } from '../steps/slice';

/** Separate from the `steps` slice, so that a step update does not rewrite years of days. */
export interface StepHistoryState {
  /** Every day as of the last rollover or merge. `steps.recentDays` overrides the latest ones. */
  days: DayRecord[];
  /** The days of accounts that used this phone before, restored at their next sign-in. */
  daysByInactiveAccount: Record<string, DayRecord[]>;
}

const initialState: StepHistoryState = { days: [], daysByInactiveAccount: {} };

const slice = createSlice({
  name: 'stepHistory',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(allDaysChanged, (state, action) => {
        state.days = action.payload;
      })
      .addCase(daysOwnerChanged, (state, { payload }) => {
        state.days = payload.days;
        state.daysByInactiveAccount[payload.previousAccountId] = payload.previousDays;
        delete state.daysByInactiveAccount[payload.accountId];
      })
      .addCase(localDataErased, () => initialState);
  },
});

export const stepHistoryReducer = slice.reducer;
export const stepHistoryPersistence: SlicePersistence<StepHistoryState> = {
  version: 1,
  migrations: {},
};
