import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/dates';
import { MAX_READ_DAY_COUNT, type DayRecord } from '../../domain/days';
import type { StepPermission } from '../../services/steps/StepSource';
import { localDataErased, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

/** The instant at which the account replaced another one on this phone. */
export interface AccountSwitch {
  time: number;
  /** The account's own count for the part of that day before `time`. */
  earlierSteps: number;
}

export interface StepsState {
  /** The days that a read can change, today last. Older days are in the `stepHistory` slice. */
  recentDays: DayRecord[];
  /** Stored with the days, so that an interrupted account switch cannot misattribute them. */
  accountId: string | null;
  /** The account that also owns the days from before the phone's first sign-in. */
  firstAccountId: string | null;
  accountSwitch: AccountSwitch | null;
  installationId: string | null;
  /** The highest revision of any day. */
  lastRevision: number;
  /** Every day up to this revision is on the server. `null` until the histories are merged. */
  uploadedRevision: number | null;
  /** Identifies the last merge. `null` until the account's first one on this phone. */
  mergeId: string | null;
  /** When a read of all due days last succeeded. */
  lastReadAt: number | null;
  /** `null` until the first read of the chosen source since launch. */
  permission: StepPermission | null;
  celebratedDate: IsoDate | null;
}

const initialState: StepsState = {
  recentDays: [],
  accountId: null,
  firstAccountId: null,
  accountSwitch: null,
  installationId: null,
  lastRevision: 0,
  uploadedRevision: null,
  mergeId: null,
  lastReadAt: null,
  permission: null,
  celebratedDate: null,
};

interface OwnedDays {
  ownerKey: string;
  days: DayRecord[];
}

interface DaysOwnerChange {
  accountId: string;
  days: DayRecord[];
  previous: OwnedDays;
  time: number;
}

export function findMaxRevision(days: readonly { revision: number }[], minRevision = 0): number {
  return days.reduce((maxRevision, day) => Math.max(maxRevision, day.revision), minRevision);
}

function storeDays(state: StepsState, days: DayRecord[]): void {
  state.recentDays = days.slice(-MAX_READ_DAY_COUNT);
  state.lastRevision = findMaxRevision(days, state.lastRevision);
  // Days that were discarded when the clock went back are due again once it reaches them.
  state.lastReadAt &&= Math.min(state.lastReadAt, days.at(-1)?.endsAt ?? 0);
}

function resetReadState(state: StepsState): void {
  state.permission = null;
  state.lastReadAt = null;
}

const slice = createSlice({
  name: 'steps',
  initialState,
  reducers: {
    recentDaysChanged(state, action: PayloadAction<DayRecord[]>) {
      storeDays(state, action.payload);
    },
    /** Carries every day, and also rewrites `stepHistory`. */
    allDaysChanged(state, action: PayloadAction<OwnedDays>) {
      storeDays(state, action.payload.days);
    },
    daysOwnerChanged: (
      { firstAccountId, lastRevision, permission },
      { payload }: PayloadAction<DaysOwnerChange>,
    ) => ({
      ...initialState,
      firstAccountId,
      lastRevision,
      permission,
      recentDays: payload.days.slice(-MAX_READ_DAY_COUNT),
      accountId: payload.accountId,
      accountSwitch: { time: payload.time, earlierSteps: 0 },
    }),
    earlierStepsFound({ accountSwitch }, action: PayloadAction<number>) {
      if (accountSwitch)
        accountSwitch.earlierSteps = Math.max(accountSwitch.earlierSteps, action.payload);
    },
    installationCreated(state, action: PayloadAction<string>) {
      state.installationId = action.payload;
    },
    historyMerged(
      state,
      { payload }: PayloadAction<{ mergeId: string; uploadedRevision: number }>,
    ) {
      state.mergeId = payload.mergeId;
      state.uploadedRevision = payload.uploadedRevision;
      // The merge can add days and move boundaries, so every readable day is due again.
      resetReadState(state);
    },
    revisionUploaded(state, action: PayloadAction<number>) {
      state.uploadedRevision = action.payload;
    },
    /** The server skipped these dates as not started, so they are uploaded with the next change. */
    datesSkipped(state, { payload: dates }: PayloadAction<IsoDate[]>) {
      for (const day of state.recentDays) {
        if (dates.includes(day.date)) day.revision = 0;
      }
    },
    stepSourceChosen: resetReadState,
    permissionChecked(state, action: PayloadAction<StepPermission>) {
      state.permission = action.payload;
    },
    readCompleted(state, action: PayloadAction<number>) {
      state.lastReadAt = action.payload;
    },
    goalCelebrated(state, action: PayloadAction<IsoDate>) {
      state.celebratedDate = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.firstAccountId ??= payload.previousAccountId ?? payload.accountId;
        state.accountId ??= state.firstAccountId;
        state.uploadedRevision = null;
      })
      .addCase(localDataErased, () => initialState);
  },
});

export const {
  recentDaysChanged,
  allDaysChanged,
  daysOwnerChanged,
  earlierStepsFound,
  installationCreated,
  historyMerged,
  revisionUploaded,
  datesSkipped,
  stepSourceChosen,
  permissionChecked,
  readCompleted,
  goalCelebrated,
} = slice.actions;
export const stepsReducer = slice.reducer;
export const stepsPersistence: SlicePersistence<StepsState> = {
  version: 1,
  migrations: {},
  excludedFields: ['permission'],
};
