import { randomUUID } from 'node:crypto';
import { createFakeServices, type FakePhone } from '../dev/fakes/createFakeServices';
import { createDeviceState } from '../dev/fakes/DeviceState';
import { createAppRuntime } from '../src/store/createAppRuntime';
import { createMockServer, type MockServer } from './mockServer';
import { MockSocket } from './mockSocket';

/** Thursday, 14 January 2027, 12:00 local time. */
export const TEST_START_TIME = new Date(2027, 0, 14, 12).getTime();

/** Runs due timers and pending promise callbacks, after advancing the fake time by `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function launchApp(phone: FakePhone, server: MockServer) {
  const services = createFakeServices('http://backend.test', phone);
  const sockets: MockSocket[] = [];
  services.transport.http.defaults.adapter = server.adapter;
  services.transport.openSocket = () => {
    sockets.push(new MockSocket());
    return sockets.at(-1) as unknown as WebSocket;
  };
  const runtime = createAppRuntime(services);
  await runtime.waitUntilRestored();

  return {
    runtime,
    services,
    server,
    sockets,
    dispatch: runtime.store.dispatch,
    getState: runtime.store.getState,
    /** Kills the app and launches it `downtimeMs` later on the same storage and device state. */
    async restartApp(downtimeMs = 0) {
      await runtime.runTask(() => {});
      const launchTime = Date.now() + downtimeMs;
      jest.clearAllTimers();
      jest.setSystemTime(launchTime);
      return launchApp(phone, server);
    },
  };
}

/** Launches a fresh installation in the background, on fake services and Jest's fake timers. */
export function createTestStore({ time = TEST_START_TIME } = {}) {
  jest.useFakeTimers({ now: time, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  return launchApp({ phoneId: randomUUID(), deviceState: createDeviceState() }, createMockServer());
}

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;
