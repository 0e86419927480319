/** The asynchronous work running in this process, which a shutdown waits for even if its client has disconnected. */
export class TaskTracker {
  private readonly runningTasks = new Map<string | symbol, Promise<unknown>>();

  trackTask<Result>(task: Promise<Result>, key: string | symbol = Symbol()): Promise<Result> {
    const removeTask = () => this.runningTasks.delete(key);
    this.runningTasks.set(key, task);
    task.then(removeTask, removeTask);
    return task;
  }

  /** Starts the task, or joins the one that is already running under `key`. */
  async shareTask(key: string, startTask: () => Promise<void>): Promise<void> {
    await (this.runningTasks.get(key) ?? this.trackTask(startTask(), key));
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.allSettled(this.runningTasks.values());
  }
}
