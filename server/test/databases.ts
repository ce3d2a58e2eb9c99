import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { version } from '../../node_modules/@electric-sql/pglite/package.json';
import type { Connection } from '../src/db/database';
import { connectPglite } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';

export const { TEST_DATABASE_URL } = process.env;

const DUMP = fileURLToPath(new URL(`../../node_modules/.cache/pglite-${version}.tar`, import.meta.url));

/** An empty PGlite takes seconds to create, and a fraction of that to load. */
export async function prepareDump(): Promise<void> {
  if (existsSync(DUMP)) return;
  const client = await PGlite.create();
  const dump = await client.dumpDataDir('none');
  await client.close();
  await mkdir(dirname(DUMP), { recursive: true });
  await writeFile(`${DUMP}.${process.pid}`, dump.stream());
  await rename(`${DUMP}.${process.pid}`, DUMP);
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}

/** A migrated database of the caller's own: on PostgreSQL if TEST_DATABASE_URL is set, else in memory. */
export async function openTestDatabase(log: FastifyBaseLogger): Promise<Connection> {
  if (!TEST_DATABASE_URL) {
    await prepareDump();
    return connectPglite(await PGlite.create({ loadDataDir: new Blob([await readFile(DUMP)]) }));
  }
  const { url, drop } = await createPostgresDatabase(TEST_DATABASE_URL);
  const { db, close } = await openPostgres(url, log);
  return { db, close: () => close().then(drop) };
}
