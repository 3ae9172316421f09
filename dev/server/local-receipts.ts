import type { Receipts } from '../../server/src/services';

/** Accepts the receipts of dev/stand-ins/local-billing.ts: `local:<transactionId>:<expiry in ms>`. */
export const localReceipts: Receipts = {
  async verify(receipt) {
    const [, transactionId, expiryMs] = /^local:([\w-]{1,64}):(\d{13})$/.exec(receipt) ?? [];
    return transactionId ? { transactionId, expiresAt: new Date(Number(expiryMs)) } : null;
  },
};
