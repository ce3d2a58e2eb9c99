import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TutorMode } from '@whiteboard/contract';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { persistedStore } from '../../lib/persistedStore';
import type { StoredRequest } from '../../storage/tutorRequests';
import { useNotebook } from '../notebook/NotebookContext';
import type { Handwriting } from '../reading/handwriting';
import type { LineRef } from './feedbackLines';
import type { Question } from './prepareRequest';
import { tutorQueries } from './queries';
import type { TutorRequests } from './tutorRequests';

export type TutorDialog =
  | { kind: 'type'; pageId: string; question: Question }
  /** The lines that the tutor asked about, and `line` if the student picked one. */
  | { kind: 'confirm'; request: StoredRequest; line?: LineRef }
  | { kind: 'answerKey' }
  | { kind: 'seen' | 'report' | 'clear'; request: StoredRequest };

export interface TutorState {
  open: boolean;
  mode: TutorMode;
  ask: string;
  /** Until the student picks, a review takes the pages up to the current one. Pages added after a pick are taken too. */
  reviewPicks?: Record<string, boolean>;
  /** A request is being made ready or sent. */
  busy: boolean;
  /** The request whose feedback is unfolded: by default the newest, and none when null. */
  openRequestId?: string | null;
  /** The line that is picked out, on the page and in the feedback. */
  focus?: LineRef;
  /** What the panel scrolls to, once. */
  scrollTarget?: 'request' | 'line';
  /** The request whose marks have just arrived, and are still to be drawn in. */
  arrivedId?: string;
  dialog?: TutorDialog;
  /** Text that is typed and not yet sent, by the key of its line or the id of its request. It outlives its field. */
  drafts: Record<string, string | undefined>;
}

export const createTutorStore = (): StoreApi<TutorState> =>
  createStore<TutorState>(() => ({ open: false, mode: 'hint', ask: '', busy: false, drafts: {} }));

interface Tutor {
  store: StoreApi<TutorState>;
  requests: TutorRequests;
  handwriting: Handwriting;
}

export const TutorContext = createContext<Tutor | undefined>(undefined);

export function useTutor(): Tutor {
  const tutor = use(TutorContext);
  if (!tutor) throw new Error('This component belongs inside TutorProvider');
  return tutor;
}

export const useTutorStore = (): StoreApi<TutorState> => useTutor().store;

export function useTutorState<Slice>(select: (state: TutorState) => Slice): Slice {
  return useStore(useTutorStore(), select);
}

export const useMarksLayer = persistedStore('tutorMarks', { visible: true });

export function useDraft(key: string): [string | undefined, (text: string | undefined) => void] {
  const store = useTutorStore();
  const draft = useTutorState(({ drafts }) => drafts[key]);
  return [draft, (text) => store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: text } }))];
}

const NONE: readonly StoredRequest[] = [];

/** The session's requests, newest first. */
export function useRequestsQuery(): UseQueryResult<StoredRequest[]> {
  return useQuery(tutorQueries.requests(useNotebook().sessionId, useTutor().requests));
}

export const useRequests = (): readonly StoredRequest[] => useRequestsQuery().data ?? NONE;
