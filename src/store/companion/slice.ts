import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataErased } from '../events';
import type { SlicePersistence } from '../persistence';

/** More than a user can send before the oldest is refused as late. */
const MAX_COMMAND_ID_COUNT = 50;

export interface CompanionState {
  /** The latest watch commands, for detecting a duplicate. */
  receivedCommandIds: string[];
}

const initialState: CompanionState = { receivedCommandIds: [] };

const slice = createSlice({
  name: 'companion',
  initialState,
  reducers: {
    watchCommandReceived(state, { payload: commandId }: PayloadAction<string>) {
      state.receivedCommandIds = [...state.receivedCommandIds, commandId].slice(
        -MAX_COMMAND_ID_COUNT,
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(localDataErased, () => initialState);
  },
});

export const { watchCommandReceived } = slice.actions;
export const companionReducer = slice.reducer;
export const companionPersistence: SlicePersistence<CompanionState> = {
  version: 1,
  migrations: {},
};
