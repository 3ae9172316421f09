import { randomUUID } from 'node:crypto';
import { signInSchema, signUpSchema } from '@plinth/domain/account/credentials';
import { sessionResponseSchema } from '@plinth/domain/account/profile';
import argon2 from 'argon2';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../http/errors';
import { createRateLimit } from '../http/rate-limit';
import { codeRoutes } from './code-routes';
import { findUserByEmail, hashPassword, insertUser, setEmailContested } from './queries';
import { createSession, revokeSession } from './sessions';

export const authRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const response = { 200: sessionResponseSchema };
  // A lecture hall shares one IP address, so the strict limit is per account.
  const addressLimit = createRateLimit(database, {
    name: 'auth-address',
    maxCount: 1000,
    windowMinutes: 10,
  });
  const signInLimit = createRateLimit(database, {
    name: 'sign-in',
    maxCount: 10,
    windowMinutes: 15,
  });
  // Verified when the email is unknown, so response time does not reveal whether it is registered.
  const dummyPasswordHash = await hashPassword(randomUUID());

  server.addHook('onRequest', (request) => addressLimit.consume(request.ip));

  server.post('/auth/sign-up', { schema: { body: signUpSchema, response } }, async ({ body }) => {
    const userId = await insertUser(database, body);
    if (!userId) {
      await setEmailContested(database, body.email, true);
      throw new HttpError(
        409,
        'email_taken',
        'That email already has an account. Sign in instead.',
      );
    }
    return createSession(database, userId);
  });

  server.post('/auth/sign-in', { schema: { body: signInSchema, response } }, async ({ body }) => {
    await signInLimit.consume(body.email);
    const user = await findUserByEmail(database, body.email);
    const isMatch = await argon2.verify(user?.passwordHash ?? dummyPasswordHash, body.password);
    if (!user || !isMatch) {
      throw new HttpError(401, 'invalid_credentials', 'That email and password do not match.');
    }
    await signInLimit.reset(body.email);
    return createSession(database, user.id);
  });

  server.post('/auth/sign-out', async (request, reply) => {
    await revokeSession(request);
    return reply.code(204).send();
  });

  await server.register(codeRoutes);
};
