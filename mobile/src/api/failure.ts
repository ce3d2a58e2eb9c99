import type { ErrorReply } from '@whiteboard/contract';
import { common } from '../data/strings';
import type { FailureCode } from '../lib/failureCode';
import { i18n } from '../lib/i18n';
import { TasksClosedError } from '../lib/tasks';

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    /** The server's own account of it, which can name a file, so it stays out of `message`. */
    readonly reply?: ErrorReply,
  ) {
    super(code);
    this.name = 'ApiFailure';
  }
}

export function failureCodeOf(error: unknown): FailureCode {
  if (error instanceof TasksClosedError) return 'cancelled';
  return error instanceof ApiFailure ? error.code : 'internal';
}

/** The server may have finished, and charged, although its reply never arrived. */
export const mayHaveBeenAnswered = (code: FailureCode): boolean =>
  ['cancelled', 'timeout', 'unreachable'].includes(code);

function hasOwnWords(code: FailureCode): code is keyof typeof common.failures {
  return code in common.failures;
}

/** What to tell the student about a failure. */
export function describeFailure(error: unknown): string {
  const code = failureCodeOf(error);
  const told = error instanceof ApiFailure ? error.reply?.message : undefined;
  // Only the server knows whether it is busy for a moment or for the rest of the day.
  if (code === 'unavailable' && told) return told;
  if (hasOwnWords(code)) return i18n.t(`failures.${code}`);
  return told ?? i18n.t('failures.internal');
}
