import type { Question } from '@whiteboard/contract';
import type { SavedQuestion } from '@whiteboard/sources';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { storedReplies } from '../allowance/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { questions } from './schema';

export type StoredQuestion = typeof questions.$inferSelect;
export type Origin = Omit<typeof questions.$inferInsert, 'id' | 'content'>;

/** Bounds what restoring, which is free, can store, and what a request reads to avoid repeats. */
export const MAX_QUESTIONS_PER_SOURCE = 2000;

async function questionOf(db: Database, lockerId: string, id: string): Promise<StoredQuestion | undefined> {
  const [row] = await db
    .select()
    .from(questions)
    .where(and(eq(questions.lockerId, lockerId), eq(questions.id, id)));
  return row;
}

export async function findQuestion(db: Database, lockerId: string, id: string): Promise<StoredQuestion> {
  const question = await questionOf(db, lockerId, id);
  if (!question) throw new ApiError('not_found', 'This question is not on the server.');
  return question;
}

/** Undefined when the question has no key, is unknown, or is another student's. */
export async function findAnswerKey(db: Database, lockerId: string, id: string): Promise<string | undefined> {
  return (await questionOf(db, lockerId, id))?.content.answerKey;
}

export async function questionsFrom(db: Database, sourceId: string): Promise<SavedQuestion[]> {
  const rows = await db
    .select({ content: questions.content })
    .from(questions)
    .where(eq(questions.sourceId, sourceId))
    .limit(MAX_QUESTIONS_PER_SOURCE);
  return rows.map(({ content }) => content);
}

export const countQuestionsFrom = async (db: Database, sourceId: string): Promise<number> =>
  db.$count(questions, eq(questions.sourceId, sourceId));

/** A question that is already known moves to the given source, as when that was uploaded again. */
export async function saveQuestions(db: Database, origin: Origin, made: Question[]): Promise<void> {
  const rows = made.map(({ id, prompt, answerKey, reference: { page, paragraph, excerpt } }) => ({
    ...origin,
    id,
    content: { prompt, answerKey, page, paragraph, excerpt },
  }));
  await db
    .insert(questions)
    .values([...new Map(rows.map((row) => [row.id, row])).values()])
    .onConflictDoUpdate({
      target: [questions.lockerId, questions.id],
      set: {
        sourceId: origin.sourceId,
        setId: origin.setId ?? sql`${questions.setId}`,
        content: sql`excluded.content`,
      },
    });
}

/** Deletes the questions of a set or a source, with the replies kept for replaying them. Gives how many. */
export function forgetQuestions(
  db: Database,
  lockerId: string,
  of: { setId: string } | { sourceId: string },
): Promise<number> {
  const chosen = 'setId' in of ? eq(questions.setId, of.setId) : eq(questions.sourceId, of.sourceId);
  return db.transaction(async (tx) => {
    const deleted = await tx
      .delete(questions)
      .where(and(eq(questions.lockerId, lockerId), chosen))
      .returning({ requestKey: questions.requestKey });
    const keys = [...new Set(deleted.flatMap(({ requestKey }) => requestKey ?? []))];
    await tx
      .delete(storedReplies)
      .where(and(eq(storedReplies.lockerId, lockerId), inArray(storedReplies.requestKey, keys)));
    return deleted.length;
  });
}
