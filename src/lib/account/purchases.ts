import type { Profile } from '@plinth/domain/account/profile';
import { AppError, hasErrorCode } from '../api/errors';
import type { Billing } from '../services/types';
import type { Account } from './open-account';

export type PurchaseOutcome = 'activated' | 'cancelled' | 'not-found';

function throwStoreError(): never {
  throw new AppError('store_error', 'The store could not complete that. Try again.');
}

async function submitReceipt({ api, profile }: Account, receipt: string): Promise<PurchaseOutcome> {
  profile.setState(await api.post<Profile>('/billing/receipt', { receipt }));
  return profile.getState().isPro ? 'activated' : 'not-found';
}

export async function buyPlan(
  account: Account,
  billing: Billing,
  planId: string,
): Promise<PurchaseOutcome> {
  const result = await billing.purchase(planId).catch(throwStoreError);
  if (result.status === 'cancelled') return 'cancelled';
  return submitReceipt(account, result.receipt).catch((error: unknown) => {
    if (!hasErrorCode(error, 'offline')) throw error;
    // The offline message says "try again", which would invite a second purchase.
    throw new AppError(
      'receipt_pending',
      'Your purchase went through. Pro turns on as soon as you are back online.',
    );
  });
}

export async function restorePurchase(
  account: Account,
  billing: Billing,
): Promise<PurchaseOutcome> {
  const receipt = await billing.restore().catch(throwStoreError);
  return receipt ? submitReceipt(account, receipt) : 'not-found';
}

/** Submits a purchase or renewal that the store has recorded and the server has not. */
export async function reconcilePurchase(account: Account): Promise<void> {
  const { billing } = account.services;
  if (!billing || account.profile.getState().isPro) return;
  if (await billing.isPro()) await restorePurchase(account, billing);
}
