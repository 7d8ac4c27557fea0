import type { PushData, PushToken } from './schemas.js';

export const PUSH_TIMEOUT_MS = 5000;
/** How long the push service holds a message for a phone that is offline. */
export const PUSH_TTL_SECONDS = 3600;

export interface PushMessage extends PushToken {
  title: string;
  body: string;
  data: PushData;
}

/** `invalidToken` means that the push service will never accept the token again. */
type PushResult = 'sent' | 'invalidToken';

export interface PushSender {
  /** Rejects on a timeout, and on any refusal that is not about the token. */
  send(message: PushMessage): Promise<PushResult>;
}
