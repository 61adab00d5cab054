import type NetInfo from '@react-native-community/netinfo';
import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';
import { runBackgroundSync, type BackgroundRuntime } from './runBackgroundSync';

interface BackgroundLibraries {
  backgroundTask: Pick<typeof BackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>;
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
  netInfo: Pick<typeof NetInfo, 'refresh'>;
}

const TASK_NAME = 'background-sync';
/** A lower bound: each system picks the actual times. */
const MIN_INTERVAL_MINUTES = 30;

/** Call at the top level of the entry file, so that the task is defined in a background launch. */
export function registerBackgroundSync(
  runtime: BackgroundRuntime,
  { backgroundTask, taskManager, netInfo }: BackgroundLibraries,
): Promise<void> {
  const { Success, Failed } = backgroundTask.BackgroundTaskResult;
  taskManager.defineTask(TASK_NAME, async () => {
    try {
      // A suspended app still holds the network state from when it last ran.
      await netInfo.refresh();
      await runBackgroundSync(runtime);
      return Success;
    } catch {
      return Failed;
    }
  });
  return backgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
