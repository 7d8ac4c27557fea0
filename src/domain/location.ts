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

export function isLocationGranted(
  { status }: LocationPermission,
  scope: PermissionScope = 'foreground',
): boolean {
  return status === scope || status === 'always';
}

export type PermissionScope = 'foreground' | 'always';

/** `stride` samples often enough to trace a route; `continuous` saves power. */
export type TrackingMode = 'stride' | 'continuous';

export function isModePermitted(permission: LocationPermission, mode: TrackingMode): boolean {
  return isLocationGranted(permission, mode === 'continuous' ? 'always' : 'foreground');
}

/** Also false for a fix from the future, which remains after the device clock is set back. */
export function isFixRecent(fix: LocationFix | null, time: number, maxAgeMs: number): boolean {
  return fix !== null && Math.abs(time - fix.time) <= maxAgeMs;
}
