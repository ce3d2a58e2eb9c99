import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../config/paths';
import { StartError } from '../config/StartError';
import type { Connection, Database } from './database';
import { faultCode } from './faults';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 15_000;
const QUERY_TIMEOUT_MS = 30_000;
const MIGRATION_LOCK = 0x5717;

async function migrateAlone(connectionString: string): Promise<void> {
  let client: pg.Client;
  try {
    client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    await client.connect();
  } catch (error) {
    throw new StartError(`DATABASE_URL: cannot connect to PostgreSQL (${faultCode(error) ?? 'no answer'})`);
  }
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: FastifyBaseLogger): Promise<Connection> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // An instance that vanishes in mid-transaction must not keep its row locks.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a database restart would end the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});

  const db: Database = drizzle(pool);
  // Drizzle never returns the client to the pool when `begin` fails, as it does during a restart.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const single: Database = drizzle(client);
      return await single.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { db, close: () => pool.end() };
}
