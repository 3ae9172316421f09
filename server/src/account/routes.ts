import {
  passwordChangeSchema,
  passwordConfirmationSchema,
} from '@plinth/domain/account/credentials';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { deleteUser, replacePassword } from '../auth/queries';
import { getTokenHash } from '../auth/sessions';
import { createRateLimit } from '../http/rate-limit';
import { exportUserData } from './export-user-data';
import { createPasswordVerifier } from './password-verifier';
import { phoneRoutes } from './phone-routes';

const confirmationOptions = { schema: { body: passwordConfirmationSchema } };

export const accountRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const verifyPassword = createPasswordVerifier(database);
  const exportLimit = createRateLimit(database, {
    name: 'export',
    maxCount: 10,
    windowMinutes: 60,
  });

  server.post(
    '/account/password',
    { schema: { body: passwordChangeSchema } },
    async (request, reply) => {
      const { userId, body } = request;
      await verifyPassword(userId, body.password);
      await replacePassword(database, userId, body.newPassword, getTokenHash(request));
      return reply.code(204).send();
    },
  );

  server.post('/account/export', confirmationOptions, async ({ userId, body }) => {
    await verifyPassword(userId, body.password);
    await exportLimit.consume(userId);
    return exportUserData(database, userId);
  });

  server.post('/account/delete', confirmationOptions, async ({ userId, body }, reply) => {
    await verifyPassword(userId, body.password);
    await deleteUser(database, userId);
    return reply.code(204).send();
  });

  await server.register(phoneRoutes);
};
