import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import HealthKit, {
  type HealthKitPermissions,
  type HealthStatusResult,
  type HealthValue,
} from 'react-native-health';
import { HEALTH_POLL_INTERVAL_MS, pollForChanges } from './pollForChanges';
import type { StepPermission, StepSource } from './StepSource';

const STEP_ACCESS: HealthKitPermissions = {
  permissions: { read: [HealthKit.Constants.Permissions.StepCount], write: [] },
};
/** The library declares a HealthStatusCode enum that does not exist at run time. */
const STATUS_NOT_DETERMINED = 0;
const HEALTH_APP_URL = 'x-apple-health://';

/** The library types its errors as strings, but passes objects with a `message`. */
function callHealthKit<Result>(
  invokeMethod: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    invokeMethod((error, result) => {
      if (error) reject(new Error((error as { message: string }).message));
      else resolve(result);
    });
  });
}

/**
 * HealthKit conceals the answer to a read request: the status describes write access. An answered
 * request therefore counts as `granted`, and a refusal shows only as reads without data.
 */
async function getPermission(): Promise<StepPermission> {
  const isAvailable = await callHealthKit<boolean>((callback) => HealthKit.isAvailable(callback));
  if (!isAvailable) return 'unavailable';
  const { permissions } = await callHealthKit<HealthStatusResult>((callback) =>
    HealthKit.getAuthStatus(STEP_ACCESS, callback),
  );
  return permissions.read[0] === STATUS_NOT_DETERMINED ? 'undetermined' : 'granted';
}

async function requestPermission(): Promise<StepPermission> {
  if ((await getPermission()) === 'unavailable') return 'unavailable';
  await callHealthKit((callback) => HealthKit.initHealthKit(STEP_ACCESS, callback));
  return 'granted';
}

async function readSteps(startTime: number, endTime: number): Promise<number | null> {
  if (endTime <= startTime) return null;
  const query = {
    startDate: new Date(startTime).toISOString(),
    endDate: new Date(endTime).toISOString(),
    // One bucket spans the range. Hourly buckets would overrun a day of 23.5 hours.
    period: Math.ceil((endTime - startTime) / millisecondsInMinute),
  };
  const buckets = await callHealthKit<HealthValue[]>((callback) =>
    HealthKit.getDailyStepCountSamples(query, callback),
  );
  // The reply also holds the bucket that starts at endTime, which belongs to the next range.
  const bucketsInRange = buckets.filter(({ startDate }) => parseISO(startDate).getTime() < endTime);
  // A failed query, as on a locked phone, is reported as an empty list.
  if (bucketsInRange.length === 0) return null;
  // HealthKit splits a sample that crosses a bucket boundary, which gives fractions.
  return Math.round(bucketsInRange.reduce((total, bucket) => total + bucket.value, 0));
}

export const healthKitSource: StepSource = {
  getPermission,
  requestPermission,
  readSteps,
  onChange: (listener) => pollForChanges(listener, HEALTH_POLL_INTERVAL_MS),
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
