import { insertUser } from '../../server/src/auth/queries';
import { grantPro } from '../../server/src/billing/queries';
import type { Queryable } from '../../server/src/database/pool';
import { updateProfile } from '../../server/src/profile/queries';

export const TEST_PASSWORD = 'plinth-dev-password';
export const TEST_LOGINS = [
  { email: 'free@plinth.example', displayName: 'Student', role: 'student', isPro: false },
  { email: 'pro@plinth.example', displayName: 'Clinician', role: 'pro_user', isPro: true },
] as const;

export async function createTestLogins(database: Queryable): Promise<void> {
  for (const { email, displayName, role, isPro } of TEST_LOGINS) {
    const userId = await insertUser(database, { email, displayName, password: TEST_PASSWORD });
    if (!userId) continue;
    await updateProfile(database, userId, { role, interests: ['knee', 'biomechanics'] });
    if (isPro) await grantPro(database, userId);
  }
}
