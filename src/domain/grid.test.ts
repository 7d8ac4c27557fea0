import * as fc from 'fast-check';
import vectors from '../../test-vectors/grid.json';
import { ORIGIN } from '../../test/createFixes';
import { calculateDistanceM, offsetCoordinates } from './coordinates';
import { snapToGrid, updateGridCell } from './grid';

const positions = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lng: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

describe('snapToGrid', () => {
  it.each(vectors)('matches the test vector for $name', ({ input, expected }) => {
    expect(snapToGrid(input)).toEqual(expected);
  });

  it('returns a cell center unchanged', () => {
    fc.assert(
      fc.property(positions, (position) => {
        expect(snapToGrid(snapToGrid(position))).toEqual(snapToGrid(position));
      }),
      { seed: 1 },
    );
  });

  it.each([0.1, 45, -60, 80])('spaces cells about 1 km apart at latitude %d', (lat) => {
    const center = snapToGrid({ lat, lng: 10 });

    const easternCenter = snapToGrid(offsetCoordinates(center, 0, 600));

    expect(calculateDistanceM(center, easternCenter)).toBeCloseTo(1000, -1);
  });
});

describe('updateGridCell', () => {
  const center = snapToGrid(ORIGIN);

  it.each([
    [0, 50],
    [1, 200],
  ])('maps the random fraction %d to an exit margin of %d m', (fraction, expectedMarginM) => {
    expect(updateGridCell(null, ORIGIN, fraction)).toEqual({
      center,
      exitMarginM: expectedMarginM,
    });
  });

  it('keeps the cell while the position is within the exit margin', () => {
    const cell = { center, exitMarginM: 120 };

    expect(updateGridCell(cell, offsetCoordinates(center, 0, 610), 0.5)).toBe(cell);
  });

  it('changes the cell and the margin once the position is past the exit margin', () => {
    const position = offsetCoordinates(center, 630, 0);

    const cell = updateGridCell({ center, exitMarginM: 120 }, position, 1);

    expect(cell).toEqual({ center: snapToGrid(position), exitMarginM: 200 });
  });
});
