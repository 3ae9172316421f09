import { randomUUID } from 'node:crypto';
import {
  codeChannelSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInCodeConfirmationSchema,
  codeRequestSchema,
  type CodeChannel,
} from '@plinth/domain/account/credentials';
import { sessionResponseSchema } from '@plinth/domain/account/profile';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runInTransaction } from '../database/pool';
import { setPhoneNumber } from '../profile/queries';
import { createCodeSender } from './code-sender';
import { redeemCode, type CodePurpose } from './codes';
import { findUserByEmail, replacePassword, setEmailContested } from './queries';
import { createSession } from './sessions';

const channelsSchema = { response: { 200: z.object({ channels: z.array(codeChannelSchema) }) } };

export const codeRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const { requestCode } = createCodeSender(server);
  const channels: CodeChannel[] = services.sms ? ['email', 'sms'] : ['email'];
  const response = { 200: sessionResponseSchema };

  async function redeemCodeByEmail(
    { email, code }: { email: string; code: string },
    purpose: CodePurpose,
  ) {
    const user = await findUserByEmail(database, email);
    return redeemCode(database, { userId: user?.id, purpose }, code);
  }

  function replaceCredentials(userId: string, password: string): Promise<void> {
    return runInTransaction(database, async (transaction) => {
      await replacePassword(transaction, userId, password);
      // Whoever knew the previous password could have confirmed their own number.
      await setPhoneNumber(transaction, userId, null);
    });
  }

  server.post('/auth/reset', { schema: { body: resetRequestSchema } }, async ({ body }, reply) => {
    await requestCode({ email: body.email, purpose: 'reset', channel: 'email' });
    return reply.code(202).send({});
  });

  server.post(
    '/auth/reset/confirm',
    { schema: { body: resetConfirmationSchema, response } },
    async ({ body }) => {
      const userId = await redeemCodeByEmail(body, 'reset');
      await replaceCredentials(userId, body.password);
      await setEmailContested(database, body.email, false);
      return createSession(database, userId);
    },
  );

  server.get('/auth/code/channels', { schema: channelsSchema }, () => ({ channels }));

  server.post('/auth/code', { schema: { body: codeRequestSchema } }, async ({ body }, reply) => {
    await requestCode({ ...body, purpose: 'sign-in' });
    return reply.code(202).send({});
  });

  server.post(
    '/auth/code/confirm',
    { schema: { body: signInCodeConfirmationSchema, response } },
    async ({ body }) => {
      const userId = await redeemCodeByEmail(body, 'sign-in');
      // Sign-up does not verify the email, so a contested account may have been created by someone
      // other than the email's owner. Their password and sessions must not outlive this sign-in.
      const user = await findUserByEmail(database, body.email);
      if (user?.isEmailContested) await replaceCredentials(userId, randomUUID());
      return createSession(database, userId);
    },
  );
};
