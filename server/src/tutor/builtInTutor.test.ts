import { LIMITS, type TutorRequest } from '@whiteboard/contract';
import { addHours } from 'date-fns';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestStudent } from '../../test/harness';
import { blankPng, inkPage, marksOf, pageOf, tutorRequest, verdictsOf } from '../../test/tutorRequests';
import { storedReplies } from '../allowance/schema';
import { sweepExchanges } from './exchanges';
import { feedbackReports, tutorReadings } from './schema';

let server: TestServer;
let student: TestStudent;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (student = await server.signIn()));
afterAll(() => server.close());

const ask = async (...request: Parameters<typeof tutorRequest>) =>
  (await student.post('/tutor', tutorRequest(...request))).body;
const checksUsed = async () => (await student.entitlement()).checksUsed;
const SLIP = pageOf(['2x + 3 = 11', '2x = 14', 'x = 7']);

describe('Check step', () => {
  it('rings the first wrong line with a counterexample, and leaves the fix to the student', async () => {
    const reply = await ask('step_check', SLIP);
    expect(reply.engine).toBe('built-in');
    expect(marksOf(reply)).toEqual(['1 tick', '2 error', '3 carried']);
    expect(reply.annotations[1].note).toMatch(/^Checked by calculation: Line 2 does not follow from .+\d/);
    expect(reply.text).not.toMatch(/2x ?= ?8|opinion/);
    expect(await checksUsed()).toBe(1);
  });

  it('rings only the first of two errors', async () => {
    const reply = await ask('step_check', pageOf(['2x + 3 = 11', '2x = 14', 'x = 6']));
    expect(verdictsOf(reply)).toEqual(['follows', 'wrong', 'unchecked']);
  });

  it('vouches for the answer only when the set-up was checked', async () => {
    const page = pageOf(['2x + 3 = 11', '2x = 8', 'x = 4']);
    expect((await ask('step_check', page)).answer).toBe('right');
    const reply = await ask('step_check', page, { text: 'Ann has three more than twice as many as Bo.' });
    expect([reply.answer, ...marksOf(reply)]).toEqual(['unconfirmed', '2 follows', '3 follows']);
    expect(reply.text).toContain('cannot tell whether your set-up fits');
  });

  it('does not blame a line for a slip that may be in the unread line above it', async () => {
    const reply = await ask('step_check', pageOf(['2x + 3 = 11', null, 'x = 7']));
    expect(verdictsOf(reply)).toEqual(['follows', 'unchecked', 'unchecked']);
    expect(reply.text).toContain('could not read line 2');
  });

  it('carries on from the earlier pages', async () => {
    const earlier = ['2x + 3 = 11', '2x = 8'];
    expect(marksOf(await ask('step_check', pageOf(['x = 4']), { earlier }))).toEqual(['1 tick']);
    expect(marksOf(await ask('step_check', pageOf(['x = 5']), { earlier }))).toEqual(['1 error']);
  });

  it.each(['9^9^9^9 = 1', `${'('.repeat(499)}1${')'.repeat(498)}=1`])(
    'leaves %.12s unchecked',
    async (line) => {
      const reply = await ask('step_check', pageOf(['2x + 3 = 11', '2x = 8', line]));
      expect(verdictsOf(reply)).toEqual(['follows', 'follows', 'unchecked']);
    },
  );
});

it('reviews across pages for one check, marks each, and names them by their notebook numbers', async () => {
  const pages = [
    { ...pageOf(['2x + 3 = 11', '2x = 14'], 'a'), number: 2 },
    { ...pageOf(['x = 6'], 'b'), number: 5 },
  ];
  const reply = await ask('review', pages);
  expect(marksOf(reply)).toEqual(['1 tick', '2 error', '1 error']);
  expect(reply.text).toContain('Line 1 of page 5 does not follow from line 2 of page 2');
  expect(await checksUsed()).toBe(1);
});

describe('guidance', () => {
  it('climbs a ladder of three different hints, none with the answer', async () => {
    const hints = await Promise.all(
      ([1, 2, 3] as const).map((hintLevel) => ask('hint', pageOf([]), { hintLevel })),
    );
    expect(new Set(hints.map((hint) => hint.text)).size).toBe(3);
    for (const { text } of hints) expect(text).not.toMatch(/x ?= ?4/);
  });

  it('hints from the problem when the ink is unread, and says so', async () => {
    expect((await ask('hint', inkPage(2))).text).toContain('your ink was not read');
    expect(await checksUsed()).toBe(1);
  });

  it('explains without solving the problem', async () => {
    const reply = await ask('explain', pageOf([]));
    expect(reply).toMatchObject({ engine: 'built-in', annotations: [] });
    expect(reply.text).not.toMatch(/x ?= ?4\b/);
  });
});

it.each<[string, Parameters<typeof tutorRequest>]>([
  ['cannot_read_ink', ['step_check', inkPage(3)]],
  ['cannot_read_ink', ['step_check', { pageId: 'p1', revision: 1 }]],
  ['cannot_read_ink', ['hint', inkPage(1), { text: undefined }]],
  ['nothing_to_check', ['step_check', pageOf([]), { image: undefined }]],
  ['needs_model', ['hint', pageOf([]), { text: 'Why did the Roman Republic fall?' }]],
  ['needs_model', ['hint', pageOf([]), { text: undefined, photo: blankPng() }]],
  ['needs_model', ['step_check', pageOf(['x = 1', 'x = x + 1']), { subject: 'coding', text: 'Count up.' }]],
])('refuses for free with %s (%#)', async (reason, request) => {
  expect(await ask(...request)).toMatchObject({ reason, engine: 'built-in' });
  expect(await checksUsed()).toBe(0);
});

it.each<[string, RegExp, Partial<TutorRequest>]>([
  ['invalid_image', /^image: this is not/, { image: btoa('<svg onload="alert(1)"/>') }],
  ['invalid_image', /^photo: this is not/, { photo: 'http://localhost/photo.png' }],
  ['invalid_image', /^image: .* pixels/, { image: blankPng(LIMITS.imageSide + 1, 1) }],
  ['invalid_image', /^image: .* 1.5 MB/, { image: 'A'.repeat(2 * LIMITS.imageBytes) }],
  ['invalid_request', /^image: /, { image: [blankPng(), blankPng()] }],
  ['invalid_request', /^pageRefs: /, { pageRefs: [SLIP, SLIP] }],
  ['invalid_request', /^pageRefs.lines: /, { pageRefs: [{ ...SLIP, lines: [{ id: 1 }, { id: 1 }] }] }],
  ['invalid_request', /^text: /, { text: 'x'.repeat(LIMITS.problemLength + 1) }],
])('answers 400 %s, naming the field: %s', async (code, message, fault) => {
  const { status, body } = await student.post('/tutor', tutorRequest('step_check', SLIP, fault));
  expect([status, body.code]).toEqual([400, code]);
  expect(body.message).toMatch(message);
});

describe('a recheck', () => {
  const fix = (id: number, text: string) => ({ lines: [{ pageId: 'p1', id, text }] });
  let path: string;
  beforeEach(async () => {
    await ask('step_check', SLIP, { id: 'first' });
    path = '/tutor/first/recheck';
  });

  it('is free, and adds each correction to the last', async () => {
    expect(marksOf((await student.post(path, fix(2, '2x = 8'))).body)).toEqual([
      '1 tick',
      '2 tick',
      '3 error',
    ]);
    expect(marksOf((await student.post(path, fix(3, 'x = 4'))).body)).toEqual(['1 tick', '2 tick', '3 tick']);
    expect(await checksUsed()).toBe(1);
  });

  it('can ignore a line, and take that back', async () => {
    const ignoring = async (ignore: boolean) =>
      (await student.post(path, { lines: [{ pageId: 'p1', id: 2, ignore }] })).body;
    expect(marksOf(await ignoring(true))).toEqual(['1 tick', '3 error']);
    expect(marksOf(await ignoring(false))).toEqual(['1 tick', '2 error', '3 carried']);
  });

  it('takes a cleared line as unread, and blames no other for it', async () => {
    expect(marksOf((await student.post(path, fix(2, ' '))).body)).toEqual(['1 tick']);
  });

  it('is allowed ten times, also when sent all at once', async () => {
    const replies = await Promise.all(Array.from({ length: 12 }, () => student.post(path, fix(3, 'x = 4'))));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
    expect(replies.filter(({ body }) => body.code === 'recheck_limit')).toHaveLength(2);
  });

  it("refuses an unknown line, and another account's request", async () => {
    expect((await student.post(path, fix(9, 'x = 4'))).status).toBe(400);
    expect((await (await server.signIn()).post(path, fix(2, '2x = 8'))).status).toBe(404);
  });

  it('ends when the student withdraws consent', async () => {
    await student.delete('/account/content');
    expect((await student.post(path, fix(2, '2x = 8'))).status).toBe(404);
  });

  it('ends within a day, when nothing of the page is left on the server', async () => {
    const { db } = server.services;
    await sweepExchanges(db, addHours(new Date(), 12));
    expect((await student.post(path, fix(2, '2x = 8'))).status).toBe(200);
    await sweepExchanges(db, addHours(new Date(), 23.5));
    expect([await db.$count(tutorReadings), await db.$count(storedReplies)]).toEqual([0, 0]);
  });
});

it('keeps one report for each reply, unlogged, until the student withdraws consent', async () => {
  const { db } = server.services;
  const report = { requestId: 'r1', reason: 'wrong', feedback: 'Line 2 is wrong', comment: 'It is\0 right' };
  await student.post('/reports', { ...report, reason: 'other' });
  expect((await student.post('/reports', report)).body).toEqual({ ok: true });
  expect(await db.select().from(feedbackReports)).toMatchObject([
    { reason: 'wrong', content: { comment: report.comment } },
  ]);
  expect(server.logs.join()).not.toContain('It is');
  await student.delete('/account/content');
  expect(await db.$count(feedbackReports)).toBe(0);
});
