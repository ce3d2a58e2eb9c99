import {
  feedbackSchema,
  idParamsSchema,
  LIMITS,
  recheckRequestSchema,
  tutorReplySchema,
  tutorRequestSchema,
  type TutorReply,
} from '@whiteboard/contract';
import {
  feedbackSaying,
  following,
  mayRepeat,
  refusalOfRepeat,
  tutor,
  tutorAgain,
  workOf,
  type TutorTask,
  type Work,
} from '@whiteboard/tutor';
import type { FastifyRequest } from 'fastify';
import { charge, checkRecipient } from '../allowance/charge';
import { cancelled } from '../http/ApiError';
import { withDeadline } from '../http/deadline';
import { findAnswerKey } from '../practice/store';
import { askerOf } from '../provider';
import type { Routes } from '../services';
import {
  finishTurn,
  lastExchangeLike,
  refundTurn,
  saveExchange,
  sweepExchanges,
  takeTurn,
  watchTurn,
} from '../tutor/exchanges';
import { picturesOf } from '../tutor/pictures';

const LINES_BYTES = 4 * 2 ** 20;
/** A picture for each page of a review and the photo, in base64. */
const PICTURES_BYTES = Math.ceil(((LIMITS.pagesPerReview + 1) * LIMITS.imageBytes * 4) / 3);

export const tutorRoutes: Routes = async (app, { services }) => {
  const { db, maths, provider, now, upkeep } = services;
  upkeep.add(sweepExchanges);

  /** A practice question that the server no longer knows is tutored without its key. */
  async function taskFor(
    { student, log }: FastifyRequest,
    work: Work,
    signal?: AbortSignal,
  ): Promise<TutorTask> {
    const { answerKey, questionId } = work;
    return {
      maths,
      work,
      answerKey: answerKey ?? (questionId && (await findAnswerKey(db, student.lockerId, questionId))),
      model: provider && signal && { ask: askerOf(provider, log), signal },
    };
  }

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
    async (request, response) => {
      const {
        body,
        student: { lockerId },
      } = request;
      const [asked, pictures] = [workOf(body), picturesOf(body)];
      return charge<TutorReply>(services, response, {
        id: body.id,
        kind: 'checks',
        async work(signal) {
          const last = mayRepeat(asked) ? await lastExchangeLike(db, lockerId, asked) : undefined;
          const { work, reply } = await tutor({
            ...(await taskFor(request, following(asked, last), signal)),
            pictures,
          });
          if ('refusal' in reply) return { reply };
          const repeat = last && refusalOfRepeat({ work, reply }, last);
          if (repeat) return { reply: repeat };
          const key = { lockerId, requestId: body.id };
          return {
            reply,
            save: (tx, payment) =>
              saveExchange(tx, key, { work, reply, refundable: reply.confirm && payment }, now()),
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
        summary: 'Confirm or correct what was read, and get the reply again, for free',
        params: idParamsSchema,
        body: recheckRequestSchema,
        response: { 200: feedbackSchema },
      },
    },
    async (request, response) => {
      checkRecipient(services, request);
      const key = { lockerId: request.student.lockerId, requestId: request.params.id };
      const turn = await takeTurn(db, key, request.body.lines);
      const { exchange, mayConsult } = turn;
      const { work, reply } = await withDeadline(services, response, async (signal, abort) => {
        const task = await taskFor(request, exchange.work, mayConsult ? signal : undefined);
        return tutorAgain(task).finally(watchTurn(db, turn, () => abort(cancelled())));
      });
      const isRefusal = 'refusal' in reply;
      if (isRefusal && exchange.refundable && (await refundTurn(db, turn, exchange.refundable)))
        return feedbackSaying(work, { ...reply, refusal: `${reply.refusal} Nothing was charged.` });

      const feedback = isRefusal ? feedbackSaying(work, reply) : reply;
      const refundable = isRefusal || feedback.confirm ? exchange.refundable : undefined;
      await finishTurn(db, turn, { ...exchange, work, reply: feedback, refundable });
      return feedback;
    },
  );
};
