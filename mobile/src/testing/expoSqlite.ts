// expo-sqlite's native module does not run under Jest. This gives its async API over a real SQLite.
import Sqlite from 'better-sqlite3';

type Params = (string | number | null | Uint8Array)[];

const bind = (params: Params) =>
  params.map((value) => (value instanceof Uint8Array ? Buffer.from(value) : value));
const plainRow = (row: unknown) =>
  Object.fromEntries(
    Object.entries(row as object).map(([key, value]) => [
      key,
      Buffer.isBuffer(value) ? new Uint8Array(value) : value,
    ]),
  );

/** The driver is loaded once per process, so its errors belong to the first test file's realm. */
function asAsync<Args extends unknown[], Result>(call: (...args: Args) => Result) {
  return async (...args: Args) => {
    try {
      return call(...args);
    } catch (error) {
      throw new Error((error as Error).message);
    }
  };
}

function wrap(sqlite: Sqlite.Database) {
  sqlite.pragma('foreign_keys = OFF');
  const all = (sql: string, params: Params = []) =>
    Array.from(sqlite.prepare(sql).all(bind(params)), plainRow);
  return {
    adopt(bytes: Uint8Array) {
      sqlite.close();
      sqlite = new Sqlite(Buffer.from(bytes));
    },
    execAsync: asAsync((sql: string) => void sqlite.exec(sql)),
    runAsync: asAsync((sql: string, params: Params = []) => sqlite.prepare(sql).run(bind(params))),
    getAllAsync: asAsync(all),
    getFirstAsync: asAsync((sql: string, params?: Params) => all(sql, params)[0] ?? null),
    serializeAsync: asAsync(() => new Uint8Array(sqlite.serialize())),
    closeAsync: asAsync(() => void sqlite.close()),
  };
}

export const openDatabaseAsync = asAsync(() => wrap(new Sqlite(':memory:')));
export const deserializeDatabaseAsync = asAsync((bytes: Uint8Array) => wrap(new Sqlite(Buffer.from(bytes))));

type Wrapped = ReturnType<typeof wrap>;

export async function backupDatabaseAsync(options: { sourceDatabase: Wrapped; destDatabase: Wrapped }) {
  options.destDatabase.adopt(await options.sourceDatabase.serializeAsync());
}
