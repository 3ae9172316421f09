import type { Queryable } from '../database/pool';
import type { VerifiedPurchase } from '../services';

/** Inserts or renews the entitlement. Returns false when another user owns the transaction. */
export async function recordPurchase(
  database: Queryable,
  userId: string,
  purchase: VerifiedPurchase,
) {
  const { rowCount } = await database.query(
    `INSERT INTO entitlements (transaction_id, user_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (transaction_id) DO UPDATE SET expires_at = excluded.expires_at
     WHERE entitlements.user_id = excluded.user_id`,
    [purchase.transactionId, userId, purchase.expiresAt],
  );
  return rowCount === 1;
}
