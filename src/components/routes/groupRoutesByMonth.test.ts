import { groupRoutesByMonth } from './groupRoutesByMonth';

const ROUTES = [new Date(2027, 0, 20), new Date(2027, 0, 1), new Date(2026, 0, 31)].map((date) => ({
  startedAt: date.getTime(),
  distanceM: 1500,
}));

function listMonths(hasMoreRoutes: boolean) {
  return groupRoutesByMonth(ROUTES, hasMoreRoutes).filter(({ type }) => type === 'month');
}

it('totals the same month of two years separately', () => {
  expect(listMonths(false)).toMatchObject([
    { title: 'January 2027', routeCount: 2, distanceM: 3000 },
    { title: 'January 2026', routeCount: 1, distanceM: 1500 },
  ]);
});

it('marks only the oldest month incomplete while pages remain', () => {
  expect(listMonths(true).map(({ isComplete }) => isComplete)).toEqual([true, false]);
});
