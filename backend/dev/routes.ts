import { z } from 'zod';
import { updateAccount } from '../src/account/queries.js';
import { accountUpdateSchema } from '../src/account/schemas.js';
import { emailCodeRequestSchema, signInResultSchema } from '../src/auth/schemas.js';
import { startSession } from '../src/auth/sessions.js';
import { runTransaction } from '../src/database/transaction.js';
import { definePublicRoute, type Route } from '../src/http/route.js';
import { instantSchema } from '../src/http/schemas.js';
import { pushDataSchema } from '../src/push/schemas.js';
import { sweeps } from '../src/sweeps.js';
import { deleteAllRows } from './databases.js';
import type { FakePushSender } from './fakePushSender.js';
import type { Inbox, InboxMessage } from './inbox.js';
import type { OffsetClock } from './offsetClock.js';
import { seedCouple } from './seed.js';

const MAX_HISTORY_DAYS = 3660;

interface Fakes {
  clock: OffsetClock;
  inbox: Inbox;
  pushSender: FakePushSender;
}

const clockSchema = z.object({ offsetMs: z.number() });

export function createDevRoutes({ clock, inbox, pushSender }: Fakes): Route[] {
  return [
    definePublicRoute({
      method: 'get',
      path: '/dev/inbox',
      operationId: 'listInboxMessages',
      summary: 'List the emails and SMS messages to an address or E.164 number, newest first',
      query: z.object({ to: z.string().toLowerCase().optional() }),
      response: z.custom<InboxMessage[]>(),
      handle: ({ query }) => inbox.messages.filter(({ to }) => !query.to || to === query.to),
    }),

    definePublicRoute({
      method: 'get',
      path: '/dev/clock',
      operationId: 'getClockOffset',
      summary: 'Get the offset from the system clock',
      response: clockSchema,
      handle: () => ({ offsetMs: clock.offsetMs }),
    }),

    definePublicRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'changeClock',
      summary: 'Advance or set the clock, then run the expiry sweeps',
      body: z.union([z.object({ advanceMs: z.int() }), z.object({ time: instantSchema })]),
      response: clockSchema,
      async handle({ context, body }) {
        clock.offsetMs =
          'time' in body ? Date.parse(body.time) - Date.now() : clock.offsetMs + body.advanceMs;
        for (const sweep of sweeps) {
          await sweep(context);
        }
        return { offsetMs: clock.offsetMs };
      },
    }),

    definePublicRoute({
      method: 'post',
      path: '/dev/reset',
      operationId: 'resetServer',
      summary: 'Empty every table and reset the fakes',
      async handle({ context }) {
        await context.tasks.waitUntilIdle();
        await deleteAllRows(context.pool);
        context.liveRouteRelay.clear();
        inbox.messages.length = 0;
        pushSender.reset();
        clock.offsetMs = 0;
      },
    }),

    definePublicRoute({
      method: 'post',
      path: '/dev/couples',
      operationId: 'seedCouple',
      summary: 'Create two paired users with a step history',
      body: z.object({
        names: z.tuple([z.string(), z.string()]),
        historyDays: z.int().min(0).max(MAX_HISTORY_DAYS).default(0),
        timeZone: z.string().default('UTC'),
      }),
      response: z.array(z.object({ email: z.string() })),
      async handle({ context, body }) {
        const emails = await seedCouple(context, body);
        return emails.map((email) => ({ email }));
      },
    }),

    definePublicRoute({
      method: 'post',
      path: '/dev/sessions',
      operationId: 'createSession',
      summary: 'Sign in without a code, and apply any given account fields',
      body: accountUpdateSchema.extend(emailCodeRequestSchema.shape),
      response: signInResultSchema,
      handle: ({ context, body: { email, ...update } }) =>
        runTransaction(context.pool, async (client) => {
          const { token, account } = await startSession(context, client, email);
          return { token, account: await updateAccount(client, account.id, update) };
        }),
    }),

    definePublicRoute({
      method: 'get',
      path: '/dev/push',
      operationId: 'drainPushMessages',
      summary: 'Remove and return the push messages for a token',
      query: z.object({ token: z.string() }),
      response: z.array(z.object({ title: z.string(), body: z.string(), data: pushDataSchema })),
      handle: ({ query }) =>
        pushSender
          .drainMessages(query.token)
          .map(({ title, body, data }) => ({ title, body, data })),
    }),

    definePublicRoute({
      method: 'put',
      path: '/dev/push',
      operationId: 'setPushOutage',
      summary: 'Make every push fail, or succeed again',
      body: z.object({ isDown: z.boolean() }),
      handle: ({ body }) => pushSender.setDown(body.isDown),
    }),
  ];
}
