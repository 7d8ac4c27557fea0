import { z } from 'zod';
import { getClientAddress } from '../http/clientAddress.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import {
  emailCodeRequestSchema,
  linkTokenSchema,
  phoneCodeRequestSchema,
  signInMethodsSchema,
  signInResultSchema,
  verificationSchema,
} from './schemas.js';
import { sendEmailCode, sendPhoneCode, verifySignIn } from './service.js';
import { signOut } from './sessions.js';
import { renderLinkPage } from './templates.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/auth/methods',
    operationId: 'getSignInMethods',
    summary: 'Report whether the server offers phone sign-in besides email',
    response: signInMethodsSchema,
    handle: ({ context }) => ({ phone: context.smsSender !== null }),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/email',
    operationId: 'sendEmailCode',
    summary: 'Send a sign-in link and code by email',
    body: emailCodeRequestSchema,
    errors: { 429: ['rate_limited'], 503: ['delivery_failed'] },
    handle: ({ context, request, body }) =>
      sendEmailCode(context, body.email, getClientAddress(request)),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/phone',
    operationId: 'sendPhoneCode',
    summary: 'Send a sign-in code by SMS',
    body: phoneCodeRequestSchema,
    errors: { 404: ['phone_sign_in_disabled'], 429: ['rate_limited'], 503: ['delivery_failed'] },
    handle: ({ context, request, body }) =>
      sendPhoneCode(context, body.phoneNumber, getClientAddress(request)),
  }),

  definePublicRoute({
    method: 'get',
    path: '/auth/link',
    operationId: 'getSignInLinkPage',
    summary: 'Show the page that opens the app, without spending the link',
    query: z.object({ token: linkTokenSchema }),
    response: z.string(),
    contentType: 'text/html',
    handle: ({ query }) => renderLinkPage(query.token),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignIn',
    summary: 'Exchange a code or link token for a session, and end the previous session',
    body: verificationSchema,
    response: signInResultSchema,
    errors: {
      400: ['code_incorrect'],
      410: ['code_expired', 'too_many_attempts'],
      429: ['rate_limited'],
    },
    handle: ({ context, request, body }) => verifySignIn(context, body, getClientAddress(request)),
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'signOut',
    summary: 'End the session, revoke location and remove the push token',
    handle: ({ context, session }) => signOut(context, session),
  }),
];
