import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { deviceNetwork } from './deviceNetwork';

jest.mock('expo-network');

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const NO_NETWORK = { type: 'NONE', isConnected: false, isInternetReachable: false };

function subscribeToChanges() {
  const subscription = { remove: jest.fn() };
  const listener = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
  const unsubscribe = deviceNetwork.onChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  return { subscription, listener, unsubscribe, emitState };
}

it.each([
  { name: 'no network', state: NO_NETWORK, expected: false },
  {
    name: 'a LAN without internet',
    state: { ...WIFI, isInternetReachable: false },
    expected: true,
  },
  { name: 'an unknown state', state: {}, expected: true },
])('resolves isConnected to $expected for $name', async ({ state, expected }) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceNetwork.isConnected()).toBe(expected);
});

it('reports the loss and the return of the connection', () => {
  const { listener, emitState } = subscribeToChanges();

  [NO_NETWORK, WIFI].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports a reconnection after an outage that only isConnected observed', async () => {
  const { listener, emitState } = subscribeToChanges();
  emitState(WIFI);
  jest.mocked(getNetworkStateAsync).mockResolvedValue(NO_NETWORK);
  await deviceNetwork.isConnected();

  emitState(WIFI);

  expect(listener.mock.calls).toEqual([[true], [true]]);
});

it('removes the native listener on unsubscribe', () => {
  const { subscription, unsubscribe } = subscribeToChanges();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
