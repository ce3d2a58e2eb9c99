import { create } from 'zustand';
import { ApiFailure, failureCodeOf } from '../../api/failure';
import { oweDeletion } from '../../api/owedDeletions';
import { postSource } from '../../api/practice';
import { markParsed, markUpload, readSource, removeSource, type Source } from '../../storage/sources';

interface Upload {
  /** Of the file's bytes, from 0 to 1. At 1 the server is reading it. */
  share: number;
  cancel: () => void;
  remoteId: Promise<string>;
}

/** The uploads under way, by source. They go on when the student leaves the screen. */
export const useUploads = create<Partial<Record<string, Upload>>>(() => ({}));

async function send(sourceId: string, signal: AbortSignal): Promise<string> {
  const report = (share: number): void =>
    useUploads.setState(({ [sourceId]: upload }) => ({ [sourceId]: upload && { ...upload, share } }));
  try {
    const source = await readSource(sourceId);
    if (!source) throw new ApiFailure('cancelled');
    await markUpload(sourceId);
    const reply = await postSource(source, report, signal);
    if (await markParsed(sourceId, reply)) return reply.remoteId;
    oweDeletion('sources', reply.remoteId);
    throw new ApiFailure('cancelled');
  } catch (error) {
    const message = error instanceof ApiFailure ? error.reply?.message : undefined;
    await markUpload(sourceId, { code: failureCodeOf(error), message });
    throw error;
  } finally {
    useUploads.setState({ [sourceId]: undefined });
  }
}

/** Sends the device's copy of a source, unless that is under way. Resolves to the server's id for it. */
export function uploadSource(sourceId: string): Promise<string> {
  const running = useUploads.getState()[sourceId];
  if (running) return running.remoteId;
  const controller = new AbortController();
  const remoteId = send(sourceId, controller.signal);
  useUploads.setState({ [sourceId]: { share: 0, cancel: () => controller.abort(), remoteId } });
  return remoteId;
}

/** A failure is saved with the source, and its card shows it. */
export function startUpload(sourceId: string): void {
  uploadSource(sourceId).catch(() => undefined);
}

export function cancelUpload(sourceId: string): void {
  useUploads.getState()[sourceId]?.cancel();
}

/** Runs `call`, and once more after `restore` if the server no longer knows what it names. */
export async function restoringOnce<Reply>(
  call: () => Promise<Reply>,
  restore: () => Promise<unknown>,
): Promise<Reply> {
  try {
    return await call();
  } catch (error) {
    if (failureCodeOf(error) !== 'not_found') throw error;
    await restore();
    return call();
  }
}

/** Runs a call that needs the server's copy of a source, sending the file again for free if that is gone. */
export async function withRemoteSource<Reply>(
  sourceId: string,
  call: (remoteId: string) => Promise<Reply>,
  signal?: AbortSignal,
): Promise<Reply> {
  let remoteId = (await readSource(sourceId))?.remoteId ?? (await uploadSource(sourceId));
  const cancel = (): void => cancelUpload(sourceId);
  return restoringOnce(
    () => call(remoteId),
    async () => {
      signal?.addEventListener('abort', cancel);
      remoteId = await uploadSource(sourceId).finally(() => signal?.removeEventListener('abort', cancel));
    },
  );
}

export async function deleteSource({ id }: Pick<Source, 'id'>): Promise<void> {
  cancelUpload(id);
  const remoteId = (await readSource(id))?.remoteId;
  if (remoteId) oweDeletion('sources', remoteId);
  await removeSource(id);
}
