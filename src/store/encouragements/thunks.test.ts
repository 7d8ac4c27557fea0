import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime, createTestStore, type TestStore } from '../../../test/createTestStore';
import { delayResponse, openApp, pairWithPartner, signIn } from '../../../test/sessions';
import { updateCurrentTime } from '../clock/thunks';
import { toastRequested } from '../events';
import { flushOutbox } from '../outbox/thunks';
import { endPairing } from '../pairing/thunks';
import {
  selectEncouragements,
  selectRemainingEncouragementCount,
  selectUnreadEncouragementCount,
} from './selectors';
import {
  fetchEncouragements,
  fetchOlderEncouragements,
  markEncouragementsRead,
  sendEncouragement,
} from './thunks';

function createItem(id: unknown, overrides = {}) {
  return {
    id,
    kind: 'cheer',
    direction: 'received',
    sentAt: '2027-01-14T10:00:00Z',
    readAt: null,
    ...overrides,
  };
}

function createPage(overrides = {}) {
  return { encouragements: [], nextBefore: null, unreadCount: 0, remainingToday: 20, ...overrides };
}

async function receivePage(app: TestStore, overrides = {}) {
  app.server.setResponse('GET /encouragements', { body: createPage(overrides) });
  await app.dispatch(fetchEncouragements());
}

async function createPairedApp() {
  const app = await createTestStore();
  await signIn(app);
  await pairWithPartner(app);
  return app;
}

async function attemptSend(app: TestStore) {
  app.dispatch(sendEncouragement('cheer'));
  await app.dispatch(flushOutbox());
  await advanceTime();
}

function listStatuses(app: TestStore) {
  return selectEncouragements(app.getState()).map(({ status }) => status);
}

it('keeps an undelivered encouragement queued across a restart', async () => {
  const app = await createPairedApp();
  await attemptSend(app);

  expect(listStatuses(await app.restartApp())).toEqual(['queued']);
});

it('repeats the same id when it retries', async () => {
  const app = await createPairedApp();
  await attemptSend(app);

  await app.dispatch(flushOutbox());

  const [first, second] = app.server.listRequests('POST /encouragements');
  expect(second.body.id).toBe(first.body.id);
});

it('shows an encouragement as sent once the server confirms it', async () => {
  const app = await createPairedApp();
  app.server.setResponse('POST /encouragements', ({ body }) => ({
    body: { encouragement: createItem(body.id, { direction: 'sent' }), remainingToday: 19 },
  }));

  await attemptSend(app);

  expect(listStatuses(app)).toEqual(['sent']);
});

it('lists an encouragement once when its response was lost', async () => {
  const app = await createPairedApp();
  await attemptSend(app);
  const [{ body }] = app.server.listRequests('POST /encouragements');

  await receivePage(app, { encouragements: [createItem(body.id, { direction: 'sent' })] });

  expect(listStatuses(app)).toEqual(['sent']);
});

it('counts queued encouragements against the daily limit', async () => {
  const app = await createPairedApp();
  await receivePage(app, { remainingToday: 1 });
  await attemptSend(app);

  expect(app.dispatch(sendEncouragement('proud'))).toBe(false);
});

it('restores the allowance on the next local day without a request', async () => {
  const app = await createPairedApp();
  await receivePage(app, { remainingToday: 0 });

  app.services.clock.advanceTime(millisecondsInDay);
  app.dispatch(updateCurrentTime());

  expect(selectRemainingEncouragementCount(app.getState())).toBe(20);
});

it('explains a refusal for the daily limit', async () => {
  const app = await createPairedApp();
  const effect = jest.fn();
  app.runtime.startListening({ actionCreator: toastRequested, effect });
  app.server.setResponse('POST /encouragements', {
    status: 409,
    body: { code: 'daily_limit_reached' },
  });

  await attemptSend(app);

  expect(effect.mock.calls[0][0].payload.message).toContain('You can send more tomorrow');
});

it('appends an older page once when it is requested twice', async () => {
  const app = await createPairedApp();
  await receivePage(app, { encouragements: [createItem('newer')], nextBefore: 'newer' });
  app.server.setResponse('GET /encouragements', {
    body: createPage({ encouragements: [createItem('older')] }),
  });

  await Promise.all([
    app.dispatch(fetchOlderEncouragements()),
    app.dispatch(fetchOlderEncouragements()),
  ]);

  expect(selectEncouragements(app.getState()).map(({ id }) => id)).toEqual(['newer', 'older']);
});

it('sends a read receipt for the newest encouragement', async () => {
  const app = await createPairedApp();
  await receivePage(app, {
    encouragements: [createItem('newer'), createItem('older')],
    unreadCount: 2,
  });

  app.dispatch(markEncouragementsRead());
  await app.dispatch(flushOutbox());

  expect(app.server.listRequests('POST /encouragements/read')[0].body).toEqual({
    throughId: 'newer',
  });
});

it('clears the unread count that a page restored before the read receipt was delivered', async () => {
  const app = await createPairedApp();
  const unreadPage = { encouragements: [createItem('a')], unreadCount: 1 };
  await receivePage(app, unreadPage);
  app.dispatch(markEncouragementsRead());
  await advanceTime();
  await receivePage(app, unreadPage);
  app.server.setResponse('POST /encouragements/read', { status: 204 });
  app.server.setResponse('GET /encouragements', { body: createPage({ unreadCount: 0 }) });

  await app.dispatch(flushOutbox());
  await advanceTime();

  expect(selectUnreadEncouragementCount(app.getState())).toBe(0);
});

it('refetches the list in the foreground when the socket does not connect', async () => {
  const app = await createPairedApp();
  app.server.setResponse('GET /encouragements', {
    body: createPage({ encouragements: [createItem('a')] }),
  });

  await openApp(app);

  expect(listStatuses(app)).toEqual(['received']);
});

it('refetches the list when a push arrives', async () => {
  const app = await createPairedApp();
  app.server.setResponse('GET /encouragements', {
    body: createPage({ encouragements: [createItem('a')] }),
  });

  await app.services.push.deliverMessage({ kind: 'encouragement', title: 'Jonah', body: 'Cheer' });
  await advanceTime();

  expect(listStatuses(app)).toEqual(['received']);
});

it('removes received and queued encouragements when the pairing ends', async () => {
  const app = await createPairedApp();
  await receivePage(app, { encouragements: [createItem('a')] });
  await attemptSend(app);

  await app.dispatch(endPairing());

  expect(listStatuses(app)).toEqual([]);
});

it('discards a page that arrives after the pairing ended', async () => {
  const app = await createPairedApp();
  delayResponse(app, 'GET /encouragements', {
    body: createPage({ encouragements: [createItem('a')] }),
  });
  void app.dispatch(fetchEncouragements());
  await advanceTime();

  await app.dispatch(endPairing());
  await advanceTime(5000);

  expect(listStatuses(app)).toEqual([]);
});
