import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RealtimeMessage } from '../../api/connectRealtime';
import { appBackgrounded, appForegrounded } from '../events';

export interface ConnectionState {
  isForeground: boolean;
  isNetworkConnected: boolean;
  /** Whether the latest attempt to reach the server got an answer. */
  isServerReachable: boolean;
}

/** Fires for every WebSocket message. */
export const realtimeMessageReceived = createAction<RealtimeMessage>(
  'connection/realtimeMessageReceived',
);

const initialState: ConnectionState = {
  isForeground: false,
  isNetworkConnected: true,
  isServerReachable: true,
};

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
      state.isServerReachable = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(appForegrounded, (state) => {
        state.isForeground = true;
      })
      .addCase(appBackgrounded, (state) => {
        state.isForeground = false;
      })
      .addCase(realtimeMessageReceived, (state) => {
        state.isServerReachable = true;
      });
  },
});

export const { networkChanged, reachabilityChanged } = slice.actions;
export const connectionReducer = slice.reducer;
