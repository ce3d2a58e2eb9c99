import { createStore } from 'zustand';
import { ApiFailure, failureCodeOf } from '../../api/failure';
import { oweDeletion } from '../../api/owedDeletions';
import { getSourcePage, postSource } from '../../api/practice';
import type { Tasks } from '../../lib/tasks';
import { files } from '../../storage/files';
import { sourceFolder } from '../../storage/fileStore';
import { markParsed, markUpload, readSource, removeSource, type Source } from '../../storage/sources';
import { practiceChanged } from './queries';

interface Upload {
  /** Of the file's bytes, from 0 to 1. At 1 the server is reading it. */
  share: number;
  cancel: () => void;
  remoteId: Promise<string>;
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

/** The server's copies of sources. An upload goes on when the student leaves the screen. */
export class Uploads {
  /** Those under way, by source. */
  readonly store = createStore<Partial<Record<string, Upload>>>(() => ({}));

  constructor(private readonly tasks: Tasks) {}

  /** Sends the device's copy of a source, unless that is under way. Resolves to the server's id for it. */
  upload(sourceId: string): Promise<string> {
    const running = this.store.getState()[sourceId];
    if (running) return running.remoteId;
    const controller = new AbortController();
    const remoteId = this.tasks
      .run((signal) => this.send(sourceId, signal), controller.signal)
      .finally(() => this.store.setState({ [sourceId]: undefined }));
    this.store.setState({ [sourceId]: { share: 0, cancel: () => controller.abort(), remoteId } });
    return remoteId;
  }

  /** A failure is saved with the source, and its card shows it. */
  start(sourceId: string): void {
    this.upload(sourceId).catch(() => undefined);
  }

  cancel(sourceId: string): void {
    this.store.getState()[sourceId]?.cancel();
  }

  /** Runs a call that needs the server's copy of a source, sending the file again for free if that is gone. */
  async withRemoteSource<Reply>(
    sourceId: string,
    call: (remoteId: string) => Promise<Reply>,
    signal: AbortSignal,
  ): Promise<Reply> {
    let remoteId = (await readSource(sourceId))?.remoteId ?? (await this.upload(sourceId));
    const cancel = (): void => this.cancel(sourceId);
    return restoringOnce(
      () => call(remoteId),
      async () => {
        signal.addEventListener('abort', cancel);
        remoteId = await this.upload(sourceId).finally(() => signal.removeEventListener('abort', cancel));
      },
    );
  }

  /** A PDF's page as a picture. It is fetched once and then kept with the source, for use offline. */
  pagePicture(sourceId: string, page: number, cancel?: AbortSignal): Promise<string> {
    const path = `${sourceFolder(sourceId)}/page-${page}.png`;
    return this.tasks.run(async (signal) => {
      if (!(await files.exists(path))) {
        const { image } = await this.withRemoteSource(
          sourceId,
          (remoteId) => getSourcePage(remoteId, page, signal),
          signal,
        );
        await files.write(
          path,
          Uint8Array.from(atob(image), (character) => character.charCodeAt(0)),
        );
      }
      return files.uriOf(path);
    }, cancel);
  }

  async deleteSource({ id }: Pick<Source, 'id'>): Promise<void> {
    this.cancel(id);
    const remoteId = (await readSource(id))?.remoteId;
    if (remoteId) oweDeletion('sources', remoteId);
    await removeSource(id).finally(practiceChanged);
  }

  private async send(sourceId: string, signal: AbortSignal): Promise<string> {
    const report = (share: number): void =>
      this.store.setState(({ [sourceId]: upload }) => ({ [sourceId]: upload && { ...upload, share } }));
    try {
      const source = await readSource(sourceId);
      if (!source) throw new ApiFailure('cancelled');
      await markUpload(sourceId);
      await practiceChanged();
      const reply = await postSource(source, report, signal);
      if (await markParsed(sourceId, reply)) return reply.remoteId;
      oweDeletion('sources', reply.remoteId);
      throw new ApiFailure('cancelled');
    } catch (error) {
      const message = error instanceof ApiFailure ? error.reply?.message : undefined;
      await markUpload(sourceId, { code: failureCodeOf(error), message });
      throw error;
    } finally {
      await practiceChanged();
    }
  }
}
