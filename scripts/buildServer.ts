import { existsSync, statSync } from 'node:fs';
import { readdir, rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { EMPTY_DATABASE } from '../server/src/config/paths';
import { ROOT } from './shell';

const SOURCE_DIR = join(ROOT, 'server/src');

/** Spares each first start the seconds that PGlite takes to make a database. */
async function dumpEmptyDatabase(): Promise<void> {
  const pgliteMayHaveChanged = statSync(join(ROOT, 'package-lock.json')).mtimeMs;
  if (existsSync(EMPTY_DATABASE) && statSync(EMPTY_DATABASE).mtimeMs > pgliteMayHaveChanged) return;
  const database = await PGlite.create();
  const dump = await database.dumpDataDir('gzip');
  await database.close();
  const draft = `${EMPTY_DATABASE}.${process.pid}`;
  await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
  await rename(draft, EMPTY_DATABASE);
}

/** Bundles the server and each of its workers into server/dist. */
export async function buildServerBundle(): Promise<void> {
  const workers = (await readdir(SOURCE_DIR, { recursive: true })).filter((path) =>
    path.endsWith('.worker.ts'),
  );
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['main.ts', ...workers].map((path) => ({
      in: join(SOURCE_DIR, path),
      out: basename(path, '.ts'),
    })),
    outdir: 'server/dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root package's dependencies load files of their own, so they are installed instead of bundled.
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
    logLevel: 'error',
  });
  await dumpEmptyDatabase();
}
