import type { z } from 'zod';

export interface Picture {
  base64: string;
  mediaType: 'image/png' | 'image/jpeg' | 'image/webp';
}

export interface ModelCall<T> {
  /** Names the reply's schema: letters, digits and underscores. */
  name: string;
  /** Our own words only. Whatever a student or a source wrote goes in `input`. */
  instructions: string;
  input: (string | Picture)[];
  /** Strict providers want every field: use `.nullable()`, not `.optional()`, and `.catch()` to be lenient. */
  schema: z.ZodType<T>;
  signal: AbortSignal;
}

export type FailureCause = 'truncated' | 'off_schema' | 'rate_limited' | 'rejected' | 'unavailable';

/** Holds nothing of the request, so a failure is safe to log. */
export type ModelOutcome<T> =
  | { kind: 'answered'; value: T }
  | { kind: 'refused' }
  | { kind: 'aborted' }
  | { kind: 'failed'; cause: FailureCause; status?: number };

export interface Provider {
  /** Throws only when the call may not be made at all, as at the operator's daily cap. */
  ask<T>(call: ModelCall<T>): Promise<ModelOutcome<T>>;
}
