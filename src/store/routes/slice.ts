import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Route, RouteSummary } from '../../domain/route';
import { localDataErased, signedIn } from '../events';

export type RouteListStatus = 'loading' | 'ready' | 'failed';

export interface RoutesState {
  status: RouteListStatus;
  /** The loaded pages, newest first. */
  summaries: RouteSummary[];
  unloadedKeys: string[];
  /** Routes that are gone from storage and whose deletion can still be undone. */
  deletedRoutes: Record<string, Route>;
}

const initialState: RoutesState = {
  status: 'loading',
  summaries: [],
  unloadedKeys: [],
  deletedRoutes: {},
};

function addSummaries(state: RoutesState, summaries: RouteSummary[]): void {
  const loadedIds = new Set(state.summaries.map(({ id }) => id));
  state.summaries.push(...summaries.filter(({ id }) => !loadedIds.has(id)));
  state.summaries.sort((first, second) => second.startedAt - first.startedAt);
}

const slice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    routePageLoaded(
      state,
      { payload }: PayloadAction<Pick<RoutesState, 'summaries' | 'unloadedKeys'>>,
    ) {
      state.status = 'ready';
      state.unloadedKeys = payload.unloadedKeys;
      addSummaries(state, payload.summaries);
    },
    routePageFailed(state) {
      state.status = 'failed';
    },
    routeStored(state, { payload: summary }: PayloadAction<RouteSummary>) {
      delete state.deletedRoutes[summary.id];
      addSummaries(state, [summary]);
    },
    routeDeleted(state, { payload: route }: PayloadAction<Route>) {
      state.summaries = state.summaries.filter(({ id }) => id !== route.summary.id);
      state.deletedRoutes[route.summary.id] = route;
    },
    undoExpired(state, { payload: routeId }: PayloadAction<string>) {
      delete state.deletedRoutes[routeId];
    },
    allRoutesDeleted: (): RoutesState => ({ ...initialState, status: 'ready' }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, () => initialState).addCase(localDataErased, () => initialState);
  },
});

export const {
  routePageLoaded,
  routePageFailed,
  routeStored,
  routeDeleted,
  undoExpired,
  allRoutesDeleted,
} = slice.actions;
export const routesReducer = slice.reducer;
