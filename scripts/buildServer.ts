import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Metafile } from 'esbuild';
import { dependencies } from '../package.json';

const SOURCE_DIR = fileURLToPath(new URL('../server/src', import.meta.url));

/** Bundles the server and each of its workers into server/dist. */
export async function buildServerBundle(): Promise<Metafile> {
  const workers = (await readdir(SOURCE_DIR, { recursive: true })).filter((path) =>
    path.endsWith('.worker.ts'),
  );
  const { metafile } = await build({
    absWorkingDir: join(SOURCE_DIR, '../..'),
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
    metafile: true,
    logLevel: 'error',
  });
  return metafile;
}
