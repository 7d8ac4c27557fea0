import type { ClientBase } from 'pg';
import { emitEvent, type RealtimeEvent } from '../realtime/events.js';
import type { Consent } from './consent.js';

/** Makes every process update the walker's live route and the partner's socket. */
export type LocationEvent = Extract<RealtimeEvent, { type: 'location' }>;

export function createLocationEvent(consent: Consent, recipientId: string): LocationEvent {
  const hasLiveRoute = consent.stride?.liveRoute ?? false;
  return { type: 'location', walkerId: consent.userId, recipientId, hasLiveRoute };
}

/** Makes the user's own phone reload consent after a change that it did not request. */
export function emitConsentChanged(client: ClientBase, userId: string): Promise<void> {
  return emitEvent(client, { type: 'changed', resource: 'consent', recipientId: userId });
}
