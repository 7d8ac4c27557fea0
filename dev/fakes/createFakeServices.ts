import type { Services } from '../../src/services/Services';
import type { DeviceState } from './DeviceState';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakeLocationProvider';
import { FakeMapView } from './FakeMapView';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeSecureStorage, type FakeSecureStorage } from './fakeSecureStorage';
import { createFakeStepSource, type FakeStepSource } from './fakeStepSource';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeTransport } from './fakeTransport';
import { createFakeWatch, type FakeWatch } from './fakeWatch';
import { createFakeWidgets, type FakeWidgets } from './fakeWidgets';

export interface FakeServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  fileSharing: FakeFileSharing;
  location: FakeLocationProvider;
  network: FakeNetwork;
  notifications: FakeNotifications;
  push: FakePush;
  secureStorage: FakeSecureStorage;
  stepSources: { health: FakeStepSource; pedometer: FakeStepSource };
  storage: FakeStorage;
  watch: FakeWatch;
  widgets: FakeWidgets;
}

export interface FakePhone {
  /** Separates the storage and the push token of simulated phones. */
  phoneId: string;
  deviceState: DeviceState;
}

export function createFakeServices(
  apiUrl: string,
  { phoneId, deviceState }: FakePhone,
): FakeServices {
  const clock = createFakeClock(deviceState);
  const network = createFakeNetwork(deviceState);
  const notifications = createFakeNotifications(clock, deviceState);
  return {
    billing: createFakeBilling(clock, deviceState),
    clock,
    config: {
      version: '1.0.0',
      apiUrl,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      hasGoogleMapsKey: false,
    },
    crashReporter: { reportError: (error) => console.error(error) },
    fileSharing: createFakeFileSharing(),
    locale: { getPreferences: () => ({ units: 'metric', weekStartsOn: 1 }) },
    location: createFakeLocationProvider(clock, deviceState),
    MapView: FakeMapView,
    network,
    notifications,
    push: createFakePush(phoneId, notifications),
    secureStorage: createFakeSecureStorage(deviceState),
    stepSources: {
      health: createFakeStepSource('health', deviceState),
      pedometer: createFakeStepSource('pedometer', deviceState),
    },
    storage: createFakeStorage(phoneId),
    transport: createFakeTransport(apiUrl, network),
    watch: createFakeWatch(),
    widgets: createFakeWidgets(),
  };
}
