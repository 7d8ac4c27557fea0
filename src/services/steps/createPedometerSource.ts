import { millisecondsInDay } from 'date-fns/constants';
import type { PermissionResponse } from 'expo';
import { Pedometer } from 'expo-sensors';
import { Linking } from 'react-native';
import type { Clock } from '../clock/Clock';
import { PEDOMETER_POLL_INTERVAL_MS, pollForChanges } from './pollForChanges';
import type { StepPermission, StepSource } from './StepSource';

/** The system service that records the pedometer's steps while the app is closed. */
export interface StepRecorder {
  retentionDayCount: number;
  isAvailable(): Promise<boolean>;
  /** Absent where the system records without being asked. */
  startRecording?(): Promise<void>;
  readSteps(startTime: number, endTime: number): Promise<number | null>;
}

export function createPedometerSource(recorder: StepRecorder, clock: Clock): StepSource {
  let isRecording = false;

  async function resolvePermission(
    getResponse: () => Promise<PermissionResponse>,
  ): Promise<StepPermission> {
    if (!(await recorder.isAvailable())) return 'unavailable';
    const { granted, status } = await getResponse();
    if (granted && !isRecording) {
      await recorder.startRecording?.();
      isRecording = true;
    }
    return status;
  }

  const getPermission = (): Promise<StepPermission> =>
    resolvePermission(Pedometer.getPermissionsAsync);

  return {
    getPermission,
    requestPermission: () => resolvePermission(Pedometer.requestPermissionsAsync),
    async readSteps(startTime, requestedEndTime) {
      const time = clock.getTime();
      const endTime = Math.min(requestedEndTime, time);
      // A range that starts before the retained history gives a partial count without an error.
      const retainedSince = time - recorder.retentionDayCount * millisecondsInDay;
      if (endTime <= startTime || startTime < retainedSince) return null;
      // On iOS, a query without permission raises the system dialog.
      if ((await getPermission()) !== 'granted') return null;
      return recorder.readSteps(startTime, endTime);
    },
    onChange: (listener) => pollForChanges(listener, PEDOMETER_POLL_INTERVAL_MS),
    openSettings: () => Linking.openSettings(),
  };
}
