import { test as base, expect } from '@playwright/test';
import { createStandIn, type StandIn } from '@whiteboard/contract/stand-in';
import { launchServer, type RunningServer } from '../../scripts/launchServer';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
export const SIZES = Object.entries({ phone: PHONE, tablet: TABLET });

const API_PATH =
  /^\/(auth|entitlement|tutor|reports|sources|sets|questions|answers|purchases|account|health)(\/|$)/;
/** Every test is a new account on one address, far faster than any classroom. */
const ROOMY = { RATE_LIMIT_PER_MINUTE: '100000' };

interface Fixtures {
  /** Starts a real server of the test's own, with these settings. */
  startServer: (settings: Record<string, string>) => Promise<RunningServer>;
  /** Answers the app's API calls from the spec's stand-in, in place of the server. */
  standIn: StandIn;
  /** Each API call that the page has made, as "METHOD /path". */
  apiCalls: string[];
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await launchServer(ROOMY);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  async page({ page }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
  async startServer({ browserName: _ }, use) {
    const servers: RunningServer[] = [];
    await use(async (settings) => servers[servers.push(await launchServer({ ...ROOMY, ...settings })) - 1]);
    await Promise.all(servers.map((server) => server.stop()));
  },
  async standIn({ context }, use) {
    const standIn = createStandIn();
    await context.route(
      (url) => API_PATH.test(url.pathname),
      async (route, request) => {
        const init = { method: request.method(), headers: request.headers(), body: request.postData() };
        const reply = await standIn.fetch(request.url(), init).catch(() => undefined);
        if (!reply) return route.abort('internetdisconnected');
        return route.fulfill({
          status: reply.status,
          contentType: 'application/json',
          body: await reply.text(),
        });
      },
    );
    await use(standIn);
  },
  async apiCalls({ context }, use) {
    const calls: string[] = [];
    context.on('request', (request) => {
      const { pathname } = new URL(request.url());
      if (API_PATH.test(pathname)) calls.push(`${request.method()} ${pathname}`);
    });
    await use(calls);
  },
});
