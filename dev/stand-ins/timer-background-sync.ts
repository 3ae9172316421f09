import type { BackgroundSync } from '@/lib/services/types';

let definedTask: (() => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

/** Runs the task on a timer while the page is open. */
export const timerBackgroundSync: BackgroundSync = {
  defineTask(task) {
    definedTask = task;
  },
  async schedule(intervalMinutes) {
    timer ??= setInterval(() => definedTask?.().catch(console.warn), intervalMinutes * 60_000);
  },
  async cancel() {
    clearInterval(timer);
    timer = undefined;
  },
};
