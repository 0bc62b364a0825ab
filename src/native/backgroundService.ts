import {Platform} from 'react-native';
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

/** Registers `task` for the launches in which the app has no UI. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  if (Platform.OS === 'ios') {
    // iOS has no headless mode, and without a scene no screen mounts to schedule
    // `task`. The call rejects when Background App Refresh is disabled.
    backgroundService.scheduleTask(task).catch(() => undefined);
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, task),
  );
}
