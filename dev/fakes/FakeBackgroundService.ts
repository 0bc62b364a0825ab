import type {BackgroundService} from '../../src/services/BackgroundService';

/** The scheduled task runs only when `runTask` is called. */
export class FakeBackgroundService implements BackgroundService {
  private task: (() => Promise<void>) | undefined;

  get isScheduled(): boolean {
    return this.task !== undefined;
  }

  async scheduleTask(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }

  async cancelTask(): Promise<void> {
    this.task = undefined;
  }

  async runTask(): Promise<void> {
    await this.task?.();
  }
}
