import type { Subject } from '@whiteboard/contract';
import { searchWordsOf } from '@whiteboard/maths/typed';
import { newId } from '../lib/ids';
import { database, type Queries } from './database';
import { files } from './files';
import { sessionFolder } from './fileStore';

export type SessionOrigin = 'typed' | 'camera' | 'image' | 'drawn' | 'practice' | 'welcome';

export interface Session {
  id: string;
  title: string;
  subject: Subject;
  problemText: string | null;
  origin: SessionOrigin;
  questionId: string | null;
  /** The book's answer, as the student entered it. */
  answerKey: string | null;
  createdAt: number;
  updatedAt: number;
}

export interface NewSession extends Pick<Session, 'title' | 'subject' | 'origin'> {
  id?: string;
  problemText?: string;
  questionId?: string;
  backgroundImagePath?: string;
}

function searchTextOf({ title, problemText }: { title: string; problemText?: string | null }): string {
  return searchWordsOf(`${title} ${problemText ?? ''}`).join(' ');
}

/** Creates a session with its first page, and returns its id. */
export async function createSession({ id = newId(), ...session }: NewSession): Promise<string> {
  const now = Date.now();
  await database.transaction(async (tx) => {
    await tx.run(
      `INSERT INTO sessions (id, title, subject, problemText, origin, questionId, createdAt, updatedAt, searchText)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        session.title,
        session.subject,
        session.problemText ?? null,
        session.origin,
        session.questionId ?? null,
        now,
        now,
        searchTextOf(session),
      ],
    );
    await tx.run(
      'INSERT INTO pages (id, sessionId, position, backgroundImagePath, updatedAt) VALUES (?, ?, 0, ?, ?)',
      [newId(), id, session.backgroundImagePath ?? null, now],
    );
  });
  return id;
}

const SELECT_SESSION =
  'SELECT id, title, subject, problemText, origin, questionId, answerKey, createdAt, updatedAt FROM sessions WHERE id = ?';

export function readSession(id: string): Promise<Session | null> {
  return database.first<Session>(SELECT_SESSION, [id]);
}

export type SessionChanges = Partial<Pick<Session, 'title' | 'subject' | 'problemText' | 'answerKey'>>;

export async function updateSession(id: string, changes: SessionChanges): Promise<void> {
  await database.transaction(async (tx) => {
    const before = await tx.first<Session>(SELECT_SESSION, [id]);
    if (!before) return;
    const after = { ...before, ...changes };
    await tx.run(
      'UPDATE sessions SET title = ?, subject = ?, problemText = ?, answerKey = ?, searchText = ?, updatedAt = ? WHERE id = ?',
      [after.title, after.subject, after.problemText, after.answerKey, searchTextOf(after), Date.now(), id],
    );
  });
}

export async function deleteSession(id: string): Promise<void> {
  await database.run('DELETE FROM sessions WHERE id = ?', [id]);
  await files.remove(sessionFolder(id));
}

export async function countSessions(queries: Queries): Promise<number> {
  return (await queries.first<{ count: number }>('SELECT count(*) AS count FROM sessions'))?.count ?? 0;
}
