import { parseISO } from 'date-fns/parseISO';
import type { LocationFix } from '../../src/domain/location';
import { closeSegment, createRouteRecorder, recordFixes } from '../../src/domain/routeRecorder';
import { createValueError, InputError, readCsv, type CsvRow } from './readCsv';

const COLUMNS = ['time', 'lat', 'lng', 'accuracyM', 'segment'] as const;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

type Column = (typeof COLUMNS)[number];

interface RouteReplayResult {
  distanceM: number;
}

function parseDecimal(row: CsvRow<Column>, column: Column): number {
  const text = row.values[column];
  if (!DECIMAL_PATTERN.test(text)) throw createValueError(row, column, 'a number');
  return Number(text.replace(',', '.'));
}

function parseDegrees(row: CsvRow<Column>, column: Column, maxDegrees: number): number {
  const degrees = parseDecimal(row, column);
  if (Math.abs(degrees) > maxDegrees) {
    throw createValueError(row, column, `a number from -${maxDegrees} to ${maxDegrees}`);
  }
  return degrees;
}

function parseFix(row: CsvRow<Column>): LocationFix {
  const time = parseISO(row.values.time.toUpperCase()).getTime();
  if (Number.isNaN(time)) throw createValueError(row, 'time', 'an ISO 8601 date and time');
  return {
    time,
    lat: parseDegrees(row, 'lat', 90),
    lng: parseDegrees(row, 'lng', 180),
    accuracyM: row.values.accuracyM === '' ? null : parseDecimal(row, 'accuracyM'),
  };
}

/** Feeds a track through the route recorder. A change of `segment` is a pause and a resume. */
export function replayRoute(csvText: string): RouteReplayResult {
  const rows = readCsv(csvText, COLUMNS);
  if (rows.length === 0) throw new InputError('no rows below the header');

  let recorder = createRouteRecorder();
  let distanceM = 0;
  for (const [index, row] of rows.entries()) {
    const isNewSegment = row.values.segment !== rows[index - 1]?.values.segment;
    const step = recordFixes(isNewSegment ? closeSegment(recorder) : recorder, [parseFix(row)]);
    recorder = step.recorder;
    distanceM += step.addedDistanceM;
  }
  return { distanceM: Math.round(distanceM) };
}
