import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { BUNDLE_DIR } from '../config/paths';
import { faultCode } from '../db/faults';
import { ApiError } from '../http/ApiError';
import { untilAborted } from '../http/deadline';

export interface PoolOptions {
  /**
   * NAME of a NAME.worker.ts. That file's default export does a task, and its `ready` export runs
   * once in each new thread, off the clock.
   */
  name: string;
  /** Counts only the time that a thread spends on the task: neither queueing nor starting up. */
  timeLimitMs: number;
  /** Bounds the JavaScript heap. WebAssembly memory lies outside it. */
  memoryMb: number;
  threads?: number;
  maxWaiting?: number;
  /** Where the built worker is. */
  folder?: string;
}

export class WorkerLimitError extends Error {
  override name = 'WorkerLimitError';

  constructor(readonly limit: 'time' | 'memory') {
    super(`The task passed its ${limit} limit`);
  }
}

/** One thread in a Piscina of its own, because a shared one does not say when a task starts to run. */
interface Lane {
  thread: Piscina;
  ready: Promise<unknown>;
}

/** Runs untrusted input off the event loop. A thread that passes a limit is ended and replaced. */
export class WorkerPool<Task, Result> {
  private readonly options: Required<PoolOptions>;
  private readonly lanes = new Set<Lane>();
  private readonly idle: Lane[] = [];
  private readonly waiting: ((lane: Lane) => void)[] = [];
  private closed = false;

  constructor(options: PoolOptions) {
    const threads = Math.max(2, Math.min(4, availableParallelism() - 1));
    this.options = { threads, maxWaiting: 2000, folder: BUNDLE_DIR, ...options };
  }

  /** Starts threads ahead of the first task. */
  warm(threads = 1): void {
    while (this.lanes.size < Math.min(threads, this.options.threads)) this.handOver(this.startLane());
  }

  /** Rejects with a WorkerLimitError, the signal's reason, or whatever the worker threw. */
  async run(task: Task, signal = new AbortController().signal): Promise<Result> {
    const lane = await this.takeLane(signal);
    let timer: NodeJS.Timeout | undefined;
    try {
      await lane.ready;
      const result = await untilAborted<Result>(
        signal,
        () =>
          new Promise((resolve, reject) => {
            // After a stalled event loop, a result that is already waiting is read before the immediate.
            const giveUp = () => setImmediate(() => reject(new WorkerLimitError('time')));
            timer = setTimeout(giveUp, this.options.timeLimitMs);
            lane.thread.run(task).then(resolve, reject);
          }),
      );
      this.handOver(lane);
      return result;
    } catch (error) {
      this.replace(lane);
      throw faultCode(error) === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError('memory') : error;
    } finally {
      clearTimeout(timer);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([...this.lanes].map(({ thread }) => thread.destroy()));
  }

  private startLane(): Lane {
    const { folder, name, memoryMb } = this.options;
    const thread = new Piscina({
      filename: join(folder, `${name}.worker.js`),
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: { maxOldGenerationSizeMb: memoryMb },
      env: {},
    });
    const lane = { thread, ready: thread.run(undefined, { name: 'ready' }) };
    // A fault in an idle thread is reported to the next task that it is given.
    thread.on('error', (error) => (lane.ready = Promise.reject(error)).catch(() => {}));
    lane.ready.catch(() => {});
    this.lanes.add(lane);
    return lane;
  }

  private async takeLane(signal: AbortSignal): Promise<Lane> {
    signal.throwIfAborted();
    const lane = this.idle.shift() ?? (this.lanes.size < this.options.threads ? this.startLane() : undefined);
    if (lane) return lane;
    if (this.waiting.length >= this.options.maxWaiting) {
      throw new ApiError('unavailable', 'The server is busy. Try again in a moment.');
    }
    return new Promise((resolve, reject) => {
      const onAbort = () => {
        this.waiting.splice(this.waiting.indexOf(receive), 1);
        reject(signal.reason);
      };
      const receive = (freed: Lane) => {
        signal.removeEventListener('abort', onAbort);
        resolve(freed);
      };
      signal.addEventListener('abort', onAbort, { once: true });
      this.waiting.push(receive);
    });
  }

  private handOver(lane: Lane): void {
    const receive = this.waiting.shift();
    if (receive) receive(lane);
    else this.idle.push(lane);
  }

  private replace(lane: Lane): void {
    this.lanes.delete(lane);
    if (this.closed) return;
    void lane.thread.destroy();
    this.handOver(this.startLane());
  }
}
