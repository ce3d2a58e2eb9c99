import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { z } from 'zod';

export const BACKUP_FORMAT = 'study-whiteboard-backup';
export const BACKUP_VERSION = 2;
export const MANIFEST_PATH = 'manifest.json';
export const DATABASE_PATH = 'workspace.db';
export const FILES_FOLDER = 'files/';
export const PAGES_FOLDER = 'pages/';

/** Counts the database and the files, unpacked. The pages' pictures are never read back. */
export const MAX_RESTORE_BYTES = 2 * 1024 ** 3;

/** What every version of the manifest starts with. */
export const manifestHeadSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const manifestSchema = manifestHeadSchema.extend({
  createdAt: z.iso.datetime(),
  /** SHA-256 of each entry that a restore reads, by path. */
  checksums: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type BackupFault = 'notABackup' | 'damaged' | 'newer' | 'unsafe' | 'tooLarge';

export class BackupRefused extends Error {
  constructor(readonly fault: BackupFault) {
    super(fault);
  }
}

export async function checksumOf(bytes: Uint8Array): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
