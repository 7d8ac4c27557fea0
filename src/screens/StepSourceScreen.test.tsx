import { act, screen } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';
import { openApp } from '../../test/sessions';
import { appBackgrounded } from '../store/events';

async function requestHealthAccess(permission) {
  const app = await createTestStore();
  await openApp(app);
  app.services.stepSources.health.setPermission(permission);
  await renderScreen(app, 'StepSource');
  await pressControl('Continue');
  return app;
}

it('clears the notice when the user returns from Settings with access granted', async () => {
  const app = await requestHealthAccess('denied');

  await pressControl('Open Settings');
  await act(async () => app.dispatch(appBackgrounded()));
  await act(() => openApp(app));
  await advanceUiTime();

  expect(screen.queryByText('Steps unavailable')).toBeNull();
});

it('suggests the other source instead of Settings when the phone lacks this one', async () => {
  await requestHealthAccess('unavailable');

  expect(screen.getByText(/Try the other source/)).toBeVisible();
  expect(screen.queryByText('Open Settings')).toBeNull();
});
