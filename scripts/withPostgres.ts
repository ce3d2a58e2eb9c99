// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL, and exits with its status.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgresCluster';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: tsx scripts/withPostgres.ts COMMAND [ARGUMENT...]');
  process.exit(2);
}

const cluster = await startPostgres();
try {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await cluster.remove();
}
