import { act, screen } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';
import {
  completeOnboarding,
  openApp,
  pairWithPartner,
  recordSteps,
  signIn,
} from '../../test/sessions';
import { PREVIEW_DURATION_MS } from '../domain/entitlement';
import { updateCurrentTime } from '../store/clock/thunks';
import { fetchEncouragements } from '../store/encouragements/thunks';
import { startPreview } from '../store/entitlement/thunks';
import { fetchPairing } from '../store/pairing/thunks';
import { selectToday } from '../store/steps/selectors';

const CELEBRATION_DURATION_MS = 2_000;

async function createOnboardedApp() {
  const app = await createTestStore();
  await completeOnboarding(app);
  await openApp(app);
  await recordSteps(app, 6_999);
  return app;
}

function queryCelebration() {
  return screen.queryByTestId('goal-celebration', { includeHiddenElements: true });
}

describe('goal celebration', () => {
  it('starts with the step that meets the goal', async () => {
    const app = await createOnboardedApp();
    await renderScreen(app, 'Tabs');
    expect(queryCelebration()).toBeNull();

    await act(() => recordSteps(app, 1));

    expect(queryCelebration()).not.toBeNull();
  });

  it('does not repeat after a restart on the same day', async () => {
    const app = await createOnboardedApp();
    await recordSteps(app, 1);
    await renderScreen(app, 'Tabs');
    await advanceUiTime(CELEBRATION_DURATION_MS);
    screen.unmount();

    const restartedApp = await app.restartApp();
    await openApp(restartedApp);
    await renderScreen(restartedApp, 'Tabs');

    expect(screen.getByText(/^Goal met/)).toBeVisible();
    expect(queryCelebration()).toBeNull();
  });

  it('waits until Home is visible', async () => {
    const app = await createOnboardedApp();
    await renderScreen(app, 'Tabs');
    await pressControl('Account');
    await act(() => recordSteps(app, 1));
    await advanceUiTime(CELEBRATION_DURATION_MS);

    await pressControl('Back');

    expect(queryCelebration()).not.toBeNull();
  });
});

describe('partner steps', () => {
  const STEP_TEXTS = /^(0|No data|Steps not shared)$/;

  async function renderPairedHome(steps) {
    const app = await createOnboardedApp();
    await signIn(app);
    const { date, startsAt, endsAt } = selectToday(app.getState());
    const day = {
      date,
      steps,
      goal: 8_000,
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(endsAt).toISOString(),
    };
    await pairWithPartner(app, { steps: steps === 'hidden' ? null : { days: [day], ageMs: 0 } });
    await renderScreen(app, 'Tabs');
  }

  it.each([
    [0, '0'],
    [null, 'No data'],
    ['hidden', 'Steps not shared'],
  ])('shows a count of %s as "%s"', async (steps, expectedText) => {
    await renderPairedHome(steps);

    expect(screen.getByText(STEP_TEXTS)).toHaveTextContent(expectedText);
  });
});

it('reports a pairing that the partner ended until the notice is dismissed', async () => {
  const app = await createOnboardedApp();
  await signIn(app);
  await pairWithPartner(app);
  app.server.setResponse('GET /pairings/current', { body: { pairing: null } });
  await app.dispatch(fetchPairing());
  await renderScreen(app, 'Tabs');
  expect(screen.getByText('Your pairing has ended')).toBeVisible();

  await pressControl('Got it');

  expect(screen.queryByText('Your pairing has ended')).toBeNull();
});

describe('goal alert offer', () => {
  it('requests the notification permission for an unpaired user with Plus', async () => {
    const app = await createOnboardedApp();
    await app.dispatch(startPreview());
    await renderScreen(app, 'Tabs');

    await pressControl(/^Notify me/);

    expect(await app.services.notifications.getPermission()).toBe('granted');
  });

  it('is absent without Plus', async () => {
    await renderScreen(await createOnboardedApp(), 'Tabs');

    expect(screen.queryByText(/^Notify me/)).toBeNull();
  });
});

it.each([
  [25, 0],
  [23, 1],
])('with %i hours of preview left, shows %i expiry banners', async (hourCount, expectedCount) => {
  const app = await createOnboardedApp();
  await app.dispatch(startPreview());
  jest.setSystemTime(Date.now() + PREVIEW_DURATION_MS - hourCount * 3_600_000);
  app.dispatch(updateCurrentTime());

  await renderScreen(app, 'Tabs');

  expect(screen.queryAllByRole('button', { name: /preview ends/ })).toHaveLength(expectedCount);
});

it('opens Together from an unread encouragement', async () => {
  const app = await createOnboardedApp();
  await signIn(app);
  await pairWithPartner(app);
  const sentAt = new Date().toISOString();
  const encouragements = [{ id: 'a', kind: 'proud', direction: 'received', sentAt, readAt: null }];
  app.server.setResponse('GET /encouragements', {
    body: { encouragements, unreadCount: 1, remainingToday: 20, nextBefore: null },
  });
  await app.dispatch(fetchEncouragements());
  const navigationRef = await renderScreen(app, 'Tabs');

  await pressControl('Jonah: Proud of you · just now');

  expect(navigationRef.getCurrentRoute().name).toBe('Together');
});

it('opens Sign In for a returning user on a new phone', async () => {
  const navigationRef = await renderScreen(await createOnboardedApp(), 'Tabs');

  await pressControl('I have an account');

  expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
});

it('shows the partner’s location as unknown after an offline restart', async () => {
  const app = await createOnboardedApp();
  await signIn(app);
  await pairWithPartner(app);
  app.services.network.setConnected(false);

  await renderScreen(await app.restartApp(), 'Tabs');

  expect(screen.getByText('Not known yet')).toBeVisible();
});
