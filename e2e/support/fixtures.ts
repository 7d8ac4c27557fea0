import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as baseTest, expect } from '@playwright/test';
import serveDirectory from 'sirv';
import { startBackend, type Backend } from './backend';
import { createEnvironment, type Environment } from './environment';

export { expect };

export const test = baseTest.extend<
  { environment: Environment },
  { backend: Backend; previewUrl: string }
>({
  backend: [
    async ({}, provideFixture) => {
      const backend = await startBackend();
      await provideFixture(backend);
      await backend.stopProcess();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, provideFixture) => {
      const server = createServer(serveDirectory('dev/dist', { single: true }));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provideFixture(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  async environment({ browser, backend, previewUrl, timezoneId }, provideFixture, testInfo) {
    const environment = await createEnvironment({
      browser,
      backend,
      previewUrl,
      timeZone: timezoneId!,
    });
    await provideFixture(environment);
    await Promise.all(environment.phones.map(({ page }) => page.context().close()));
    // The reporter prints attachments only for a failed test.
    const backendLog = backend.drainLog();
    if (backendLog) await testInfo.attach('backend log', { body: backendLog });
    expect(environment.phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
