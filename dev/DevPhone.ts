import type { AppRuntime } from '../src/store/createAppRuntime';
import type { DevControls } from './createDevControls';
import type { DevApi } from './devApi';
import type { FakeServices } from './fakes/createFakeServices';

/** The storage key under which an end-to-end test overrides the default settings. */
export const DEV_SETTINGS_KEY = 'dev/settings';

export interface DevSettings {
  apiUrl: string;
  /** The name of a seeded user, such as `maya`, signs that user in on first launch. */
  phoneId: string;
  isPanelHidden: boolean;
  /** Without any sample, the app assumes that the step permission was refused. */
  hasInitialStepSample: boolean;
}

/** A running app on fake services. */
export interface DevPhone {
  settings: DevSettings;
  services: FakeServices;
  runtime: AppRuntime;
  controls: DevControls;
  devApi: DevApi;
}

declare global {
  /** For the end-to-end tests and the browser console. */
  var devPhone: DevPhone;
}
