import apn from '@parse/node-apn';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Clock } from '../Clock.js';
import { PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS, type PushSender } from './PushSender.js';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export function createApnsSender(
  bundleId: string,
  providerOptions: apn.ProviderOptions,
  clock: Clock,
): PushSender {
  const createProvider = (): apn.Provider =>
    new apn.Provider({ requestTimeout: PUSH_TIMEOUT_MS, ...providerOptions });
  let currentProvider = createProvider();

  return {
    async send({ token, title, body, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        expiry: getUnixTime(clock.getDate()) + PUSH_TTL_SECONDS,
        // expo-notifications reads a notification's data from the top-level `body` key.
        payload: { body: data },
      });
      const provider = currentProvider;
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) {
        return 'sent';
      }
      if (failure.response && INVALID_TOKEN_REASONS.includes(failure.response.reason)) {
        return 'invalidToken';
      }
      // node-apn keeps using a connection whose requests time out.
      if (!failure.response && provider === currentProvider) {
        currentProvider = createProvider();
        void provider.shutdown();
      }
      throw new Error(`APNs request failed: ${failure.response?.reason ?? failure.error?.message}`);
    },
  };
}
