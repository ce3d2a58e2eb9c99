import type { RecheckRequest, TutorReply, TutorRequest } from '@whiteboard/contract';
import { ApiFailure, failureCodeOf } from '../../api/failure';
import { askTutor, recheckLines } from '../../api/tutor';
import type { Tasks } from '../../lib/tasks';
import * as stored from '../../storage/tutorRequests';
import type { NewRequest, Snapshot, StoredRequest } from '../../storage/tutorRequests';
import type { Notebook } from '../notebook/notebook';
import { drawMarks } from './drawMarks';
import { blankPicture } from './pictures';
import { marksChanged, requestsChanged, snapshotsStored } from './queries';

function bodyOf({ id, asked, snapshots, photo }: NewRequest): TutorRequest {
  const hasInk = snapshots.some(({ picture }) => picture);
  const pictures = hasInk ? snapshots.map(({ picture }) => picture ?? blankPicture()) : undefined;
  return {
    ...asked,
    id,
    image: asked.mode === 'review' ? pictures : pictures?.[0],
    photo: photo ?? undefined,
    pageRefs: asked.pageRefs.map((ref) => ({
      ...ref,
      lines: ref.lines.map(({ key: _key, leftOut: _leftOut, ...line }) => line),
    })),
  };
}

async function keepReply(notebook: Notebook, id: string, reply: TutorReply, snapshots: Snapshot[]) {
  const currentInk = async (pageId: string) =>
    notebook.findPage(pageId) ? (await notebook.readPage(pageId)).strokes : [];
  const marks = await drawMarks(reply, snapshots, currentInk);
  await stored.saveReply(id, reply, marks);
  marksChanged(id, marks);
}

/** Sends requests and stores how they end. A request goes on after the student leaves its notebook. */
export class TutorRequests {
  private readonly sending = new Map<string, { sessionId: string; controller: AbortController }>();

  constructor(private readonly tasks: Tasks) {}

  isSending(id: string): boolean {
    return this.sending.has(id);
  }

  send(notebook: Notebook, request: NewRequest): Promise<void> {
    return this.deliver(notebook, request, () => stored.insertRequest(request));
  }

  /** The same id and snapshot go again, so an answer that was paid for but never arrived comes free. */
  async retry(notebook: Notebook, request: StoredRequest): Promise<void> {
    const whole = { ...request, ...(await stored.readSnapshots(request.id)) };
    await this.deliver(notebook, whole, () => stored.setRequestState(request.id, 'sending'));
  }

  cancel(id: string): void {
    this.sending.get(id)?.controller.abort();
  }

  cancelAllOf(sessionId: string): void {
    for (const each of this.sending.values()) if (each.sessionId === sessionId) each.controller.abort();
  }

  /** The new reply and its marks take the place of the old. */
  recheck(
    notebook: Notebook,
    { id, sessionId }: StoredRequest,
    lines: RecheckRequest['lines'],
  ): Promise<void> {
    return this.tasks.run(async (signal) => {
      const reply = await recheckLines(id, { lines }, signal);
      await keepReply(notebook, id, reply, (await stored.readSnapshots(id)).snapshots);
      await requestsChanged(sessionId);
    });
  }

  setMarks({ id, sessionId }: StoredRequest, marks: StoredRequest['marks']): Promise<void> {
    return this.tasks.run(async () => {
      await stored.setMarks(id, marks);
      if (marks === 'cleared') marksChanged(id, []);
      await requestsChanged(sessionId);
    });
  }

  /** Every ending is stored with the request. It rejects only when that cannot be done. */
  private async deliver(notebook: Notebook, request: NewRequest, storeAsSending: () => Promise<void>) {
    const { id, sessionId, snapshots } = request;
    if (this.sending.has(id)) return;
    const controller = new AbortController();
    this.sending.set(id, { sessionId, controller });
    try {
      await this.tasks.run(async (signal) => {
        await storeAsSending();
        snapshotsStored(request);
        void requestsChanged(sessionId);
        try {
          await keepReply(notebook, id, await askTutor(bodyOf(request), signal), snapshots);
        } catch (error) {
          const code = failureCodeOf(error);
          const message = error instanceof ApiFailure ? error.reply?.message : undefined;
          await stored.setRequestState(id, code === 'cancelled' ? 'cancelled' : 'failed', { code, message });
        }
      }, controller.signal);
    } finally {
      this.sending.delete(id);
      await requestsChanged(sessionId);
    }
  }
}
