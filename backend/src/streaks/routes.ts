import { defineRoute, type Route } from '../http/route.js';
import { streakSchema } from './schemas.js';
import { getPersonalStreak } from './service.js';

export const streakRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/streak',
    operationId: 'getPersonalStreak',
    summary: 'Get the personal streak. The couple streak is part of the partner view',
    response: streakSchema,
    handle: ({ context, session }) => getPersonalStreak(context, session.userId),
  }),
];
