import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import type { RecheckRequest, TutorReply, TutorRequest } from '@whiteboard/contract';
import { ApiFailure, failureCodeOf } from '../../api/failure';
import { askTutor, recheckLines } from '../../api/tutor';
import { queryClient } from '../../lib/queryClient';
import * as stored from '../../storage/tutorRequests';
import type { NewRequest, Snapshot, StoredRequest } from '../../storage/tutorRequests';
import type { Notebook } from '../notebook/notebook';
import { drawMarks } from './drawMarks';
import { blankPicture } from './pictures';
import { isUnderWay } from './requestRules';

/** Kept outside React, so that a request goes on after the student leaves the notebook. */
const underWay = new Map<string, AbortController>();

/** A request that is stored as under way but is not was cut off, by closing the app or by a backup. */
function withTrueState(request: StoredRequest): StoredRequest {
  const wasCutOff = isUnderWay(request) && !underWay.has(request.id);
  return wasCutOff ? { ...request, state: 'failed', errorCode: 'interrupted' } : request;
}

type Query<Data> = UseQueryOptions<Data, Error, Data, (string | undefined)[]>;

export const tutorQueries = {
  requests: (sessionId: string): Query<StoredRequest[]> => ({
    queryKey: ['tutor', 'requests', sessionId],
    queryFn: async () => (await stored.listRequests(sessionId)).map(withTrueState),
  }),
  marks: (requestId: string | undefined): Query<stored.TutorMark[]> => ({
    queryKey: ['tutor', 'marks', requestId],
    queryFn: requestId ? () => stored.listMarks(requestId) : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
  }),
  snapshots: (requestId: string): Query<Pick<NewRequest, 'snapshots' | 'photo'>> => ({
    queryKey: ['tutor', 'snapshots', requestId],
    queryFn: () => stored.readSnapshots(requestId),
    staleTime: Infinity,
    structuralSharing: false,
  }),
};

/** Also when the notebook is closed, so that the student can be told how the request ended. */
function requestChanged({ sessionId }: Pick<StoredRequest, 'sessionId'>): Promise<void> {
  return queryClient.invalidateQueries({ ...tutorQueries.requests(sessionId), refetchType: 'all' });
}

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
      lines: ref.lines.map(({ key: _key, ...line }) => line),
    })),
  };
}

async function keepReply(notebook: Notebook, id: string, reply: TutorReply, snapshots: Snapshot[]) {
  const currentInk = async (pageId: string) =>
    notebook.findPage(pageId) ? (await notebook.readPage(pageId)).strokes : [];
  const marks = await drawMarks(reply, snapshots, currentInk);
  await stored.saveReply(id, reply, marks);
  // The marks then appear with the feedback, without waiting for another read.
  queryClient.setQueryData(tutorQueries.marks(id).queryKey, marks);
}

/** Every ending is stored with the request. It rejects only when the device cannot store it. */
async function deliver(notebook: Notebook, request: NewRequest, isNew: boolean): Promise<void> {
  const { id } = request;
  if (underWay.has(id)) return;
  const controller = new AbortController();
  underWay.set(id, controller);
  try {
    await (isNew ? stored.insertRequest(request) : stored.setRequestState(id, 'sending'));
    const { snapshots, photo } = request;
    queryClient.setQueryData(tutorQueries.snapshots(id).queryKey, { snapshots, photo });
    void requestChanged(request);
    try {
      await keepReply(notebook, id, await askTutor(bodyOf(request), controller.signal), snapshots);
    } catch (error) {
      const code = failureCodeOf(error);
      const message = error instanceof ApiFailure ? error.reply?.message : undefined;
      await stored.setRequestState(id, code === 'cancelled' ? 'cancelled' : 'failed', { code, message });
    }
  } finally {
    underWay.delete(id);
    await requestChanged(request);
  }
}

export function sendRequest(notebook: Notebook, request: NewRequest): Promise<void> {
  return deliver(notebook, request, true);
}

/** The same id and snapshot go again, so an answer that was paid for but never arrived comes free. */
export async function retryRequest(notebook: Notebook, request: StoredRequest): Promise<void> {
  await deliver(notebook, { ...request, ...(await stored.readSnapshots(request.id)) }, false);
}

export function cancelRequest(id: string): void {
  underWay.get(id)?.abort();
}

/** The new reply and its marks take the place of the old. */
export async function recheckRequest(
  notebook: Notebook,
  request: StoredRequest,
  lines: RecheckRequest['lines'],
): Promise<void> {
  const reply = await recheckLines(request.id, { lines });
  await keepReply(notebook, request.id, reply, (await stored.readSnapshots(request.id)).snapshots);
  await requestChanged(request);
}

export async function changeMarks(request: StoredRequest, marks: StoredRequest['marks']): Promise<void> {
  await stored.setMarks(request.id, marks);
  if (marks === 'cleared') queryClient.setQueryData(tutorQueries.marks(request.id).queryKey, []);
  await requestChanged(request);
}
