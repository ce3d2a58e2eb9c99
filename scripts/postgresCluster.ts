import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface PostgresCluster {
  url: string;
  stop(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const debian = versions
    .sort((a, b) => Number(b) - Number(a))
    .map((name) => join(DEBIAN_VERSIONS, name, 'bin'));
  const folders = [...debian, ...(process.env.PATH ?? '').split(delimiter)];
  return folders.find((folder) => existsSync(join(folder, 'postgres')));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL on a free loopback port. */
export async function startPostgres(): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  const user = unprivilegedUser();
  const cwd = mkdtempSync(join(tmpdir(), 'whiteboard-postgres-'));
  if (user) chownSync(cwd, user.uid, user.gid);
  const run = async (program: string, ...args: string[]) => {
    await promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd, ...user });
  };

  const password = randomUUID();
  writeFileSync(join(cwd, 'password'), password);
  await run(
    'initdb',
    '-U',
    'test',
    '--pwfile=password',
    '--auth=md5',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -N 300 -c unix_socket_directories=`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', 'log', '-o', options);
  await start();
  return {
    url: `postgres://test:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop: () => run('pg_ctl', 'stop', '--mode=fast'),
    async remove() {
      if (existsSync(join(cwd, 'data/postmaster.pid'))) await run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(cwd, { recursive: true, force: true });
    },
  };
}
