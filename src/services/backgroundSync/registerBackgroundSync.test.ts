import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from './registerBackgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

function registerTask(runSync = async () => {}) {
  const reportError = jest.fn();
  registerBackgroundSync(runSync, { reportError });
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;
  return { taskName, runTask, reportError };
}

it('schedules the defined task with an interval in minutes', () => {
  const { taskName } = registerTask();

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it('reports success to the system after the sync', async () => {
  const runSync = jest.fn();

  expect(await registerTask(runSync).runTask()).toBe(BackgroundTaskResult.Success);
  expect(runSync).toHaveBeenCalledTimes(1);
});

it('reports failure to the system when the sync rejects', async () => {
  const { runTask } = registerTask(() => Promise.reject(new Error('Storage is full')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

it('reports a failed registration without throwing', async () => {
  const error = new Error('Background Task has not been configured.');
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);

  const { reportError } = registerTask();
  await new Promise(setImmediate);

  expect(reportError).toHaveBeenCalledWith(error);
});
