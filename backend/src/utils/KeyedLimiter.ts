import pLimit, { type LimitFunction } from 'p-limit';

/** Runs at most `concurrency` tasks of one key at a time, in order. Keeps no state for an idle key. */
export class KeyedLimiter {
  private readonly queueByKey = new Map<
    string,
    { limitConcurrency: LimitFunction; taskCount: number }
  >();

  constructor(private readonly concurrency: number) {}

  /** Running and waiting tasks. */
  countTasks(key: string): number {
    return this.queueByKey.get(key)?.taskCount ?? 0;
  }

  async runTask<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.queueByKey.get(key) ?? {
      limitConcurrency: pLimit(this.concurrency),
      taskCount: 0,
    };
    this.queueByKey.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limitConcurrency(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) {
        this.queueByKey.delete(key);
      }
    }
  }
}
