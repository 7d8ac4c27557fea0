import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime, createTestStore, type TestStore } from '../../../test/createTestStore';
import { moveWalker } from '../../../test/createWalker';
import {
  completeOnboarding,
  pairWithPartner,
  PARTNER_VIEW,
  recordSteps,
  signIn,
} from '../../../test/sessions';
import { updateCurrentTime } from '../clock/thunks';
import { startPreview } from '../entitlement/thunks';
import { localDataErased } from '../events';
import { syncInBackground } from '../lifecycle';
import { endPairing } from '../pairing/thunks';
import { fetchPartner } from '../partner/thunks';
import { signOut } from '../session/thunks';
import { selectStridePoints } from '../stride/selectors';
import { setMapEnabled, startStride } from '../stride/thunks';
import { selectCompanionSnapshot } from './selectors';

const PARTNER_STEPS = {
  ageMs: 120_000,
  days: [
    {
      date: '2027-01-14',
      startsAt: new Date(2027, 0, 14).toISOString(),
      endsAt: new Date(2027, 0, 15).toISOString(),
      steps: 4960,
      goal: 8000,
    },
  ],
};

async function createPairedApp() {
  const app = await createTestStore();
  await app.dispatch(startPreview());
  await completeOnboarding(app);
  await signIn(app);
  await pairWithPartner(app, { steps: PARTNER_STEPS });
  await recordSteps(app, 5460);
  return app;
}

function getPublishedJson({ services }: TestStore) {
  return JSON.stringify([services.widgets.getTimeline(), services.watch.getContent()]);
}

it('publishes both people’s progress to the widgets', async () => {
  const app = await createPairedApp();

  expect(app.services.widgets.getTimeline()[0]).toMatchObject({
    isLocked: false,
    own: { value: '5,460' },
    partner: { title: 'Jonah', value: '4,960', updatedText: expect.stringContaining('11:58') },
  });
});

it('sends the watch the same timeline as the widgets', async () => {
  const { services } = await createPairedApp();

  expect(services.watch.getContent()?.timeline).toEqual(services.widgets.getTimeline());
});

it('publishes a locked snapshot without Plus', async () => {
  const app = await createTestStore();

  expect(app.services.widgets.getTimeline()).toMatchObject([{ isLocked: true }]);
});

it('publishes steps that a background sync reads', async () => {
  const app = await (await createPairedApp()).restartApp(60_000);
  app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 540 }]);

  await app.runtime.runTask(syncInBackground());

  expect(app.services.widgets.getTimeline()[0].own.value).toBe('6,000');
});

it('does not publish again on a clock tick that changes nothing', async () => {
  const app = await createPairedApp();
  const setTimeline = jest.spyOn(app.services.widgets, 'setTimeline');

  await advanceTime(10_000);
  app.dispatch(updateCurrentTime());

  expect(setTimeline).not.toHaveBeenCalled();
});

it('does not publish yesterday’s counts on a launch the next morning', async () => {
  const app = await (await createPairedApp()).restartApp(millisecondsInDay);

  expect(getPublishedJson(app)).not.toMatch(/5,460|4,960/);
});

it('holds no coordinates while a route is being recorded', async () => {
  const app = await createPairedApp();
  app.dispatch(startStride());
  await app.dispatch(setMapEnabled(true));

  await moveWalker(app, 30_000);

  expect(selectStridePoints(app.getState())).not.toEqual([]);
  expect(JSON.stringify(selectCompanionSnapshot(app.getState()))).not.toMatch(/"lat"|"lng"|\d\.\d/);
});

it.each<[string, (app: TestStore) => unknown]>([
  ['the pairing ends', (app) => app.dispatch(endPairing())],
  [
    'the partner hides steps',
    (app) => {
      app.server.setResponse('GET /partner', { body: { ...PARTNER_VIEW, steps: null } });
      return app.dispatch(fetchPartner());
    },
  ],
  ['the user signs out', (app) => app.dispatch(signOut())],
  ['the account is deleted', (app) => app.dispatch(localDataErased())],
  [
    'Plus expires',
    (app) => {
      jest.setSystemTime(Date.now() + 7 * millisecondsInDay);
      app.dispatch(updateCurrentTime());
    },
  ],
])('removes the partner’s data when %s', async (_event, triggerEvent) => {
  const app = await createPairedApp();

  await triggerEvent(app);

  expect(JSON.stringify(selectCompanionSnapshot(app.getState()))).not.toMatch(/Jonah|4960/);
  expect(getPublishedJson(app)).not.toMatch(/Jonah|4,960/);
});

it('removes the partner’s data when a background sync finds that the partner has unpaired', async () => {
  const app = await createPairedApp();
  app.server.setResponse('GET /partner', { status: 403, body: { code: 'not_paired' } });
  app.server.setResponse('GET /pairings/current', { body: { pairing: null } });

  await app.runtime.runTask(syncInBackground());

  expect(getPublishedJson(app)).not.toMatch(/Jonah|4,960/);
});
