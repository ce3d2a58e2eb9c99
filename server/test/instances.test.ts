import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { launchServer, type RunningServer } from '../../scripts/launchServer';
import { startPostgres } from '../../scripts/postgresCluster';
import { apiClient, signIn } from './client';
import { createPostgresDatabase, TEST_DATABASE_URL } from './databases';
import { countStatuses, PATIENTLY } from './probe';
import { ProviderMock } from './providerMock';

const stepCheck = (id: string = randomUUID()) => ({
  id,
  mode: 'step_check',
  text: 'Solve 2x + 3 = 11',
  pageRefs: [{ pageId: 'page', revision: 1, lines: [{ id: 1, text: '2x = 8' }] }],
});

describe.skipIf(!TEST_DATABASE_URL)('two instances on one PostgreSQL', { timeout: 120_000 }, () => {
  let mock: ProviderMock;
  let database: Awaited<ReturnType<typeof createPostgresDatabase>>;
  let instances: RunningServer[] = [];
  const TOKEN_SECRET = randomUUID();

  const launch = (DATABASE_URL = database.url) =>
    launchServer({ NODE_ENV: 'production', DATABASE_URL, TOKEN_SECRET, ...mock.env() });

  async function launchForTest(databaseUrl?: string) {
    const instance = await launch(databaseUrl);
    onTestFinished(() => instance.stop());
    return instance;
  }

  /** One student, whose token from the first instance is used on both. */
  async function studentOn([first, second] = instances) {
    const onFirst = await signIn(first!.url);
    return [onFirst, apiClient(second!.url, onFirst.accessToken)] as const;
  }

  const providerIsCalled = () => expect.poll(() => mock.calls.length, PATIENTLY).toBeGreaterThan(0);

  beforeAll(async () => {
    mock = await ProviderMock.start();
    database = await createPostgresDatabase(TEST_DATABASE_URL!);
    // Together, so that they race to migrate the empty database.
    instances = await Promise.all([launch(), launch()]);
  });
  beforeEach(() => void mock.reset());
  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([mock.close(), database.drop()]);
  });

  it('give exactly 20 successes to 200 requests at once', async () => {
    const sides = await studentOn();
    mock.waits(200);
    const answers = await Promise.all(
      Array.from({ length: 200 }, (_, n) => sides[n % 2]!.post('/tutor', stepCheck())),
    );
    expect(countStatuses(answers)).toEqual({ 200: 20, 429: 180 });
    expect((await sides[1].entitlement()).checksUsed).toBe(20);
  });

  it('charge once for an id that is sent to both', async () => {
    const sides = await studentOn();
    mock.waits(500);
    const [first, second] = await Promise.all(sides.map((side) => side.post('/tutor', stepCheck('once'))));
    expect(first!.status).toBe(200);
    expect(second!.body).toEqual(first!.body);
    expect(mock.calls).toHaveLength(1);
    expect((await sides[0].entitlement()).checksUsed).toBe(1);
  });

  it("abort one's provider call when the other purges", async () => {
    const [here, there] = await studentOn();
    mock.fails('hang');
    const sent = here.post('/tutor', stepCheck());
    await providerIsCalled();
    await there.delete('/account/content');
    expect((await sent).body.code).toBe('cancelled');
    await expect.poll(() => mock.calls[0]!.aborted, PATIENTLY).toBe(true);
    expect((await there.entitlement()).checksUsed).toBe(0);
  });

  it('lose no credit when one is killed in mid-request', async () => {
    const doomed = await launchForTest();
    const [onDoomed, onOther] = await studentOn([doomed, instances[0]!]);
    mock.fails('hang');
    const ids = Array.from({ length: 20 }, () => randomUUID());
    const lost = Promise.allSettled(ids.map((id) => onDoomed.post('/tutor', stepCheck(id))));
    await expect.poll(() => mock.calls.length, PATIENTLY).toBe(20);
    await doomed.stop('SIGKILL');
    await lost;
    mock.reset();
    expect((await onOther.entitlement()).checksUsed).toBe(0);
    const retries = await Promise.all(ids.map((id) => onOther.post('/tutor', stepCheck(id))));
    expect(countStatuses(retries)).toEqual({ 200: 20 });
    expect((await onOther.entitlement()).checksUsed).toBe(20);
  });

  it('finish their requests on SIGTERM', async () => {
    const leaving = await launchForTest();
    const [onLeaving, onOther] = await studentOn([leaving, instances[0]!]);
    mock.waits(1500);
    const sent = onLeaving.post('/tutor', stepCheck());
    await providerIsCalled();
    await leaving.stop('SIGTERM');
    expect((await sent).status).toBe(200);
    expect((await onOther.entitlement()).checksUsed).toBe(1);
  });

  it('answer 503 while the database restarts, and then recover', async () => {
    // A cluster of its own, since the other tests are using theirs.
    const cluster = await startPostgres();
    onTestFinished(cluster.remove);
    const sides = await studentOn(
      await Promise.all([launchForTest(cluster.url), launchForTest(cluster.url)]),
    );

    let busy = true;
    const statuses = new Set<number>();
    const traffic = Array.from({ length: 12 }, async (_, n) => {
      for (let sent = 0; busy && sent < 20; sent++)
        statuses.add((await sides[n % 2]!.delete('/account/content')).status);
    });
    await expect.poll(() => statuses.has(200), PATIENTLY).toBe(true);
    await cluster.stop();
    busy = false;
    await Promise.all(traffic);
    expect([...statuses].filter((status) => status !== 503)).toEqual([200]);
    for (const side of sides) {
      expect(await side.post('/tutor', stepCheck())).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      });
      expect((await side.get('/health')).status).toBe(503);
    }

    await cluster.start();
    for (const side of sides) expect((await side.post('/tutor', stepCheck())).status).toBe(200);
    expect((await sides[0].entitlement()).checksUsed).toBe(2);
  });
});
