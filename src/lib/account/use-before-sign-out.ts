import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './context';

/** Delays a sign-out, including one caused by a 401, until `task` settles. */
export function useBeforeSignOut(task: () => Promise<unknown>): void {
  const { signOutTasks } = useAccount();
  const runTask = useEffectEvent(task);
  useEffect(() => signOutTasks.addTask(() => runTask()), [signOutTasks]);
}
