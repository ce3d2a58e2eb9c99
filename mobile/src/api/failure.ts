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

function hasOwnWords(code: FailureCode): code is keyof typeof common.failures {
  return code in common.failures;
}

/** What to tell the student about a failure. */
export function describeFailure(error: unknown): string {
  const code = failureCodeOf(error);
  if (hasOwnWords(code)) return i18n.t(`failures.${code}`);
  return (error as ApiFailure).reply?.message ?? i18n.t('failures.internal');
}
