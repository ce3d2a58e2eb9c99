import type { ModelCall } from '@whiteboard/contract/model';
import type { TutorTask } from '../working/task';

export type ModelTask = TutorTask & Required<Pick<TutorTask, 'model'>>;

/** The model would not answer. This ends the request as a free refusal. */
export class ModelRefusal extends Error {}

/** All the calls of a request share one signal, and so one deadline. */
export async function askModel<T>({ model }: ModelTask, call: Omit<ModelCall<T>, 'signal'>): Promise<T> {
  const answer = await model.ask({ ...call, signal: model.signal });
  if (answer === undefined) throw new ModelRefusal();
  return answer;
}
