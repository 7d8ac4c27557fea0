import { screen } from '@testing-library/react-native';
import { createSharingWalker, createUnsharedWalker } from '../../test/createWalker';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';

it('reports that the arrival of an unshared stride was not sent', async () => {
  const { app } = await createUnsharedWalker();
  await renderScreen(app, 'Stride');

  await pressControl('Arrive');

  expect(screen.getByText('Jonah wasn’t notified')).toBeVisible();
});

it('reports an offline arrival as unconfirmed', async () => {
  const { app, backend } = await createSharingWalker();
  await renderScreen(app, 'Stride');
  backend.setFault('offline');

  await pressControl('Arrive');
  await advanceUiTime(1000);

  expect(screen.getByText('Jonah may not know yet that you arrived')).toBeVisible();
});
