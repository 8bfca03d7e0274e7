import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'crewline-refresh';
// The shortest that Android allows. Either system may wait far longer.
const EVERY_MINUTES = 15;

/** Call this as the app's code loads: the system may start it for this alone, with no screen. */
export function defineBackgroundRefresh(refresh) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    refresh().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const scheduleBackgroundRefresh = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
