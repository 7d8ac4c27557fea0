import { createRoute } from '../../test/createRoute';
import { formatGpx } from './gpx';

describe('formatGpx', () => {
  it('writes one trk per route and one trkseg per segment', () => {
    const pausedRoute = createRoute();
    pausedRoute.points[2].segment = 1;

    const gpx = formatGpx([pausedRoute, createRoute()]);

    expect(gpx.match(/<trk>/g)).toHaveLength(2);
    expect(gpx.match(/<trkseg>/g)).toHaveLength(3);
    expect(gpx.match(/<trkpt /g)).toHaveLength(6);
  });

  it('writes a longitude near zero without an exponent', () => {
    const points = [{ lat: 51.4779, lng: 1e-7, time: Date.UTC(2027, 0, 1), segment: 0 }];

    expect(formatGpx([{ ...createRoute(), points }])).toContain(
      '<trkpt lat="51.477900" lon="0.000000"><time>2027-01-01T00:00:00.000Z</time></trkpt>',
    );
  });
});
