import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix, LocationPermission } from '../../domain/location';
import { EMPTY_OUTLIER_FILTER, filterFix, type OutlierFilter } from '../../domain/outlierFilter';
import type { RoutePoint } from '../../domain/route';
import { closeSegment, createRouteRecorder, type RouteRecorder } from '../../domain/routeRecorder';
import { simplifyRoute } from '../../domain/simplifyRoute';
import { localDataErased } from '../events';
import { fixesRecorded, strideCleared, stridePaused, strideStarted } from '../stride/slice';

/** The shared position follows the walker into a car or a train, unlike the recorded route. */
const MAX_POSITION_SPEED_MPS = 60;
const POINTS_PER_CHUNK = 32;
const MAX_MAP_POINT_COUNT = 200;

export interface PublishAttempt {
  time: number;
  consentVersion: number | null;
  outcome: 'published' | 'noFix' | 'failed';
}

/** Never persisted, because it holds exact coordinates. */
export interface LocationState {
  permission: LocationPermission;
  positionFilter: OutlierFilter;
  recorder: RouteRecorder;
  /** The stride's route. It is chunked so that adding a point does not copy all of it. */
  pointChunks: RoutePoint[][];
  /** The route for the map. It is bounded, because every fix redraws it. */
  mapPoints: RoutePoint[];
  lastAttempt: PublishAttempt | null;
}

const initialState: LocationState = {
  permission: { status: 'undetermined', canAskAgain: true, isPrecise: false },
  positionFilter: EMPTY_OUTLIER_FILTER,
  recorder: createRouteRecorder(),
  pointChunks: [],
  mapPoints: [],
  lastAttempt: null,
};

const slice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<LocationPermission>) {
      const { status, isPrecise } = state.permission;
      // The partner must not keep a point that the new permission excludes until the next interval.
      if (payload.status !== status || payload.isPrecise !== isPrecise) state.lastAttempt = null;
      Object.assign(state.permission, payload);
    },
    fixesReceived(state, { payload: fixes }: PayloadAction<LocationFix[]>) {
      state.positionFilter = fixes.reduce(
        (filter, fix) => filterFix(filter, fix, MAX_POSITION_SPEED_MPS).filter,
        state.positionFilter,
      );
    },
    trackingStopped(state) {
      state.positionFilter = EMPTY_OUTLIER_FILTER;
    },
    recordingStopped(state) {
      state.recorder = closeSegment(state.recorder);
    },
    draftLoaded(state, { payload: points }: PayloadAction<RoutePoint[]>) {
      state.pointChunks = [points];
      state.mapPoints = simplifyRoute(points, MAX_MAP_POINT_COUNT);
      state.recorder = createRouteRecorder((points.at(-1)?.segment ?? -1) + 1);
    },
    publishAttempted(state, { payload }: PayloadAction<PublishAttempt>) {
      state.lastAttempt = payload;
    },
    publishAttemptCleared(state) {
      state.lastAttempt = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(fixesRecorded, (state, { payload: { recorder, addedPoints } }) => {
        state.recorder = recorder;
        if (addedPoints.length === 0) return;
        state.mapPoints = simplifyRoute(
          [...current(state.mapPoints), ...addedPoints],
          MAX_MAP_POINT_COUNT,
        );
        const lastChunk = state.pointChunks.at(-1);
        if (lastChunk && lastChunk.length < POINTS_PER_CHUNK) {
          lastChunk.push(...addedPoints);
        } else {
          state.pointChunks.push(addedPoints);
        }
      })
      .addCase(stridePaused, (state) => {
        state.recorder = closeSegment(state.recorder);
      })
      .addMatcher(isAnyOf(strideStarted, strideCleared, localDataErased), (state) => {
        state.recorder = initialState.recorder;
        state.pointChunks = [];
        state.mapPoints = [];
      });
  },
});

export const {
  permissionRead,
  fixesReceived,
  trackingStopped,
  recordingStopped,
  draftLoaded,
  publishAttempted,
  publishAttemptCleared,
} = slice.actions;
export const locationReducer = slice.reducer;
