import { createSlice } from '@reduxjs/toolkit';

export type LocationState = object;

const initialState: LocationState = {};

const slice = createSlice({ name: 'location', initialState, reducers: {} });

export const locationReducer = slice.reducer;
