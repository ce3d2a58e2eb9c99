import type { SourcePageReply } from '@whiteboard/contract';
import { ApiError } from '../http/ApiError';
import { WorkerLimitError, WorkerPool } from '../workers/WorkerPool';
import { SourceRefusal, type RefusalCause } from './refusal';
import type { DrawTask, Reading, ReadTask, SourceOutcome } from './sources.worker';

export function refuseSource(cause: RefusalCause): ApiError {
  const { code, message } = new SourceRefusal(cause);
  return new ApiError(code, message);
}

/** Opens students' files in worker threads, within a time and a memory limit. */
export class SourceReader {
  private readonly workers = new WorkerPool<ReadTask | DrawTask, SourceOutcome>({
    name: 'sources',
    timeLimitMs: 30_000,
    memoryMb: 640,
    threads: 2,
    // Each waiting task holds a whole file.
    maxWaiting: 24,
  });

  warm(): void {
    this.workers.warm();
  }

  read(task: ReadTask, signal: AbortSignal): Promise<Reading> {
    return this.run(task, signal);
  }

  draw(task: DrawTask, signal: AbortSignal): Promise<SourcePageReply> {
    return this.run(task, signal);
  }

  close(): Promise<void> {
    return this.workers.close();
  }

  private async run<Result>(task: ReadTask | DrawTask, signal: AbortSignal): Promise<Result> {
    const outcome = await this.workers.run(task, signal).catch((error: unknown) => {
      throw error instanceof WorkerLimitError ? refuseSource('tooComplex') : error;
    });
    if ('refused' in outcome) throw refuseSource(outcome.refused);
    return outcome as Result;
  }
}
