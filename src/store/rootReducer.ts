import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { accountPersistence, accountReducer, type AccountState } from './account/slice';
import { billingReducer, type BillingState } from './billing/slice';
import { clockReducer, type ClockState } from './clock/slice';
import { companionPersistence, companionReducer, type CompanionState } from './companion/slice';
import { connectionReducer, type ConnectionState } from './connection/slice';
import { consentPersistence, consentReducer, type ConsentState } from './consent/slice';
import {
  encouragementsPersistence,
  encouragementsReducer,
  type EncouragementsState,
} from './encouragements/slice';
import {
  entitlementPersistence,
  entitlementReducer,
  type EntitlementState,
} from './entitlement/slice';
import { locationReducer, type LocationState } from './location/slice';
import {
  notificationsPersistence,
  notificationsReducer,
  type NotificationsState,
} from './notifications/slice';
import { outboxPersistence, outboxReducer, type OutboxState } from './outbox/slice';
import { pairingPersistence, pairingReducer, type PairingState } from './pairing/slice';
import { partnerPersistence, partnerReducer, type PartnerState } from './partner/slice';
import { partnerLocationReducer, type PartnerLocationState } from './partnerLocation/slice';
import { profilePersistence, profileReducer, type ProfileState } from './profile/slice';
import { routesReducer, type RoutesState } from './routes/slice';
import { sessionPersistence, sessionReducer, type SessionState } from './session/slice';
import {
  stepHistoryPersistence,
  stepHistoryReducer,
  type StepHistoryState,
} from './stepHistory/slice';
import { stepsPersistence, stepsReducer, type StepsState } from './steps/slice';
import { stridePersistence, strideReducer, type StrideState } from './stride/slice';
import type { PersistSlice } from './persistence';

export interface RootState {
  account: AccountState;
  billing: BillingState;
  clock: ClockState;
  companion: CompanionState;
  connection: ConnectionState;
  consent: ConsentState;
  encouragements: EncouragementsState;
  entitlement: EntitlementState;
  location: LocationState;
  notifications: NotificationsState;
  outbox: OutboxState;
  pairing: PairingState;
  partner: PartnerState;
  partnerLocation: PartnerLocationState;
  profile: ProfileState;
  routes: RoutesState;
  session: SessionState;
  stepHistory: StepHistoryState;
  steps: StepsState;
  stride: StrideState;
}

export function createRootReducer(persistSlice: PersistSlice): Reducer<RootState> {
  return combineReducers({
    account: persistSlice('account', accountReducer, accountPersistence),
    billing: billingReducer,
    clock: clockReducer,
    companion: persistSlice('companion', companionReducer, companionPersistence),
    connection: connectionReducer,
    consent: persistSlice('consent', consentReducer, consentPersistence),
    encouragements: persistSlice(
      'encouragements',
      encouragementsReducer,
      encouragementsPersistence,
    ),
    entitlement: persistSlice('entitlement', entitlementReducer, entitlementPersistence),
    location: locationReducer,
    notifications: persistSlice('notifications', notificationsReducer, notificationsPersistence),
    outbox: persistSlice('outbox', outboxReducer, outboxPersistence),
    pairing: persistSlice('pairing', pairingReducer, pairingPersistence),
    partner: persistSlice('partner', partnerReducer, partnerPersistence),
    partnerLocation: partnerLocationReducer,
    profile: persistSlice('profile', profileReducer, profilePersistence),
    routes: routesReducer,
    session: persistSlice('session', sessionReducer, sessionPersistence),
    stepHistory: persistSlice('stepHistory', stepHistoryReducer, stepHistoryPersistence),
    steps: persistSlice('steps', stepsReducer, stepsPersistence),
    stride: persistSlice('stride', strideReducer, stridePersistence),
  });
}
