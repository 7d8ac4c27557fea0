import { createTestStore } from '../../test/createTestStore';
import { completeOnboarding } from '../../test/sessions';
import { createAppRuntime } from './createAppRuntime';
import { appBackgrounded } from './events';
import { permissionRequested } from './notifications/slice';
import { selectIsOnboarded } from './profile/selectors';

async function createOnboardedServices() {
  const app = await createTestStore();
  await completeOnboarding(app);
  await app.runtime.runTask(() => {});
  jest.spyOn(app.services.crashReporter, 'reportError').mockImplementation();
  return app.services;
}

describe('a launch whose storage read fails', () => {
  async function launchRuntime() {
    const services = await createOnboardedServices();
    const multiGet = jest
      .spyOn(services.storage, 'multiGet')
      .mockRejectedValue(new Error('read failed'));
    return { runtime: createAppRuntime(services), multiGet };
  }

  it('runs no task on the initial state', async () => {
    const thunk = jest.fn();
    const { runtime } = await launchRuntime();

    await expect(runtime.runTask(thunk)).rejects.toThrow('read failed');

    expect(thunk).not.toHaveBeenCalled();
  });

  it('restores the stored state on the next attempt', async () => {
    const { runtime, multiGet } = await launchRuntime();
    await expect(runtime.waitUntilRestored()).rejects.toThrow('read failed');
    multiGet.mockRestore();

    await runtime.waitUntilRestored();

    expect(selectIsOnboarded(runtime.store.getState())).toBe(true);
  });
});

it('completes the launch and reports the error when a stored slice is malformed', async () => {
  const services = await createOnboardedServices();
  const storedValue = JSON.stringify({
    current: 'null',
    strideId: '"stride-1"',
    _persist: '{"version":1}',
  });
  await services.storage.setItem('persist:consent', storedValue);

  await createAppRuntime(services).waitUntilRestored();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

it('stores pending changes without a timer when the app enters the background', async () => {
  const { dispatch, services } = await createTestStore();
  dispatch(permissionRequested());

  dispatch(appBackgrounded());
  await new Promise((resolve) => setImmediate(resolve));

  expect(await services.storage.getItem('persist:notifications')).toContain(
    '"hasRequestedPermission":"true"',
  );
});
