import type { AskModel } from '@whiteboard/contract/model';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../http/ApiError';
import type { FailureCause, ModelOutcome, Provider } from './types';

const RETRY = 'Nothing was charged; try again.';
const MESSAGES: Record<FailureCause, string> = {
  truncated: `The AI model's reply was cut short. ${RETRY}`,
  off_schema: `The AI model's reply could not be understood. ${RETRY}`,
  rate_limited: `The AI model is busy. ${RETRY}`,
  quota_spent:
    "This server's account with the AI model's provider is out of credit. Nothing was charged; tell whoever runs the server.",
  rejected: `The AI model's provider rejected this server's request. ${RETRY}`,
  unavailable: `The AI model could not be reached. ${RETRY}`,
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
  throw new ApiError('provider_failed', MESSAGES[outcome.cause], {
    cause,
  });
}

/** The provider as the packages see it. Each call's tokens go to the request's log. */
export function askerOf(provider: Provider, log: Pick<FastifyBaseLogger, 'info'>): AskModel {
  return async (call) => {
    const outcome = await provider.ask(call);
    const { input, output } = outcome.tokens ?? {};
    log.info(
      { call: call.name, outcome: outcome.kind, inputTokens: input, outputTokens: output },
      'model call',
    );
    return answerOf(outcome, call.signal);
  };
}
