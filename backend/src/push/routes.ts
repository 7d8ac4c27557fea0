import { lockRequester } from '../account/queries.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute, type Route } from '../http/route.js';
import { replacePushToken } from './queries.js';
import { pushTokenSchema } from './schemas.js';

export const pushRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/push-token',
    operationId: 'savePushToken',
    summary: 'Register the APNs or FCM token of this session',
    body: pushTokenSchema,
    handle: ({ context, session, body }) =>
      runTransaction(context.pool, async (client) => {
        await lockRequester(client, session.userId);
        await replacePushToken(client, session.sessionId, body);
      }),
  }),
];
