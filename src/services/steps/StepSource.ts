import type { Unsubscribe } from '../Unsubscribe';

/** `unavailable` means that the phone lacks the sensor or the health store. */
export type StepPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface StepSource {
  getPermission(): Promise<StepPermission>;
  requestPermission(): Promise<StepPermission>;
  /** Resolves to the step count in [startTime, endTime), or null when it is unknown. May reject. */
  readSteps(startTime: number, endTime: number): Promise<number | null>;
  /** Calls `listener` when a new read may return a different count. For foreground use only. */
  onChange(listener: () => void): Unsubscribe;
  /** Opens the system screen on which the user grants access to this source. */
  openSettings(): Promise<void>;
}
