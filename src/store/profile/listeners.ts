import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, storeRestored } from '../events';
import type { AppStartListening } from '../types';
import { localeRead } from './slice';

export function addProfileListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(storeRestored, appForegrounded),
    effect: (_action, { dispatch, extra: { locale } }) => {
      dispatch(localeRead(locale.getPreferences()));
    },
  });
}
