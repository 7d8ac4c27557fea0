import { defineRoute, type Route } from '../http/route.js';
import {
  encouragementPageSchema,
  encouragementQuerySchema,
  encouragementReceiptSchema,
  newEncouragementSchema,
  readReceiptSchema,
} from './schemas.js';
import { getEncouragementPage, markEncouragementsRead, sendEncouragement } from './service.js';

export const encouragementRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/encouragements',
    operationId: 'sendEncouragement',
    summary: 'Send an encouragement to the partner',
    body: newEncouragementSchema,
    response: encouragementReceiptSchema,
    errors: { 403: ['not_paired'], 409: ['daily_limit_reached'] },
    handle: ({ context, session, body }) => sendEncouragement(context, session.userId, body),
  }),

  defineRoute({
    method: 'get',
    path: '/encouragements',
    operationId: 'getEncouragementPage',
    summary: 'Get a page of the encouragements of the pairing, newest first',
    query: encouragementQuerySchema,
    response: encouragementPageSchema,
    errors: { 403: ['not_paired'] },
    handle: ({ context, session, query }) => getEncouragementPage(context, session.userId, query),
  }),

  defineRoute({
    method: 'post',
    path: '/encouragements/read',
    operationId: 'markEncouragementsRead',
    summary: 'Mark received encouragements as seen',
    body: readReceiptSchema,
    errors: { 403: ['not_paired'], 404: ['encouragement_not_found'] },
    handle: ({ context, session, body }) =>
      markEncouragementsRead(context, session.userId, body.throughId),
  }),
];
