import { database } from './database';
import { files } from './files';

/** The schema stays, so the next launch is not a first one and brings no welcome problem. */
export async function wipeWorkspace(onReplaced?: () => void): Promise<void> {
  await database.transaction(async (tx) => {
    await tx.exec('PRAGMA defer_foreign_keys = ON');
    const tables = await tx.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid DESC",
    );
    for (const { name } of tables) await tx.exec(`DELETE FROM "${name}"`);
  });
  onReplaced?.();
  await Promise.all([files.remove('sessions'), files.remove('sources')]);
  // Deleted rows stay readable in the file until it is rewritten.
  await database.exec('VACUUM');
}
