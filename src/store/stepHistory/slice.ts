import { createSlice } from '@reduxjs/toolkit';
import type { DayRecord } from '../../domain/days';
import { localDataErased } from '../events';
import type { SlicePersistence } from '../persistence';
import { allDaysChanged, daysOwnerChanged, historyMerged } from '../steps/slice';

/** Separate from the `steps` slice, so that a step update does not rewrite years of days. */
export interface StepHistoryState {
  /**
   * Every day as of the last rollover or merge, by owner key. `steps.recentDays` overrides the
   * latest ones. No entry ever moves, so a lost write cannot give one account's days to another.
   */
  daysByOwner: Record<string, DayRecord[]>;
  /** Differs from `steps.mergeId` if only one of the two slices stored the last merge. */
  mergeId: string | null;
}

const initialState: StepHistoryState = { daysByOwner: {}, mergeId: null };

const slice = createSlice({
  name: 'stepHistory',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(allDaysChanged, (state, { payload }) => {
        state.daysByOwner[payload.ownerKey] = payload.days;
      })
      .addCase(daysOwnerChanged, (state, { payload: { previous } }) => {
        state.daysByOwner[previous.ownerKey] = previous.days;
      })
      .addCase(historyMerged, (state, { payload }) => {
        state.mergeId = payload.mergeId;
      })
      .addCase(localDataErased, () => initialState);
  },
});

export const stepHistoryReducer = slice.reducer;
export const stepHistoryPersistence: SlicePersistence<StepHistoryState> = {
  version: 1,
  migrations: {},
};
