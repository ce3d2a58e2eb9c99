import type { AskModel } from '@whiteboard/contract/model';
import { ApiError } from '../http/ApiError';
import type { FailureCause, ModelOutcome, Provider } from './types';

const MESSAGES: Record<FailureCause, string> = {
  truncated: "The AI model's reply was cut short.",
  off_schema: "The AI model's reply could not be understood.",
  rate_limited: 'The AI model is busy.',
  rejected: "The AI model's provider rejected this server's request.",
  unavailable: 'The AI model could not be reached.',
};

/** The model's answer, or undefined if it refused. Any other outcome is thrown as the request's error. */
function answerOf<T>(outcome: ModelOutcome<T>, signal: AbortSignal): T | undefined {
  if (outcome.kind === 'aborted') throw signal.reason;
  if (outcome.kind !== 'failed') return outcome.kind === 'answered' ? outcome.value : undefined;
  const cause = Object.assign(new Error(), {
    name: 'ProviderFailure',
    code: outcome.cause,
    statusCode: outcome.status,
  });
  throw new ApiError('provider_failed', `${MESSAGES[outcome.cause]} Nothing was charged; try again.`, {
    cause,
  });
}

export const askerOf =
  (provider: Provider): AskModel =>
  async (call) =>
    answerOf(await provider.ask(call), call.signal);
