import type { AppContext } from '../AppContext.js';
import { handleLocationEvent } from '../location/partnerLocation.js';
import { findPartnerView } from '../partner/partnerView.js';
import { CLOSE_CODES } from './closeCodes.js';
import type { RealtimeEvent } from './events.js';

async function sendPartnerView(context: AppContext, viewerId: string): Promise<void> {
  const partner = context.sockets.has(viewerId) && (await findPartnerView(context, viewerId));
  if (partner) {
    context.sockets.send(viewerId, { type: 'partner', partner });
  }
}

async function deliverEvent(context: AppContext, event: RealtimeEvent): Promise<void> {
  const { sockets } = context;
  const { recipientId } = event;
  switch (event.type) {
    case 'changed':
      sockets.send(recipientId, { type: 'changed', resource: event.resource });
      break;
    case 'partner':
      await sendPartnerView(context, recipientId);
      break;
    case 'location':
      await handleLocationEvent(context, event);
      break;
    case 'sessionEnded':
      sockets.closeSession({ userId: recipientId, sessionId: event.sessionId });
      break;
  }
}

/** Delivers each recipient's events in order, so that an older view never follows a newer one. */
export function enqueueEvent(context: AppContext, event: RealtimeEvent): void {
  context.tasks.enqueue(`event:${event.recipientId}`, async () => {
    try {
      await deliverEvent(context, event);
    } catch (error) {
      // The undelivered event may be a revoke. The client refetches when it reconnects.
      context.sockets.closeUser(event.recipientId, CLOSE_CODES.tryAgainLater);
      throw error;
    }
  });
}
