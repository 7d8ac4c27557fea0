import { createTrack } from '../../test/createFixes';
import { replayRoute } from './replayRoute';

const HEADER = 'time,lat,lng,accuracyM,segment';

function formatRows(fixes, segment) {
  return fixes.map(
    ({ time, lat, lng }) => `${new Date(time).toISOString()},${lat},${lng},,${segment}`,
  );
}

it('adds the segments of a track and leaves out the gap between them', () => {
  const secondSegment = createTrack({ startTime: 3_600_000, startNorthM: 2000 });
  const rows = [HEADER, ...formatRows(createTrack(), 0), ...formatRows(secondSegment, 1)];

  const { distanceM } = replayRoute(rows.join('\n'));

  expect(distanceM).toBeGreaterThan(250);
  expect(distanceM).toBeLessThanOrEqual(280);
});

it('reads semicolons and decimal commas like commas and decimal points', () => {
  const csvText = [HEADER, ...formatRows(createTrack(), 0)].join('\n');

  expect(replayRoute(csvText.replaceAll(',', ';').replaceAll('.', ','))).toEqual(
    replayRoute(csvText),
  );
});

it.each([
  ['noon,51.5,0.1,,0', 'line 2: time must be an ISO 8601 date and time, received "noon"'],
  ['2027-01-14T12:00:00Z,91,0.1,,0', 'line 2: lat must be a number from -90 to 90, received "91"'],
  ['2027-01-14T12:00:00Z,51.5,,,0', 'line 2: lng must be a number, received ""'],
  ['', 'no rows below the header'],
])('refuses the row "%s"', (row, expectedMessage) => {
  expect(() => replayRoute(`${HEADER}\n${row}`)).toThrow(expectedMessage);
});
