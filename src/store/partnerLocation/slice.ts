import { createSlice } from '@reduxjs/toolkit';

export type PartnerLocationState = object;

const initialState: PartnerLocationState = {};

const slice = createSlice({ name: 'partnerLocation', initialState, reducers: {} });

export const partnerLocationReducer = slice.reducer;
