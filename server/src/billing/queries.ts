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

/** Replaces the operator's grant for `userId`. Without `dayCount` it never expires. */
export async function grantPro(database: Queryable, userId: string, dayCount?: number) {
  await database.query(
    `INSERT INTO entitlements (transaction_id, user_id, expires_at)
     VALUES ($1, $2, coalesce(now() + make_interval(days => $3), 'infinity'))
     ON CONFLICT (transaction_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [`operator:${userId}`, userId, dayCount],
  );
}

/** Expires all of the user's entitlements. The rows stay, so each purchase keeps its owner. */
export async function revokePro(database: Queryable, userId: string) {
  await database.query(
    'UPDATE entitlements SET expires_at = now() WHERE user_id = $1 AND expires_at > now()',
    [userId],
  );
}
