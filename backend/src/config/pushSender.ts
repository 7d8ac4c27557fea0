import { z } from 'zod';
import { systemClock } from '../Clock.js';
import { createApnsSender } from '../push/apnsSender.js';
import { createFcmSender } from '../push/fcmSender.js';
import type { PushSender } from '../push/PushSender.js';
import {
  parseOptionalVariables,
  privateKeyFileSchema,
  serviceAccountFileSchema,
} from './environment.js';

const apnsSchema = z.object({
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: privateKeyFileSchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const fcmSchema = z.object({ FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema });

function configureApnsSender(variables: z.output<typeof apnsSchema>): PushSender {
  const token = {
    key: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
  };
  const production = variables.APNS_ENVIRONMENT === 'production';
  return createApnsSender(variables.APNS_BUNDLE_ID, { token, production }, systemClock);
}

/** Returns a sender that routes each message to APNs or FCM by its platform. */
export function loadPushSender(environment: NodeJS.ProcessEnv): PushSender {
  const apnsVariables = parseOptionalVariables(apnsSchema, environment);
  const fcmVariables = parseOptionalVariables(fcmSchema, environment);
  const senders = {
    ios: apnsVariables && configureApnsSender(apnsVariables),
    android:
      fcmVariables &&
      createFcmSender({ ...fcmVariables.FCM_SERVICE_ACCOUNT_FILE, fetchImplementation: fetch }),
  };
  return {
    async send(message) {
      const sender = senders[message.platform];
      if (!sender) {
        throw new Error(`Push is not configured for platform ${message.platform}`);
      }
      return sender.send(message);
    },
  };
}
