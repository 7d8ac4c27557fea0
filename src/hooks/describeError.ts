import { millisecondsInMinute } from 'date-fns/constants';

import { ApiError, NO_RESPONSE } from '../api/ApiError';
import { formatDuration } from '../domain/formatTimes';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';
const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Sign in and try again.';

/** User-facing text by the server's error code. */
const ERROR_MESSAGES: Record<string, string> = {
  [NO_RESPONSE]: 'Can’t reach Alongside. Check your connection and try again.',
  unauthorized: SIGNED_OUT_MESSAGE,
  signed_out: SIGNED_OUT_MESSAGE,
  delivery_failed: 'We couldn’t send the code. Please try again in a moment.',
  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  too_many_attempts: 'Too many tries with this code. Ask for a new one.',
  already_paired: 'End current pairing first',
  own_invite: 'That’s your own code. Send it to your partner instead.',
  invite_not_found: 'We don’t recognise that code. Check it with your partner.',
  invite_used: 'That code was already used. Ask your partner for a new one.',
  invite_expired: 'That invite has expired. Ask your partner for a new one.',
  pairing_ended: 'This invite is no longer open.',
};

/** User-facing text for an `invalid_request` error, by the name of the refused field. */
export const INVALID_FIELD_MESSAGES: Record<string, string> = {
  email: 'Enter an email address like name@example.com.',
  phoneNumber: 'Enter the whole number, starting with + and its country code.',
  code: 'Enter all 6 digits.',
  token: 'This link is incomplete. Ask for a new one.',
  inviteCode: 'Enter all 6 characters.',
  displayName: 'Enter a name of up to 30 characters.',
};

/** Returns the sentence that tells the user why a request failed and what to do next. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  if (error.code === 'rate_limited') {
    const minutes = Math.max(1, Math.ceil((error.retryAfterMs ?? 0) / millisecondsInMinute));
    return `Too many tries. Please try again in ${formatDuration(minutes * millisecondsInMinute)}.`;
  }
  const message =
    error.code === 'invalid_request' && error.field
      ? INVALID_FIELD_MESSAGES[error.field]
      : ERROR_MESSAGES[error.code];
  return message ?? DEFAULT_MESSAGE;
}
