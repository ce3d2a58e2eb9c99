import type { SourceKind, SourceReply } from '@whiteboard/contract';
import type { FailureCode } from '../lib/failureCode';
import { newId } from '../lib/ids';
import { database } from './database';
import { files } from './files';
import { sourceFolder } from './fileStore';

export interface Source {
  id: string;
  filename: string;
  kind: SourceKind;
  sizeBytes: number;
  localPath: string;
  uploadState: 'local' | 'uploading' | 'parsed' | 'failed';
  remoteId: string | null;
  pages: number | null;
  paragraphs: number | null;
  skippedPages: number[];
  errorCode: FailureCode | null;
  errorMessage: string | null;
  createdAt: number;
}

export type PickedFile = Pick<Source, 'filename' | 'kind' | 'sizeBytes'> & { uri: string };

type SourceRow = Omit<Source, 'skippedPages'> & { skippedPages: string };

const toSource = (row: SourceRow): Source => ({
  ...row,
  skippedPages: JSON.parse(row.skippedPages) as number[],
});

export async function listSources(): Promise<Source[]> {
  return (await database.all<SourceRow>('SELECT * FROM sources ORDER BY createdAt DESC, rowid DESC')).map(
    toSource,
  );
}

export async function readSource(id: string): Promise<Source | null> {
  const row = await database.first<SourceRow>('SELECT * FROM sources WHERE id = ?', [id]);
  return row && toSource(row);
}

/** Keeps a copy of the file, which can be sent again whenever the server no longer has it. Returns its id. */
export async function keepSource({ uri, filename, kind, sizeBytes }: PickedFile): Promise<string> {
  const id = newId();
  const localPath = `${sourceFolder(id)}/source.${kind}`;
  try {
    await files.copyFrom(uri, localPath);
    await database.run(
      'INSERT INTO sources (id, filename, kind, sizeBytes, localPath, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
      [id, filename, kind, sizeBytes, localPath, Date.now()],
    );
  } catch (error) {
    await files.remove(sourceFolder(id));
    throw error;
  }
  return id;
}

/** A source that was read once stays usable, however sending it again goes. */
export async function markUpload(
  id: string,
  failure?: { code: FailureCode; message?: string },
): Promise<void> {
  await database.run(
    "UPDATE sources SET uploadState = ?, errorCode = ?, errorMessage = ? WHERE id = ? AND uploadState <> 'parsed'",
    [failure ? 'failed' : 'uploading', failure?.code ?? null, failure?.message ?? null, id],
  );
}

/** False when the source was deleted meanwhile. */
export async function markParsed(id: string, reply: SourceReply): Promise<boolean> {
  const changed = await database.run(
    "UPDATE sources SET uploadState = 'parsed', remoteId = ?, pages = ?, paragraphs = ?, skippedPages = ? WHERE id = ?",
    [
      reply.remoteId,
      reply.pages ?? null,
      reply.paragraphs ?? null,
      JSON.stringify(reply.skippedPages ?? []),
      id,
    ],
  );
  return changed > 0;
}

/** Its sets go with it. The notebooks of their questions stay. */
export async function removeSource(id: string): Promise<void> {
  await database.run('DELETE FROM sources WHERE id = ?', [id]);
  await files.remove(sourceFolder(id));
}
