import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from '../../lib/queryClient';
import {
  listMarks,
  listRequests,
  readSnapshots,
  type NewRequest,
  type StoredRequest,
  type TutorMark,
} from '../../storage/tutorRequests';
import { isUnderWay } from './requestRules';

type Query<Data> = UseQueryOptions<Data, Error, Data, (string | undefined)[]>;
type Pictures = Pick<NewRequest, 'snapshots' | 'photo'>;

const requestsKey = (sessionId: string) => ['tutor', 'requests', sessionId];

export const tutorQueries = {
  /** A request that is stored as under way but is not being sent was cut off, by closing the app or by a backup. */
  requests: (sessionId: string, sender: { isSending(id: string): boolean }): Query<StoredRequest[]> => ({
    queryKey: requestsKey(sessionId),
    queryFn: async () =>
      (await listRequests(sessionId)).map((request) =>
        isUnderWay(request) && !sender.isSending(request.id)
          ? { ...request, state: 'failed', errorCode: 'interrupted' }
          : request,
      ),
  }),
  marks: (requestId: string | undefined): Query<TutorMark[]> => ({
    queryKey: ['tutor', 'marks', requestId],
    queryFn: requestId ? () => listMarks(requestId) : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
  }),
  /** For what a dialog works out as it opens, and forgets as it closes. */
  whileOpen: (
    dialog: 'doubts' | 'working',
    id: string,
  ): { queryKey: string[]; gcTime: 0; structuralSharing: false } => ({
    queryKey: ['tutor', dialog, id],
    gcTime: 0,
    structuralSharing: false,
  }),
  snapshots: (requestId: string): Query<Pictures> => ({
    queryKey: ['tutor', 'snapshots', requestId],
    queryFn: () => readSnapshots(requestId),
    staleTime: Infinity,
    structuralSharing: false,
  }),
};

/** Also when the notebook is closed, so that the student can be told how the request ended. */
export function requestsChanged(sessionId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: requestsKey(sessionId), refetchType: 'all' });
}

/** The marks then appear with the feedback, without waiting for another read. */
export function marksChanged(requestId: string, marks: TutorMark[]): void {
  queryClient.setQueryData(tutorQueries.marks(requestId).queryKey, marks);
}

export function snapshotsChanged(): Promise<void> {
  return queryClient.resetQueries({ queryKey: ['tutor', 'snapshots'] });
}

export function snapshotsStored({ id, snapshots, photo }: NewRequest): void {
  queryClient.setQueryData(tutorQueries.snapshots(id).queryKey, { snapshots, photo });
}
