import type { AskModel, ModelCall } from '@whiteboard/contract/model';

export type Ask = <T>(call: Omit<ModelCall<T>, 'signal'>) => Promise<T>;

/** The model would not answer. This ends the request as a free refusal. */
export class ModelRefusal extends Error {}

/** Every call made through the result shares one signal, and so one deadline. */
export function askingUntil(signal: AbortSignal, askModel: AskModel): Ask {
  return async (call) => {
    const answer = await askModel({ ...call, signal });
    if (answer === undefined) throw new ModelRefusal();
    return answer;
  };
}
