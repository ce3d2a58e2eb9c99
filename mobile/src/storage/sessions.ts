import type { Subject } from '@whiteboard/contract';
import { newId } from '../lib/ids';
import { queryClient } from '../lib/queryClient';
import { database } from './database';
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
  createdAt: number;
  updatedAt: number;
}

export interface NewSession extends Pick<Session, 'title' | 'subject' | 'origin'> {
  id?: string;
  problemText?: string;
  questionId?: string;
  backgroundImagePath?: string;
}

/** Every query over sessions has a key that starts with this. */
export const SESSIONS_KEY = ['sessions'] as const;

export function sessionsChanged(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
}

/** Creates a session with its first page, and returns its id. */
export async function createSession({ id = newId(), ...session }: NewSession): Promise<string> {
  const now = Date.now();
  await database.transaction(async (tx) => {
    await tx.run(
      `INSERT INTO sessions (id, title, subject, problemText, origin, questionId, createdAt, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        session.title,
        session.subject,
        session.problemText ?? null,
        session.origin,
        session.questionId ?? null,
        now,
        now,
      ],
    );
    await tx.run(
      'INSERT INTO pages (id, sessionId, position, backgroundImagePath, updatedAt) VALUES (?, ?, 0, ?, ?)',
      [newId(), id, session.backgroundImagePath ?? null, now],
    );
  });
  void sessionsChanged();
  return id;
}

export function readSession(id: string): Promise<Session | null> {
  return database.first<Session>('SELECT * FROM sessions WHERE id = ?', [id]);
}

export async function deleteSession(id: string): Promise<void> {
  await database.run('DELETE FROM sessions WHERE id = ?', [id]);
  void sessionsChanged();
  await files.remove(sessionFolder(id));
}
