import type { Profile } from '@plinth/domain/account/profile';
import { useStore } from 'zustand';
import { createRequiredContext } from '../create-required-context';
import type { Services } from '../services/types';
import type { Account } from './open-account';
import type { Session } from './session';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
/** Provided on the signed-in routes only. */
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export function useProfile(): Profile {
  return useStore(useAccount().profile);
}
