import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from 'date-fns';
import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { apiClient } from '../../test/client';
import { startTestServer, type TestServer } from '../../test/harness';
import { countStatuses, createProbe } from '../../test/probe';
import { storedReplies } from '../allowance/schema';
import { accounts, lockers, signIns } from './schema';
import { createSigner, type AccessClaims } from './tokens';

const { routes, spend } = createProbe();
let server: TestServer;
let now = new Date('2030-01-01T12:00:00Z');

beforeAll(async () => {
  server = await startTestServer({ routes, now: () => now, env: { NEW_ACCOUNTS_PER_DAY: '3' } });
});
beforeEach(() => {
  now = addDays(now, 1);
});
afterAll(() => server.close());

const refresh = (refreshToken: string) => server.anonymous.post('/auth/session', { refreshToken });
const statusWith = async (token: string) => (await apiClient(server.url, token).get('/entitlement')).status;

it('returns to the same account and usage after signing out and in', async () => {
  const student = await server.signIn();
  await spend(student);
  const { refreshToken } = student;
  expect((await server.anonymous.post('/auth/sign-out', { refreshToken })).body).toEqual({ ok: true });
  expect(await statusWith(student.accessToken)).toBe(401);
  expect((await refresh(refreshToken)).status).toBe(401);
  expect((await (await server.signIn(student.deviceKey)).entitlement()).checksUsed).toBe(1);
});

it('makes one account of simultaneous first sign-ins', async () => {
  const deviceKey = randomUUID();
  const students = await Promise.all(Array.from({ length: 8 }, () => server.signIn(deviceKey)));
  expect(new Set(students.map(({ accessToken }) => decodeJwt(accessToken).accountId)).size).toBe(1);
});

it('expires access tokens, and lets each refresh token work once', async () => {
  const student = await server.signIn();
  now = addMinutes(now, 16);
  expect((await student.get('/entitlement')).body.code).toBe('unauthorized');
  const answers = await Promise.all([1, 2, 3].map(() => refresh(student.refreshToken)));
  expect(countStatuses(answers)).toEqual({ 200: 1, 401: 2 });
  const renewed = answers.find(({ status }) => status === 200)!.body;
  expect(await statusWith(renewed.accessToken)).toBe(200);
  now = addDays(now, 91);
  expect((await refresh(renewed.refreshToken)).status).toBe(401);
});

it('refuses tokens that it did not sign', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  const claims = decodeJwt<AccessClaims>(accessToken);
  const stranger = await createSigner(server.services.db, 'another secret of at least 32 characters');
  for (const token of [
    await stranger.sign(claims, now),
    new UnsecuredJWT(claims).encode(),
    refreshToken,
    'x',
  ]) {
    expect(await statusWith(token)).toBe(401);
  }
  expect(await statusWith(accessToken)).toBe(200);
});

it('stores neither device keys nor refresh tokens', async () => {
  const { deviceKey, refreshToken } = await server.signIn();
  const { db } = server.services;
  const stored = JSON.stringify([await db.select().from(accounts), await db.select().from(signIns)]);
  expect(stored).toContain('refreshTokenHash');
  expect(stored).not.toContain(deviceKey);
  expect(stored).not.toContain(refreshToken);
});

it('caps new accounts from one network, and still signs in known ones', async () => {
  const [known] = await Promise.all([1, 2, 3].map(() => server.signIn()));
  const payload = { deviceKey: randomUUID() };
  expect(await server.anonymous.post('/auth/session', payload)).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
  const from = (remoteAddress: string, headers = {}) =>
    server.app.inject({ method: 'POST', url: '/auth/session', payload, remoteAddress, headers });
  expect((await from('127.0.0.1', { 'x-forwarded-for': '192.0.2.1' })).statusCode).toBe(429);
  expect((await from('192.0.2.1')).statusCode).toBe(200);
  expect(await statusWith((await server.signIn(known!.deviceKey)).accessToken)).toBe(200);
});

it('erases an account with its sign-ins and work', async () => {
  const { db } = server.services;
  const rowCounts = () =>
    Promise.all([accounts, signIns, lockers, storedReplies].map((table) => db.$count(table)));
  const before = await rowCounts();
  const student = await server.signIn();
  await spend(student);
  const erased = await student.delete('/account', { headers: { 'content-type': 'application/json' } });
  expect(erased.body).toEqual({ ok: true });
  expect(await rowCounts()).toEqual(before);
  expect(await statusWith(student.accessToken)).toBe(401);
  expect((await refresh(student.refreshToken)).status).toBe(401);
});

it("reaches every table with a purge, except those known to hold no student's work", () => {
  const purged = (table: PgTable): boolean =>
    table === lockers ||
    getTableConfig(table).foreignKeys.some((key) => {
      const { foreignTable } = key.reference();
      return key.onDelete === 'cascade' && foreignTable !== table && purged(foreignTable);
    });
  const schemas = import.meta.glob<object>('../**/schema.ts', { eager: true });
  const tables = Object.values(schemas)
    .flatMap(Object.values)
    .filter((value) => is(value, PgTable));
  const kept = tables.filter((table) => !purged(table)).map((table) => getTableConfig(table).name);
  expect(kept.sort()).toEqual(['accounts', 'daily_counts', 'meters', 'purchases', 'secrets', 'sign_ins']);
});
