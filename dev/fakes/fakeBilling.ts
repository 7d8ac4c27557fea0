import type { Billing } from '../../src/services/billing/Billing';
import type { Clock } from '../../src/services/clock/Clock';
import type { DeviceState } from './DeviceState';

export type FakeBilling = Billing;

export function createFakeBilling(_clock: Clock, _deviceState: DeviceState): FakeBilling {
  return { restore: async () => [] };
}
