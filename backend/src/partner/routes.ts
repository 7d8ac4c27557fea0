import type { AppContext } from '../AppContext.js';
import { defineRoute, type Route } from '../http/route.js';
import { createNotPairedError } from '../pairings/errors.js';
import { findPartnerView } from './partnerView.js';
import {
  dateRangeSchema,
  partnerHistorySchema,
  partnerSchema,
  type DateRange,
  type PartnerView,
} from './schemas.js';

async function getPartnerView(
  context: AppContext,
  viewerId: string,
  range?: DateRange,
): Promise<PartnerView> {
  const view = await findPartnerView(context, viewerId, range);
  if (!view) {
    throw createNotPairedError();
  }
  return view;
}

export const partnerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/partner',
    operationId: 'getPartner',
    summary: 'Get the name, recent steps, couple streak and location that the partner shares',
    response: partnerSchema,
    errors: { 403: ['not_paired'] },
    handle: ({ context, session }) => getPartnerView(context, session.userId),
  }),

  defineRoute({
    method: 'get',
    path: '/partner/steps',
    operationId: 'getPartnerHistory',
    summary: 'Get the days that the partner shares in an inclusive date range',
    query: dateRangeSchema,
    response: partnerHistorySchema,
    errors: { 403: ['not_paired'] },
    async handle({ context, session, query }) {
      const { steps } = await getPartnerView(context, session.userId, query);
      return { steps };
    },
  }),
];
