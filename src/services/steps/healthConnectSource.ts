import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { HEALTH_POLL_INTERVAL_MS, pollForChanges } from './pollForChanges';
import type { StepPermission, StepSource } from './StepSource';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Resolves false when Health Connect is missing or outdated, which can change while the app runs. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** Health Connect lists only granted permissions, so one that was never requested is `denied`. */
async function resolvePermission(
  listGrantedPermissions: () => Promise<{ accessType: string; recordType: string }[]>,
): Promise<StepPermission> {
  if (!(await initializeClient())) return 'unavailable';
  const canReadSteps = (await listGrantedPermissions()).some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
  );
  return canReadSteps ? 'granted' : 'denied';
}

async function readSteps(startTime: number, endTime: number): Promise<number | null> {
  if (endTime <= startTime || !(await initializeClient())) return null;
  const { COUNT_TOTAL: steps, dataOrigins } = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(startTime).toISOString(),
      endTime: new Date(endTime).toISOString(),
    },
  });
  // The library reports a missing total as 0.
  return steps === 0 && dataOrigins.length === 0 ? null : steps;
}

export const healthConnectSource: StepSource = {
  getPermission: () => resolvePermission(getGrantedPermissions),
  requestPermission: () =>
    resolvePermission(() =>
      requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      ]),
    ),
  readSteps,
  onChange: (listener) => pollForChanges(listener, HEALTH_POLL_INTERVAL_MS),
  async openSettings() {
    if (await initializeClient()) openHealthConnectSettings();
    else await Linking.openURL(PLAY_STORE_URL);
  },
};
