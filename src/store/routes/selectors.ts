import type { RouteSummary } from '../../domain/route';
import type { RootState } from '../types';
import type { RouteListStatus } from './slice';

/** Returns the summaries loaded so far, newest first. */
export function selectRouteSummaries(state: RootState): RouteSummary[] {
  return state.routes.summaries;
}

export function selectRouteSummary(state: RootState, routeId: string): RouteSummary | undefined {
  return state.routes.summaries.find(({ id }) => id === routeId);
}

export function selectRouteListStatus(state: RootState): RouteListStatus {
  return state.routes.status;
}

export function selectHasMoreRoutes(state: RootState): boolean {
  return state.routes.unloadedKeys.length > 0;
}
