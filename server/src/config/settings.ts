import { resolve } from 'node:path';
import { LIMITS, recipientOf, type Allowance, type Plan } from '@whiteboard/contract';
import { z } from 'zod';
import { defaultDataDir, WEB_DIR } from './paths';
import { readAllowances } from './plansFile';
import { StartError } from './StartError';

const PROVIDERS = ['openai', 'anthropic', 'google', 'openai-compatible'] as const;
const EFFORTS = ['low', 'medium', 'high'] as const;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export type Effort = (typeof EFFORTS)[number];

export interface ProviderSettings {
  name: (typeof PROVIDERS)[number];
  model: string;
  /** Copies handwriting in place of `model`. */
  readingModel?: string;
  /** How hard the tutoring model thinks. Reading always gets the least. */
  effort?: Effort;
  apiKey?: string;
  baseUrl?: string;
}

export interface Settings {
  production: boolean;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  tokenSecret?: string;
  /** Absent when the built-in tutor answers. */
  provider?: ProviderSettings;
  recipient: string;
  allowances: Record<Plan, Allowance>;
  rateLimitPerMinute: number;
  newAccountsPerDay: number;
  providerCallsPerDay: number;
  allowedHosts: string[];
  allowedOrigins: string[];
  trustedProxies: number;
  logLevel: (typeof LOG_LEVELS)[number];
  webDir: string;
  /** Other origins that the browser build was configured to call. */
  webConnectOrigins: string[];
  deadlineMs: number;
}

function wholeNumber(min: number, max = 1_000_000_000) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));
}

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim().toLowerCase()))
    .pipe(z.array(item))
    .default([]);

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const hostName = z.union([z.hostname(), z.ipv6()], 'must be a host name or an IP address, without a port');

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: wholeNumber(0, 65_535).default(8787),
  HOST: hostName.default('127.0.0.1'),
  DATA_DIR: z.string().default(defaultDataDir),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  TUTOR_PROVIDER: oneOf(PROVIDERS).optional(),
  TUTOR_MODEL: z.string().optional(),
  TUTOR_READING_MODEL: z.string().optional(),
  TUTOR_EFFORT: oneOf(EFFORTS).optional(),
  TUTOR_API_KEY: z.string().optional(),
  TUTOR_BASE_URL: httpUrl.optional(),
  PLANS_FILE: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1).default(300),
  NEW_ACCOUNTS_PER_DAY: wholeNumber(0).default(1000),
  PROVIDER_CALLS_PER_DAY: wholeNumber(0).default(10_000),
  ALLOWED_HOSTS: listOf(hostName),
  ALLOWED_ORIGINS: listOf(origin),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  LOG_LEVEL: oneOf(LOG_LEVELS).optional(),
  EXPO_PUBLIC_API_URL: origin.optional(),
  EXPO_PUBLIC_SENTRY_DSN: origin.optional(),
});
type Environment = z.infer<typeof environmentSchema>;

function findMissing(env: Environment): string[] {
  const absent = (names: (keyof Environment)[], when: string) =>
    names.filter((name) => env[name] === undefined).map((name) => `${name}: is required ${when}`);
  const access = env.TUTOR_PROVIDER === 'openai-compatible' ? 'TUTOR_BASE_URL' : 'TUTOR_API_KEY';
  return [
    ...absent(env.NODE_ENV === 'production' ? ['TOKEN_SECRET', 'DATABASE_URL'] : [], 'in production'),
    ...absent(env.TUTOR_PROVIDER ? ['TUTOR_MODEL', access] : [], `for ${env.TUTOR_PROVIDER}`),
  ];
}

function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  // `NAME=` in an env file means "not set".
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new StartError(faults.join('\n'));
  }
  const missing = findMissing(parsed.data);
  if (missing.length > 0) throw new StartError(missing.join('\n'));
  return parsed.data;
}

/** Throws a StartError that names each wrong setting, and never quotes a value that may be a secret. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const env = parseEnvironment(variables);
  const production = env.NODE_ENV === 'production';
  const { TUTOR_PROVIDER: name, TUTOR_MODEL: model, TUTOR_API_KEY: apiKey, TUTOR_BASE_URL: baseUrl } = env;
  return {
    production,
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    tokenSecret: env.TOKEN_SECRET,
    provider:
      name && model
        ? { name, model, apiKey, baseUrl, readingModel: env.TUTOR_READING_MODEL, effort: env.TUTOR_EFFORT }
        : undefined,
    recipient: recipientOf(name, baseUrl),
    allowances: readAllowances(env.PLANS_FILE),
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    newAccountsPerDay: env.NEW_ACCOUNTS_PER_DAY,
    providerCallsPerDay: env.PROVIDER_CALLS_PER_DAY,
    allowedHosts: env.ALLOWED_HOSTS,
    allowedOrigins: env.ALLOWED_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL ?? (production ? 'info' : 'warn'),
    webDir: WEB_DIR,
    webConnectOrigins: [env.EXPO_PUBLIC_API_URL, env.EXPO_PUBLIC_SENTRY_DSN].filter(
      (url) => url !== undefined,
    ),
    deadlineMs: LIMITS.serverTimeoutMs,
  };
}
