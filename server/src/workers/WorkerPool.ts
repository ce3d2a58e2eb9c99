import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Piscina } from 'piscina';
import { BUNDLE_DIR } from '../config/paths';
import { faultCode } from '../db/faults';
import { ApiError } from '../http/ApiError';
import type { NumberedTask } from './thread.worker';

export interface PoolOptions {
  /**
   * NAME of a NAME.worker.ts. That file's default export does a task, and its `ready` export, if any, runs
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

const IDLE_THREAD_MS = 60_000;

/** Runs untrusted input off the event loop. A thread that passes a limit is ended and replaced. */
export class WorkerPool<Task, Result> {
  private readonly options: Required<PoolOptions>;
  /** For each unfinished task, what starts its clock. */
  private readonly clocks = new Map<number, () => void>();
  private lastId = 0;
  private pool?: Piscina<NumberedTask, Result>;

  constructor(options: PoolOptions) {
    const threads = Math.max(2, Math.min(4, availableParallelism() - 1));
    this.options = { threads, maxWaiting: 2000, folder: BUNDLE_DIR, ...options };
  }

  /** Starts threads ahead of the first task. */
  warm(threads = 1): void {
    this.pool ??= this.open(threads);
  }

  /** Rejects with a WorkerLimitError, the signal's reason, or whatever the worker threw. */
  async run(task: Task, signal?: AbortSignal): Promise<Result> {
    const { threads, maxWaiting, timeLimitMs } = this.options;
    // Piscina's own maxQueue leaves out tasks that have a signal.
    if (this.clocks.size >= threads + maxWaiting)
      throw new ApiError('unavailable', 'The server is busy. Try again in a moment.');

    const id = ++this.lastId;
    const overtime = new AbortController();
    const stop = signal ? AbortSignal.any([signal, overtime.signal]) : overtime.signal;
    let timer: NodeJS.Timeout | undefined;
    // After a stalled event loop, a result that is already waiting is read before the immediate.
    const giveUp = () => setImmediate(() => overtime.abort(new WorkerLimitError('time')));
    this.clocks.set(id, () => (timer = setTimeout(giveUp, timeLimitMs)));
    try {
      this.pool ??= this.open(1);
      return await this.pool.run({ id, task }, { signal: stop });
    } catch (error) {
      stop.throwIfAborted();
      throw faultCode(error) === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError('memory') : error;
    } finally {
      this.clocks.delete(id);
      clearTimeout(timer);
    }
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
  }

  private open(warmThreads: number): Piscina<NumberedTask, Result> {
    const { folder, name, threads, memoryMb } = this.options;
    const pool = new Piscina<NumberedTask, Result>({
      filename: join(BUNDLE_DIR, 'thread.worker.js'),
      workerData: pathToFileURL(join(folder, `${name}.worker.js`)).href,
      minThreads: Math.min(warmThreads, threads),
      maxThreads: threads,
      idleTimeout: IDLE_THREAD_MS,
      stricterFIFO: true,
      // A thread that sleeps in Atomics.wait could not go on loading.
      atomics: 'disabled',
      resourceLimits: { maxOldGenerationSizeMb: memoryMb },
      env: {},
    });
    pool.on('message', (id: number) => this.clocks.get(id)?.());
    // Piscina replaces an idle thread that fails, and no task is the worse for it.
    pool.on('error', () => {});
    return pool;
  }
}
