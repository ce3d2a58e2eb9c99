import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { MIGRATIONS_DIR } from '../config/paths';

// Its ES module build cannot load Node's own modules.
const kit: typeof import('drizzle-kit/api') = createRequire(import.meta.url)('drizzle-kit/api');

it('has a migration for every change to the tables', async () => {
  const meta = join(MIGRATIONS_DIR, 'meta');
  const latest = readdirSync(meta)
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1)!;
  const schemas = Object.values(import.meta.glob<object>('../**/schema.ts', { eager: true }));
  const wanted = kit.generateDrizzleJson(Object.assign({}, ...schemas));
  expect(await kit.generateMigration(JSON.parse(readFileSync(join(meta, latest), 'utf8')), wanted)).toEqual(
    [],
  );
});
