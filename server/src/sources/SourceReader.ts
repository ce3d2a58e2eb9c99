import type { SourceKind, SourcePageReply } from '@whiteboard/contract';
import { SourceRefusal, type RefusalCause } from '@whiteboard/sources';
import { ApiError } from '../http/ApiError';
import { WorkerLimitError, WorkerPool } from '../workers/WorkerPool';
import type { JobName, Jobs, Reading, SourceOutcome, SourceTask } from './sources.worker';

/** How many threads read one PDF. Each more would cost the memory of another copy of PDFium. */
const SHARES = 2;

export interface Upload {
  file: Uint8Array;
  kind: SourceKind;
}

export function refuseSource(cause: RefusalCause): ApiError {
  const { code, message } = new SourceRefusal(cause);
  return new ApiError(code, message);
}

/** Opens students' files in worker threads, within a time and a memory limit. */
export class SourceReader {
  private readonly workers = new WorkerPool<SourceTask, SourceOutcome>({
    name: 'sources',
    timeLimitMs: 30_000,
    memoryMb: 640,
    // Each waiting task holds a whole file.
    maxWaiting: 48,
  });

  warm(): void {
    this.workers.warm(SHARES);
  }

  async read({ file, kind }: Upload, signal: AbortSignal): Promise<Reading> {
    if (kind !== 'pdf') return this.run('readWhole', [file, kind], signal);
    const shares = Array.from({ length: SHARES }, (_, index) =>
      this.run('readShare', [file, { index, of: SHARES }], signal),
    );
    return this.run('assemble', [await Promise.all(shares)], signal);
  }

  draw(file: Uint8Array, page: number, signal: AbortSignal): Promise<SourcePageReply> {
    return this.run('draw', [file, page], signal);
  }

  close(): Promise<void> {
    return this.workers.close();
  }

  private async run<Name extends JobName>(
    name: Name,
    args: Parameters<Jobs[Name]>,
    signal: AbortSignal,
  ): Promise<Awaited<ReturnType<Jobs[Name]>>> {
    const outcome = await this.workers.run({ name, args }, signal).catch((error: unknown) => {
      throw error instanceof WorkerLimitError ? refuseSource('tooComplex') : error;
    });
    if ('refused' in outcome) throw refuseSource(outcome.refused);
    return outcome.result as Awaited<ReturnType<Jobs[Name]>>;
  }
}
