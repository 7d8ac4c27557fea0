import {
  canRevokeLocation,
  createSharingSummary,
  describeLocationVisibility,
} from './describeSharing';

const OFF_STATUS = {
  mode: 'off',
  level: 'off',
  isPaused: false,
  liveRoute: false,
  pendingUpgrade: null,
  hasPendingDowngrade: false,
};

function createSummary(status, isContinuousOn = false) {
  return createSharingSummary(
    'Jonah',
    { ...OFF_STATUS, ...status },
    { areStepsVisible: true, isContinuousOn },
  );
}

it.each([
  [{}, 'your steps'],
  [{ mode: 'stride', level: 'approximate' }, 'your steps and your approximate location'],
  [
    { mode: 'stride', level: 'precise', liveRoute: true },
    'your steps, your precise location and your live route',
  ],
  [{ mode: 'stride', level: 'precise', isPaused: true }, 'your steps and where you paused'],
  [{ mode: 'arrival', level: 'approximate' }, 'your steps and roughly where you arrived'],
])('lists what is visible for the status %j', (status, expectedText) => {
  expect(createSummary(status).visibleData).toBe(expectedText);
});

it.each([
  [{ hasPendingDowngrade: true }, 'Your last location may still be visible.'],
  [{ pendingUpgrade: { strideLevel: 'precise' } }, 'Turning on location…'],
  [{ pendingUpgrade: { continuousLevel: 'approximate' } }, 'Turning on location…'],
])('does not report location as off for the status %j', (status, expectedNote) => {
  expect(createSummary(status).locationNote).toBe(expectedNote);
});

it.each(['stride', 'arrival'])('reports continuous sharing in the %s mode too', (mode) => {
  expect(createSummary({ mode, level: 'precise' }, true).locationNote).toBe(
    'Continuous sharing is on.',
  );
});

it('reports a pending downgrade after the pairing has ended', () => {
  expect(describeLocationVisibility(null, { ...OFF_STATUS, hasPendingDowngrade: true })).toBe(
    'Your partner may still see where you were.',
  );
});

it('allows Revoke while an upgrade is unconfirmed', () => {
  expect(canRevokeLocation({ ...OFF_STATUS, pendingUpgrade: { strideLevel: 'precise' } })).toBe(
    true,
  );
});

it('reports a pending downgrade to a lower level', () => {
  const status = { ...OFF_STATUS, mode: 'stride', level: 'approximate', hasPendingDowngrade: true };

  expect(describeLocationVisibility('Jonah', status)).toBe(
    'Jonah sees your approximate location. Your last location may still be visible.',
  );
});

it('reports a pending downgrade during continuous sharing', () => {
  const status = { mode: 'continuous', level: 'approximate', hasPendingDowngrade: true };

  expect(createSummary(status, true).locationNote).toBe(
    'Continuous sharing is on. Your last location may still be visible.',
  );
});
