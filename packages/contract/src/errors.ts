import { z } from 'zod';

export const SOURCE_ERROR_CODES = [
  'no_readable_text',
  'too_many_pages',
  'too_large',
  'password_protected',
  'unsupported_type',
  'unreadable_file',
] as const;
export type SourceErrorCode = (typeof SOURCE_ERROR_CODES)[number];

export const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_image',
  'invalid_receipt',
  'unauthorized',
  'not_found',
  'recipient_changed',
  'limit_reached',
  'rate_limited',
  'recheck_limit',
  'provider_failed',
  'timeout',
  'cancelled',
  'unavailable',
  'internal',
  ...SOURCE_ERROR_CODES,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorReplySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  resetAt: z.iso.datetime().optional(),
  /** With `recipient_changed`: who would receive the student's work now. */
  recipient: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
