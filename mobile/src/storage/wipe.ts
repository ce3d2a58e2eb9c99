import { database, type Queries } from './database';
import { files } from './files';

export async function tableNames(queries: Queries): Promise<string[]> {
  const tables = await queries.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid",
  );
  return tables.map(({ name }) => name);
}

/** Leaves foreign keys unchecked until the transaction ends, so that tables can be filled in any order. */
export async function emptyTables(tx: Queries): Promise<void> {
  await tx.exec('PRAGMA defer_foreign_keys = ON');
  for (const table of (await tableNames(tx)).reverse()) await tx.exec(`DELETE FROM "${table}"`);
}

/** The schema stays, so the next launch is not a first one and brings no welcome problem. */
export async function wipeWorkspace(): Promise<void> {
  await database.transaction(emptyTables);
  await Promise.all([files.remove('sessions'), files.remove('sources')]);
  // Deleted rows stay readable in the file until it is rewritten.
  await database.exec('VACUUM');
}
