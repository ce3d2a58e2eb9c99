import { TasksClosedError } from '../../lib/tasks';

const WAIT_MS = 100;
/** A slice ends at the work's first break after this long. */
const SLICE_MS = { inPause: 4, awaited: 16 };

export interface Pace {
  /** False while the work must wait, as when the pen is down. */
  mayWork(): boolean;
  /** The student is waiting for the result. */
  isAwaited: boolean;
  signal: AbortSignal;
}

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Lets waiting input through first, which may be the pen coming down. */
export async function nextTurn({ mayWork, signal }: Pace): Promise<void> {
  await sleep(0);
  while (!signal.aborted && !mayWork()) await sleep(WAIT_MS);
  if (signal.aborted) throw new TasksClosedError();
}

export async function inSlices<Result>(work: Generator<void, Result>, pace: Pace): Promise<Result> {
  for (;;) {
    await nextTurn(pace);
    const end = performance.now() + SLICE_MS[pace.isAwaited ? 'awaited' : 'inPause'];
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
  }
}
