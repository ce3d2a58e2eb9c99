import type { Database } from './database';
import { toVersion1 } from './frozenMigrations/toVersion1';
import { toVersion2 } from './frozenMigrations/toVersion2';

/** Entry N takes the database from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [toVersion1, toVersion2];

export class NewerDatabaseError extends Error {}

/** Brings the database up to date, and returns the version that it had: 0 for a new one. */
export async function migrate(target: Database, migrations: readonly string[] = MIGRATIONS): Promise<number> {
  const found = (await target.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (found > migrations.length) throw new NewerDatabaseError();
  for (const [offset, sql] of migrations.slice(found).entries()) {
    await target.transaction((tx) => tx.exec(`${sql}; PRAGMA user_version = ${found + offset + 1}`));
  }
  return found;
}
