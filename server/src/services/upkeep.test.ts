import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { TEST_DATABASE_URL } from '../../test/databases';
import { startTestServer } from '../../test/harness';
import { createProbe } from '../../test/probe';

it.skipIf(TEST_DATABASE_URL)('gives back the space of purged work in the embedded database', async () => {
  const { routes, spend } = createProbe();
  const { signIn, services, close } = await startTestServer({ routes });
  onTestFinished(close);
  const bytesHeld = async () => {
    const [row] = await services.db
      .select({ bytes: sql`bytes`.mapWith(Number) })
      .from(sql`pg_relation_size('stored_replies') as bytes`);
    return row!.bytes;
  };
  const student = await signIn();
  await spend(student);
  await student.delete('/account/content');
  expect(await bytesHeld()).toBeGreaterThan(0);
  await services.upkeep.run();
  expect(await bytesHeld()).toBe(0);
});
