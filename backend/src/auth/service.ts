import { timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { AppContext } from '../AppContext.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import {
  deleteSignInCode,
  lockSignInCode,
  recordFailedAttempt,
  saveSignInCode,
  type SignInCodeKey,
} from './queries.js';
import {
  EMAIL_LIMIT,
  formatClientSubject,
  GUESS_LIMIT,
  listSendLimits,
  SMS_LIMIT,
  VERIFICATION_LIMIT,
} from './rateLimits.js';
import type { SignInResult, Verification } from './schemas.js';
import { generateSignInCode, generateToken, hashToken, hashWithKey } from './secrets.js';
import { startSession } from './sessions.js';
import { CODE_LIFETIME_MINUTES, renderSignInEmail, renderSignInSms } from './templates.js';

const MAX_FAILED_ATTEMPT_COUNT = 5;

interface CodeRequest {
  /** An email address or an E.164 phone number. */
  address: string;
  clientAddress: string;
  linkToken: string | null;
}

function hashCode({ settings }: AppContext, address: string, code: string): Buffer {
  return hashWithKey(settings.hashKey, `signInCode:${address}:${code}`);
}

/** Stores the code only once it is sent, so that a failed send leaves the previous code valid. */
async function issueCode(
  context: AppContext,
  { address, clientAddress, linkToken }: CodeRequest,
  sendCode: (code: string) => Promise<void>,
): Promise<void> {
  const { pool, clock, logger, rateLimiter } = context;
  const limits = listSendLimits(address, clientAddress);
  for (const [limit, subject] of limits) {
    await rateLimiter.consume(limit, subject);
  }
  const code = generateSignInCode();
  try {
    await sendCode(code);
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    await Promise.all(limits.map(([limit, subject]) => rateLimiter.refund(limit, subject)));
    throw new ApiError(503, 'delivery_failed', 'The sign-in code could not be sent');
  }
  await saveSignInCode(pool, {
    address,
    codeHash: hashCode(context, address, code),
    linkTokenHash: linkToken === null ? null : hashToken(linkToken),
    expiresAt: addMinutes(clock.getDate(), CODE_LIFETIME_MINUTES),
  });
}

export async function sendEmailCode(
  context: AppContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  await context.rateLimiter.consume(EMAIL_LIMIT, clientAddress);
  const linkToken = generateToken();
  const linkUrl = `${context.settings.publicUrl}/auth/link?token=${linkToken}`;
  await issueCode(context, { address: email, clientAddress, linkToken }, (code) =>
    context.emailSender.send(renderSignInEmail(email, code, linkUrl)),
  );
}

export async function sendPhoneCode(
  context: AppContext,
  phoneNumber: string,
  clientAddress: string,
): Promise<void> {
  const { smsSender } = context;
  if (!smsSender) {
    throw new ApiError(404, 'phone_sign_in_disabled', 'The server has no SMS sender');
  }
  await context.rateLimiter.consume(SMS_LIMIT, clientAddress);
  await issueCode(context, { address: phoneNumber, clientAddress, linkToken: null }, (code) =>
    smsSender.send(renderSignInSms(phoneNumber, code)),
  );
}

function getCodeKey(verification: Verification): SignInCodeKey {
  switch (verification.method) {
    case 'email':
      return { address: verification.email };
    case 'phone':
      return { address: verification.phoneNumber };
    case 'link':
      return { linkTokenHash: hashToken(verification.token) };
  }
}

export async function verifySignIn(
  context: AppContext,
  verification: Verification,
  clientAddress: string,
): Promise<SignInResult> {
  const key = getCodeKey(verification);
  await context.rateLimiter.consume(VERIFICATION_LIMIT, clientAddress);
  if (key.address) {
    await context.rateLimiter.consume(GUESS_LIMIT, formatClientSubject(key.address, clientAddress));
  }
  const field = verification.method === 'link' ? 'token' : 'code';
  const result = await runTransaction(context.pool, async (client) => {
    const stored = await lockSignInCode(client, key);
    if (!stored || stored.expiresAt <= context.clock.getDate()) {
      throw new ApiError(410, 'code_expired', `${field} has expired or has been used`, { field });
    }
    // A link cannot be guessed, so another person's wrong codes do not disable it.
    if (verification.method !== 'link') {
      if (stored.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
        const message = `code is disabled after ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`;
        throw new ApiError(410, 'too_many_attempts', message, { field });
      }
      if (!timingSafeEqual(stored.codeHash, hashCode(context, stored.address, verification.code))) {
        // Throwing here would roll back the count.
        await recordFailedAttempt(client, stored.address);
        return null;
      }
    }
    await deleteSignInCode(client, stored.address);
    return startSession(context, client, stored.address);
  });
  if (!result) {
    throw new ApiError(400, 'code_incorrect', 'code does not match the last code sent', { field });
  }
  return result;
}
