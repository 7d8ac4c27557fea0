import { defineQuery, type Database } from '../database/query.js';

export interface SignInCodeKey {
  address?: string;
  linkTokenHash?: Buffer;
}

interface SignInCode {
  address: string;
  codeHash: Buffer;
  linkTokenHash: Buffer | null;
  expiresAt: Date;
}

interface StoredSignInCode extends SignInCode {
  failedAttemptCount: number;
}

const CODE_COLUMNS = `address, code_hash AS "codeHash", link_token_hash AS "linkTokenHash",
  expires_at AS "expiresAt", failed_attempt_count AS "failedAttemptCount"`;

const upsertSignInCode = defineQuery(
  'upsertSignInCode',
  `INSERT INTO sign_in_codes (address, code_hash, link_token_hash, expires_at)
   VALUES ($1, $2, $3, $4)
   ON CONFLICT (address) DO UPDATE
   SET code_hash = $2, link_token_hash = $3, expires_at = $4, failed_attempt_count = 0`,
);

const selectSignInCodeForUpdate = defineQuery<StoredSignInCode>(
  'selectSignInCodeForUpdate',
  `SELECT ${CODE_COLUMNS} FROM sign_in_codes WHERE address = $1 OR link_token_hash = $2 FOR UPDATE`,
);

const incrementFailedAttemptCount = defineQuery(
  'incrementFailedAttemptCount',
  'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE address = $1',
);

const deleteSignInCodeByAddress = defineQuery(
  'deleteSignInCodeByAddress',
  'DELETE FROM sign_in_codes WHERE address = $1',
);

const deleteSignInCodesByExpiry = defineQuery(
  'deleteSignInCodesByExpiry',
  'DELETE FROM sign_in_codes WHERE expires_at <= $1',
);

const insertSession = defineQuery(
  'insertSession',
  'INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3)',
);

const deleteSessionByUser = defineQuery<{ id: string }>(
  'deleteSessionByUser',
  'DELETE FROM sessions WHERE user_id = $1 AND id = coalesce($2, id) RETURNING id',
);

export async function saveSignInCode(database: Database, code: SignInCode): Promise<void> {
  const { address, codeHash, linkTokenHash, expiresAt } = code;
  await upsertSignInCode(database, [address, codeHash, linkTokenHash, expiresAt]);
}

export async function lockSignInCode(
  database: Database,
  key: SignInCodeKey,
): Promise<StoredSignInCode | null> {
  const [code] = await selectSignInCodeForUpdate(database, [key.address, key.linkTokenHash]);
  return code ?? null;
}

export async function recordFailedAttempt(database: Database, address: string): Promise<void> {
  await incrementFailedAttemptCount(database, [address]);
}

export async function deleteSignInCode(database: Database, address: string): Promise<void> {
  await deleteSignInCodeByAddress(database, [address]);
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await deleteSignInCodesByExpiry(database, [now]);
}

export async function saveSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await insertSession(database, [userId, tokenHash, now]);
}

/** Deletes the user's session, only if it is `sessionId` when that is given. Returns its id. */
export async function deleteSession(
  database: Database,
  userId: string,
  sessionId?: string,
): Promise<string | null> {
  const [session] = await deleteSessionByUser(database, [userId, sessionId]);
  return session?.id ?? null;
}
