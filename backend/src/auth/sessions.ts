import type { PoolClient } from 'pg';
import { findOrCreateAccount, lockRequester } from '../account/queries.js';
import type { AppContext } from '../AppContext.js';
import { runTransaction } from '../database/transaction.js';
import { handleSessionEnd } from '../location/lifecycle.js';
import { emitEvent } from '../realtime/events.js';
import type { Session } from './authentication.js';
import { deleteSession, saveSession } from './queries.js';
import type { SignInResult } from './schemas.js';
import { generateToken, hashToken } from './secrets.js';

/**
 * Ends the user's session, which revokes location, removes the push token and closes its sockets.
 * With `expectedSessionId`, a newer session is left in place. The caller holds the user's lock.
 */
export async function endCurrentSession(
  context: AppContext,
  client: PoolClient,
  userId: string,
  expectedSessionId?: string,
): Promise<void> {
  const sessionId = await deleteSession(client, userId, expectedSessionId);
  if (sessionId) {
    await handleSessionEnd(context, client, userId);
    await emitEvent(client, { type: 'sessionEnded', recipientId: userId, sessionId });
  }
}

/** Signs in the owner of a verified `address`, and creates their account if there is none. */
export async function startSession(
  context: AppContext,
  client: PoolClient,
  address: string,
): Promise<SignInResult> {
  const now = context.clock.getDate();
  const account = await findOrCreateAccount(client, address, now);
  await endCurrentSession(context, client, account.id);
  const token = generateToken();
  await saveSession(client, account.id, hashToken(token), now);
  return { token, account };
}

export async function signOut(context: AppContext, { userId, sessionId }: Session): Promise<void> {
  await runTransaction(context.pool, async (client) => {
    await lockRequester(client, userId);
    await endCurrentSession(context, client, userId, sessionId);
  });
}
