import { createSlice } from '@reduxjs/toolkit';

export type BillingState = object;

const initialState: BillingState = {};

const slice = createSlice({ name: 'billing', initialState, reducers: {} });

export const billingReducer = slice.reducer;
