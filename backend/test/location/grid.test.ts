import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { snapToGrid } from '../../src/location/grid.js';

const METERS_PER_DEGREE = 111_195;
const vectors = JSON.parse(
  readFileSync(new URL('../../../test-vectors/grid.json', import.meta.url), 'utf8'),
);
const coordinatesArbitrary = fc.record({
  latitude: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  longitude: fc.integer({ min: -180e6, max: 180e6 - 1 }).map((microdegrees) => microdegrees / 1e6),
});

it.each(vectors)('matches the shared test vector: $name', ({ input, expected }) => {
  const cell = snapToGrid({ latitude: input.lat, longitude: input.lng });

  expect(cell).toEqual({ latitude: expected.lat, longitude: expected.lng });
});

it('leaves a cell centre unchanged', () => {
  const property = fc.property(coordinatesArbitrary, (coordinates) => {
    const cell = snapToGrid(coordinates);

    expect(snapToGrid(cell)).toEqual(cell);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('moves a position by at most about 500 m along each axis at every latitude', () => {
  const property = fc.property(coordinatesArbitrary, ({ latitude, longitude }) => {
    const cell = snapToGrid({ latitude, longitude });
    const longitudeScale = Math.cos((cell.latitude * Math.PI) / 180);

    expect(Math.abs(cell.latitude - latitude) * METERS_PER_DEGREE).toBeLessThan(501);
    expect(Math.abs(cell.longitude - longitude) * METERS_PER_DEGREE * longitudeScale).toBeLessThan(
      530,
    );
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
