import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** Runs an Express app on loopback for the test file. It responds with 503 while `isDown` is set. */
export function useStoreServer() {
  let listener;
  const storeServer = {
    app: express(),
    isDown: false,
    /** Like `fetch`, but sends the request to this server whatever the host of `url` is. */
    fetchLoopback: (url, options) =>
      fetch(
        `http://127.0.0.1:${listener.address().port}${new URL(url, 'http://store.test').pathname}`,
        options,
      ),
  };
  storeServer.app.use((_request, response, next) =>
    storeServer.isDown ? response.sendStatus(503) : next(),
  );

  beforeAll(async () => {
    listener = storeServer.app.listen(0, '127.0.0.1');
    await once(listener, 'listening');
  });
  beforeEach(() => {
    storeServer.isDown = false;
  });
  afterAll(() => once(listener.close(), 'close'));

  return storeServer;
}
