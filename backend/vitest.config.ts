import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A worker opens up to about 15 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // The server keeps no state in modules and no test mocks one, so a worker loads them once.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
