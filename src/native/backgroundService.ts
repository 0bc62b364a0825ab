import BackgroundFetch from 'react-native-background-fetch';

import type {BackgroundService} from '../services/BackgroundService';

const FETCH_INTERVAL_MINUTES = 15;

/** The system throttles an app that does not report a task as finished. */
async function runTask(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  // The next fetch event retries a failed task.
  await task().catch(() => undefined);
  BackgroundFetch.finish(taskId);
}

export const backgroundService: BackgroundService = {
  async scheduleTask(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        // The remaining options apply to Android only.
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },

  async cancelTask() {
    await BackgroundFetch.stop();
  },
};

/** Android runs `task`, instead of the scheduled one, when the app has no UI. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, task),
  );
}
