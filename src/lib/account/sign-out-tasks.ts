import { withTimeout } from 'es-toolkit/promise';

export const SIGN_OUT_TASK_TIMEOUT_MS = 5000;

type SignOutTask = () => Promise<unknown>;

/** The work that open screens must finish before a sign-out or a 401 unmounts them. */
export function createSignOutTasks() {
  const tasks = new Set<SignOutTask>();

  /** Returns the function that removes `task`. */
  function addTask(task: SignOutTask): () => void {
    tasks.add(task);
    return () => void tasks.delete(task);
  }

  /** Never rejects: a task that fails or times out must not prevent the sign-out. */
  async function runTasks(): Promise<void> {
    await Promise.allSettled([...tasks].map((task) => withTimeout(task, SIGN_OUT_TASK_TIMEOUT_MS)));
  }

  return { addTask, runTasks };
}
