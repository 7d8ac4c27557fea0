import { z } from 'zod';
import { definePublicRoute } from '../src/http/route.js';

export const locationCountsRoute = definePublicRoute({
  method: 'get',
  path: '/dev/location-counts',
  operationId: 'getLocationCounts',
  summary: 'Count the stored locations and relayed points, whatever consent allows',
  response: z.object({ locationRowCount: z.int(), liveRoutePointCount: z.int() }),
  async handle({ context }) {
    const { rows } = await context.pool.query('SELECT FROM latest_locations');
    return {
      locationRowCount: rows.length,
      liveRoutePointCount: context.liveRouteRelay.countPoints(),
    };
  },
});
