import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Billing, Plan } from '@/lib/services/types';

const RECEIPT_KEY = 'local-billing/receipt';
/** Store "fail" or "cancel" under this key to choose the outcome of purchases. */
const OUTCOME_KEY = 'local-billing/outcome';

const DAY_MS = 86_400_000;
const PLANS: Plan[] = [
  { id: 'yearly', title: 'Yearly', price: '£39.99', period: 'year' },
  { id: 'monthly', title: 'Monthly', price: '£4.99', period: 'month' },
];

async function findActiveReceipt(): Promise<string | null> {
  const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
  return Number(receipt?.split(':')[2]) > Date.now() ? receipt : null;
}

export const localBilling: Billing = {
  getPlans: async () => PLANS,
  async purchase(planId) {
    const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
    if (outcome === 'fail') throw new Error(`Purchase failed because ${OUTCOME_KEY} is "fail"`);
    if (outcome === 'cancel') return { status: 'cancelled' };

    const expiryMs = Date.now() + (planId === 'yearly' ? 365 : 30) * DAY_MS;
    const receipt = `local:${randomUUID()}:${expiryMs}`;
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return { status: 'purchased', receipt };
  },
  restore: findActiveReceipt,
  isPro: async () => (await findActiveReceipt()) !== null,
};
