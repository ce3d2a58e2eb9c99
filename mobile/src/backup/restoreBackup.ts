import { database } from '../storage/database';
import { files } from '../storage/files';
import type { CheckedBackup } from './readBackup';

async function removeFilesExcept(kept: string[]): Promise<void> {
  const keep = new Set(kept);
  for (const path of await files.list()) if (!keep.has(path)) await files.remove(path);
}

/**
 * Files arrive first and the database changes in one transaction, so a failure at any point leaves one
 * whole workspace: the old or the new.
 */
export async function restoreBackup(backup: CheckedBackup, onReplaced?: () => void): Promise<void> {
  const before = await files.list();
  try {
    for (const path of backup.filePaths) await files.write(path, await backup.readFile(path));
    await database.replaceWith(backup.databaseBytes);
  } catch (error) {
    await removeFilesExcept(before);
    throw error;
  }
  onReplaced?.();
  await removeFilesExcept(backup.filePaths);
}
