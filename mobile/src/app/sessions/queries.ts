import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../lib/queryClient';
import { countUnreadPages } from '../../storage/pageSearch';
import {
  listSessions,
  SESSIONS_PER_BATCH,
  type SessionFilter,
  type SessionSummary,
} from '../../storage/sessionList';
import { readSession, type Session } from '../../storage/sessions';

const SESSIONS_KEY = ['sessions'] as const;

export function sessionsChanged(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
}

const LIST_KEY = [...SESSIONS_KEY, 'list'];

/** A page has been read, so a search may now find more. */
export function pageWordsChanged(): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: LIST_KEY,
    predicate: ({ meta }) => meta?.searches === true,
  });
}

/** How many pages a search cannot see into yet. */
export function useUnreadPageCount(): number {
  const query = useQuery({
    queryKey: [...LIST_KEY, 'unread'],
    queryFn: countUnreadPages,
    gcTime: 0,
    meta: { searches: true },
  });
  return query.data ?? 0;
}

/** Null once the session has been deleted. */
export function useSession(id: string): UseQueryResult<Session | null> {
  return useQuery({ queryKey: [...SESSIONS_KEY, 'one', id], queryFn: () => readSession(id) });
}

export interface SessionList {
  /** Undefined until the first batch has been read. */
  sessions: SessionSummary[] | undefined;
  /** The sessions are still those of the filter before. */
  behind: boolean;
  failed: boolean;
  loadMore(): void;
  retry(): void;
}

/** Reads sessions a batch at a time, so that the work depends on what is shown and not on how many there are. */
export function useSessionList(filter: SessionFilter): SessionList {
  const query = useInfiniteQuery({
    queryKey: [...LIST_KEY, filter],
    meta: { searches: filter.search.trim() !== '' },
    queryFn: ({ pageParam }) => listSessions(filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (batch, _all, offset) =>
      batch.length === SESSIONS_PER_BATCH ? offset + SESSIONS_PER_BATCH : undefined,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    gcTime: 0,
    // Under a notebook, every autosave would read the list again.
    enabled: useIsFocused(),
  });
  return {
    sessions: query.data,
    behind: query.isPlaceholderData,
    failed: query.isError,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    retry: () => void query.refetch(),
  };
}
