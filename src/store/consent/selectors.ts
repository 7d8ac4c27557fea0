import { createSelector } from '@reduxjs/toolkit';
import { millisecondsInHour } from 'date-fns/constants';
import { isModePermitted } from '../../domain/location';
import {
  getGrant,
  type Consent,
  type SharingFailure,
  type SharingLevel,
  type SharingStatus,
} from '../../domain/sharing';
import { selectCurrentTime } from '../clock/slice';
import { selectIsOffline } from '../connection/selectors';
import { selectPendingDowngrades, selectPendingItems } from '../outbox/selectors';
import { selectIsSignOutPending } from '../session/selectors';
import { selectIsStridePaused } from '../stride/selectors';
import type { RootState } from '../types';
import {
  LOCATION_DOWNGRADE_KIND,
  STEPS_DOWNGRADE_KIND,
  type Arrival,
  type ConsentNotice,
} from './slice';

export const ARRIVAL_DURATION_MS = millisecondsInHour;

export function selectConsent(state: RootState): Consent {
  return state.consent.current;
}

export const selectGrant = createSelector([selectConsent], getGrant);

/** Returns the level that the next stride offers with one tap. It shares nothing by itself. */
export function selectPreferredLevel(state: RootState): SharingLevel {
  return state.consent.preferredLevel;
}

export function selectConsentNotice(state: RootState): ConsentNotice | null {
  return state.consent.notice;
}

export function selectIsHidingStepsPending(state: RootState): boolean {
  return selectPendingItems(state, STEPS_DOWNGRADE_KIND).length > 0;
}

export function selectArrival(state: RootState): Arrival | null {
  const { arrival } = state.consent;
  return arrival && selectCurrentTime(state) < arrival.arrivedAt + ARRIVAL_DURATION_MS
    ? arrival
    : null;
}

/** Returns false while a request that changes the server's consent is unanswered. */
export function selectIsConsentSettled(state: RootState): boolean {
  return selectPendingDowngrades(state).length === 0 && !state.consent.pendingUpgrade?.isSent;
}

/** Returns whether a location downgrade was refused, or lost because the outbox was not stored. */
export function selectHasDroppedDowngrade(state: RootState): boolean {
  return state.consent.unconfirmedDowngradeIds.length > 0 && selectIsConsentSettled(state);
}

export function selectIsPointFrozen(state: RootState): boolean {
  return selectConsent(state).isPaused && !state.consent.isFirstPointPending;
}

export function selectHasSharingPermission(state: RootState): boolean {
  return isModePermitted(state.location.permission, selectGrant(state)?.mode ?? 'stride');
}

function selectHasPendingDowngrade(state: RootState): boolean {
  const { unconfirmedDowngradeIds, wasSharingAtDisconnect } = state.consent;
  const isDisconnectPending =
    selectIsSignOutPending(state) || selectPendingDowngrades(state).length > 0;
  return (
    selectPendingItems(state, LOCATION_DOWNGRADE_KIND).length > 0 ||
    unconfirmedDowngradeIds.length > 0 ||
    (wasSharingAtDisconnect && isDisconnectPending)
  );
}

function selectSharingFailure(state: RootState): SharingFailure | null {
  if (!selectGrant(state)) return null;
  if (!selectHasSharingPermission(state)) return 'noPermission';
  const { lastAttempt } = state.location;
  const outcome =
    lastAttempt?.consentVersion === state.consent.version ? lastAttempt.outcome : null;
  if (outcome === 'failed' || selectIsOffline(state)) return 'network';
  return outcome === 'noFix' ? 'noFix' : null;
}

export const selectSharingStatus = createSelector(
  [
    selectConsent,
    selectGrant,
    selectArrival,
    (state: RootState) => state.consent.pendingUpgrade?.changes ?? null,
    selectHasPendingDowngrade,
    selectIsStridePaused,
    selectSharingFailure,
  ],
  (
    consent,
    grant,
    arrival,
    pendingUpgrade,
    hasPendingDowngrade,
    isStridePaused,
    failure,
  ): SharingStatus => ({
    mode: arrival ? 'arrival' : (grant?.mode ?? 'off'),
    level: (arrival ?? grant)?.level ?? 'off',
    isPaused: consent.isPaused,
    liveRoute: consent.liveRoute,
    pendingUpgrade,
    hasPendingDowngrade,
    canResumeSharing: consent.isPaused && !isStridePaused && pendingUpgrade === null,
    failure,
  }),
);
