import {
  isLocationGranted,
  type LocationFix,
  type LocationPermission,
  type TrackingMode,
} from '../../src/domain/location';
import type { Clock } from '../../src/services/clock/Clock';
import type { FixHandler, LocationProvider } from '../../src/services/location/LocationProvider';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from './createEmitter';
import type { DeviceState } from './DeviceState';
import { getRoutePosition } from './fakeRoute';

const WALKING_SPEED_MPS = 1.4;
const UPDATE_INTERVAL_MS = 1000;
const MAX_BATCH_SIZE = 3600;
const FULL_ACCURACY_M = 5;
const REDUCED_ACCURACY_M = 3000;

interface FakeLocationState {
  permission: LocationPermission;
  trackingMode: TrackingMode | null;
  hasSignal: boolean;
  /** Distance along the route at `movingSince`, or now if the walker stands still. */
  distanceM: number;
  movingSince: number | null;
}

const INITIAL_STATE: FakeLocationState = {
  permission: { status: 'undetermined', canAskAgain: true, isPrecise: true },
  trackingMode: null,
  hasSignal: true,
  distanceM: 0,
  movingSince: null,
};

export interface FakeLocationProvider extends LocationProvider {
  /** A request is granted while `canAskAgain` is true, and changes nothing otherwise. */
  setPermission(changes: Partial<LocationPermission>): void;
  setSignal(hasSignal: boolean): void;
  /** The position follows the clock, so advancing the clock yields the fixes of that period. */
  setMoving(isMoving: boolean): void;
  isMoving(): boolean;
  /** Reports each distance covered, in meters, so that a step source can follow. */
  onMove(listener: (distanceM: number) => void): Unsubscribe;
  /** Delivers the fixes that are due, without waiting for the next update. */
  flushFixes(): Promise<void>;
  /** Delivers `fixes` even if updates are stopped, as a late system callback does. */
  deliverFixes: FixHandler;
  getTrackingMode(): TrackingMode | null;
}

export function createFakeLocationProvider(
  clock: Clock,
  deviceState: DeviceState,
): FakeLocationProvider {
  const moves = createEmitter<number>();
  let handleFixes: FixHandler | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  const getState = (): FakeLocationState => deviceState.getValue('location', INITIAL_STATE);
  const canLocate = (): boolean => getState().hasSignal && isLocationGranted(getState().permission);

  function updateState(changes: Partial<FakeLocationState>): void {
    deviceState.setValue('location', { ...getState(), ...changes });
    restartTimer();
  }

  function restartTimer(): void {
    clearInterval(timer);
    const { trackingMode, movingSince } = getState();
    if (trackingMode || movingSince !== null) timer = setInterval(flushFixes, UPDATE_INTERVAL_MS);
  }

  function setPermission(changes: Partial<LocationPermission>): void {
    updateState({ permission: { ...getState().permission, ...changes } });
  }

  function calculateRouteDistanceM(time: number): number {
    const { distanceM, movingSince } = getState();
    return distanceM + (WALKING_SPEED_MPS * Math.max(0, time - (movingSince ?? time))) / 1000;
  }

  function createFix(time: number): LocationFix {
    const accuracyM = getState().permission.isPrecise ? FULL_ACCURACY_M : REDUCED_ACCURACY_M;
    return { ...getRoutePosition(calculateRouteDistanceM(time)), time, accuracyM };
  }

  async function flushFixes(): Promise<void> {
    const { trackingMode, movingSince, distanceM } = getState();
    const time = clock.getTime();
    const dueCount = Math.round((time - (movingSince ?? time)) / UPDATE_INTERVAL_MS);
    const length = Math.max(1, Math.min(dueCount, MAX_BATCH_SIZE));
    const fixes = Array.from({ length }, (_, index) =>
      createFix(time - index * UPDATE_INTERVAL_MS),
    );
    if (movingSince !== null) {
      updateState({ distanceM: calculateRouteDistanceM(time), movingSince: time });
      moves.emitValue(getState().distanceM - distanceM);
    }
    if (trackingMode && canLocate()) await handleFixes?.(fixes.reverse());
  }

  return {
    getPermission: async () => getState().permission,
    async requestPermission(scope) {
      const { permission } = getState();
      if (permission.canAskAgain && !isLocationGranted(permission, scope)) {
        setPermission({ status: scope });
      }
      return getState().permission;
    },
    openSettings: async () => setPermission({ status: 'always', isPrecise: true }),
    setFixHandler(handler) {
      handleFixes = handler;
      restartTimer();
    },
    startUpdates: async (trackingMode) => updateState({ trackingMode }),
    stopUpdates: async () => updateState({ trackingMode: null }),
    getCurrentFix: async () => (canLocate() ? createFix(clock.getTime()) : null),
    setPermission,
    setSignal: (hasSignal) => updateState({ hasSignal }),
    setMoving(isMoving) {
      void flushFixes();
      updateState({ movingSince: isMoving ? clock.getTime() : null });
    },
    isMoving: () => getState().movingSince !== null,
    onMove: moves.addListener,
    flushFixes,
    deliverFixes: async (fixes) => handleFixes?.(fixes),
    getTrackingMode: () => getState().trackingMode,
  };
}
