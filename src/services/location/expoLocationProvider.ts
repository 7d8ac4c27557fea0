import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import {
  isFixRecent,
  type LocationFix,
  type LocationPermission,
  type TrackingMode,
} from '../../domain/location';
import type { LocationProvider } from './LocationProvider';

export const LOCATION_TASK_NAME = 'alongside-location';

const MAX_DELIVERY_DELAY_MS = 60_000;
const CURRENT_FIX_TIMEOUT_MS = 10_000;

const COMMON_OPTIONS = {
  // A distance filter or an automatic pause would silence a walker who stands still.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

// iOS ignores `timeInterval`. `deferredUpdatesInterval` batches background updates on both systems.
const TASK_OPTIONS: Record<TrackingMode, Location.LocationTaskOptions> = {
  stride: {
    ...COMMON_OPTIONS,
    accuracy: Location.Accuracy.Highest,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 2_000,
    deferredUpdatesInterval: 5_000,
    foregroundService: {
      notificationTitle: 'Walk in progress',
      notificationBody: 'Alongside is using your location. Tap to see what you’re sharing.',
    },
  },
  continuous: {
    ...COMMON_OPTIONS,
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 60_000,
    deferredUpdatesInterval: 30_000,
    foregroundService: {
      notificationTitle: 'Continuous sharing is on',
      notificationBody: 'Your partner can see where you are. Tap to change this.',
    },
  },
};

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractional milliseconds.
    time: Math.round(timestamp),
  };
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) {
    const isDenied = foreground.status === Location.PermissionStatus.DENIED;
    const status = isDenied ? 'denied' : 'undetermined';
    return { status, canAskAgain: foreground.canAskAgain, isPrecise: false };
  }
  const background = await Location.getBackgroundPermissionsAsync();
  return {
    status: background.granted ? 'always' : 'foreground',
    canAskAgain: background.canAskAgain,
    isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
  };
}

/**
 * The native request rejects without permission, with Location Services off, and without a signal.
 * It has no timeout, and one that never settles would block every later publish.
 */
function getCurrentFix(): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), CURRENT_FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then((location) => resolve(convertToFix(location)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/**
 * Android can stamp fixes with satellite time, which differs from a device clock that is wrong. It
 * can also deliver a batch late, even after a reboot, so only a current fix shows the offset.
 */
async function alignToDeviceClock(fixes: LocationFix[]): Promise<LocationFix[]> {
  const newestFix = fixes.at(-1);
  if (Platform.OS !== 'android' || !newestFix) return fixes;
  if (isFixRecent(newestFix, Date.now(), MAX_DELIVERY_DELAY_MS)) return fixes;
  const currentFix = await getCurrentFix();
  const offsetMs = currentFix ? Date.now() - currentFix.time : 0;
  return fixes.map((fix) => ({ ...fix, time: fix.time + offsetMs }));
}

export const expoLocationProvider: LocationProvider = {
  getPermission,

  async requestPermission(scope) {
    // Both systems grant background access only on top of foreground access.
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted && scope === 'always') {
      await Location.requestBackgroundPermissionsAsync();
    }
    return getPermission();
  },

  openSettings: () => Linking.openSettings(),

  setFixHandler(handler) {
    // iOS runs the task with an error and no data when it cannot determine the position.
    defineTask<{ locations?: Location.LocationObject[] } | null>(
      LOCATION_TASK_NAME,
      async ({ data }) =>
        handler(await alignToDeviceClock((data?.locations ?? []).map(convertToFix))),
    );
  },

  async startUpdates(mode) {
    // Android rejects a foreground service started from the background, and iOS rejects any start
    // while Location Services are off. A task that is already registered continues in both cases.
    const canStart =
      Platform.OS === 'android'
        ? AppState.currentState === 'active'
        : await Location.hasServicesEnabledAsync();
    if (canStart) await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS[mode]);
  },

  async stopUpdates() {
    // Stopping an unregistered task rejects.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  getCurrentFix,
};
