import {
  CODE_LIFETIME_MINUTES,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@plinth/domain/account/credentials';
import { sessionResponseSchema } from '@plinth/domain/account/profile';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../http/errors';
import { createRateLimit } from '../http/rate-limit';
import { createCode, redeemCode } from './codes';
import { findUserByEmail, replacePassword } from './queries';
import { createSession } from './sessions';

export const resetRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const requestLimit = createRateLimit(database, { name: 'reset', maxCount: 5, windowMinutes: 60 });

  async function sendResetCode(email: string): Promise<void> {
    const user = await findUserByEmail(database, email);
    if (!user) return;
    const code = await createCode(database, user.id, 'reset');
    await services.mail.send({
      to: email,
      subject: 'Your Plinth reset code',
      text: `Your code is ${code}.\n\nEnter it in Plinth within ${CODE_LIFETIME_MINUTES} minutes to choose a new password. If you did not ask for it, ignore this message.`,
    });
  }

  server.post('/auth/reset', { schema: { body: resetRequestSchema } }, async (request, reply) => {
    await requestLimit.consume(request.body.email);
    // Not awaited: SMTP latency or failure would reveal that the email is registered.
    sendResetCode(request.body.email).catch((err: unknown) =>
      request.log.error({ err }, 'Failed to send a reset code'),
    );
    return reply.code(202).send({});
  });

  server.post(
    '/auth/reset/confirm',
    { schema: { body: resetConfirmationSchema, response: { 200: sessionResponseSchema } } },
    async ({ body }) => {
      const user = await findUserByEmail(database, body.email);
      const isMatch = await redeemCode(database, user?.id, 'reset', body.code);
      if (!user || !isMatch) {
        throw new HttpError(400, 'invalid_code', 'That code is wrong or has expired.');
      }
      await replacePassword(database, user.id, body.password);
      return createSession(database, user.id);
    },
  );
};
