export class TasksClosedError extends Error {}

/** Background work that can be stopped all at once, and waited for. */
export class Tasks {
  private readonly running = new Map<AbortController, Promise<unknown>>();
  private closed = false;

  get isClosed(): boolean {
    return this.closed;
  }

  /** The signal aborts on closing, and also when `cancel` does. Once closed, no work starts. */
  async run<Result>(work: (signal: AbortSignal) => Promise<Result>, cancel?: AbortSignal): Promise<Result> {
    if (this.closed) throw new TasksClosedError();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (cancel?.aborted) abort();
    cancel?.addEventListener('abort', abort);
    try {
      const result = work(controller.signal);
      this.running.set(controller, result);
      return await result;
    } finally {
      this.running.delete(controller);
      cancel?.removeEventListener('abort', abort);
    }
  }

  /** Resolves once every task has ended. */
  async close(): Promise<void> {
    this.closed = true;
    const ending = [...this.running.values()];
    for (const controller of this.running.keys()) controller.abort();
    await Promise.allSettled(ending);
  }

  reopen(): void {
    this.closed = false;
  }
}
