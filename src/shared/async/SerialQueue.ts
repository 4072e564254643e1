/** Runs asynchronous tasks one at a time, in the order of submission. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    this.tail = Promise.allSettled([result]);
    return result;
  }
}
