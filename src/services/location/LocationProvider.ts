import type {
  LocationFix,
  LocationPermission,
  PermissionScope,
  TrackingMode,
} from '../../domain/location';

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(scope: PermissionScope): Promise<LocationPermission>;
  /** Opens the system screen on which the user grants location access. */
  openSettings(): Promise<void>;
  /**
   * Sets the receiver of all updates, foreground and background. It must be called while the entry
   * module is evaluated, because the system may launch the app only to deliver an update.
   */
  setFixHandler(handler: FixHandler): void;
  /** Starts updates or changes their mode. Updates outlive the process until they are stopped. */
  startUpdates(mode: TrackingMode): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Resolves to the position that the system considers current, or null if it has none. */
  getCurrentFix(): Promise<LocationFix | null>;
}
