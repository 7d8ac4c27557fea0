import { defineRoute, type Route } from '../http/route.js';
import { getAccount } from './queries.js';
import { accountSchema, accountUpdateSchema } from './schemas.js';
import { applyAccountUpdate, deleteAccount } from './service.js';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Get the profile, goals and notification preferences',
    response: accountSchema,
    handle: ({ context, session }) => getAccount(context.pool, session.userId),
  }),

  defineRoute({
    method: 'patch',
    path: '/account',
    operationId: 'updateAccount',
    summary: 'Change the given fields of the account',
    body: accountUpdateSchema,
    response: accountSchema,
    handle: ({ context, session, body }) => applyAccountUpdate(context, session.userId, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'End the pairing and delete every row about the user',
    handle: ({ context, session }) => deleteAccount(context, session.userId),
  }),
];
