import { randomUUID } from 'node:crypto';
import { DEFAULT_ALLOWANCES, type LocalReceipt } from '@whiteboard/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer, type TestStudent } from '../../test/harness';
import { createProbe, heldWork } from '../../test/probe';
import { allowanceMonth } from './months';

const { routes, spend } = createProbe();
let server: TestServer;
let student: TestStudent;
let now: Date;

beforeAll(async () => {
  now = new Date();
  server = await startTestServer({ routes, now: () => now });
});
beforeEach(async () => {
  now = new Date('2031-01-31T23:30:00Z');
  student = await server.signIn();
});
afterAll(() => server.close());

async function travelTo(date: string) {
  now = new Date(date);
  student = await server.signIn(student.deviceKey);
}

function purchase(fields: Partial<LocalReceipt> = {}) {
  const receipt = { purchaseId: randomUUID(), plan: 'study', period: 'monthly', purchasedAt: now, ...fields };
  return { store: 'local', receipt: JSON.stringify(receipt) };
}

describe('allowance months', () => {
  it.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
    'return to the 31st on a server in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const endAt = (date: string) =>
        allowanceMonth(new Date('2032-01-31T23:30Z'), new Date(date)).end.toISOString();
      expect(['2032-02-01', '2032-02-29T23:30Z', '2032-04-01', '2033-02-01'].map(endAt)).toEqual([
        '2032-02-29T23:30:00.000Z',
        '2032-03-31T23:30:00.000Z',
        '2032-04-30T23:30:00.000Z',
        '2033-02-28T23:30:00.000Z',
      ]);
    },
  );

  it('follow each other without a gap', () => {
    const date = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
    const property = fc.property(date, date, (anchor, at) => {
      fc.pre(anchor <= at);
      const { index, end } = allowanceMonth(anchor, at);
      expect(end > at).toBe(true);
      expect(allowanceMonth(anchor, new Date(+end - 1)).index).toBe(index);
      expect(allowanceMonth(anchor, end).index).toBe(index + 1);
    });
    fc.assert(property, { seed: 31, numRuns: 500 });
  });
});

it('starts on Free, and resets with nothing carried over', async () => {
  await spend(student);
  await travelTo('2031-02-28T23:29:59Z');
  expect(await student.entitlement()).toEqual({
    plan: 'free',
    checksUsed: 1,
    checksLimit: 20,
    creationsUsed: 0,
    creationsLimit: 3,
    periodResetAt: '2031-02-28T23:30:00.000Z',
    allowances: DEFAULT_ALLOWANCES,
  });
  await travelTo('2031-02-28T23:30:00Z');
  expect(await student.entitlement()).toMatchObject({ checksUsed: 0, checksLimit: 20, creationsLimit: 3 });
});

it('resets an annual plan monthly, and falls back to Free when it expires', async () => {
  const { body } = await student.post('/purchases', purchase({ plan: 'pro', period: 'annual' }));
  expect(body).toMatchObject({ plan: 'pro', period: 'annual', checksLimit: 600, creationsLimit: 100 });
  await spend(student);
  await travelTo('2031-03-01T00:00:00Z');
  expect(await student.entitlement()).toMatchObject({
    plan: 'pro',
    checksUsed: 0,
    periodResetAt: '2031-03-31T23:30:00.000Z',
  });
  await travelTo('2032-01-31T23:30:00Z');
  expect(await student.entitlement()).toMatchObject({ plan: 'free', checksLimit: 20 });
});

it('does not refill a paid allowance on a reinstall, even after erasing the account', async () => {
  const bought = purchase();
  await student.post('/purchases', bought);
  await spend(student);
  await student.delete('/account');
  const reinstalled = await server.signIn();
  expect((await reinstalled.entitlement()).plan).toBe('free');
  expect((await reinstalled.post('/purchases', bought)).body).toMatchObject({ plan: 'study', checksUsed: 1 });
});

it('charges once for an id whose first attempt began on another plan', async () => {
  const { work, started, finish } = heldWork();
  const first = spend(student, { id: 'once', work });
  await started;
  await student.post('/purchases', purchase());
  const second = spend(student, { id: 'once' });
  finish({ reply: { text: 'first' } });
  expect([(await first).body.text, (await second).body.text]).toEqual(['first', 'first']);
  expect((await student.entitlement()).checksUsed).toBe(0);
});

it('keeps a live plan when a lapsed one is restored', async () => {
  await student.post('/purchases', purchase());
  const lapsed = purchase({ plan: 'pro', purchasedAt: '2030-01-01T00:00:00Z' });
  expect((await student.post('/purchases', lapsed)).body.plan).toBe('study');
});

it('grants nothing for a bad receipt or an unknown store', async () => {
  const attempts = [
    { store: 'local', receipt: 'pro, please' },
    { ...purchase(), store: 'constructor' },
    purchase({ purchasedAt: '2040-01-01T00:00:00Z' }),
  ];
  for (const attempt of attempts) {
    expect(await student.post('/purchases', attempt)).toMatchObject({
      status: 400,
      body: { code: 'invalid_receipt' },
    });
  }
  expect((await student.entitlement()).plan).toBe('free');
});

it('takes no local receipt in production', async () => {
  const production = await startTestServer({ settings: { production: true }, now: () => now });
  onTestFinished(production.close);
  expect((await (await production.signIn()).post('/purchases', purchase())).body.code).toBe(
    'invalid_receipt',
  );
});
