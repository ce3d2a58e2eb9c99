import { LIMITS, type Question, type Refusal } from '@whiteboard/contract';
import { suggestSubject, suggestTitle } from '@whiteboard/maths/typed';
import { ApiFailure, failureCodeOf } from '../../api/failure';
import { oweDeletion } from '../../api/owedDeletions';
import { postFollowUp, postSet, postSetCopy } from '../../api/practice';
import { i18n } from '../../lib/i18n';
import type { Tasks } from '../../lib/tasks';
import {
  claimRequestId,
  readQuestion,
  readSet,
  releaseRequestId,
  removeSet,
  saveFollowUp,
  saveSet,
  type FollowUp,
  type SavedQuestion,
  type SetOptions,
} from '../../storage/practice';
import { startSession } from '../sessions/changes';
import { practiceChanged } from './queries';
import { restoringOnce, type Uploads } from './uploads';

/** The id of what was made, or why the tutor declined. */
export type Creation = { id: string } | Refusal;

/** Runs a charged request, and keeps its id for a retry unless the server has said that it holds no reply. */
async function charged(requestId: string, work: () => Promise<Creation>): Promise<Creation> {
  try {
    const creation = await work();
    if ('refusal' in creation) await releaseRequestId(requestId);
    return creation;
  } catch (error) {
    if (['limit_reached', 'invalid_request'].includes(failureCodeOf(error)))
      await releaseRequestId(requestId);
    throw error;
  } finally {
    await practiceChanged();
  }
}

function asSent({ id, prompt, answerKey, reference }: SavedQuestion): Question {
  return { id, prompt, answerKey: answerKey ?? undefined, reference };
}

/** The requests that cost a creation. */
export class Creations {
  constructor(
    private readonly tasks: Tasks,
    private readonly uploads: Uploads,
  ) {}

  generateSet(sourceId: string, options: SetOptions, cancel?: AbortSignal): Promise<Creation> {
    return this.tasks.run(async (signal) => {
      const id = await claimRequestId(sourceId, sourceId, options);
      return charged(id, async () => {
        const ask = (remoteId: string) => postSet({ ...options, id, sourceId: remoteId }, signal);
        const reply = await this.uploads.withRemoteSource(sourceId, ask, signal);
        if ('refusal' in reply) return reply;
        await saveSet({ ...options, id, sourceId }, reply);
        return { id };
      });
    }, cancel);
  }

  generateFollowUp(parent: SavedQuestion, relation: FollowUp, cancel?: AbortSignal): Promise<Creation> {
    return this.tasks.run(async (signal) => {
      const saved = await readSet(parent.setId);
      if (!saved) throw new ApiFailure('cancelled');
      const { set, questions } = saved;
      const copy = { setId: set.id, difficulty: set.difficulty, questions: questions.map(asSent) };
      const id = await claimRequestId(set.sourceId, `${parent.id}/${relation}`);
      return charged(id, async () => {
        const reply = await restoringOnce(
          () => postFollowUp(parent.id, relation, id, signal),
          () =>
            this.uploads.withRemoteSource(
              set.sourceId,
              (sourceId) => postSetCopy({ ...copy, sourceId }, signal),
              signal,
            ),
        );
        if ('refusal' in reply) return reply;
        const lineage = { setId: set.id, parentQuestionId: parent.id, relation, engine: reply.engine };
        await saveFollowUp(id, reply.question, lineage);
        return { id: reply.question.id };
      });
    }, cancel);
  }
}

export async function deleteSet(setId: string): Promise<void> {
  oweDeletion('sets', setId);
  await removeSet(setId);
  await practiceChanged();
}

/** The id of the question's notebook, which is made on first opening. */
export async function sessionForQuestion(questionId: string): Promise<string> {
  const question = await readQuestion(questionId);
  if (!question) throw new Error('The question has been deleted');
  if (question.sessionId) return question.sessionId;
  const { prompt, reference, number } = question;
  const sessionId = await startSession({
    title: suggestTitle(prompt) || i18n.t('practice:question.title', { number }),
    subject: suggestSubject(`${prompt}\n${reference.context}`.slice(0, LIMITS.problemLength)),
    origin: 'practice',
    problemText: prompt,
    questionId,
  });
  void practiceChanged();
  return sessionId;
}
