import type { ErrorCode, ErrorReply } from '@whiteboard/contract';

const STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_image: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  not_found: 404,
  recipient_changed: 409,
  cancelled: 409,
  too_large: 413,
  unsupported_type: 415,
  no_readable_text: 422,
  too_many_pages: 422,
  password_protected: 422,
  unreadable_file: 422,
  limit_reached: 429,
  rate_limited: 429,
  recheck_limit: 429,
  internal: 500,
  provider_failed: 502,
  unavailable: 503,
  timeout: 504,
};

interface Details extends Omit<ErrorReply, 'code' | 'message'> {
  /** Logged without its message, and never sent. */
  cause?: unknown;
  status?: number;
}

/** A failure that the caller is told about. Any other error is answered as `internal`. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly body: ErrorReply;

  constructor(
    readonly code: ErrorCode,
    message: string,
    { cause, status = STATUS[code], ...fields }: Details = {},
  ) {
    super(message, { cause });
    this.status = status;
    this.body = { code, message, ...fields };
  }
}

export const cancelled = (): ApiError => new ApiError('cancelled', 'The request was cancelled.');
