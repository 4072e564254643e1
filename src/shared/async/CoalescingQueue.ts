import { SerialQueue } from './SerialQueue';

/** Runs one repeatable task serially. All requests made during a run share a single following run. */
export class CoalescingQueue {
  private readonly queue = new SerialQueue();
  private nextRun: Promise<void> | null = null;

  runTask(task: () => Promise<void>): Promise<void> {
    this.nextRun ??= this.queue.runTask(() => {
      this.nextRun = null;
      return task();
    });
    return this.nextRun;
  }
}
