import * as fc from 'fast-check';
import { createFix, createTrack, ORIGIN } from '../../test/createFixes';
import { calculateDistanceM, offsetCoordinates } from './coordinates';
import { splitSegments } from './route';
import { closeSegment, createRouteRecorder, recordFixes } from './routeRecorder';

/** The recorder lags by its point spacing and its smoothing at the end of each segment. */
const SEGMENT_TOLERANCE_M = 20;

function recordRoute(fixes) {
  return recordFixes(createRouteRecorder(), fixes);
}

function replaceFix(fixes, index, changes) {
  return fixes.map((fix, fixIndex) => (fixIndex === index ? { ...fix, ...changes } : fix));
}

function expectDistance(distanceM, expectedM, segmentCount = 1) {
  expect(distanceM).toBeLessThanOrEqual(expectedM);
  expect(distanceM).toBeGreaterThan(expectedM - segmentCount * SEGMENT_TOLERANCE_M);
}

describe('recordFixes', () => {
  it('measures a straight track', () => {
    expectDistance(recordRoute(createTrack({ durationS: 1000 })).addedDistanceM, 1400);
  });

  it('measures a track whose increments are far below the point spacing', () => {
    const track = createTrack({ durationS: 2000, speedMps: 0.3 });

    expectDistance(recordRoute(track).addedDistanceM, 600);
  });

  it.each([
    ['a (0, 0) fix', { lat: 0, lng: 0 }],
    ['a 5 km jump', offsetCoordinates(ORIGIN, 0, 5000)],
    ['a NaN latitude', { lat: NaN }],
    ['a fix with negative accuracy', { ...offsetCoordinates(ORIGIN, 70, 15), accuracyM: -1 }],
    ['a cell tower fix', { ...offsetCoordinates(ORIGIN, 0, 400), accuracyM: 1400 }],
  ])('ignores %s in the middle of a track', (_name, changes) => {
    const { addedDistanceM, addedPoints } = recordRoute(replaceFix(createTrack(), 50, changes));

    expectDistance(addedDistanceM, 140);
    expect(splitSegments(addedPoints)).toHaveLength(1);
    addedPoints.forEach((point) => expect(point.lng).toBeCloseTo(ORIGIN.lng, 7));
  });

  it('leaves a wrong first fix out of the route and records the rest', () => {
    const track = replaceFix(createTrack(), 0, offsetCoordinates(ORIGIN, 0, 3000));

    const { addedDistanceM, addedPoints } = recordRoute(track);

    expectDistance(addedDistanceM, 140);
    expect(calculateDistanceM(ORIGIN, addedPoints[0])).toBeLessThan(10);
  });

  it('adds no distance for a wrong first fix when fixes are 30 seconds apart', () => {
    const sparseTrack = createTrack({ durationS: 600 }).filter((_fix, index) => index % 30 === 0);
    const track = replaceFix(sparseTrack, 0, offsetCoordinates(ORIGIN, 0, 400));

    expect(recordRoute(track).addedDistanceM).toBeLessThanOrEqual(840);
  });

  it('starts a new segment after a real relocation and leaves out the gap', () => {
    const afterRelocation = createTrack({ startTime: 101_000, startNorthM: 5000 });

    const { addedDistanceM, addedPoints } = recordRoute([...createTrack(), ...afterRelocation]);

    expectDistance(addedDistanceM, 280, 2);
    expect(splitSegments(addedPoints)).toHaveLength(2);
  });

  it('keeps recording after the device clock is set back', () => {
    const afterClockChange = createTrack({ startTime: -3_600_000, startNorthM: 140 });

    expectDistance(recordRoute([...createTrack(), ...afterClockChange]).addedDistanceM, 280, 2);
  });

  it('adds under 20 m for 20 minutes of standing jitter', () => {
    const offsetM = fc.integer({ min: -600, max: 600 }).map((centimeters) => centimeters / 100);
    const offsets = fc.array(fc.noBias(fc.tuple(offsetM, offsetM)), {
      minLength: 1200,
      maxLength: 1200,
    });

    fc.assert(
      fc.property(offsets, (values) => {
        const fixes = values.map(([northM, eastM], second) =>
          createFix({ time: second * 1000, northM, eastM }),
        );
        expect(recordRoute(fixes).addedDistanceM).toBeLessThan(20);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('adds nothing for the displacement between two segments', () => {
    const beforePause = recordRoute(createTrack());
    const trackAfterResume = createTrack({ startTime: 3_600_000, startNorthM: 3000 });

    const afterResume = recordFixes(closeSegment(beforePause.recorder), trackAfterResume);

    expectDistance(afterResume.addedDistanceM, 140);
    expect(afterResume.addedPoints[0].segment).toBe(1);
  });

  it('measures a track that crosses the antimeridian', () => {
    const fixes = createTrack().map((fix, second) => ({
      ...fix,
      ...offsetCoordinates({ lat: -16.8, lng: 179.9995 }, 0, second * 1.4),
    }));

    expectDistance(recordRoute(fixes).addedDistanceM, 140);
  });
});
