import { lightTheme } from '../../theme';
import { createPartnerOverlays, createRouteOverlays } from './mapOverlays';

function createOverlays(state, level) {
  const point = { lat: 52, lng: 5, accuracyM: level === 'precise' ? 8 : 1000, level };
  return createPartnerOverlays({ state, point, liveRoutePoints: [] }, lightTheme);
}

it.each(['approximate', 'paused', 'stale', 'arrived'])(
  'draws an approximate point as an area without a marker in the %s state',
  (state) => {
    expect(createOverlays(state, 'approximate')).toMatchObject({
      markers: [],
      circles: [{ id: 'area', radiusM: 1000 }],
    });
  },
);

it.each([
  ['precise', 'position'],
  ['paused', 'pause'],
  ['stale', 'clock'],
  ['arrived', 'flag'],
])('marks a precise point in the %s state with the %s symbol', (state, symbol) => {
  expect(createOverlays(state, 'precise')).toMatchObject({
    markers: [{ symbol }],
    circles: [{ id: 'accuracy', radiusM: 8 }],
  });
});

it('leaves the gap between two route segments undrawn', () => {
  const points = [0, 0, 1, 1].map((segment, index) => ({ lat: index, lng: 0, segment }));

  const { polylines } = createRouteOverlays(points, null, lightTheme);

  expect(polylines.map(({ coordinates }) => coordinates)).toEqual([
    points.slice(0, 2),
    points.slice(2),
  ]);
});
