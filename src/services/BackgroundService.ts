/** Periodic work while the app is not in the foreground. */
export interface BackgroundService {
  /** The system decides when `task` runs: at most every 15 minutes. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
  cancelTask(): Promise<void>;
}
