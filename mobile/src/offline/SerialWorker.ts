/** Runs tasks one at a time, until findNextTask has none or the worker is paused. */
export class SerialWorker<Task> {
  private isRunning = false;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly findNextTask: () => Task | undefined,
    private readonly runTask: (task: Task) => Promise<void>,
  ) {}

  async runTasks(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    try {
      let task = this.findNextTask();
      while (task && this.pauseTimer === undefined) {
        await this.runTask(task);
        task = this.findNextTask();
      }
    } finally {
      this.isRunning = false;
    }
  }

  pauseTasks(delayMs: number): void {
    this.pauseTimer = setTimeout(() => this.resumeTasks(), delayMs);
  }

  resumeTasks(): void {
    this.cancelPause();
    void this.runTasks();
  }

  cancelPause(): void {
    clearTimeout(this.pauseTimer);
    this.pauseTimer = undefined;
  }
}
