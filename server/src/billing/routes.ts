import { profileSchema } from '@plinth/domain/account/profile';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { createRateLimit } from '../http/rate-limit';
import { getProfile } from '../profile/queries';
import { recordPurchase } from './queries';

/** Each verification is a request to the store. */
export const RECEIPT_RATE_LIMIT = { name: 'receipt', maxCount: 30, windowMinutes: 10 };

const schema = {
  body: z.object({ receipt: z.string().min(1).max(100_000) }),
  response: { 200: profileSchema },
};

export const billingRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const rateLimit = createRateLimit(database, RECEIPT_RATE_LIMIT);

  server.post('/billing/receipt', { schema }, async ({ body, userId }) => {
    await rateLimit.consume(userId);
    const purchase = await services.receipts?.verify(body.receipt);
    if (!purchase) {
      throw new HttpError(400, 'invalid_receipt', 'The store did not confirm this purchase.');
    }
    if (!(await recordPurchase(database, userId, purchase))) {
      throw new HttpError(
        409,
        'receipt_in_use',
        'This purchase belongs to another Plinth account.',
      );
    }
    return getProfile(database, userId);
  });
};
