import type { Database } from '../database/query.js';
import { findMembership } from '../pairings/queries.js';
import { emitEvent } from '../realtime/events.js';

/** Refreshes both partner views after a change to `userId`. Their own holds the couple streak. */
export async function emitPartnerEvents(database: Database, userId: string): Promise<void> {
  const membership = await findMembership(database, userId);
  if (membership) {
    await emitEvent(database, { type: 'partner', recipientId: membership.partnerId });
    await emitEvent(database, { type: 'partner', recipientId: userId });
  }
}
