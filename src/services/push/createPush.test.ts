import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';
import { createPush } from './createPush';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

it('returns the device token and its platform', async () => {
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await createPush().register()).toEqual({ platform: 'ios', token: 'a1b2' });
});

it('rejects when the push service is unreachable', async () => {
  jest.mocked(getDevicePushTokenAsync).mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(createPush().register()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
});

it('passes the kind of a received message to the listener', () => {
  const listener = jest.fn();
  createPush().onMessage(listener);

  const [receiveNotification] = jest.mocked(addNotificationReceivedListener).mock.calls[0];
  receiveNotification({ request: { content: { data: { kind: 'encouragement' } } } });

  expect(listener).toHaveBeenCalledWith('encouragement');
});
