import { Pedometer } from 'expo-sensors';
import type { Clock } from '../clock/Clock';
import type { Services } from '../Services';
import { createPedometerSource, type StepRecorder } from './createPedometerSource';
import { healthKitSource } from './healthKitSource';

const coreMotionRecorder: StepRecorder = {
  retentionDayCount: 7,
  isAvailable: () => Pedometer.isAvailableAsync(),
  async readSteps(startTime, endTime) {
    const { steps } = await Pedometer.getStepCountAsync(new Date(startTime), new Date(endTime));
    return steps;
  },
};

export function createStepSources(clock: Clock): Services['stepSources'] {
  return { health: healthKitSource, pedometer: createPedometerSource(coreMotionRecorder, clock) };
}
