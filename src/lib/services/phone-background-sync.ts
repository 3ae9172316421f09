import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundSync } from './types';

const TASK_NAME = 'background-sync';

export const phoneBackgroundSync: BackgroundSync = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  schedule: (intervalMinutes) => registerTaskAsync(TASK_NAME, { minimumInterval: intervalMinutes }),
  cancel: () => unregisterTaskAsync(TASK_NAME),
};
