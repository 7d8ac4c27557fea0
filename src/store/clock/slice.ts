import { createSlice } from '@reduxjs/toolkit';
import { clockTicked } from '../events';
import type { RootState } from '../types';

export interface ClockState {
  time: number;
}

const initialState: ClockState = { time: 0 };

export const clockReducer = createSlice({
  name: 'clock',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(clockTicked, (state, action) => {
      state.time = action.payload;
    });
  },
}).reducer;

/** Returns the time of the latest clock tick, which lags the clock by up to one tick interval. */
export function selectCurrentTime(state: RootState): number {
  return state.clock.time;
}
