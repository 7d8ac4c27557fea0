import type { NotificationPreferences } from '../account/schemas.js';
import { defineQuery, type Database } from '../database/query.js';
import type { PushToken } from './schemas.js';

interface PushRecipient extends PushToken {
  preferences: Partial<NotificationPreferences>;
  partnerName: string | null;
}

const selectPushRecipient = defineQuery<PushRecipient>(
  'selectPushRecipient',
  `SELECT push_tokens.platform, push_tokens.token, users.notification_preferences AS preferences,
          partners.display_name AS "partnerName"
   FROM users
   JOIN sessions ON sessions.user_id = users.id
   JOIN push_tokens ON push_tokens.session_id = sessions.id
   LEFT JOIN pairing_members ON pairing_members.user_id = users.id
   LEFT JOIN users partners ON partners.id = pairing_members.partner_id
   WHERE users.id = $1`,
);

const deletePushTokenBySession = defineQuery(
  'deletePushTokenBySession',
  'DELETE FROM push_tokens WHERE session_id = $1',
);

const deletePushTokenByValue = defineQuery(
  'deletePushTokenByValue',
  'DELETE FROM push_tokens WHERE token = $1',
);

// A phone that changes account keeps its token, which must stop serving the previous account.
const upsertPushToken = defineQuery(
  'upsertPushToken',
  `INSERT INTO push_tokens (session_id, platform, token)
   SELECT id, $2, $3 FROM sessions WHERE id = $1
   ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform`,
);

export async function findPushRecipient(
  database: Database,
  userId: string,
): Promise<PushRecipient | null> {
  const [recipient] = await selectPushRecipient(database, [userId]);
  return recipient ?? null;
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await deletePushTokenByValue(database, [token]);
}

export async function replacePushToken(
  database: Database,
  sessionId: string,
  { platform, token }: PushToken,
): Promise<void> {
  await deletePushTokenBySession(database, [sessionId]);
  await upsertPushToken(database, [sessionId, platform, token]);
}
