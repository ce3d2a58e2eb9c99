import {
  answerCheckReplySchema,
  answerCheckRequestSchema,
  doneSchema,
  followUpReplySchema,
  followUpRequestSchema,
  idParamsSchema,
  restoreSetRequestSchema,
  setReplySchema,
  setRequestSchema,
  type FollowUpReply,
  type PageRange,
  type SetReply,
} from '@whiteboard/contract';
import { charge, requestKeyOf } from '../allowance/charge';
import { ApiError } from '../http/ApiError';
import { QuestionMaker } from '../practice/QuestionMaker';
import {
  countQuestionsFrom,
  findQuestion,
  forgetQuestions,
  MAX_QUESTIONS_PER_SOURCE,
  saveQuestions,
} from '../practice/store';
import type { Routes } from '../services';
import { findSource, type StoredSource } from '../sources/store';

const RESTORE_BODY_BYTES = 4 * 2 ** 20;

const FOLLOW_UPS = [
  { relation: 'similar', summary: 'A drill of the same skill, for one creation' },
  { relation: 'next', summary: 'A question on the following idea in the source, for one creation' },
] as const;

function checkRange({ pages }: StoredSource, range?: PageRange): void {
  if (!range || range.from <= (pages ?? 0)) return;
  throw new ApiError('invalid_request', `pageRange: this source has ${pages ?? 'no'} pages`);
}

const shortSetNotice = (made: number, wanted: number): string | undefined =>
  made < wanted
    ? `Only ${made} of the ${wanted} questions could be made from this source without repeating or guessing.`
    : undefined;

export const practiceRoutes: Routes = async (app, { services }) => {
  const { db, maths } = services;
  const maker = new QuestionMaker(services);
  app.addHook('onClose', () => maker.close());

  app.post(
    '/sets',
    {
      schema: {
        summary: 'Make a set of questions from a source, for one creation',
        body: setRequestSchema,
        response: { 200: setReplySchema },
      },
    },
    (request, response) => {
      const { id, sourceId, count, difficulty, pageRange } = request.body;
      const { lockerId } = request.student;
      return charge<SetReply>(services, response, {
        id,
        kind: 'creations',
        async work(signal) {
          checkRange(await findSource(db, lockerId, sourceId), pageRange);
          const made = await maker.make(
            { sourceId, difficulty, goal: { count, pageRange } },
            signal,
            request.log,
          );
          if ('refusal' in made) return { reply: made };
          const origin = { lockerId, sourceId, difficulty, setId: id, requestKey: requestKeyOf(request, id) };
          return {
            reply: { ...made, notice: shortSetNotice(made.questions.length, count) },
            save: (tx) => saveQuestions(tx, origin, made.questions),
          };
        },
      });
    },
  );

  for (const { relation, summary } of FOLLOW_UPS) {
    app.post(
      `/questions/:id/${relation}`,
      {
        schema: {
          summary,
          params: idParamsSchema,
          body: followUpRequestSchema,
          response: { 200: followUpReplySchema },
        },
      },
      (request, response) =>
        charge<FollowUpReply>(services, response, {
          id: request.body.id,
          kind: 'creations',
          async work(signal) {
            const { lockerId } = request.student;
            const {
              sourceId,
              setId,
              difficulty,
              content: parent,
            } = await findQuestion(db, lockerId, request.params.id);
            const made = await maker.make(
              { sourceId, difficulty, goal: { relation, parent } },
              signal,
              request.log,
            );
            if ('refusal' in made) return { reply: made };
            const origin = {
              lockerId,
              sourceId,
              difficulty,
              setId,
              requestKey: requestKeyOf(request, request.body.id),
            };
            return {
              reply: { question: made.questions[0], engine: made.engine },
              save: (tx) => saveQuestions(tx, origin, made.questions),
            };
          },
        }),
    );
  }

  app.post(
    '/sets/restore',
    {
      bodyLimit: RESTORE_BODY_BYTES,
      schema: {
        summary: "Take back the app's copy of a set under the same ids, for free",
        body: restoreSetRequestSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ student: { lockerId }, body: { questions, ...origin } }) => {
      await findSource(db, lockerId, origin.sourceId);
      if ((await countQuestionsFrom(db, origin.sourceId)) >= MAX_QUESTIONS_PER_SOURCE) {
        throw new ApiError('too_large', 'This source has too many questions. Delete one of its sets first.');
      }
      await saveQuestions(db, { ...origin, lockerId }, questions);
      return { ok: true as const };
    },
  );

  app.delete(
    '/sets/:id',
    {
      schema: {
        summary: 'Delete a set and its follow-ups, by the id of the request that made it',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ student, params }) => {
      const deleted = await forgetQuestions(db, student.lockerId, { setId: params.id });
      if (deleted === 0) throw new ApiError('not_found', 'This set is not on the server.');
      return { ok: true as const };
    },
  );

  app.post(
    '/answers/check',
    {
      schema: {
        summary: 'Compare a final answer with a key by calculation, for free',
        body: answerCheckRequestSchema,
        response: { 200: answerCheckReplySchema },
      },
    },
    async ({ body }) => ({
      verdict: (await maths.call('checkAnswer', body.answer, body.answerKey)) ?? 'undecided',
    }),
  );
};
