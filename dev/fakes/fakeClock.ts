import type { Clock } from '../../src/services/clock/Clock';
import type { DeviceState } from './DeviceState';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
  setTime(time: number): void;
  getOffsetMs(): number;
}

/** A running clock with an adjustable offset from the system clock. */
export function createFakeClock(deviceState: DeviceState): FakeClock {
  const getOffsetMs = (): number => deviceState.getValue('clockOffsetMs', 0);
  return {
    getTime: () => Date.now() + getOffsetMs(),
    advanceTime: (durationMs) => deviceState.setValue('clockOffsetMs', getOffsetMs() + durationMs),
    setTime: (time) => deviceState.setValue('clockOffsetMs', time - Date.now()),
    getOffsetMs,
  };
}
