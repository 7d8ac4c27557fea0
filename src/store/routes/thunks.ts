import { formatGpx } from '../../domain/gpx';
import type { Route, RoutePoint } from '../../domain/route';
import { deviceTimeZone } from '../../domain/timeZone';
import { selectAccountId } from '../session/selectors';
import type { AppThunk } from '../types';
import {
  claimSummaryKeys,
  readPoints,
  readSummaries,
  removeAllRoutes,
  removeRoute,
  writeRoute,
  type OwnerId,
} from './routeStorage';
import { selectHasMoreRoutes, selectRouteListStatus, selectRouteSummary } from './selectors';
import {
  allRoutesDeleted,
  routeDeleted,
  routePageFailed,
  routePageLoaded,
  routeStored,
} from './slice';

export const ROUTE_PAGE_SIZE = 30;

function loadNextPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, crashReporter }) => {
    const ownerId = selectAccountId(getState());
    const { status, unloadedKeys } = getState().routes;
    try {
      const keys = status === 'ready' ? unloadedKeys : await claimSummaryKeys(storage, ownerId);
      const summaries = await readSummaries(storage, keys.slice(0, ROUTE_PAGE_SIZE));
      if (selectAccountId(getState()) !== ownerId) return;
      dispatch(routePageLoaded({ summaries, unloadedKeys: keys.slice(ROUTE_PAGE_SIZE) }));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(routePageFailed());
    }
  };
}

/** Loads the first page of summaries, unless it is loaded already. */
export function loadRoutes(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectRouteListStatus(getState()) !== 'ready') await dispatch(loadNextPage());
  };
}

export function loadMoreRoutes(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasMoreRoutes(getState())) await dispatch(loadNextPage());
  };
}

function loadRoute(routeId: string): AppThunk<Promise<Route>> {
  return async (_dispatch, getState, { storage }) => {
    const summary = selectRouteSummary(getState(), routeId);
    if (!summary) throw new Error(`routeId ${routeId} is not in the loaded route list`);
    return { summary, points: await readPoints(storage, summary) };
  };
}

/** `isComplete` is false if a corrupt chunk was skipped. */
export function loadRoutePoints(
  routeId: string,
): AppThunk<Promise<{ points: RoutePoint[]; isComplete: boolean }>> {
  return async (dispatch) => {
    const { summary, points } = await dispatch(loadRoute(routeId));
    return { points, isComplete: points.length === summary.pointCount };
  };
}

/** Reads every route of the current account with its points, newest first. */
export function loadAllRoutes(): AppThunk<Promise<Route[]>> {
  return async (_dispatch, getState, { storage }) => {
    const keys = await claimSummaryKeys(storage, selectAccountId(getState()));
    const routes: Route[] = [];
    for (const summary of await readSummaries(storage, keys)) {
      routes.push({ summary, points: await readPoints(storage, summary) });
    }
    return routes;
  };
}

/** Resolves to false if storage refuses the route. */
export function storeRoute(route: Route, ownerId: OwnerId): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage, crashReporter }) => {
    try {
      await writeRoute(storage, ownerId, route);
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
    if (selectAccountId(getState()) === ownerId) dispatch(routeStored(route.summary));
    return true;
  };
}

/** Removes the route from storage at once. Resolves to false if that fails. */
export function deleteRoute(routeId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage, crashReporter }) => {
    const ownerId = selectAccountId(getState());
    try {
      const route = await dispatch(loadRoute(routeId));
      await removeRoute(storage, ownerId, route.summary);
      dispatch(routeDeleted(route));
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  };
}

/** Resolves to false if the undo period is over or storage refuses the route. */
export function undoRouteDeletion(routeId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const route = getState().routes.deletedRoutes[routeId];
    return route ? dispatch(storeRoute(route, selectAccountId(getState()))) : false;
  };
}

export function deleteAllRoutes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    await removeAllRoutes(storage, selectAccountId(getState()));
    dispatch(allRoutesDeleted());
  };
}

/** Opens the share sheet with the route as a GPX file. */
export function exportRoute(routeId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharing }) => {
    const route = await dispatch(loadRoute(routeId));
    await fileSharing.shareFile({
      baseName: `alongside-walk-${deviceTimeZone.getDate(route.summary.startedAt)}`,
      format: 'gpx',
      content: formatGpx([route]),
    });
  };
}
