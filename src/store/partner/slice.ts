import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { parseDay } from '../../api/days';
import type { ApiSchemas } from '../../api/types';
import type { IsoDate } from '../../domain/dates';
import type { DayProgress } from '../../domain/days';
import type { Streak } from '../../domain/streaks';
import { realtimeMessageReceived } from '../connection/slice';
import { localDataErased, pairingEnded, sessionEnded, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

export interface Partner {
  pairingId: string;
  displayName: string;
  /** The first date whose steps are shared. */
  startDate: IsoDate | null;
  areStepsHidden: boolean;
  /** The latest shared days, oldest first, with boundaries by this phone's clock. */
  days: DayProgress[];
  /** When the partner's phone last uploaded steps, by this phone's clock. */
  stepsUpdatedAt: number | null;
  /** `null` while either person hides steps. */
  coupleStreak: Streak | null;
}

export interface PartnerState {
  current: Partner | null;
  /** The ranges that Insights has loaded, by their first date. */
  loadedDays: Record<IsoDate, DayProgress[]>;
  /** Counts socket updates, to detect a response that one of them has overtaken. */
  messageCount: number;
  hasFetchFailed: boolean;
}

const initialState: PartnerState = {
  current: null,
  loadedDays: {},
  messageCount: 0,
  hasFetchFailed: false,
};

function shiftDay(day: DayProgress, offsetMs: number): DayProgress {
  return { ...day, startsAt: day.startsAt + offsetMs, endsAt: day.endsAt + offsetMs };
}

const slice = createSlice({
  name: 'partner',
  initialState,
  reducers: {
    // The location is left to the partnerLocation slice, which is never persisted.
    partnerReceived(
      state,
      action: PayloadAction<{ view: ApiSchemas['Partner']; receivedAt: number }>,
    ) {
      const {
        view: { pairingId, displayName, startDate, steps, coupleStreak, serverTime },
        receivedAt,
      } = action.payload;
      const clockOffsetMs = receivedAt - Date.parse(serverTime);
      const ageMs = steps?.ageMs ?? null;
      state.current = {
        pairingId,
        displayName,
        startDate,
        areStepsHidden: steps === null,
        days: steps?.days.map((day) => shiftDay(parseDay(day), clockOffsetMs)) ?? [],
        stepsUpdatedAt: ageMs === null ? null : receivedAt - ageMs,
        coupleStreak,
      };
      state.hasFetchFailed = false;
      if (steps === null) state.loadedDays = {};
    },
    partnerFetchFailed(state) {
      state.hasFetchFailed = true;
    },
    partnerDaysLoaded(
      state,
      action: PayloadAction<{ pairingId: string; from: IsoDate; days: DayProgress[] }>,
    ) {
      const { pairingId, from, days } = action.payload;
      if (state.current?.pairingId === pairingId && !state.current.areStepsHidden) {
        state.loadedDays[from] = days;
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(realtimeMessageReceived, (state, { payload: { type } }) => {
        if (type === 'partner' || type === 'partnerLocation') state.messageCount += 1;
      })
      .addMatcher(
        isAnyOf(pairingEnded, sessionEnded, signedIn, localDataErased),
        () => initialState,
      );
  },
});

export const { partnerReceived, partnerFetchFailed, partnerDaysLoaded } = slice.actions;
export const partnerReducer = slice.reducer;
export const partnerPersistence: SlicePersistence<PartnerState> = {
  version: 1,
  migrations: {},
  excludedFields: ['loadedDays', 'messageCount', 'hasFetchFailed'],
};
