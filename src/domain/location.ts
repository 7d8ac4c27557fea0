import type { Coordinates } from './coordinates';

/** One unfiltered reading from the location provider. */
export interface LocationFix extends Coordinates {
  time: number;
  /** Horizontal error radius, or null when the provider reports none. */
  accuracyM: number | null;
}

export interface LocationPermission {
  /** `foreground` is enough for a stride; continuous sharing requires `always`. */
  status: 'undetermined' | 'denied' | 'foreground' | 'always';
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
  /** False under iOS reduced accuracy and Android coarse location. */
  isPrecise: boolean;
}

export function isLocationGranted({ status }: LocationPermission): boolean {
  return status === 'foreground' || status === 'always';
}
