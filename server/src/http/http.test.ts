import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { compressWebBuild } from '../../../scripts/compressWebBuild';
import { startTestServer, type TestServer } from '../../test/harness';
import { countStatuses, createProbe } from '../../test/probe';
import { scratchFolder } from '../../test/scratch';
import { networkOf } from './network';

const SCRIPT_PATH = `/js/index-${'ab'.repeat(16)}.js`;
const SCRIPT = 'draw();'.repeat(1000);
const webDir = scratchFolder({
  'index.html': '<html><head></head><body>app</body></html>',
  'canvaskit.wasm': 'wasm',
  [SCRIPT_PATH]: SCRIPT,
});
const { routes, spend } = createProbe();
let server: TestServer;

beforeAll(async () => {
  await compressWebBuild(webDir);
  server = await startTestServer({
    routes,
    settings: { webDir, recipient: 'Open"AI' },
    env: {
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example/7',
      ALLOWED_HOSTS: 'Tutor.example',
      ALLOWED_ORIGINS: 'https://app.example',
    },
  });
});
afterAll(() => server.close());

const get = (url: string, headers = {}) => server.app.inject({ url, headers });
const postRaw = (payload: string, type = 'application/json') =>
  server.app.inject({ method: 'POST', url: '/auth/session', payload, headers: { 'content-type': type } });

describe('the browser build', () => {
  it.each(['/', '/index.html', '/notebook/42'])(
    'answers %s with the page and its recipient',
    async (path) => {
      const { statusCode, body, headers } = await get(path, { accept: 'text/html' });
      expect(statusCode).toBe(200);
      expect(body).toContain('<meta name="ai-recipient" content="Open&#34;AI"></head>');
      expect(headers['cache-control']).toBe('no-cache');
    },
  );

  it('has a policy that allows WebAssembly and crash reports, but no inline script or framing', async () => {
    expect(String((await get('/')).headers['content-security-policy']).split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self' 'wasm-unsafe-eval'",
        "connect-src 'self' data: blob: https://crashes.example",
        "frame-ancestors 'none'",
      ]),
    );
  });

  it.each(['br', 'gzip'])('sends scripts as %s, cached for good', async (encoding) => {
    const response = await fetch(server.url + SCRIPT_PATH, { headers: { 'accept-encoding': encoding } });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(await response.text()).toBe(SCRIPT);
  });

  it('sends WebAssembly under its own type', async () => {
    expect((await get('/canvaskit.wasm', { 'accept-encoding': 'br' })).headers).toMatchObject({
      'content-type': 'application/wasm',
      'cache-control': 'no-cache',
    });
  });

  it.each(['/missing.js', '/..%2f..%2fpackage.json', '/js/', '/%00', '/%zz'])(
    'refuses %s in the API’s form',
    async (path) => {
      const response = await get(path);
      expect([400, 403, 404]).toContain(response.statusCode);
      expect(response.json().code).toMatch(/not_found|invalid_request/);
    },
  );
});

describe('guards', () => {
  it.each([
    ['localhost:8787', 200],
    ['192.168.1.20:8787', 200],
    ['[::1]:8787', 200],
    ['tutor.example', 200],
    ['rebound.example:8787', 403],
    ['localhost.rebound.example', 403],
  ])('answers the host %s with %i', async (host, status) => {
    for (const path of ['/', '/health', SCRIPT_PATH])
      expect((await get(path, { host })).statusCode).toBe(status);
  });

  it('lets only listed origins read its replies', async () => {
    const allowed = async (origin: string) =>
      (await get('/entitlement', { origin })).headers['access-control-allow-origin'];
    expect(await allowed('https://app.example')).toBe('https://app.example');
    expect(await allowed('https://other.example')).toBeUndefined();
  });

  it('documents every route, and asks for a session on all but three', async () => {
    const paths: Record<string, object> = (await get('/openapi.json')).json().paths;
    const open: string[] = [];
    for (const [path, operations] of Object.entries(paths)) {
      for (const method of Object.keys(operations)) {
        const { status } = await fetch(server.url + path.replace(/{\w+}/g, '1'), { method });
        if (status !== 401) open.push(path);
      }
    }
    expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/entitlement', '/purchases', '/account']));
    expect(open.sort()).toEqual(['/auth/session', '/auth/sign-out', '/health']);
  });

  it('limits each student apart, not the classroom as one', async () => {
    const limited = await startTestServer({ env: { RATE_LIMIT_PER_MINUTE: '5' } });
    onTestFinished(limited.close);
    const [eager, neighbour] = [await limited.signIn(), await limited.signIn()];
    const answers = await Promise.all(Array.from({ length: 8 }, () => eager.get('/entitlement')));
    expect(countStatuses(answers)).toEqual({ 200: 5, 429: 3 });
    const refused = answers.find(({ status }) => status === 429)!;
    expect(refused.body.code).toBe('rate_limited');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await neighbour.get('/entitlement')).status).toBe(200);
    const strangers = await Promise.all(
      Array.from({ length: 8 }, () => limited.anonymous.get('/entitlement')),
    );
    expect(countStatuses(strangers)).toEqual({ 401: 3, 429: 5 });
  });

  it('counts an IPv6 subscriber as one network', () => {
    expect(networkOf('2001:db8:1:2::1')).toBe(networkOf('2001:db8:1:2:ffff::9'));
    expect(networkOf('2001:db8:1:2::1')).not.toBe(networkOf('2001:db8:1:3::1'));
    expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });
});

describe('bad requests', () => {
  it.each([
    ['a short key', '{"deviceKey": "short"}', 400, /^deviceKey: /],
    ['no key', '{}', 400, /^deviceKey: send either/],
    ['no body', '', 400, /^body: /],
    ['broken JSON', '{"deviceKey', 400, /JSON/],
    ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), 400, /^body: /],
    ['a huge body', `"${'x'.repeat(2 ** 21)}"`, 413, /too large/],
  ])('refuses %s', async (_name, payload, status, message) => {
    const response = await postRaw(payload);
    expect(response.statusCode).toBe(status);
    expect(response.json().message).toMatch(message);
  });

  it('refuses a flood of values unparsed, but not long text that looks like one', async () => {
    const student = await server.signIn();
    const flood = await student.post('/tutor', { id: '\\', pageRefs: Array(500_000).fill({}) });
    expect(flood).toMatchObject({ status: 413, body: { code: 'too_large' } });
    const text = await student.post('/tutor', { image: '"{},\\'.repeat(500_000) });
    expect(text.body.message).toMatch(/^id: /);
  });

  it('refuses the plain text that any web page may post', async () => {
    expect((await postRaw('{"deviceKey": "0123456789abcdef"}', 'text/plain')).statusCode).toBe(415);
  });
});

it("keeps a student's work out of logs and error replies", async () => {
  const secret = 'my private working';
  const student = await server.signIn();
  const failures = [
    () => server.services.db.execute(sql`select ${secret}::int`),
    () => Promise.reject(Object.assign(new Error(`x\n    at ${secret}`), { body: secret, statusCode: 429 })),
    () => Promise.reject(secret),
  ];
  for (const fail of failures) {
    const { status, body } = await spend(student, { work: async () => ({ reply: await fail() }) });
    expect([status, body.code]).toEqual([500, 'internal']);
    expect(body.message).not.toContain(secret);
  }
  server.services.log.error(new Error(secret));
  server.services.log.error({ err: new Error(secret) }, secret);
  await get(`/private?text=${secret}`);
  const logs = server.logs.join('');
  expect(logs).toContain('22P02');
  expect(logs).not.toContain('private');
  expect(logs).not.toContain(student.accessToken);
});
