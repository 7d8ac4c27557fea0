import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';
import { definePublicRoute, type Route } from '../http/route.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    errors: { 503: ['database_unavailable'] },
    async handle({ context }) {
      await context.pool.query('SELECT 1').catch((error: unknown) => {
        context.logger.error({ err: error }, 'Health check failed');
        throw new ApiError(503, 'database_unavailable', 'The database is unreachable');
      });
      return { status: 'ok' as const };
    },
  }),
];
