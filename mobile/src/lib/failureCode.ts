import type { ErrorCode } from '@whiteboard/contract';

export type FailureCode = ErrorCode | 'offline' | 'unreachable' | 'signed_out' | 'no_consent' | 'interrupted';
