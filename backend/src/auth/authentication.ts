import type { Request } from 'express';
import { defineQuery, type Database } from '../database/query.js';
import { ApiError } from '../http/ApiError.js';
import { hashToken } from './secrets.js';

export interface Session {
  userId: string;
  sessionId: string;
}

const selectSession = defineQuery<Session>(
  'selectSession',
  'SELECT user_id AS "userId", id AS "sessionId" FROM sessions WHERE token_hash = $1',
);

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Authorization must hold the bearer token of a session');
}

export async function findSession(database: Database, token: string): Promise<Session | null> {
  const [session] = await selectSession(database, [hashToken(token)]);
  return session ?? null;
}

export async function authenticateRequest(database: Database, request: Request): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(database, token));
  if (!session) {
    throw createUnauthorizedError();
  }
  return session;
}
