export type Units = 'metric' | 'imperial';

const DISTANCE_UNITS = {
  metric: { symbol: 'km', lengthM: 1000 },
  imperial: { symbol: 'mi', lengthM: 1609.344 },
} as const;

const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const distanceFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Returns `value` as a whole number with the locale's separators: "5,460". */
export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** Returns "1 day" or "12 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "78%". Rounding never turns a `fraction` below 1 into "100%". */
export function formatPercent(fraction: number): string {
  const percent = Math.round(fraction * 100);
  return `${formatNumber(fraction < 1 ? Math.min(percent, 99) : percent)}%`;
}

export function getDistanceUnit(units: Units): string {
  return DISTANCE_UNITS[units].symbol;
}

/** Returns "1.92", for layouts that show the unit separately. */
export function formatDistanceValue(distanceM: number, units: Units): string {
  return distanceFormat.format(distanceM / DISTANCE_UNITS[units].lengthM);
}

/** Returns "1.92 km" or "1.19 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  return `${formatDistanceValue(distanceM, units)} ${getDistanceUnit(units)}`;
}
