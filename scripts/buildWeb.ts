import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { compressWebBuild } from './compressWebBuild';
import { QUIET_EXPO, ROOT, sh } from './shell';

const MOBILE = join(ROOT, 'mobile');
const STAMP = join(MOBILE, 'dist/.inputs');
const FOLDERS = [
  'mobile/src',
  'mobile/assets',
  'mobile/public',
  'packages/contract/src',
  'packages/handwriting/src',
  'packages/ink/src',
  'packages/maths/src/syntax',
  'packages/maths/src/typed',
];
const FILES = [
  'package-lock.json',
  ...['App.tsx', 'index.web.ts', 'app.config.ts', 'metro.config.js', 'babel.config.js'].map(
    (name) => `mobile/${name}`,
  ),
];

function inputsDigest(): string {
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && !/\.(test|stories)\.tsx?$/.test(entry.name))
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)));
  const hash = createHash('sha256');
  for (const path of [...FILES, ...inFolders].sort())
    hash.update(path).update(readFileSync(join(ROOT, path)));
  const settings = Object.entries(process.env).filter(([name]) =>
    /^(EXPO_PUBLIC_|TERMS_URL|PRIVACY_URL)/.test(name),
  );
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Exports the browser build to mobile/dist, unless the one there is up to date. */
export async function buildWeb(): Promise<void> {
  const digest = inputsDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  await sh('npx expo export --platform web', { cwd: MOBILE, env: QUIET_EXPO });
  copyFileSync(
    createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(MOBILE, 'dist/canvaskit.wasm'),
  );
  await compressWebBuild(join(MOBILE, 'dist'));
  writeFileSync(STAMP, digest);
}
