import type { Logger } from 'pino';

/** Runs background tasks: in order for one key, and concurrently across keys. */
export interface TaskQueue {
  /** A task that rejects is logged, and does not block later tasks. */
  enqueue(key: string, task: () => Promise<void>): void;
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(logger: Logger): TaskQueue {
  const lastTaskByKey = new Map<string, Promise<void>>();

  return {
    enqueue(key, task) {
      const queuedTask = (lastTaskByKey.get(key) ?? Promise.resolve())
        .then(task)
        .catch((error: unknown) => logger.error({ err: error }, 'Background task failed'))
        .finally(() => {
          if (lastTaskByKey.get(key) === queuedTask) {
            lastTaskByKey.delete(key);
          }
        });
      lastTaskByKey.set(key, queuedTask);
    },
    async waitUntilIdle() {
      while (lastTaskByKey.size > 0) {
        await Promise.all(lastTaskByKey.values());
      }
    },
  };
}
