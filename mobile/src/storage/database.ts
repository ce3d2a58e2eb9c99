import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import pLimit from 'p-limit';

export type SqlValue = string | number | null | Uint8Array;

export interface Queries {
  exec(sql: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

export interface Database extends Queries {
  /** Use `tx` inside: a call on the database itself would wait for this transaction for ever. */
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
  /** A consistent copy of the whole database file. */
  serialize(): Promise<Uint8Array>;
  /** Replaces the whole database with a serialized one, in one transaction. */
  replaceWith(bytes: Uint8Array): Promise<void>;
}

const OWN_CONNECTION = { useNewConnection: true };

function queriesOn(sqlite: SQLiteDatabase): Queries {
  return {
    exec: (sql) => sqlite.execAsync(sql),
    run: async (sql, params = []) => (await sqlite.runAsync(sql, params)).changes,
    all: (sql, params = []) => sqlite.getAllAsync(sql, params),
    first: (sql, params = []) => sqlite.getFirstAsync(sql, params),
  };
}

/** Runs calls one at a time, since expo-sqlite lets other statements into an open transaction. */
function queuedDatabase(open: () => Promise<SQLiteDatabase>): Database {
  let connection: SQLiteDatabase | undefined;
  const queue = pLimit(1);

  async function connect(): Promise<SQLiteDatabase> {
    const sqlite = await open();
    // A search that outgrows the default cache of 2 MB reads the disk on every key, which a browser does slowly.
    await sqlite.execAsync('PRAGMA foreign_keys = ON; PRAGMA cache_size = -32768');
    return sqlite;
  }

  function inTurn<Result>(
    work: (queries: Queries, sqlite: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    return queue(async () => {
      connection ??= await connect();
      return work(queriesOn(connection), connection);
    });
  }

  return {
    exec: (sql) => inTurn((queries) => queries.exec(sql)),
    run: (sql, params) => inTurn((queries) => queries.run(sql, params)),
    all: (sql, params) => inTurn((queries) => queries.all(sql, params)),
    first: (sql, params) => inTurn((queries) => queries.first(sql, params)),
    serialize: () => inTurn((_queries, sqlite) => sqlite.serializeAsync()),
    replaceWith: (bytes) =>
      inTurn(async (_queries, destDatabase) => {
        const sourceDatabase = await deserializeDatabaseAsync(bytes, OWN_CONNECTION);
        await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() =>
          sourceDatabase.closeAsync(),
        );
      }),
    transaction: (work) =>
      inTurn(async (tx) => {
        await tx.exec('BEGIN');
        try {
          const result = await work(tx);
          await tx.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back already, and the first error is the one to report.
          await tx.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

export const database: Database = queuedDatabase(() => openDatabaseAsync('workspace.db'));

/** Opens a serialized database in memory, apart from the workspace, for as long as `work` takes. */
export async function withCopy<Result>(
  bytes: Uint8Array,
  work: (copy: Database) => Promise<Result>,
): Promise<Result> {
  const sqlite = await deserializeDatabaseAsync(bytes, OWN_CONNECTION);
  return work(queuedDatabase(async () => sqlite)).finally(() => sqlite.closeAsync());
}
