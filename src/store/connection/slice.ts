import { createSlice } from '@reduxjs/toolkit';

export type ConnectionState = object;

const initialState: ConnectionState = {};

const slice = createSlice({ name: 'connection', initialState, reducers: {} });

export const connectionReducer = slice.reducer;
