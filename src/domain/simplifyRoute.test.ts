import { createFix } from '../../test/createFixes';
import { simplifyRoute } from './simplifyRoute';

/** 500 m north and then 500 m east, with the corner at index 50. */
const POINTS = Array.from({ length: 101 }, (_, index) => ({
  ...createFix({ northM: 10 * Math.min(index, 50), eastM: 10 * Math.max(0, index - 50) }),
  segment: 0,
}));

it('returns a route within the limit unchanged', () => {
  expect(simplifyRoute(POINTS, 101)).toEqual(POINTS);
});

it('keeps the ends and the corner', () => {
  expect(simplifyRoute(POINTS, 3)).toEqual([POINTS[0], POINTS[50], POINTS[100]]);
});

it('keeps both ends of every segment', () => {
  const points = POINTS.map((point, index) => ({ ...point, segment: index < 20 ? 0 : 1 }));

  expect(simplifyRoute(points, 3)).toEqual([points[0], points[19], points[20], points[100]]);
});
