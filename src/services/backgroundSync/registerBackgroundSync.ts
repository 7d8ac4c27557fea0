import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { CrashReporter } from '../crashReports/CrashReporter';

const TASK_NAME = 'background-sync';
/** Android's minimum. Both systems treat it as a lower bound and wait for a network connection. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Schedules `runSync` periodically. Call it at the entry module's scope: expo-task-manager
 * unregisters a task that is not defined once the bundle has loaded.
 */
export function registerBackgroundSync(
  runSync: () => Promise<void>,
  crashReporter: CrashReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    crashReporter.reportError(error),
  );
}
