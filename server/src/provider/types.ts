import type { ModelCall } from '@whiteboard/contract/model';

export type FailureCause =
  'truncated' | 'off_schema' | 'rate_limited' | 'quota_spent' | 'rejected' | 'unavailable';

/** As the provider counts them. Output includes reasoning. */
export interface Tokens {
  input: number;
  output: number;
}

/** Holds nothing of the request, so a failure is safe to log. */
export type ModelOutcome<T> = { tokens?: Tokens } & (
  | { kind: 'answered'; value: T }
  | { kind: 'refused' }
  | { kind: 'aborted' }
  | { kind: 'failed'; cause: FailureCause; status?: number }
);

export interface Provider {
  /** Throws only when the call may not be made at all, as at the operator's daily cap. */
  ask<T>(call: ModelCall<T>): Promise<ModelOutcome<T>>;
}
