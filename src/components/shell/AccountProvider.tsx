import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { AccountContext, useSession } from '@/lib/account/context';

/** Provides the signed-in account. It renders nothing between sign-out and the route change. */
export function AccountProvider({ children }: PropsWithChildren) {
  const account = useStore(useSession(), (session) => session.account);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
