import type { Unsubscribe } from '../Unsubscribe';

/** Health stores receive steps in batches minutes apart, and Health Connect rate-limits reads. */
export const HEALTH_POLL_INTERVAL_MS = 30_000;
export const PEDOMETER_POLL_INTERVAL_MS = 5_000;

/**
 * No source has a usable change event: react-native-health's observers need the legacy bridge,
 * Health Connect has none, and watching the iOS pedometer raises the permission dialog.
 */
export function pollForChanges(listener: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
}
