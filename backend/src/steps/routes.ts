import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.js';
import { dateSchema } from '../http/schemas.js';
import { assertValidBoundaries } from './days.js';
import {
  dayBatchSchema,
  dayUploadSchema,
  historyPageSchema,
  historyQuerySchema,
  uploadResultSchema,
} from './schemas.js';
import { getHistoryPage, uploadDays } from './service.js';

export const stepRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/steps/:date',
    operationId: 'uploadDay',
    summary: 'Merge one day into the history',
    params: z.object({ date: dateSchema }),
    body: dayUploadSchema,
    response: uploadResultSchema,
    handle({ context, session, params, body }) {
      const day = { ...body, date: params.date };
      assertValidBoundaries(day);
      return uploadDays(context, session.userId, [day]);
    },
  }),

  defineRoute({
    method: 'put',
    path: '/steps',
    operationId: 'uploadDays',
    summary: 'Merge a batch of days into the history, in one transaction',
    body: dayBatchSchema,
    response: uploadResultSchema,
    handle({ context, session, body }) {
      body.days.forEach((day, index) => assertValidBoundaries(day, `days.${index}.`));
      return uploadDays(context, session.userId, body.days);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/steps',
    operationId: 'getHistoryPage',
    summary: 'Get a page of the history, oldest day first',
    query: historyQuerySchema,
    response: historyPageSchema,
    handle: ({ context, session, query }) => getHistoryPage(context, session.userId, query),
  }),
];
