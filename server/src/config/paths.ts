import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';

// This module runs from server/src/config under test, and from server/dist once bundled.
const here = dirname(fileURLToPath(import.meta.url));
const serverDir = join(here, basename(here) === 'dist' ? '..' : '../..');
const rootDir = dirname(serverDir);

export const BUNDLE_DIR = join(serverDir, 'dist');
export const EMPTY_DATABASE = join(BUNDLE_DIR, 'empty-database.tar.gz');
export const MIGRATIONS_DIR = join(serverDir, 'migrations');
export const WEB_DIR = join(rootDir, 'mobile/dist');

/** An installed package has no sources, and npm replaces its folder on every update. */
export function defaultDataDir(): string {
  const isCheckout = existsSync(join(serverDir, 'src'));
  return isCheckout ? join(rootDir, '.data') : envPaths('study-whiteboard-tutor', { suffix: '' }).data;
}
