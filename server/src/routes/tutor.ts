import {
  feedbackSchema,
  idParamsSchema,
  LIMITS,
  recheckRequestSchema,
  tutorReplySchema,
  tutorRequestSchema,
  type TutorReply,
} from '@whiteboard/contract';
import { builtInTutor, modelTutor, recheck, workOf, type Work } from '@whiteboard/tutor';
import { charge } from '../allowance/charge';
import { findAnswerKey } from '../practice/store';
import { askerOf } from '../provider';
import type { Routes } from '../services';
import { picturesOf } from '../tutor/pictures';
import { saveReading, sweepReadings, takeRecheck, updateReading } from '../tutor/store';

const LINES_BYTES = 4 * 2 ** 20;
/** A picture for each page of a review and the photo, in base64. */
const PICTURES_BYTES = Math.ceil(((LIMITS.pagesPerReview + 1) * LIMITS.imageBytes * 4) / 3);

export const tutorRoutes: Routes = async (app, { services }) => {
  const { db, maths, provider, now, upkeep } = services;
  upkeep.add(sweepReadings);

  /** A question that the server no longer knows is tutored without its key. */
  const answerKeyOf = async (lockerId: string, { questionId }: Work): Promise<string | undefined> =>
    questionId && findAnswerKey(db, lockerId, questionId);

  app.post(
    '/tutor',
    {
      bodyLimit: PICTURES_BYTES + LINES_BYTES,
      schema: {
        summary: 'Ask for a hint, a step check, an explanation or a review',
        body: tutorRequestSchema,
        response: { 200: tutorReplySchema },
      },
    },
    async ({ body, student: { lockerId } }, response) => {
      const given = { maths, work: workOf(body), pictures: picturesOf(body) };
      return charge<TutorReply>(services, response, {
        id: body.id,
        kind: 'checks',
        async work(signal) {
          const task = { ...given, answerKey: await answerKeyOf(lockerId, given.work) };
          const { work, reply } = await (provider
            ? modelTutor(askerOf(provider), signal, task)
            : builtInTutor(task));
          if ('refusal' in reply) return { reply };
          return {
            reply,
            save: (tx) => saveReading(tx, { lockerId, requestId: body.id }, { work, reply }, now()),
          };
        },
      });
    },
  );

  app.post(
    '/tutor/:id/recheck',
    {
      bodyLimit: LINES_BYTES,
      schema: {
        summary: 'Correct what was read, and check it again by calculation, for free',
        params: idParamsSchema,
        body: recheckRequestSchema,
        response: { 200: feedbackSchema },
      },
    },
    async ({ params, body, student: { lockerId } }) => {
      const key = { lockerId, requestId: params.id };
      const before = await takeRecheck(db, key);
      const after = await recheck(maths, before, body.lines, await answerKeyOf(lockerId, before.work));
      await updateReading(db, key, after);
      return after.reply;
    },
  );
};
