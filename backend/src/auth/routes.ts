import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { getClientAddress } from '../http/clientAddress.js';
import type { RateLimit } from '../http/rateLimiter.js';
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

const EMAIL_LIMIT: RateLimit = { name: 'emailsPerIp', maxCount: 60, windowSeconds: secondsInHour };
const SMS_LIMIT: RateLimit = { name: 'smsPerIp', maxCount: 20, windowSeconds: secondsInHour };
const VERIFICATION_LIMIT: RateLimit = {
  name: 'verificationsPerIp',
  maxCount: 200,
  windowSeconds: secondsInHour,
};

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/auth/methods',
    operationId: 'getSignInMethods',
    summary: 'List the sign-in methods that the server offers',
    response: signInMethodsSchema,
    handle: ({ context }) => ({ email: true, phone: context.smsSender !== null }),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/email',
    operationId: 'sendEmailCode',
    summary: 'Send a sign-in link and code by email',
    body: emailCodeRequestSchema,
    errors: { 429: ['rate_limited'], 503: ['delivery_failed'] },
    async handle({ context, request, body }) {
      await context.rateLimiter.consume(EMAIL_LIMIT, getClientAddress(request));
      await sendEmailCode(context, body.email);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/phone',
    operationId: 'sendPhoneCode',
    summary: 'Send a sign-in code by SMS',
    body: phoneCodeRequestSchema,
    errors: { 404: ['phone_sign_in_disabled'], 429: ['rate_limited'], 503: ['delivery_failed'] },
    async handle({ context, request, body }) {
      await context.rateLimiter.consume(SMS_LIMIT, getClientAddress(request));
      await sendPhoneCode(context, body.phoneNumber);
    },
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
    async handle({ context, request, body }) {
      await context.rateLimiter.consume(VERIFICATION_LIMIT, getClientAddress(request));
      return verifySignIn(context, body);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'signOut',
    summary: 'End the session, revoke location and remove the push token',
    handle: ({ context, session }) => signOut(context, session),
  }),
];
