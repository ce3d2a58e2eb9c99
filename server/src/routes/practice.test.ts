import { randomUUID } from 'node:crypto';
import type { Question } from '@whiteboard/contract';
import { verifyAnswerKey } from '@whiteboard/maths';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestStudent } from '../../test/harness';
import { lessonPage, makeTextPdf } from '../../test/makePdf';
import { addSource, requestSet } from '../../test/sourceClient';
import { storedReplies } from '../allowance/schema';

let server: TestServer;
let student: TestStudent;
let notes: Buffer;
let sourceId: string;
beforeAll(async () => {
  server = await startTestServer();
  notes = await makeTextPdf(10);
});
beforeEach(async () => {
  student = await server.signIn();
  sourceId = await addSource(student, 'notes.pdf', notes);
});
afterAll(() => server.close());

const used = async () => (await student.entitlement()).creationsUsed;
const followUp = (id: string, relation: string, by = student) =>
  by.post(`/questions/${id}/${relation}`, { id: randomUUID() });
const pagesOf = (questions: Question[]) => questions.map(({ reference }) => reference.page ?? 0);

function expectGrounded({ reference }: Question): void {
  expect(lessonPage(reference.page ?? 0).join(' ')).toContain(reference.excerpt);
  expect(reference.context).toContain(reference.excerpt);
}

describe('POST /sets without a provider', () => {
  it('spreads grounded questions over the source for one creation, and replays them for free', async () => {
    const id = randomUUID();
    const { body } = await requestSet(student, sourceId, { id });
    expect(body).toEqual({ engine: 'built-in', questions: expect.any(Array) });
    body.questions.forEach(expectGrounded);
    const pages = pagesOf(body.questions);
    expect(new Set(pages).size).toBe(5);
    expect(Math.max(...pages) - Math.min(...pages)).toBeGreaterThanOrEqual(7);
    expect((await requestSet(student, sourceId, { id })).body).toEqual(body);
    expect(await used()).toBe(1);
  });

  it('does not repeat an earlier set', async () => {
    const sets = [
      await requestSet(student, sourceId, { count: 12 }),
      await requestSet(student, sourceId, { count: 12, difficulty: 'easy' }),
    ];
    const excerpts = sets.flatMap(({ body }) => body.questions.map(({ reference }) => reference.excerpt));
    expect(new Set(excerpts).size).toBe(24);
  });

  it('keeps to a range of pages, and says when the set is short', async () => {
    const { body } = await requestSet(student, sourceId, { count: 20, pageRange: { from: 4, to: 5 } });
    expect(new Set(pagesOf(body.questions))).toEqual(new Set([4, 5]));
    expect(body.notice).toContain(`Only ${body.questions.length} of the 20`);
    expect((await requestSet(student, sourceId, { pageRange: { from: 11, to: 12 } })).status).toBe(400);
  });

  it('cites a text by paragraph and heading', async () => {
    const id = await addSource(
      student,
      'notes.md',
      [1, 2, 3].map((page) => `# ${lessonPage(page).join('\n\n')}`).join('\n\n'),
    );
    for (const { reference } of (await requestSet(student, id)).body.questions) {
      const [heading, ...paragraphs] = lessonPage(Math.ceil(reference.paragraph! / 3));
      expect(reference).toMatchObject({ heading, context: paragraphs[(reference.paragraph! - 1) % 3] });
    }
  });

  it('calculates the keys that a source lacks or gets wrong, and checks typed answers against them for free', async () => {
    const sheet = 'Solve each equation:\n\n1. 2x + 3 = 11\n\n2. 5x = 35\n\nAnswer: x = 30';
    const { questions } = (await requestSet(student, await addSource(student, 'sheet.txt', sheet))).body;
    const keyOf = (equation: string) => questions.find(({ prompt }) => prompt.endsWith(equation))?.answerKey;
    const verdict = async (answer: string, answerKey?: string) =>
      (await student.post('/answers/check', { answer, answerKey })).body.verdict;
    expect(await verdict('4', keyOf('2x + 3 = 11'))).toBe('right');
    expect(await verdict('x = 7', keyOf('5x = 35'))).toBe('right');
    expect(await verdict('x = 30', keyOf('5x = 35'))).toBe('wrong');
    expect(await verdict('It keeps moving', 'Because of its inertia')).toBe('undecided');
    expect(await used()).toBe(1);
  });

  it('does not charge for an empty set', async () => {
    const { body } = await requestSet(student, await addSource(student, 'short.txt', 'Hello.'));
    expect(body.refusal).toContain('No questions');
    expect(await used()).toBe(0);
  });

  it("answers 404 for another student's source, set or question", async () => {
    const id = randomUUID();
    const { questions } = (await requestSet(student, sourceId, { id })).body;
    const other = await server.signIn();
    const answers = [
      await requestSet(other, sourceId),
      await followUp(questions[0].id, 'similar', other),
      await followUp(questions[0].id, 'next', other),
      await other.post('/sets/restore', { sourceId, difficulty: 'easy', questions }),
      await other.delete(`/sets/${id}`),
    ];
    expect(answers.map(({ status, body }) => [status, body.code])).toEqual(Array(5).fill([404, 'not_found']));
    expect((await other.entitlement()).creationsUsed).toBe(0);
  });
});

describe('follow-ups', () => {
  /** Puts a question of the test's choosing on the server. */
  async function restored(page: number, paragraph: number, prompt: string): Promise<string> {
    const excerpt = lessonPage(page)[paragraph]?.replace(/^Exercise \d+\. /, '');
    const question = { id: randomUUID(), prompt, reference: { page, excerpt, context: excerpt } };
    expect(
      (await student.post('/sets/restore', { sourceId, difficulty: 'medium', questions: [question] })).body,
    ).toEqual({ ok: true });
    return question.id;
  }

  it('moves on to the following idea, and stops for free at the end of the source', async () => {
    const { question } = (await followUp(await restored(3, 1, 'What is inertia?'), 'next')).body;
    expectGrounded(question);
    expect(question.reference.excerpt).toBe(lessonPage(3)[2]);
    expect((await followUp(await restored(10, 3, 'Solve 11x + 14 = 47.'), 'next')).body.refusal).toContain(
      'No further',
    );
    expect(await used()).toBe(1);
  });

  it('drills an exercise with other values, under the same reference', async () => {
    const parent = await restored(2, 3, 'Solve 3x + 6 = 15.');
    const drills = [
      (await followUp(parent, 'similar')).body.question,
      (await followUp(parent, 'similar')).body.question,
    ];
    expect(new Set(['Solve 3x + 6 = 15.', ...drills.map(({ prompt }) => prompt)]).size).toBe(3);
    for (const { prompt, answerKey, reference } of drills) {
      expect(reference).toMatchObject({ page: 2, excerpt: 'Solve 3x + 6 = 15.' });
      expect(verifyAnswerKey(prompt, answerKey)).toBe('right');
    }
  });

  it('asks for a definition in another way', async () => {
    const { question } = (
      await followUp(await restored(4, 1, 'Explain what is meant by “momentum”.'), 'similar')
    ).body;
    expectGrounded(question);
    expect(question.prompt).not.toContain('“momentum”');
  });

  it('works again after a purge, once the app has sent its copies back for free', async () => {
    const setId = randomUUID();
    const { questions } = (await requestSet(student, sourceId, { id: setId })).body;
    await student.delete('/account/content');
    expect((await followUp(questions[0].id, 'next')).status).toBe(404);

    const copy = {
      setId,
      sourceId: await addSource(student, 'notes.pdf', notes),
      difficulty: 'medium',
      questions,
    };
    for (const attempt of [1, 2])
      expect((await student.post('/sets/restore', copy)).status, `attempt ${attempt}`).toBe(200);
    expect(await used()).toBe(1);
    expectGrounded((await followUp(questions[0].id, 'next')).body.question);
    expect((await student.delete(`/sets/${setId}`)).body).toEqual({ ok: true });
  });

  it.each(['sets', 'sources'])('are erased, stored replies included, by DELETE /%s/{id}', async (path) => {
    const id = randomUUID();
    const [first] = (await requestSet(student, sourceId, { id })).body.questions;
    const { question } = (await followUp(first.id, 'next')).body;
    const isKept = async () =>
      JSON.stringify(await server.services.db.select().from(storedReplies)).match(
        `${first.id}|${question.id}`,
      );
    expect(await isKept()).toBeTruthy();
    await student.delete(`/${path}/${path === 'sets' ? id : sourceId}`);
    expect(await isKept()).toBeNull();
    expect((await followUp(question.id, 'similar')).status).toBe(404);
  });
});
