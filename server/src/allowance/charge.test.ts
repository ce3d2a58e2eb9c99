import { RECIPIENT_HEADER } from '@whiteboard/contract';
import { addDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer, type TestStudent } from '../../test/harness';
import { countStatuses, createProbe, heldWork, PATIENTLY } from '../../test/probe';
import { lockers } from '../accounts/schema';
import { countToday } from '../caps/dailyCaps';
import type { Settings } from '../config/settings';
import { ApiError } from '../http/ApiError';
import { reservations, storedReplies } from './schema';

const { routes, spend } = createProbe();
let server: TestServer;
let student: TestStudent;
let defaults: Settings;
let daysAhead = 0;

beforeAll(async () => {
  server = await startTestServer({ routes, now: () => addDays(new Date(), daysAhead) });
  defaults = { ...server.services.settings };
});
beforeEach(async () => {
  student = await server.signIn();
  await server.services.db.delete(storedReplies);
});
afterEach(() => {
  Object.assign(server.services.settings, defaults);
  daysAhead = 0;
});
afterAll(() => server.close());

const checksUsed = async () => (await student.entitlement()).checksUsed;
const count = (table: typeof reservations | typeof storedReplies) => server.services.db.$count(table);

async function expectNoTrace() {
  await expect.poll(() => count(reservations), PATIENTLY).toBe(0);
  expect(await count(storedReplies)).toBe(0);
  expect(await checksUsed()).toBe(0);
}

describe('credits', () => {
  it('gives exactly 20 successes to 200 requests at once', async () => {
    const answers = await Promise.all(Array.from({ length: 200 }, () => spend(student)));
    expect(countStatuses(answers)).toEqual({ 200: 20, 429: 180 });
    const { periodResetAt, ...use } = await student.entitlement();
    expect(use).toMatchObject({ checksUsed: 20, creationsUsed: 0 });
    expect((await spend(student)).body).toMatchObject({ code: 'limit_reached', resetAt: periodResetAt });
    expect((await spend(student, { kind: 'creations' })).status).toBe(200);
  });

  it('holds the last credit for a request in flight, and frees it when that fails', async () => {
    await spend(student, { kind: 'creations' });
    await spend(student, { kind: 'creations' });
    const { work, started, finish } = heldWork();
    const holder = spend(student, { kind: 'creations', work });
    await started;
    expect((await spend(student, { kind: 'creations' })).status).toBe(429);
    finish({ reply: { refusal: 'No.' } });
    await holder;
    expect((await spend(student, { kind: 'creations' })).status).toBe(200);
  });

  it.each([
    [
      200,
      async () => ({ reply: { refusal: 'No.' }, save: () => Promise.reject(new Error('not to be run')) }),
    ],
    [502, () => Promise.reject(new ApiError('provider_failed', 'Failed.'))],
    [500, () => Promise.reject(new Error('a bug'))],
    [500, async () => ({ reply: { text: 'fine' }, save: () => Promise.reject(new Error('not saved')) })],
  ])('charges nothing for a refusal or failure (%i), and tries its id afresh', async (status, work) => {
    expect((await spend(student, { id: 'once', work })).status).toBe(status);
    await expectNoTrace();
    expect((await spend(student, { id: 'once' })).body.text).toBeDefined();
  });

  it('gives a lapsed reservation to the retry, and does not charge the first attempt too', async () => {
    const renew = vi.spyOn(server.services.leases, 'renew').mockResolvedValue();
    const { work, started, finish } = heldWork();
    const stalled = spend(student, { id: 'once', work });
    await started;
    await server.services.db.update(reservations).set({ expiresAt: sql`now() - interval '1 second'` });
    expect((await spend(student, { id: 'once' })).status).toBe(200);
    finish({ reply: { text: 'late' } });
    expect((await stalled).status).toBe(503);
    expect(await checksUsed()).toBe(1);
    renew.mockRestore();
  });

  it('keeps renewing the reservation of a slow request', async () => {
    const { work, started, finish } = heldWork();
    const slow = spend(student, { work });
    await started;
    const expiry = async () => (await server.services.db.select().from(reservations))[0]!.expiresAt.getTime();
    const first = await expiry();
    await expect.poll(expiry, PATIENTLY).toBeGreaterThan(first);
    finish({ reply: { text: 'done' } });
    expect((await slow).status).toBe(200);
  });
});

describe('the same id', () => {
  it('gets the stored reply for free, whatever its characters, even at the limit', async () => {
    const reply = { text: 'nul \u0000, half \ud83d, x²' };
    await spend(student, { id: 'once', kind: 'creations', work: async () => ({ reply }) });
    for (let sent = 0; sent < 3; sent++) await spend(student, { kind: 'creations' });
    expect(await spend(student, { id: 'once', kind: 'creations' })).toMatchObject({
      status: 200,
      body: reply,
    });
    expect((await student.entitlement()).creationsUsed).toBe(3);
  });

  it('is worked once when sent many times at once', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, () => spend(student, { id: 'once' })));
    expect(countStatuses(answers)).toEqual({ 200: 10 });
    expect(new Set(answers.map(({ body }) => body.text)).size).toBe(1);
    expect(await checksUsed()).toBe(1);
  });

  it("does not reveal another student's reply", async () => {
    const mine = await spend(student, { id: 'once' });
    expect((await spend(await server.signIn(), { id: 'once' })).body).not.toEqual(mine.body);
  });

  it('is forgotten after 30 days', async () => {
    await spend(student);
    for (const [days, kept] of [
      [29, 1],
      [31, 0],
    ] as const) {
      daysAhead = days;
      await server.services.upkeep.run();
      expect(await count(storedReplies)).toBe(kept);
    }
  });
});

describe('stopping', () => {
  it('gives up at the deadline, even on work that hangs', async () => {
    server.services.settings.deadlineMs = 200;
    expect(await spend(student, heldWork())).toMatchObject({ status: 504, body: { code: 'timeout' } });
    await expectNoTrace();
  });

  it('aborts the work when the caller leaves', async () => {
    const { work, started } = heldWork();
    const caller = new AbortController();
    const sent = spend(student, { work, signal: caller.signal });
    const signal = await started;
    caller.abort();
    await expect(sent).rejects.toThrow();
    await expectNoTrace();
    expect(signal.aborted).toBe(true);
  });

  it('aborts the work on a purge', async () => {
    const { work, started } = heldWork();
    const sent = spend(student, { work });
    const signal = await started;
    await student.delete('/account/content');
    expect(await sent).toMatchObject({ status: 409, body: { code: 'cancelled' } });
    expect(signal.aborted).toBe(true);
    await expectNoTrace();
  });

  it('stores nothing that finishes after a purge which it has not heard of', async () => {
    const { db } = server.services;
    const work = async () => {
      const [held] = await db.select().from(reservations);
      const [purged] = await db.delete(lockers).where(eq(lockers.id, held!.lockerId)).returning();
      await db.insert(lockers).values({ accountId: purged!.accountId });
      return { reply: { text: 'late' } };
    };
    expect((await spend(student, { work })).body.code).toBe('cancelled');
    await expectNoTrace();
  });

  it("purges one student's replies, and keeps their usage and everybody else's", async () => {
    const other = await server.signIn();
    const theirs = await spend(other, { id: 'once' });
    await spend(student);
    expect((await student.delete('/account/content')).body).toEqual({ ok: true });
    expect(await count(storedReplies)).toBe(1);
    expect((await spend(other, { id: 'once' })).body).toEqual(theirs.body);
    expect(await checksUsed()).toBe(1);
  });

  it('survives purges that race with requests', async () => {
    const racers = Array.from({ length: 30 }, (_, n) =>
      n % 3 ? spend(student) : student.delete('/account/content'),
    );
    const answers = await Promise.all(racers);
    expect(answers.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
    expect(await checksUsed()).toBe(answers.filter(({ body }) => body.text).length);
  });
});

it('refuses to send work to a recipient that the student did not agree to', async () => {
  const agreeingTo = (name: string) => spend(student, { headers: { [RECIPIENT_HEADER]: name } });
  server.services.settings.recipient = 'Anthropic';
  for (const name of ['none', 'OpenAI']) {
    expect((await agreeingTo(name)).body).toMatchObject({
      code: 'recipient_changed',
      recipient: 'Anthropic',
    });
  }
  await expectNoTrace();
  expect((await agreeingTo('Anthropic')).status).toBe(200);
  server.services.settings.recipient = 'none';
  expect((await agreeingTo('Anthropic')).status).toBe(200);
});

it('counts up to a daily cap and no further, until the next day in UTC', async () => {
  const countAt = (time: string) => countToday(server.services.db, 'calls', 5, new Date(time));
  const counted = await Promise.all(Array.from({ length: 12 }, () => countAt('2040-03-01T23:59:59Z')));
  expect(counted.filter(Boolean)).toHaveLength(5);
  expect(await countAt('2040-03-02T00:00:00Z')).toBe(true);
});
