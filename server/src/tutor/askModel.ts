import { answerOf, type ModelCall, type Provider } from '../provider';

export type AskModel = <T>(call: Omit<ModelCall<T>, 'signal'>) => Promise<T>;

/** The model would not answer. This ends the request as a free refusal. */
export class ModelRefusal extends Error {}

/** Every call made through the result shares one signal, and so one deadline. */
export function askerOf(provider: Provider, signal: AbortSignal): AskModel {
  return async (call) => {
    const answer = answerOf(await provider.ask({ ...call, signal }), signal);
    if (answer === undefined) throw new ModelRefusal();
    return answer;
  };
}
