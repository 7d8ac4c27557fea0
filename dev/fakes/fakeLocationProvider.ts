import type { Clock } from '../../src/services/clock/Clock';
import type { LocationProvider } from '../../src/services/location/LocationProvider';
import type { DeviceState } from './DeviceState';

export type FakeLocationProvider = LocationProvider;

export function createFakeLocationProvider(
  _clock: Clock,
  _deviceState: DeviceState,
): FakeLocationProvider {
  return { stopUpdates: async () => {} };
}
