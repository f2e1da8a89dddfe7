import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export const TASK = 'sync';
const INTERVAL_MINUTES = 15;

/** Must run as the bundle loads, since the system starts the task with no screen. */
export function defineBackgroundSync(sync: () => Promise<void>): void {
  defineTask(TASK, () =>
    sync().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
