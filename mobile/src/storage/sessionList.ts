import type { Subject } from '@whiteboard/contract';
import { searchWordsOf } from '@whiteboard/maths/typed';
import { database } from './database';
import type { Session } from './sessions';

export interface SessionSummary extends Pick<Session, 'id' | 'title' | 'subject' | 'origin' | 'updatedAt'> {
  /** The start of the problem text. */
  opening: string | null;
  pageCount: number;
  /** Where the search's words were written, when the title and the problem do not hold them all. */
  foundOnPage: number | null;
}

export interface SessionFilter {
  search: string;
  subject?: Subject;
}

export const SESSIONS_PER_BATCH = 20;
const OPENING_LENGTH = 400;
const MOST_SEARCH_WORDS = 20;

/** One batch of the sessions whose title, problem and pages hold every word of the search, the last edited first. */
export function listSessions({ search, subject }: SessionFilter, offset = 0): Promise<SessionSummary[]> {
  const words = searchWordsOf(search).slice(0, MOST_SEARCH_WORDS);
  const inSession = (index: number) => `instr(sessions.searchText, word${index})`;
  const onPage = (index: number) => `instr(pages.searchText, word${index})`;
  const ofSession = 'FROM pages WHERE sessionId = sessions.id';
  const found = words.map(
    (_, index) => `(${inSession(index)} OR EXISTS (SELECT 1 ${ofSession} AND ${onPage(index)}))`,
  );
  const onlyOnPage = words.map((_, index) => `(NOT ${inSession(index)} AND ${onPage(index)})`);
  return database.all<SessionSummary>(
    `SELECT id, title, subject, origin, updatedAt, substr(problemText, 1, ${OPENING_LENGTH}) AS opening,
            (SELECT count(*) ${ofSession}) AS pageCount,
            (SELECT min(position) + 1 ${ofSession} AND (${onlyOnPage.join(' OR ') || 'false'})) AS foundOnPage
     FROM sessions, (SELECT ${['1', ...words.map((_, index) => `? AS word${index}`)].join()})
     WHERE ${[...found, ...(subject ? ['subject = ?'] : [])].join(' AND ') || 'true'}
     ORDER BY updatedAt DESC LIMIT ? OFFSET ?`,
    [...words, ...(subject ? [subject] : []), SESSIONS_PER_BATCH, offset],
  );
}
