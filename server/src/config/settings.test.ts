import { join } from 'node:path';
import { DEFAULT_ALLOWANCES } from '@whiteboard/contract';
import { expect, it } from 'vitest';
import { scratchFolder } from '../../test/scratch';
import { readSettings } from './settings';

const folder = scratchFolder({
  'partial.json': '\ufeff{"free": {"checks": 5}}',
  'broken.json': '{',
  'negative.json': '{"pro": {"checks": -1}}',
  'misspelt.json': '{"fre": {"checks": 1}}',
});
const plans = (name: string) => ({ PLANS_FILE: join(folder, name) });

it('defaults to loopback, the built-in tutor and no fixed secret', () => {
  expect(readSettings({ PORT: '', TUTOR_PROVIDER: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    provider: undefined,
    recipient: 'none',
    tokenSecret: undefined,
    allowedOrigins: [],
    trustedProxies: 0,
    allowances: DEFAULT_ALLOWANCES,
    dataDir: expect.stringMatching(/\.data$/),
  });
});

it('keeps the defaults that a plans file leaves out', () => {
  expect(readSettings(plans('partial.json')).allowances).toEqual({
    ...DEFAULT_ALLOWANCES,
    free: { checks: 5, creations: 3 },
  });
});

it('names the recipient after the provider, or after its address', () => {
  const env = { TUTOR_PROVIDER: 'openai', TUTOR_MODEL: 'm', TUTOR_API_KEY: 'k' };
  expect(readSettings(env).recipient).toBe('OpenAI');
  expect(readSettings({ ...env, TUTOR_BASE_URL: 'http://localhost:1/v1' }).recipient).toBe('localhost');
});

it.each([
  [{ PORT: 'eighty' }, /^PORT: /],
  [{ PORT: '70000' }, /^PORT: /],
  [{ HOST: 'http://localhost' }, /^HOST: /],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, /^RATE_LIMIT_PER_MINUTE: /],
  [{ ALLOWED_ORIGINS: '*' }, /^ALLOWED_ORIGINS: /],
  [{ TUTOR_PROVIDER: 'oracle' }, /^TUTOR_PROVIDER: must be one of openai/],
  [{ TUTOR_PROVIDER: 'google' }, /^TUTOR_MODEL: .*\nTUTOR_API_KEY: /],
  [{ TUTOR_PROVIDER: 'openai-compatible', TUTOR_MODEL: 'm' }, /^TUTOR_BASE_URL: /],
  [{ TUTOR_BASE_URL: 'localhost:11434' }, /^TUTOR_BASE_URL: /],
  [{ NODE_ENV: 'production' }, /^TOKEN_SECRET: .*\nDATABASE_URL: /],
  [{ TOKEN_SECRET: 'hunter2' }, /^TOKEN_SECRET: must be at least 32 characters$/],
  [{ DATABASE_URL: 'mysql://me:hunter2@db' }, /^DATABASE_URL: must be a postgres:\/\/ address$/],
  [plans('missing.json'), /^PLANS_FILE: .* cannot be read/],
  [plans('broken.json'), /^PLANS_FILE: .* not valid JSON/],
  [plans('negative.json'), /^PLANS_FILE: .*pro\.checks/s],
  [plans('misspelt.json'), /^PLANS_FILE: .*"fre"/s],
])('names the wrong setting in case %#', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
