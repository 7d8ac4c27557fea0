import { randomUUID } from 'node:crypto';
import { createTestStore, type TestStore } from '../../../test/createTestStore';
import { mockConsentServer } from '../../../test/mockConsentServer';
import {
  ACTIVE_PAIRING,
  completeOnboarding,
  pairWithPartner,
  signIn,
} from '../../../test/sessions';
import { MAX_COMMAND_AGE_MS } from '../../domain/watchCommands';
import { selectConsent } from '../consent/selectors';
import { setStrideLevel } from '../consent/thunks';
import { startPreview } from '../entitlement/thunks';
import { selectActiveStride, selectFinishedStride } from '../stride/selectors';
import { finishStride, startStride } from '../stride/thunks';

async function createApp({ hasPlus = true } = {}) {
  const app = await createTestStore();
  if (hasPlus) await app.dispatch(startPreview());
  await completeOnboarding(app);
  await signIn(app);
  await pairWithPartner(app);
  return app;
}

async function startSharedStride(app: TestStore) {
  mockConsentServer(app.server, ACTIVE_PAIRING.id);
  app.dispatch(startStride());
  expect(await app.dispatch(setStrideLevel('approximate'))).toBe('applied');
}

function sendCommand(app: TestStore, type: string, fields = {}) {
  return app.services.watch.sendMessage({
    commandId: randomUUID(),
    type,
    sentAt: Date.now(),
    strideId: app.services.watch.getContent()?.stride?.id,
    ...fields,
  });
}

describe('startStride', () => {
  it('starts a stride with sharing off, whatever level is preferred', async () => {
    const app = await createApp();
    await app.dispatch(setStrideLevel('precise'));

    const { content } = await sendCommand(app, 'startStride');

    expect(content.stride).toMatchObject({ resumedAt: Date.now() });
    expect(content.sharing.text).toBe('Location is off');
    expect(app.server.listRequests('PUT /consent')).toEqual([]);
  });

  it('is refused without Plus', async () => {
    const app = await createApp({ hasPlus: false });

    expect(await sendCommand(app, 'startStride')).toMatchObject({
      isApplied: false,
      content: { stride: null },
    });
  });
});

describe('endStride', () => {
  it('ends the stride that the watch shows, also without Plus', async () => {
    const app = await createApp({ hasPlus: false });
    app.dispatch(startStride());

    await sendCommand(app, 'endStride');

    expect(selectFinishedStride(app.getState())?.state).toBe('ended');
  });

  it('does not end another stride than the one it names', async () => {
    const app = await createApp();
    app.dispatch(startStride());

    await sendCommand(app, 'endStride', { strideId: 'previous-stride' });

    expect(selectActiveStride(app.getState())?.state).toBe('active');
  });
});

describe('revokeLocation', () => {
  it('reaches the server before the reply, also without Plus', async () => {
    const app = await createApp({ hasPlus: false });
    await startSharedStride(app);

    const { content } = await sendCommand(app, 'revokeLocation');

    expect(app.server.listRequests('DELETE /location')).toHaveLength(1);
    expect(content.sharing).toEqual({ text: 'Location is off', canRevoke: false });
  });

  it('stops sharing on the phone and warns while the server is unreachable', async () => {
    const app = await createApp();
    await startSharedStride(app);
    app.server.setResponse('DELETE /location', 'networkError');

    const { content } = await sendCommand(app, 'revokeLocation');

    expect(selectConsent(app.getState()).strideLevel).toBe('off');
    expect(content.sharing.text).toBe('Your partner may still see your last location');
  });
});

describe('refresh', () => {
  it('replies with newly read steps', async () => {
    const app = await createApp();
    app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 912 }]);

    const { content } = await sendCommand(app, 'refresh');

    expect(content.timeline[0].own.value).toBe('912');
  });
});

describe('any command', () => {
  it('is ignored as a duplicate, also after a restart', async () => {
    const app = await createApp();
    await sendCommand(app, 'startStride', { commandId: 'command-1' });
    await app.dispatch(finishStride('ended'));
    const restartedApp = await app.restartApp();

    await sendCommand(restartedApp, 'startStride', { commandId: 'command-1' });

    expect(selectActiveStride(restartedApp.getState())).toBeNull();
  });

  it('is ignored when it arrives late', async () => {
    const app = await createApp();

    await sendCommand(app, 'startStride', { sentAt: Date.now() - MAX_COMMAND_AGE_MS - 1 });

    expect(selectActiveStride(app.getState())).toBeNull();
  });

  it.each([{ type: 'setStrideLevel' }, { commandId: 7 }, { sentAt: 'now' }])(
    'is ignored with the malformed field %j',
    async (fields) => {
      const app = await createApp();

      expect(await sendCommand(app, 'startStride', fields)).toMatchObject({
        isApplied: false,
        content: { stride: null },
      });
    },
  );
});
