import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refreshWidgets';
/** The system treats this as a minimum. An Android widget moves to a new hour only when the task runs. */
const MIN_INTERVAL_MINUTES = 30;

/** Call at module scope of the entry: the system can start the task without mounting the app. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Without background tasks the widgets still update whenever the app is opened.
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(() => undefined);
}
