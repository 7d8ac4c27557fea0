import { splitSegments, type Route, type RoutePoint } from './route';

function formatInstant(time: number): string {
  return new Date(time).toISOString();
}

function formatTrackPoint({ lat, lng, time }: RoutePoint): string {
  // toFixed avoids exponent notation, which xsd:decimal does not allow.
  const position = `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
  return `      <trkpt ${position}><time>${formatInstant(time)}</time></trkpt>`;
}

function formatTrackSegment(points: RoutePoint[]): string {
  return `    <trkseg>\n${points.map(formatTrackPoint).join('\n')}\n    </trkseg>`;
}

function formatTrack({ summary, points }: Route): string {
  return [
    '  <trk>',
    `    <name>Walk ${formatInstant(summary.startedAt)}</name>`,
    '    <type>walking</type>',
    ...splitSegments(points).map(formatTrackSegment),
    '  </trk>',
  ].join('\n');
}

/** Returns a GPX 1.1 document with one track per route. */
export function formatGpx(routes: readonly Route[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Alongside" xmlns="http://www.topografix.com/GPX/1/1">',
    ...routes.map(formatTrack),
    '</gpx>\n',
  ].join('\n');
}
