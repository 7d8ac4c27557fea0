import {
  createAction,
  createSlice,
  isAnyOf,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Publication } from '../../domain/sharedPoint';
import {
  getGrant,
  limitConsent,
  NO_LOCATION_SHARING,
  type Consent,
  type SharedLevel,
  type SharingLevel,
} from '../../domain/sharing';
import { localDataErased, pairingEnded, sessionEnded, signedIn } from '../events';
import { requestDelivered, requestEnqueued } from '../outbox/slice';
import type { SlicePersistence } from '../persistence';
import { strideStarted } from '../stride/slice';

export const LOCATION_DOWNGRADE_KIND = 'locationDowngrade';
export const STEPS_DOWNGRADE_KIND = 'stepsDowngrade';

/** Shorter than every publish interval, so `sequence` normally follows the clock. */
const SEQUENCE_UNIT_MS = 10_000;

/** Why consent was lowered without an action of the walker. `sharingStopped` leaves no grant. */
export type ConsentNotice = 'plusExpired' | 'sharingStopped';

/** A finished stride whose final point the server still holds. */
export interface Arrival {
  strideId: string;
  level: SharedLevel;
  arrivedAt: number;
}

export interface Upgrade {
  id: string;
  changes: Partial<Consent>;
}

interface PendingUpgrade extends Upgrade {
  /** Once the request is sent, only a downgrade can ensure that it has no effect. */
  isSent: boolean;
}

export interface ConsentState {
  /** Only `upgradeConfirmed` raises the location fields. Any other server answer can only lower them. */
  current: Consent;
  /** The stride to which the stride fields of `current` apply. */
  strideId: string | null;
  /** The server's consentVersion, or null if a downgrade has invalidated it. */
  version: number | null;
  /** Counts local changes, so that the response to an earlier request can be discarded. */
  revision: number;
  pendingUpgrade: PendingUpgrade | null;
  /** Undelivered location downgrades, including those that the outbox has dropped or lost. */
  unconfirmedDowngradeIds: string[];
  /** Whether the partner could see a location when the session or the pairing ended. */
  wasSharingAtDisconnect: boolean;
  arrival: Arrival | null;
  /** The last point sent. A pause repeats it, also after a restart. */
  publication: Publication | null;
  /** True from an opt-in until its first point, which a pause that began earlier does not freeze. */
  isFirstPointPending: boolean;
  sequence: number;
  preferredLevel: SharingLevel;
  notice: ConsentNotice | null;
}

type ServerConsent = Pick<ConsentState, 'current' | 'version' | 'arrival' | 'notice'>;

const initialState: ConsentState = {
  current: { ...NO_LOCATION_SHARING, isPaused: false, shareSteps: true },
  strideId: null,
  version: null,
  revision: 0,
  pendingUpgrade: null,
  unconfirmedDowngradeIds: [],
  wasSharingAtDisconnect: false,
  arrival: null,
  publication: null,
  isFirstPointPending: false,
  sequence: 0,
  preferredLevel: 'off',
  notice: null,
};

function setConsent(state: ConsentState, consent: Consent): void {
  Object.assign(state.current, consent);
  if (!getGrant(consent)) state.publication = null;
}

function isSessionLoss(action: Action): boolean {
  return sessionEnded.match(action) && action.payload.reason === 'unauthorized';
}

/** The server refused the pending upgrade or did not answer. */
export const upgradeFailed = createAction('consent/upgradeFailed');

const slice = createSlice({
  name: 'consent',
  initialState,
  reducers: {
    consentLowered(
      state,
      { payload }: PayloadAction<{ limits: Partial<Consent>; strideId: string | null }>,
    ) {
      setConsent(state, limitConsent(state.current, payload.limits));
      state.strideId = payload.strideId;
      if (payload.limits.isPaused) state.isFirstPointPending = false;
    },
    strideSharingFinished(state, { payload: arrival }: PayloadAction<Arrival | null>) {
      setConsent(state, {
        ...state.current,
        strideLevel: 'off',
        liveRoute: false,
        isPaused: false,
      });
      state.strideId = null;
      state.arrival = arrival;
    },
    arrivalRemoved(state) {
      state.arrival = null;
    },
    upgradeStarted(state, { payload }: PayloadAction<Upgrade>) {
      state.pendingUpgrade = { ...payload, isSent: false };
    },
    upgradeSent(state) {
      if (state.pendingUpgrade) state.pendingUpgrade.isSent = true;
      state.revision += 1;
    },
    upgradeConfirmed(
      state,
      { payload }: PayloadAction<Pick<ConsentState, 'current' | 'version' | 'strideId'>>,
    ) {
      if (!getGrant(state.current)) state.isFirstPointPending = true;
      setConsent(state, payload.current);
      state.version = payload.version;
      state.strideId = payload.strideId;
      state.pendingUpgrade = null;
      state.notice = null;
    },
    upgradeCancelled(state) {
      state.pendingUpgrade = null;
    },
    consentReceived(state, { payload }: PayloadAction<ServerConsent>) {
      setConsent(state, payload.current);
      state.version = payload.version;
      state.arrival = payload.arrival;
      state.notice = payload.notice ?? state.notice;
      state.unconfirmedDowngradeIds = [];
      state.wasSharingAtDisconnect = false;
    },
    publicationCreated(
      state,
      { payload }: PayloadAction<{ publication: Publication | null; time: number }>,
    ) {
      const { publication, time } = payload;
      state.publication = publication;
      // A counter alone would repeat after a lost write, and the server ignores a repeated value.
      state.sequence = Math.max(state.sequence + 1, Math.floor(time / SEQUENCE_UNIT_MS));
      if (publication) state.isFirstPointPending = false;
      // A continuous point replaces the arrival on the server even if its response is lost.
      if (state.arrival && publication?.point.level === 'precise') state.arrival.level = 'precise';
    },
    preferredLevelChanged(state, { payload }: PayloadAction<SharingLevel>) {
      state.preferredLevel = payload;
    },
    noticeRaised(state, { payload }: PayloadAction<ConsentNotice>) {
      state.notice = payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(requestEnqueued, (state, { payload: item }) => {
        if (item.priority !== 'downgrade') return;
        state.version = null;
        state.revision += 1;
        if (item.kind === LOCATION_DOWNGRADE_KIND) state.unconfirmedDowngradeIds.push(item.id);
      })
      .addCase(requestDelivered, (state, { payload: { item } }) => {
        if (item.kind !== LOCATION_DOWNGRADE_KIND) return;
        state.unconfirmedDowngradeIds = state.unconfirmedDowngradeIds.filter(
          (id) => id !== item.id,
        );
      })
      .addCase(strideStarted, (state) => {
        if (state.notice === 'sharingStopped') state.notice = null;
      })
      .addCase(signedIn, (state, { payload: { accountId, previousAccountId } }) =>
        previousAccountId === null || previousAccountId === accountId ? state : initialState,
      )
      .addCase(localDataErased, () => initialState)
      // The server revokes location in the transaction that ends a session or a pairing.
      .addMatcher(isAnyOf(sessionEnded, pairingEnded), (state, action) => ({
        ...initialState,
        current: limitConsent(state.current, NO_LOCATION_SHARING),
        revision: state.revision + 1,
        wasSharingAtDisconnect:
          state.wasSharingAtDisconnect ||
          getGrant(state.current) !== null ||
          state.arrival !== null ||
          state.unconfirmedDowngradeIds.length > 0,
        preferredLevel: state.preferredLevel,
        notice: isSessionLoss(action) && getGrant(state.current) ? 'sharingStopped' : null,
      }));
  },
});

export const {
  consentLowered,
  strideSharingFinished,
  arrivalRemoved,
  upgradeStarted,
  upgradeSent,
  upgradeConfirmed,
  upgradeCancelled,
  consentReceived,
  publicationCreated,
  preferredLevelChanged,
  noticeRaised,
  noticeDismissed,
} = slice.actions;
export const consentReducer = slice.reducer;
export const consentPersistence: SlicePersistence<ConsentState> = { version: 1, migrations: {} };
