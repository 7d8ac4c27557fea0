import { millisecondsInHour } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { addDaysToDate, isDateInRange, type DateRange, type IsoDate } from '../../src/domain/dates';
import { createDay, MAX_DAILY_STEPS, rollOverDays, sumSteps } from '../../src/domain/days';
import { calculateStreak } from '../../src/domain/streaks';
import { deviceTimeZone } from '../../src/domain/timeZone';
import { parseWholeNumber } from '../../src/domain/wholeNumbers';
import { createValueError, InputError, readCsv, type CsvRow } from './readCsv';

const MORNING_OFFSET_MS = 9 * millisecondsInHour;
const VALID_DATES: DateRange = { from: '1970-01-01', to: '2099-12-31' };
const DATE_PATTERNS = ['y-M-d', 'd MMMM y', 'd-MMM-y', 'MMMM d, y'];
const YEAR_LAST_PATTERNS = ['d-M-y', 'M-d-y'];

type StepRow = CsvRow<'date' | 'steps'>;

interface StepReplayResult {
  totalSteps: number;
  currentStreak: number;
  bestStreak: number;
}

function parseDate(row: StepRow, patterns: string[]): IsoDate | undefined {
  const text = row.values.date.replace(/[T ]0?0:00(:00)?$/, '').replace(/[/.]/g, '-');
  return patterns
    .map((pattern) => parse(text, pattern, 0))
    .filter(isValid)
    .map((date) => deviceTimeZone.getDate(date.getTime()))
    .find((date) => isDateInRange(date, VALID_DATES));
}

/** 01/02/2024 is ambiguous, so a year-last form counts only if exactly one order fits all rows. */
function listDatePatterns(rows: StepRow[]): string[] {
  const matchingPatterns = YEAR_LAST_PATTERNS.filter((pattern) =>
    rows.every((row) => parseDate(row, [pattern])),
  );
  return matchingPatterns.length === 1 ? matchingPatterns : DATE_PATTERNS;
}

function parseSteps(row: StepRow): number | null {
  const text = row.values.steps;
  if (text === '') return null;
  const steps = /^\d(\.\d+)?e\+?\d+$/i.test(text)
    ? Number(text)
    : parseWholeNumber(text.replace(/[.,]00?$/, ''));
  if (steps === null || !Number.isInteger(steps) || steps > MAX_DAILY_STEPS) {
    throw createValueError(row, 'steps', `empty or an integer from 0 to ${MAX_DAILY_STEPS}`);
  }
  return steps;
}

/** Applies the day and streak rules to a `date,steps` CSV, as of the morning after its last date. */
export function replaySteps(csvText: string, goal: number): StepReplayResult {
  const stepsByDate = new Map<IsoDate, number | null>();
  const rows = readCsv(csvText, ['date', 'steps']);
  const datePatterns = listDatePatterns(rows);
  for (const row of rows) {
    const date = parseDate(row, datePatterns);
    if (!date) {
      throw createValueError(
        row,
        'date',
        `YYYY-MM-DD from ${VALID_DATES.from} to ${VALID_DATES.to}`,
      );
    }
    if (stepsByDate.has(date)) throw createValueError(row, 'date', 'unique');
    stepsByDate.set(date, parseSteps(row));
  }
  const dates = [...stepsByDate.keys()].sort();
  const firstDate = dates.at(0);
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) throw new InputError('no rows below the header');

  const now = deviceTimeZone.getStartOfDate(addDaysToDate(lastDate, 1)) + MORNING_OFFSET_MS;
  const firstDay = createDay(firstDate, goal, deviceTimeZone);
  const days = rollOverDays([firstDay], now, goal, deviceTimeZone).map((day) => ({
    ...day,
    steps: stepsByDate.get(day.date) ?? null,
  }));
  const streak = calculateStreak(days, now);
  return { totalSteps: sumSteps(days), currentStreak: streak.current, bestStreak: streak.best };
}
