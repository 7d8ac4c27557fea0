import type { ClientBase } from 'pg';
import { createUnauthorizedError } from '../auth/authentication.js';
import { defineQuery, getOnlyRow, type Database } from '../database/query.js';
import type { Account, AccountUpdate, NotificationPreferences } from './schemas.js';

interface AccountRow extends Omit<Account, 'notificationPreferences'> {
  notificationPreferences: Partial<NotificationPreferences>;
}

const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  encouragements: true,
  pairing: true,
  arrivals: true,
  plus: true,
  goalProgress: true,
};

const ACCOUNT_COLUMNS = `id, email, phone_number AS "phoneNumber", display_name AS "displayName",
  step_source AS "stepSource", daily_goal AS "dailyGoal", weekly_goal AS "weeklyGoal",
  notification_preferences AS "notificationPreferences"`;

// The no-op updates lock and return an existing row.
const upsertUserByEmail = defineQuery<AccountRow>(
  'upsertUserByEmail',
  `INSERT INTO users (email, created_at) VALUES ($1, $2)
   ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
   RETURNING ${ACCOUNT_COLUMNS}`,
);

const upsertUserByPhoneNumber = defineQuery<AccountRow>(
  'upsertUserByPhoneNumber',
  `INSERT INTO users (phone_number, created_at) VALUES ($1, $2)
   ON CONFLICT (phone_number) DO UPDATE SET created_at = users.created_at
   RETURNING ${ACCOUNT_COLUMNS}`,
);

const selectUser = defineQuery<AccountRow>(
  'selectUser',
  `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1`,
);

const updateUser = defineQuery<AccountRow>(
  'updateUser',
  `UPDATE users
   SET display_name = coalesce($2, display_name), step_source = coalesce($3, step_source),
       daily_goal = coalesce($4, daily_goal), weekly_goal = coalesce($5, weekly_goal),
       notification_preferences = notification_preferences || $6
   WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
);

const selectUsersForUpdate = defineQuery<{ id: string }>(
  'selectUsersForUpdate',
  'SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
);

const deleteUser = defineQuery('deleteUser', 'DELETE FROM users WHERE id = $1');

function convertToAccount(row: AccountRow | undefined): Account {
  // The account was deleted after the request was authenticated.
  if (!row) {
    throw createUnauthorizedError();
  }
  return {
    ...row,
    notificationPreferences: {
      ...DEFAULT_NOTIFICATION_PREFERENCES,
      ...row.notificationPreferences,
    },
  };
}

/** `address` is an email address or an E.164 phone number. The user's row is left locked. */
export async function findOrCreateAccount(
  database: Database,
  address: string,
  now: Date,
): Promise<Account> {
  const upsertUser = address.includes('@') ? upsertUserByEmail : upsertUserByPhoneNumber;
  return convertToAccount(getOnlyRow(await upsertUser(database, [address, now])));
}

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const [row] = await selectUser(database, [userId]);
  return convertToAccount(row);
}

export async function isAccountDeleted(database: Database, userId: string): Promise<boolean> {
  const rows = await selectUser(database, [userId]);
  return rows.length === 0;
}

export async function updateAccount(
  database: Database,
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  const [row] = await updateUser(database, [
    userId,
    update.displayName,
    update.stepSource,
    update.dailyGoal,
    update.weeklyGoal,
    update.notificationPreferences ?? {},
  ]);
  return convertToAccount(row);
}

/**
 * Locks the rows of `userIds` in id order and returns the ids that exist. To prevent deadlocks, a
 * transaction takes these locks before those on pairings and consent.
 */
export async function lockUsers(database: Database, userIds: string[]): Promise<string[]> {
  const users = await selectUsersForUpdate(database, [userIds]);
  return users.map((user) => user.id);
}

/** Locks the requesting user, and `otherUserId` if given. Throws a 401 if `userId` is deleted. */
export async function lockRequester(
  database: Database,
  userId: string,
  otherUserId = userId,
): Promise<void> {
  const lockedIds = await lockUsers(database, [userId, otherUserId]);
  if (!lockedIds.includes(userId)) {
    throw createUnauthorizedError();
  }
}

/** Locks the requesting user and a second user, whose id may change until the locks are held. */
export async function lockUserPair(
  client: ClientBase,
  userId: string,
  findOtherUserId: () => Promise<string | undefined>,
): Promise<void> {
  const otherUserId = await findOtherUserId();
  await client.query('SAVEPOINT before_user_locks');
  await lockRequester(client, userId, otherUserId);
  if ((await findOtherUserId()) !== otherUserId) {
    // Releases the locks, because adding one would violate the id order.
    await client.query('ROLLBACK TO SAVEPOINT before_user_locks');
    await lockUserPair(client, userId, findOtherUserId);
  }
}

/** Every table that holds the user's id cascades from this deletion. */
export async function deleteAccountRows(database: Database, userId: string): Promise<void> {
  await deleteUser(database, [userId]);
}
