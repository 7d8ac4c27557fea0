import { describePartnerLocation } from './describePartnerLocation';

const CONTEXT = {
  name: 'Jonah',
  units: 'metric',
  currentTime: 14 * 60_000,
  isViewerOffline: false,
};

it.each(['approximate', 'precise', 'paused', 'stale', 'unavailable'])(
  'does not mention a walk in the continuous %s state',
  (state) => {
    const text = describePartnerLocation({ state, mode: 'continuous', updatedAt: 0 }, CONTEXT);

    expect(`${text.title} ${text.message}`).not.toMatch(/walk/i);
  },
);

it.each([
  [false, 'No update for 14 min. Their phone may be offline.'],
  [true, 'No update for 14 min.'],
])('describes a stale point when isViewerOffline is %s', (isViewerOffline, expectedMessage) => {
  const location = { state: 'stale', mode: 'stride', updatedAt: 0 };

  const { message } = describePartnerLocation(location, { ...CONTEXT, isViewerOffline });

  expect(message).toBe(expectedMessage);
});
