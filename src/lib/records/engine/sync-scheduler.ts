import { noop } from 'es-toolkit/function';
import pLimit from 'p-limit';

const WRITE_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs `runSync` one call at a time and, while started, retries it with exponential backoff. */
export function createSyncScheduler(runSync: () => Promise<void>) {
  const runExclusively = pLimit(1);
  let waitingRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStarted = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleSync(): void {
    if (!isStarted || timer !== undefined) return;
    const delayMs = Math.min(WRITE_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    timer = setTimeout(requestSync, delayMs);
  }

  async function attemptSync(): Promise<void> {
    waitingRun = null;
    cancelTimer();
    try {
      await runSync();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      scheduleSync();
      throw error;
    }
  }

  /** Settles with a run that begins after this call. Callers that wait together share that run. */
  function sync(): Promise<void> {
    waitingRun ??= runExclusively(attemptSync);
    return waitingRun;
  }

  /** Starts a sync without waiting for its outcome. */
  function requestSync(): void {
    sync().catch(noop);
  }

  /** Syncs now, after each write and after each failure. Returns the function that stops it. */
  function startAutoSync(): () => void {
    isStarted = true;
    requestSync();
    return () => {
      isStarted = false;
      cancelTimer();
    };
  }

  return { sync, requestSync, scheduleSync, startAutoSync };
}
