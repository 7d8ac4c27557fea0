import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createAppRuntime } from '../src/store/createAppRuntime';
import { selectIsOnboarded } from '../src/store/profile/selectors';
import { createDevControls } from './createDevControls';
import { BACKEND_PORT, DEMO_PHONE_IDS } from './demo';
import { createDevApi } from './devApi';
import { DEV_SETTINGS_KEY, type DevPhone, type DevSettings } from './DevPhone';
import { createFakeServices } from './fakes/createFakeServices';
import { createDeviceState, DEVICE_STATE_KEY } from './fakes/DeviceState';

const PUSH_POLL_INTERVAL_MS = 1000;

async function readStoredObject(key: string): Promise<Record<string, unknown>> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
}

function getDefaultSettings(): DevSettings {
  // A development build reaches the backend on the computer that serves its bundle.
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  const subdomain = globalThis.location?.hostname.match(/^(\w+)\.localhost$/)?.[1];
  return {
    apiUrl: `http://${bundlerHost}:${BACKEND_PORT}`,
    phoneId: subdomain ?? 'default',
    isPanelHidden: false,
    hasInitialStepSample: true,
  };
}

export async function startDevPhone(): Promise<DevPhone> {
  const settings = { ...getDefaultSettings(), ...(await readStoredObject(DEV_SETTINGS_KEY)) };
  const { apiUrl, phoneId } = settings;
  const deviceState = createDeviceState(await readStoredObject(DEVICE_STATE_KEY), (values) => {
    void AsyncStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(values));
  });
  const services = createFakeServices(apiUrl, { phoneId, deviceState });
  const runtime = createAppRuntime(services);
  await runtime.waitUntilRestored();

  const devApi = createDevApi(apiUrl);
  const controls = createDevControls(runtime, services, devApi);
  const isOnboarded = selectIsOnboarded(runtime.store.getState());
  if (!isOnboarded && settings.hasInitialStepSample) controls.addSteps(0);
  if (!isOnboarded && DEMO_PHONE_IDS.includes(phoneId)) {
    await controls.completeOnboarding();
    await controls.signIn(`${phoneId}@example.com`);
  }

  globalThis.devPhone = { settings, services, runtime, controls, devApi };
  setInterval(controls.deliverPushMessages, PUSH_POLL_INTERVAL_MS);
  return globalThis.devPhone;
}
