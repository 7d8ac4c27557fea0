import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { getAccount, isAccountDeleted } from './queries.js';
import {
  accountParamsSchema,
  accountSchema,
  accountStatusSchema,
  accountUpdateSchema,
} from './schemas.js';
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

  // Public, because deletion ends the session. An account id is random and never sent to a partner.
  definePublicRoute({
    method: 'get',
    path: '/accounts/:accountId/status',
    operationId: 'getAccountStatus',
    summary: 'Check whether a deletion whose response was lost took effect',
    params: accountParamsSchema,
    response: accountStatusSchema,
    handle: async ({ context, params }) => ({
      isDeleted: await isAccountDeleted(context.pool, params.accountId),
    }),
  }),
];
