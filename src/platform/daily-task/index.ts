import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "turnbyturn.daily-sync";
/** Several chances a day, since the system skips runs as it likes and the work itself keeps to once a day. */
const INTERVAL_MIN = 6 * 60;

/** Call at the top of a module that the app's entry imports: the system may start the app with no screen. */
export function defineDailyTask(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function scheduleDailyTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN });
}
