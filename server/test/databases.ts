import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Connection } from '../src/db/database';
import { connectPglite, createPglite } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';

export const { TEST_DATABASE_URL } = process.env;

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
  if (!TEST_DATABASE_URL) return connectPglite(await createPglite());
  const { url, drop } = await createPostgresDatabase(TEST_DATABASE_URL);
  const { db, close } = await openPostgres(url, log);
  return { db, close: () => close().then(drop) };
}
