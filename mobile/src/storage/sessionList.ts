import type { Subject } from '@whiteboard/contract';
import { searchWordsOf } from '@whiteboard/maths/typed';
import { database } from './database';
import type { Session } from './sessions';

export interface SessionSummary extends Pick<Session, 'id' | 'title' | 'subject' | 'origin' | 'updatedAt'> {
  /** The start of the problem text. */
  opening: string | null;
  pageCount: number;
}

export interface SessionFilter {
  search: string;
  subject?: Subject;
}

export const SESSIONS_PER_BATCH = 20;
const OPENING_LENGTH = 400;
const MOST_SEARCH_WORDS = 20;

/** One batch of the sessions that hold every word of the search, the last edited first. */
export function listSessions({ search, subject }: SessionFilter, offset = 0): Promise<SessionSummary[]> {
  const words = searchWordsOf(search).slice(0, MOST_SEARCH_WORDS);
  const conditions = [...(subject ? ['subject = ?'] : []), ...words.map(() => 'instr(searchText, ?)')];
  return database.all<SessionSummary>(
    `SELECT id, title, subject, origin, updatedAt, substr(problemText, 1, ${OPENING_LENGTH}) AS opening,
            (SELECT count(*) FROM pages WHERE sessionId = sessions.id) AS pageCount
     FROM sessions WHERE ${conditions.join(' AND ') || 'true'}
     ORDER BY updatedAt DESC LIMIT ? OFFSET ?`,
    [...(subject ? [subject] : []), ...words, SESSIONS_PER_BATCH, offset],
  );
}
