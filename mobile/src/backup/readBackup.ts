import { strFromU8 } from 'fflate';
import { database, withCopy, type Database } from '../storage/database';
import { staysInside } from '../storage/fileStore';
import { migrate, NewerDatabaseError } from '../storage/migrations';
import { countSessions } from '../storage/sessions';
import { archives } from './archives';
import type { ArchiveReader } from './archiveTypes';
import {
  BACKUP_VERSION,
  BackupRefused,
  checksumOf,
  DATABASE_PATH,
  FILES_FOLDER,
  MANIFEST_PATH,
  manifestHeadSchema,
  manifestSchema,
  MAX_RESTORE_BYTES,
  type BackupFault,
  type Manifest,
} from './format';

/** A backup that has passed every check, and has not yet touched the workspace. */
export interface CheckedBackup {
  createdAt: string;
  sessionCount: number;
  /** Migrated to this release's version. */
  databaseBytes: Uint8Array;
  filePaths: string[];
  readFile(path: string): Promise<Uint8Array>;
}

const MAX_MANIFEST_BYTES = 32 * 1024 ** 2;

const SHAPE = `
  SELECT item.type, item.name AS item, field.name AS field
  FROM sqlite_master item LEFT JOIN pragma_table_info(item.name) field
  WHERE item.name NOT LIKE 'sqlite_%' ORDER BY 1, 2, 3`;

function demand(condition: unknown, fault: BackupFault): asserts condition {
  if (!condition) throw new BackupRefused(fault);
}

/** Unpacking a backup and zipping its folder again puts everything one level down. */
function findManifest({ entries }: ArchiveReader): { path: string; size: number } {
  const found =
    entries.find(({ path }) => path === MANIFEST_PATH) ??
    entries.find(({ path }) => path.replace(/^[^/]+\//, '') === MANIFEST_PATH);
  demand(found && found.size <= MAX_MANIFEST_BYTES, 'notABackup');
  return found;
}

function parseManifest(bytes: Uint8Array): Manifest {
  const json: unknown = JSON.parse(strFromU8(bytes));
  const head = manifestHeadSchema.safeParse(json).data;
  demand(head, 'notABackup');
  demand(head.version <= BACKUP_VERSION, 'newer');
  return manifestSchema.parse(json);
}

async function checkDatabase(copy: Database): Promise<Pick<CheckedBackup, 'sessionCount' | 'databaseBytes'>> {
  const [integrity] = await copy.all<{ quick_check: string }>('PRAGMA quick_check');
  demand(integrity?.quick_check === 'ok', 'damaged');
  demand((await migrate(copy)) > 0, 'damaged');
  const shape = await copy.all<{ item: string; field: string | null }>(SHAPE);
  demand(JSON.stringify(shape) === JSON.stringify(await database.all(SHAPE)), 'damaged');
  for (const { item, field } of shape.filter((column) => column.field?.endsWith('Path'))) {
    const stored = await copy.all<{ path: string }>(
      `SELECT "${field}" AS path FROM "${item}" WHERE path IS NOT NULL`,
    );
    demand(
      stored.every(({ path }) => staysInside(path)),
      'unsafe',
    );
  }
  return { sessionCount: await countSessions(copy), databaseBytes: await copy.serialize() };
}

async function check(archive: ArchiveReader): Promise<CheckedBackup> {
  demand(
    archive.entries.every(({ path }) => staysInside(path)),
    'unsafe',
  );
  const { path: manifestPath } = findManifest(archive);
  const root = manifestPath.slice(0, -MANIFEST_PATH.length);
  const { createdAt, checksums } = parseManifest(await (await archive.unpack([manifestPath]))(manifestPath));

  const paths = Object.keys(checksums);
  demand(paths.every(staysInside), 'unsafe');
  const wanted = new Set(paths.map((path) => root + path));
  const present = archive.entries.filter(({ path }) => wanted.has(path));
  demand(present.length === wanted.size && DATABASE_PATH in checksums, 'damaged');
  demand(present.reduce((sum, { size }) => sum + size, 0) <= MAX_RESTORE_BYTES, 'tooLarge');

  const readEntry = await archive.unpack([...wanted]);
  const read = (path: string): Promise<Uint8Array> => readEntry(root + path);
  for (const path of paths) demand((await checksumOf(await read(path))) === checksums[path], 'damaged');
  return {
    createdAt,
    ...(await withCopy(await read(DATABASE_PATH), checkDatabase)),
    filePaths: paths
      .filter((path) => path.startsWith(FILES_FOLDER))
      .map((path) => path.slice(FILES_FOLDER.length)),
    readFile: (path) => read(FILES_FOLDER + path),
  };
}

/** Opens and checks a backup. It fails only with `BackupRefused`. */
export async function readBackup(uri: string): Promise<CheckedBackup> {
  try {
    return await check(await archives.open(uri));
  } catch (error) {
    archives.clearScratch();
    if (error instanceof BackupRefused) throw error;
    throw new BackupRefused(error instanceof NewerDatabaseError ? 'newer' : 'damaged');
  }
}
