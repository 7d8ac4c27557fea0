import type { Network } from '../../src/services/network/Network';
import { createEmitter } from './createEmitter';
import type { DeviceState } from './DeviceState';

export interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(deviceState: DeviceState): FakeNetwork {
  const changes = createEmitter<boolean>();
  return {
    isConnected: async () => deviceState.getValue('isConnected', true),
    onChange: changes.addListener,
    setConnected(isConnected) {
      deviceState.setValue('isConnected', isConnected);
      changes.emitValue(isConnected);
    },
  };
}
