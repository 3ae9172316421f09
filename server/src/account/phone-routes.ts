import { phoneConfirmationSchema, phoneRequestSchema } from '@plinth/domain/account/credentials';
import { profileSchema } from '@plinth/domain/account/profile';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { formatCodeText, requireSms } from '../auth/code-messages';
import { createCode, redeemCode } from '../auth/codes';
import { HttpError } from '../http/errors';
import { createRateLimit } from '../http/rate-limit';
import { getProfile, setPhoneNumber } from '../profile/queries';
import { createPasswordVerifier } from './password-verifier';

const purpose = 'confirm-phone';

export const phoneRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const verifyPassword = createPasswordVerifier(database);
  const smsLimit = createRateLimit(database, { name: 'sms', maxCount: 5, windowMinutes: 60 });
  const response = { 200: profileSchema };

  server.post(
    '/account/phone',
    { schema: { body: phoneRequestSchema } },
    async (request, reply) => {
      const { userId } = request;
      const { phoneNumber, password } = request.body;
      const sms = requireSms(services);
      await verifyPassword(userId, password);
      await smsLimit.consume(userId);
      await smsLimit.consume(phoneNumber);

      const code = await createCode(database, { userId, purpose, phoneNumber });
      await sms
        .send({ to: phoneNumber, text: formatCodeText(code, purpose) })
        .catch((err: unknown) => {
          request.log.error({ err }, `Failed to send a ${purpose} code`);
          throw new HttpError(
            502,
            'sms_failed',
            'We could not text that number. Check it and try again.',
          );
        });
      return reply.code(202).send({});
    },
  );

  server.post(
    '/account/phone/confirm',
    { schema: { body: phoneConfirmationSchema, response } },
    async ({ userId, body: { phoneNumber, code } }) => {
      await redeemCode(database, { userId, purpose, phoneNumber }, code);
      await setPhoneNumber(database, userId, phoneNumber);
      return getProfile(database, userId);
    },
  );

  server.delete('/account/phone', { schema: { response } }, async ({ userId }) => {
    await setPhoneNumber(database, userId, null);
    return getProfile(database, userId);
  });
};
