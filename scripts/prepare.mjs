// npm runs `prepare` when it packs this package, when it installs it from a git URL, and after a plain
// install in a checkout. Only the first two need a build.
import { execSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = realpathSync(fileURLToPath(new URL('..', import.meta.url)));
const { npm_command: command = '', npm_config_local_prefix: project = root } = process.env;

if (['pack', 'publish'].includes(command) || realpathSync(project) !== root) {
  // The outer npm's flags, such as --global and --dry-run, must not reach the npm commands below.
  const outerFlag = /^npm_config_(global|dry_run|json|omit|workspaces?|local_prefix|prefix)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outerFlag.test(name)));
  // Everything goes to stderr, since callers read the tarball's name from stdout.
  const run = (/** @type {string} */ line) => execSync(line, { cwd: root, env, stdio: ['ignore', 2, 2] });
  if (!existsSync(`${root}/node_modules/tsx`)) run('node scripts/install.mjs');
  run('npm run build');
  run('npm run notices');
}
