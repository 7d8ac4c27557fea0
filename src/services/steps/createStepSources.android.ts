import { Pedometer } from 'expo-sensors';
import { StepRecording } from '../../../modules/step-recording';
import type { Clock } from '../clock/Clock';
import type { Services } from '../Services';
import { createPedometerSource, type StepRecorder } from './createPedometerSource';
import { healthConnectSource } from './healthConnectSource';

// On Android, expo-sensors has no range query and stops counting when the app closes.
const playServicesRecorder: StepRecorder = {
  retentionDayCount: 10,
  isAvailable: async () => (await Pedometer.isAvailableAsync()) && StepRecording.isAvailable(),
  startRecording: () => StepRecording.startRecording(),
  async readSteps(startTime, endTime) {
    const stepDeltas = await StepRecording.readStepDeltas(startTime, endTime);
    return stepDeltas.length === 0 ? null : stepDeltas.reduce((total, delta) => total + delta);
  },
};

export function createStepSources(clock: Clock): Services['stepSources'] {
  return {
    health: healthConnectSource,
    pedometer: createPedometerSource(playServicesRecorder, clock),
  };
}
