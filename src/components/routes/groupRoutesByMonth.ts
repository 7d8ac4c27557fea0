import { formatDate } from '../../domain/formatTimes';
import type { RouteSummary } from '../../domain/route';

export interface MonthItem {
  type: 'month';
  title: string;
  routeCount: number;
  distanceM: number;
  /** False while more routes of this month may be in pages that are not loaded. */
  isComplete: boolean;
}

type RouteListItem = MonthItem | { type: 'route'; route: RouteSummary };

/** Inserts a header before each month of `routes`, which must be sorted by start time. */
export function groupRoutesByMonth(
  routes: readonly RouteSummary[],
  hasMoreRoutes: boolean,
): RouteListItem[] {
  const items: RouteListItem[] = [];
  let month: MonthItem | undefined;
  for (const route of routes) {
    const title = formatDate(route.startedAt, 'monthYear');
    if (month?.title !== title) {
      month = { type: 'month', title, routeCount: 0, distanceM: 0, isComplete: true };
      items.push(month);
    }
    month.routeCount += 1;
    month.distanceM += route.distanceM;
    items.push({ type: 'route', route });
  }
  if (month) month.isComplete = !hasMoreRoutes;
  return items;
}
