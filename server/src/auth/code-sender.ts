import type { CodeRequest } from '@plinth/domain/account/credentials';
import type { FastifyInstance } from 'fastify';
import { createRateLimit } from '../http/rate-limit';
import { formatCodeText, requireSms } from './code-messages';
import { createCode } from './codes';
import { findUserByEmail } from './queries';

interface CodeDelivery extends CodeRequest {
  purpose: 'reset' | 'sign-in';
}

/** Sends codes to signed-out users, without revealing which emails are registered. */
export function createCodeSender(server: FastifyInstance) {
  const { database, services } = server;
  const requestLimit = createRateLimit(database, { name: 'code', maxCount: 5, windowMinutes: 60 });
  const pendingDeliveries = new Set<Promise<void>>();
  server.addHook('onClose', () => Promise.all(pendingDeliveries));

  async function deliverCode({ email, purpose, channel }: CodeDelivery): Promise<void> {
    const user = await findUserByEmail(database, email);
    const to = channel === 'sms' ? user?.phoneNumber : email;
    if (!user || !to) return;

    const text = formatCodeText(await createCode(database, { userId: user.id, purpose }), purpose);
    if (channel === 'sms') await requireSms(services).send({ to, text });
    else await services.mail.send({ to, subject: `Your Plinth ${purpose} code`, text });
  }

  async function requestCode(request: CodeDelivery): Promise<void> {
    if (request.channel === 'sms') requireSms(services);
    await requestLimit.consume(`${request.purpose}:${request.email}`);
    // Not awaited: delivery latency or failure would reveal that the email is registered.
    const delivery = deliverCode(request)
      .catch((err: unknown) =>
        server.log.error({ err }, `Failed to send a ${request.purpose} code`),
      )
      .finally(() => pendingDeliveries.delete(delivery));
    pendingDeliveries.add(delivery);
  }

  return { requestCode };
}
