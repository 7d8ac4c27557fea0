import { createAction } from '@reduxjs/toolkit';

/** Persisted state and the session token are loaded. Fires once, in a background launch too. */
export const storeRestored = createAction('app/storeRestored');

/** The UI became visible: at launch, and on each return from the background. */
export const appForegrounded = createAction('app/foregrounded');

export const appBackgrounded = createAction('app/backgrounded');

/** Carries the current time. Fires periodically in the foreground and before each background task. */
export const clockTicked = createAction<number>('app/clockTicked');

/** The WebSocket is authenticated. Messages may have been missed, so server state is refetched. */
export const socketConnected = createAction('app/socketConnected');

export type Resource = 'pairing' | 'consent' | 'entitlement' | 'encouragements';

/** The server reported a change of the named resource. */
export const resourceChanged = createAction<Resource>('app/resourceChanged');

/** `previousAccountId` owned the phone's data before; it is null on the phone's first sign-in. */
export const signedIn = createAction<{ accountId: string; previousAccountId: string | null }>(
  'app/signedIn',
);

export const sessionEnded = createAction<{ reason: 'signOut' | 'unauthorized' }>(
  'app/sessionEnded',
);

/** The active pairing was ended, by either side. */
export const pairingEnded = createAction<{ pairingId: string }>('app/pairingEnded');

/** The user erased the phone's data or deleted the account. Every slice resets. */
export const localDataErased = createAction('app/localDataErased');

export interface Toast {
  /** User-facing text. */
  message: string;
  tone: 'info' | 'success' | 'error';
}

export const toastRequested = createAction<Toast>('app/toastRequested');
