import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS, type PushSender } from './PushSender.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** The notification channel that the app creates. */
const ANDROID_CHANNEL_ID = 'default';

interface FcmOptions {
  projectId: string;
  clientEmail: string;
  privateKey: string;
  fetchImplementation: typeof fetch;
  timeoutMs?: number;
}

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const requestErrorSchema = z.object({
  response: z.object({
    data: z.object({ error: z.object({ details: z.array(errorDetailSchema) }) }),
  }),
});

/** INVALID_ARGUMENT may also mean a malformed payload, so it counts only if it names the token. */
function isInvalidTokenError(error: unknown): boolean {
  const details = requestErrorSchema.safeParse(error).data?.response.data.error.details ?? [];
  return details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === 'UNREGISTERED' ||
      fieldViolations.some(({ field }) => field === 'message.token'),
  );
}

export function createFcmSender(options: FcmOptions): PushSender {
  const { projectId, fetchImplementation, timeoutMs = PUSH_TIMEOUT_MS } = options;
  const url = `https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`;
  const client = new JWT({
    email: options.clientEmail,
    key: options.privateKey,
    scopes: MESSAGING_SCOPE,
    transporterOptions: { fetchImplementation, timeout: timeoutMs },
  });

  return {
    async send({ token, title, body, data }) {
      const message = {
        token,
        android: { priority: 'HIGH', ttl: `${PUSH_TTL_SECONDS}s` },
        // expo-notifications builds the notification from these keys of a data-only message.
        data: { title, message: body, body: JSON.stringify(data), channelId: ANDROID_CHANNEL_ID },
      };
      try {
        await client.request({ url, method: 'POST', data: { message } });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) {
          return 'invalidToken';
        }
        throw error;
      }
    },
  };
}
