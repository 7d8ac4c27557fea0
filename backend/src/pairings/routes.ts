import { secondsInHour } from 'date-fns/constants';
import { getClientAddress } from '../http/clientAddress.js';
import type { RateLimit } from '../http/rateLimiter.js';
import { defineRoute, type Route } from '../http/route.js';
import { createInvite, joinPairing } from './invites.js';
import {
  currentPairingSchema,
  pairingConfirmationSchema,
  pairingJoinSchema,
  pairingParamsSchema,
  pairingSchema,
} from './schemas.js';
import { confirmPairing, endPairing, findCurrentPairing } from './service.js';

const INVITE_LIMIT: RateLimit = {
  name: 'invitesPerUser',
  maxCount: 20,
  windowSeconds: secondsInHour,
};
const USER_JOIN_LIMIT: RateLimit = {
  name: 'joinsPerUser',
  maxCount: 10,
  windowSeconds: secondsInHour,
};
const IP_JOIN_LIMIT: RateLimit = {
  name: 'joinsPerIp',
  maxCount: 100,
  windowSeconds: secondsInHour,
};

export const pairingRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/pairings',
    operationId: 'createInvite',
    summary: 'Create an invite, or return the unused one',
    response: pairingSchema,
    errors: { 409: ['already_paired', 'display_name_required'], 429: ['rate_limited'] },
    async handle({ context, session }) {
      await context.rateLimiter.consume(INVITE_LIMIT, session.userId);
      return createInvite(context, session.userId);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/pairings/join',
    operationId: 'joinPairing',
    summary: 'Spend an invite code. Nothing is shared until both users confirm',
    body: pairingJoinSchema,
    response: pairingSchema,
    errors: {
      404: ['invite_not_found'],
      409: ['already_paired', 'display_name_required', 'own_invite'],
      410: ['invite_expired', 'invite_used'],
      429: ['rate_limited'],
    },
    async handle({ context, request, session, body }) {
      const { rateLimiter } = context;
      const clientAddress = getClientAddress(request);
      await rateLimiter.consume(USER_JOIN_LIMIT, session.userId);
      await rateLimiter.consume(IP_JOIN_LIMIT, clientAddress);
      const pairing = await joinPairing(context, session.userId, body.inviteCode);
      // Many users share a mobile carrier's address, so only their wrong guesses count against it.
      await rateLimiter.refund(IP_JOIN_LIMIT, clientAddress);
      return pairing;
    },
  }),

  defineRoute({
    method: 'get',
    path: '/pairings/current',
    operationId: 'getCurrentPairing',
    summary: 'Get the active pairing, or else the one that awaits an action',
    response: currentPairingSchema,
    handle: async ({ context, session }) => ({
      pairing: await findCurrentPairing(context, session.userId),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/pairings/:id/confirm',
    operationId: 'confirmPairing',
    summary: 'Confirm a pairing. The second confirmation activates it',
    params: pairingParamsSchema,
    body: pairingConfirmationSchema,
    response: pairingSchema,
    errors: {
      404: ['pairing_not_found'],
      409: ['pairing_not_joined'],
      410: ['invite_expired', 'pairing_ended'],
    },
    handle: ({ context, session, params, body }) =>
      confirmPairing(context, session.userId, params.id, body.utcOffsetMinutes),
  }),

  defineRoute({
    method: 'delete',
    path: '/pairings/:id',
    operationId: 'endPairing',
    summary: 'Cancel an invite, decline a request or end the pairing',
    params: pairingParamsSchema,
    errors: { 404: ['pairing_not_found'] },
    handle: ({ context, session, params }) => endPairing(context, session.userId, params.id),
  }),
];
