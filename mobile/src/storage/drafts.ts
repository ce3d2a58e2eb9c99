import type { Subject } from '@whiteboard/contract';
import { database } from './database';

/** A problem as it is being typed. A title or subject that is null follows the suggestion. */
export interface Draft {
  text: string;
  title: string | null;
  subject: Subject | null;
}

/** The session being edited, or null for a new problem. */
export type DraftOwner = string | null;

const idOf = (sessionId: DraftOwner): string => sessionId ?? 'new';

export function readDraft(sessionId: DraftOwner): Promise<Draft | null> {
  return database.first<Draft>('SELECT text, title, subject FROM drafts WHERE id = ?', [idOf(sessionId)]);
}

export async function saveDraft(sessionId: DraftOwner, { text, title, subject }: Draft): Promise<void> {
  await database.run('REPLACE INTO drafts (id, sessionId, text, title, subject) VALUES (?, ?, ?, ?, ?)', [
    idOf(sessionId),
    sessionId,
    text,
    title,
    subject,
  ]);
}

export async function deleteDraft(sessionId: DraftOwner): Promise<void> {
  await database.run('DELETE FROM drafts WHERE id = ?', [idOf(sessionId)]);
}
