import { randomBytes } from 'node:crypto';
import type { SessionResponse } from '@plinth/domain/account/profile';
import type { FastifyRequest } from 'fastify';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { getProfile } from '../profile/queries';
import { hashSecret } from './hash-secret';

const SESSION_LIFETIME = '90 days';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `authenticateRequest`. */
    userId: string;
  }
}

export function getTokenHash(request: FastifyRequest): Buffer {
  return hashSecret(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

export async function createSession(database: Queryable, userId: string): Promise<SessionResponse> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    `WITH expired AS (DELETE FROM auth_sessions WHERE user_id = $2 AND expires_at <= now())
     INSERT INTO auth_sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + $3::interval)`,
    [hashSecret(token), userId, SESSION_LIFETIME],
  );
  return { token, profile: await getProfile(database, userId) };
}

export async function authenticateRequest(request: FastifyRequest): Promise<void> {
  const { rows } = await request.server.database.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM auth_sessions WHERE token_hash = $1 AND expires_at > now()',
    [getTokenHash(request)],
  );
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'Sign in again to continue.');
  request.userId = rows[0].userId;
}

export async function revokeSession(request: FastifyRequest): Promise<void> {
  await request.server.database.query('DELETE FROM auth_sessions WHERE token_hash = $1', [
    getTokenHash(request),
  ]);
}
