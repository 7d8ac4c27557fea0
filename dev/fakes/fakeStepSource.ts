import type { StepPermission, StepSource } from '../../src/services/steps/StepSource';
import { createEmitter } from './createEmitter';
import type { DeviceState } from './DeviceState';

export interface StepSample {
  time: number;
  steps: number;
}

export interface FakeStepSource extends StepSource {
  addSamples(samples: StepSample[]): void;
  /** An `undetermined` permission becomes `granted` on request; any other value is kept. */
  setPermission(permission: StepPermission): void;
  setFailing(isFailing: boolean): void;
}

export function createFakeStepSource(name: string, deviceState: DeviceState): FakeStepSource {
  const changes = createEmitter();
  const getSamples = (): StepSample[] => deviceState.getValue(`${name}.samples`, []);
  const getPermission = (): StepPermission =>
    deviceState.getValue(`${name}.permission`, 'undetermined');
  const setPermission = (permission: StepPermission): void =>
    deviceState.setValue(`${name}.permission`, permission);
  let isFailing = false;

  return {
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') setPermission('granted');
      return getPermission();
    },
    async readSteps(startTime, endTime) {
      if (isFailing) throw new Error(`Step source "${name}" is set to fail`);
      const samples = getSamples().filter(({ time }) => time >= startTime && time < endTime);
      if (getPermission() !== 'granted' || samples.length === 0) return null;
      return samples.reduce((total, sample) => total + sample.steps, 0);
    },
    onChange: changes.addListener,
    async openSettings() {
      setPermission('granted');
      changes.emitValue();
    },
    addSamples(samples) {
      deviceState.setValue(`${name}.samples`, [...getSamples(), ...samples]);
      changes.emitValue();
    },
    setPermission,
    setFailing(value) {
      isFailing = value;
    },
  };
}
