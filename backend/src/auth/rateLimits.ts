import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { RateLimit } from '../http/rateLimiter.js';

export const EMAIL_LIMIT: RateLimit = {
  name: 'emailsPerIp',
  maxCount: 60,
  windowSeconds: secondsInHour,
};

export const SMS_LIMIT: RateLimit = {
  name: 'smsPerIp',
  maxCount: 20,
  windowSeconds: secondsInHour,
};

export const VERIFICATION_LIMIT: RateLimit = {
  name: 'verificationsPerIp',
  maxCount: 200,
  windowSeconds: secondsInHour,
};

/** Bounds how many of another user's codes one client can disable with wrong guesses. */
export const GUESS_LIMIT: RateLimit = {
  name: 'dailyGuessesPerRecipientAndIp',
  maxCount: 20,
  windowSeconds: secondsInDay,
};

const CLIENT_SEND_LIMIT: RateLimit = {
  name: 'codesPerRecipientAndIp',
  maxCount: 5,
  windowSeconds: 15 * secondsInMinute,
};

/** Below `DAILY_SEND_LIMIT`, so that one client cannot use up another user's codes. */
const DAILY_CLIENT_SEND_LIMIT: RateLimit = {
  name: 'dailyCodesPerRecipientAndIp',
  maxCount: 10,
  windowSeconds: secondsInDay,
};

const DAILY_SEND_LIMIT: RateLimit = {
  name: 'dailyCodesPerRecipient',
  maxCount: 20,
  windowSeconds: secondsInDay,
};

export function formatClientSubject(recipient: string, clientAddress: string): string {
  return `${recipient} ${clientAddress}`;
}

/** Lists the client's limits first, so that its refused requests do not count for the recipient. */
export function listSendLimits(
  recipient: string,
  clientAddress: string,
): [limit: RateLimit, subject: string][] {
  const clientSubject = formatClientSubject(recipient, clientAddress);
  return [
    [CLIENT_SEND_LIMIT, clientSubject],
    [DAILY_CLIENT_SEND_LIMIT, clientSubject],
    [DAILY_SEND_LIMIT, recipient],
  ];
}
