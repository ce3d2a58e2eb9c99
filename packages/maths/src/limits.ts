/** What is past one of these comes back unchecked. */
export const MATHS_LIMITS = {
  lineLength: 1000,
  textLength: 20_000,
  bracketDepth: 16,
  readingsPerLine: 8,
  /** How many earlier or later lines a line may be compared with. */
  reach: 16,
  /** Work is counted in nodes visited, so that a verdict never depends on how busy the machine is. */
  workPerLine: 1_000_000,
  workPerCall: 8_000_000,
} as const;

class OutOfWork extends Error {}

let remaining = Infinity;

export function spend(work = 1): void {
  remaining -= work;
  if (remaining < 0) throw new OutOfWork();
}

/** Runs `job` on at most `work`, which also counts against any enclosing budget. Undefined if it ran out. */
export function withinBudget<T>(work: number, job: () => T): T | undefined {
  const outer = remaining;
  const granted = Math.min(outer, work);
  if (granted <= 0) return undefined;
  remaining = granted;
  try {
    return job();
  } catch (error) {
    // A RangeError is a stack overflow, from definitions that are built on each other too deeply.
    if (error instanceof OutOfWork || error instanceof RangeError) return undefined;
    throw error;
  } finally {
    remaining = outer - (granted - Math.max(remaining, 0));
  }
}
