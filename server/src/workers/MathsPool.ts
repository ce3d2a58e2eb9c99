import type { Calculator, Maths, MathsFunction } from '@whiteboard/tutor';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../http/ApiError';
import { WorkerPool } from './WorkerPool';

export interface MathsTask {
  name: MathsFunction;
  args: unknown[];
}

/** A backstop: the checker's own operation budget ends hard input long before this. */
const TIME_LIMIT_MS = 3000;
const MEMORY_MB = 256;

/** Runs the functions of @whiteboard/maths off the event loop. */
export class MathsPool implements Calculator {
  private readonly workers = new WorkerPool<MathsTask, unknown>({
    name: 'maths',
    timeLimitMs: TIME_LIMIT_MS,
    memoryMb: MEMORY_MB,
  });

  constructor(private readonly log: FastifyBaseLogger) {}

  warm(): void {
    this.workers.warm(2);
  }

  async call<Name extends MathsFunction>(
    name: Name,
    ...args: Parameters<Maths[Name]>
  ): Promise<ReturnType<Maths[Name]> | undefined> {
    try {
      return (await this.workers.run({ name, args })) as ReturnType<Maths[Name]>;
    } catch (err) {
      if (err instanceof ApiError) throw err;
      this.log.warn({ err, task: name }, 'a calculation was abandoned');
      return undefined;
    }
  }

  close(): Promise<void> {
    return this.workers.close();
  }
}
