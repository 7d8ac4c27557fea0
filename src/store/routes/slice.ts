import { createSlice } from '@reduxjs/toolkit';

export type RoutesState = object;

const initialState: RoutesState = {};

const slice = createSlice({ name: 'routes', initialState, reducers: {} });

export const routesReducer = slice.reducer;
