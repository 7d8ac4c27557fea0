import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { openApp, signIn } from '../../../test/sessions';
import { pairingEnded, toastRequested } from '../events';
import { selectPendingItems } from './selectors';
import { enqueueRequest, flushOutbox } from './thunks';

const ACCEPTED = { status: 204 };

let app;

beforeEach(async () => {
  app = await createTestStore();
  await signIn(app);
  app.server.setResponse('PUT /items/:name', ACCEPTED);
});

function enqueueItem(name, options = {}, firstAttemptRequest = undefined) {
  const request = { route: 'PUT /items/{name}', params: { name }, body: { name } };
  return app.dispatch(
    enqueueRequest({ kind: 'test', priority: 'normal', request, ...options }, firstAttemptRequest),
  );
}

function setResponse(name, response) {
  app.server.setResponse(`PUT /items/${name}`, response);
}

function listSentBodies() {
  return app.server.listRequests('PUT /items/:name').map((request) => request.body);
}

function listSentNames() {
  return listSentBodies().map((body) => body.name);
}

function listPendingNames() {
  return selectPendingItems(app.getState(), 'test').map((item) => item.request.body.name);
}

async function setConnected(isConnected) {
  app.services.network.setConnected(isConnected);
  await advanceTime();
}

/** Queues the items a, b and c offline, then reconnects with `response` as the answer to b. */
async function sendThreeItems(response) {
  setResponse('b', response);
  await setConnected(false);
  await Promise.all(['a', 'b', 'c'].map((name) => enqueueItem(name)));
  await setConnected(true);
}

describe('downgrades', () => {
  it('sends a queued downgrade before older normal items', async () => {
    await setConnected(false);
    await enqueueItem('steps');
    await enqueueItem('revoke', { priority: 'downgrade' });

    await setConnected(true);

    expect(listSentNames()).toEqual(['revoke', 'steps']);
  });

  it.each(['normal', 'downgrade'])(
    'sends a downgrade while a %s item is in flight',
    async (priority) => {
      setResponse('slow', () => new Promise(() => {}));
      void enqueueItem('slow', { priority });
      await advanceTime();

      await enqueueItem('revoke', { priority: 'downgrade' });

      expect(listSentNames()).toEqual(['slow', 'revoke']);
    },
  );

  it('sends a downgrade during a backoff', async () => {
    setResponse('steps', 'timeout');
    await enqueueItem('steps');

    await enqueueItem('revoke', { priority: 'downgrade' });

    expect(listPendingNames()).toEqual(['steps']);
  });

  it('sends no normal item while a downgrade fails', async () => {
    setResponse('hide', { status: 500, body: { code: 'internal_error' } });
    await enqueueItem('hide', { kind: 'other', priority: 'downgrade' });
    await enqueueItem('steps');

    await app.dispatch(flushOutbox());

    expect(listSentNames()).toEqual(['hide', 'hide']);
  });

  it('retries a downgrade within 5 seconds however often it has failed', async () => {
    setResponse('revoke', 'networkError');
    await enqueueItem('revoke', { priority: 'downgrade' });
    await advanceTime(120_000);

    setResponse('revoke', ACCEPTED);
    await advanceTime(5_000);

    expect(listPendingNames()).toEqual([]);
  });

  it('retries with the age of the event and without the body of the first attempt', async () => {
    setResponse('arrive', 'networkError');
    const firstRequest = { route: 'PUT /items/arrive', body: { latitude: 51.5 } };
    await enqueueItem('arrive', { priority: 'downgrade', occurredAt: Date.now() }, firstRequest);

    app = await app.restartApp(90_000);
    await app.dispatch(flushOutbox());

    expect(listSentBodies()).toEqual([
      { latitude: 51.5, ageMs: 0 },
      { name: 'arrive', ageMs: 90_000 },
    ]);
  });
});

describe('a failure in the middle of the queue', () => {
  it.each([
    ['a lost response', 'networkError'],
    ['a timeout', 'timeout'],
    ['a 500', { status: 500, body: { code: 'internal_error' } }],
    ["a proxy's 404", { status: 404, body: '<html>' }],
  ])('continues in order after %s', async (_name, response) => {
    await sendThreeItems(response);

    setResponse('b', ACCEPTED);
    await advanceTime(10_000);

    expect(listSentNames()).toEqual(['a', 'b', 'b', 'c']);
  });

  it('waits for Retry-After following a 429', async () => {
    await sendThreeItems({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': '60' },
    });
    setResponse('b', ACCEPTED);

    await advanceTime(59_000);
    expect(listPendingNames()).toEqual(['b', 'c']);
    await advanceTime(1_000);
    expect(listPendingNames()).toEqual([]);
  });

  it('drops an item refused with a 403, shows a notice and sends the rest', async () => {
    const showToast = jest.fn();
    app.runtime.startListening({ actionCreator: toastRequested, effect: showToast });

    await sendThreeItems({ status: 403, body: { code: 'not_paired' } });

    expect(listSentNames()).toEqual(['a', 'b', 'c']);
    expect(listPendingNames()).toEqual([]);
    expect(showToast).toHaveBeenCalledTimes(1);
  });

  it('sends the rest after a 401 once the same account signs in', async () => {
    await sendThreeItems({ status: 401, body: { code: 'unauthorized' } });
    setResponse('b', ACCEPTED);

    await signIn(app);

    expect(listSentNames()).toEqual(['a', 'b', 'b', 'c']);
  });

  it('neither shows nor sends the rest after a 401 when another account signs in', async () => {
    await sendThreeItems({ status: 401, body: { code: 'unauthorized' } });

    await signIn(app, { id: 'account-2' });

    expect(listSentNames()).toEqual(['a', 'b']);
    expect(listPendingNames()).toEqual([]);
  });

  it('sends other kinds while one item keeps getting a 500', async () => {
    await sendThreeItems({ status: 500, body: { code: 'internal_error' } });
    await enqueueItem('d', { kind: 'other' });

    await app.dispatch(flushOutbox());

    expect(listSentNames()).toContain('d');
  });
});

it('sends an item once when flushes overlap', async () => {
  await Promise.all([
    enqueueItem('a', { priority: 'downgrade' }),
    enqueueItem('b'),
    app.dispatch(flushOutbox()),
  ]);
  await advanceTime();

  expect(listSentNames()).toEqual(['a', 'b']);
});

it('replaces a pending item that has the same key', async () => {
  await setConnected(false);

  await enqueueItem('older', { key: 'goals' });
  await enqueueItem('newer', { key: 'goals' });

  expect(listPendingNames()).toEqual(['newer']);
});

it('makes at most 12 attempts in 10 minutes while the server is down', async () => {
  setResponse('a', 'networkError');

  await enqueueItem('a');
  await advanceTime(10 * 60_000);

  expect(listSentNames().length).toBeLessThanOrEqual(12);
});

it('restarts the backoff when the network returns', async () => {
  await setConnected(false);
  await enqueueItem('a');
  await advanceTime(10 * 60_000);
  setResponse('a', 'timeout');

  await setConnected(true);
  await advanceTime(1_000);

  expect(listSentNames()).toEqual(['a', 'a']);
});

it('keeps the backoff when the system repeats that the network is connected', async () => {
  setResponse('a', 'timeout');
  await enqueueItem('a');

  await setConnected(true);

  expect(listSentNames()).toEqual(['a']);
});

it('sends an item queued before a restart when the app opens', async () => {
  setResponse('a', 'networkError');
  await enqueueItem('a');
  app = await app.restartApp();
  setResponse('a', ACCEPTED);

  await openApp(app);

  expect(listSentNames()).toEqual(['a', 'a']);
});

it('discards the items of a pairing that ends', async () => {
  await setConnected(false);
  await enqueueItem('cheer', { pairingId: 'pairing-1' });
  await enqueueItem('steps');

  app.dispatch(pairingEnded({ pairingId: 'pairing-1' }));

  expect(listPendingNames()).toEqual(['steps']);
});
