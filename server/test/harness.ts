import { readSettings, type Settings } from '../src/config/settings';
import { createLogger } from '../src/http/logging';
import { buildServer } from '../src/server';
import { createServices, type Routes } from '../src/services';
import { apiClient, signIn } from './client';
import { openTestDatabase } from './databases';

export type { TestStudent } from './client';

export interface TestServerOptions {
  /** Settings as an operator would give them. */
  env?: Record<string, string>;
  /** Overrides, such as a short `deadlineMs` or other `allowances`. */
  settings?: Partial<Settings>;
  /** Replaces the routes that need a session. */
  routes?: Routes[];
  now?: () => Date;
}

/** The real server in this process, on a free loopback port and a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const env = { LOG_LEVEL: 'debug', RATE_LIMIT_PER_MINUTE: '1000000', ...options.env };
  const settings = { ...readSettings(env), ...options.settings };
  const logs: string[] = [];
  const log = createLogger(settings, { write: (line) => logs.push(line) });
  const services = await createServices(settings, await openTestDatabase(log), log, options.now);
  const app = await buildServer(services, options.routes);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    services,
    url,
    logs,
    anonymous: apiClient(url),
    signIn: (deviceKey?: string) => signIn(url, deviceKey),
    close: () => app.close(),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
