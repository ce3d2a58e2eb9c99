import type { Difficulty, Engine, Question, Reference, SetRequest } from '@whiteboard/contract';
import { newId } from '../lib/ids';
import { database, type Queries } from './database';
import { listSources, readSource, type Source } from './sources';

export type SetOptions = Omit<SetRequest, 'id' | 'sourceId'>;
export type FollowUp = 'similar' | 'next';

export interface StudySet {
  id: string;
  sourceId: string;
  /** From 1, among the sets of its source. */
  number: number;
  difficulty: Difficulty;
  firstPage: number | null;
  lastPage: number | null;
  /** Why the set is shorter than was asked. */
  notice: string | null;
  createdAt: number;
}

export interface SavedQuestion {
  id: string;
  setId: string;
  number: number;
  parentQuestionId: string | null;
  relation: 'original' | FollowUp;
  prompt: string;
  answerKey: string | null;
  reference: Reference;
  engine: Engine;
  solved: boolean;
  /** Its notebook, once it has been opened. */
  sessionId: string | null;
}

export interface OpenSet {
  set: StudySet;
  source: Source;
  questions: SavedQuestion[];
}

export interface ShelvedSource {
  source: Source;
  sets: (StudySet & { solved: boolean[] })[];
  /** What a set was asked with, when its reply never arrived. */
  unanswered?: SetOptions;
}

type QuestionRow = Omit<SavedQuestion, 'reference' | 'solved'> & { reference: string; solved: number };

const SELECT_QUESTIONS = `
  SELECT *, (SELECT id FROM sessions WHERE questionId = questions.id) AS sessionId FROM questions`;

function toQuestion(row: QuestionRow): SavedQuestion {
  return { ...row, reference: JSON.parse(row.reference) as Reference, solved: row.solved === 1 };
}

/** Every source with its sets, newest first. */
export async function listShelf(): Promise<ShelvedSource[]> {
  const [sources, sets, requests] = await Promise.all([
    listSources(),
    database.all<StudySet & { flags: string }>(`
      SELECT *, (SELECT group_concat(solved, '' ORDER BY number) FROM questions WHERE setId = studySets.id) AS flags
      FROM studySets ORDER BY number DESC`),
    database.all<{ sourceId: string; options: string }>(
      'SELECT sourceId, options FROM creationRequests WHERE target = sourceId',
    ),
  ]);
  const shelf = new Map<string, ShelvedSource>(sources.map((source) => [source.id, { source, sets: [] }]));
  for (const { flags, ...set } of sets) {
    shelf.get(set.sourceId)?.sets.push({ ...set, solved: [...flags].map((flag) => flag === '1') });
  }
  for (const { sourceId, options } of requests) {
    const entry = shelf.get(sourceId);
    if (entry) entry.unanswered = JSON.parse(options) as SetOptions;
  }
  return [...shelf.values()];
}

export async function readSet(setId: string): Promise<OpenSet | null> {
  const set = await database.first<StudySet>('SELECT * FROM studySets WHERE id = ?', [setId]);
  const source = set && (await readSource(set.sourceId));
  if (!set || !source) return null;
  const rows = await database.all<QuestionRow>(`${SELECT_QUESTIONS} WHERE setId = ? ORDER BY number`, [
    setId,
  ]);
  return { set, source, questions: rows.map(toQuestion) };
}

export async function readQuestion(id: string): Promise<SavedQuestion | null> {
  const row = await database.first<QuestionRow>(`${SELECT_QUESTIONS} WHERE id = ?`, [id]);
  return row && toQuestion(row);
}

export async function markSolved(questionId: string, solved: boolean): Promise<void> {
  await database.run('UPDATE questions SET solved = ? WHERE id = ?', [Number(solved), questionId]);
}

export async function removeSet(setId: string): Promise<void> {
  await database.run('DELETE FROM studySets WHERE id = ?', [setId]);
}

/**
 * The id for a charged request. It stays the same until the reply is saved, so that asking again after a
 * timeout or a restart gets the server's stored reply for free. A set's `target` is its source's id.
 */
export function claimRequestId(sourceId: string, target: string, options?: SetOptions): Promise<string> {
  const asked = JSON.stringify(options ?? {}, ['count', 'difficulty', 'pageRange', 'from', 'to']);
  return database.transaction(async (tx) => {
    const earlier = await tx.first<{ id: string }>(
      'SELECT id FROM creationRequests WHERE target = ? AND options = ?',
      [target, asked],
    );
    const id = earlier?.id ?? newId();
    await tx.run('REPLACE INTO creationRequests (target, id, sourceId, options) VALUES (?, ?, ?, ?)', [
      target,
      id,
      sourceId,
      asked,
    ]);
    return id;
  });
}

export async function releaseRequestId(id: string, queries: Queries = database): Promise<void> {
  await queries.run('DELETE FROM creationRequests WHERE id = ?', [id]);
}

type Lineage = Pick<SavedQuestion, 'setId' | 'parentQuestionId' | 'relation' | 'engine'>;

function appendQuestion(tx: Queries, question: Question, lineage: Lineage): Promise<number> {
  const { setId, parentQuestionId, relation, engine } = lineage;
  return tx.run(
    `INSERT INTO questions (id, setId, number, parentQuestionId, relation, prompt, answerKey, reference, engine)
     VALUES (?, ?, (SELECT count(*) + 1 FROM questions WHERE setId = ?), ?, ?, ?, ?, ?, ?)`,
    [
      question.id,
      setId,
      setId,
      parentQuestionId,
      relation,
      question.prompt,
      question.answerKey ?? null,
      JSON.stringify(question.reference),
      engine,
    ],
  );
}

/** The set takes the id of its request, by which the server knows it too. */
export async function saveSet(
  { id, sourceId, difficulty, pageRange }: SetRequest,
  { questions, engine, notice }: { questions: Question[]; engine: Engine; notice?: string },
): Promise<void> {
  await database.transaction(async (tx) => {
    await tx.run(
      `INSERT INTO studySets (id, sourceId, number, difficulty, firstPage, lastPage, notice, createdAt)
       VALUES (?, ?, (SELECT coalesce(max(number), 0) + 1 FROM studySets WHERE sourceId = ?), ?, ?, ?, ?, ?)`,
      [
        id,
        sourceId,
        sourceId,
        difficulty,
        pageRange?.from ?? null,
        pageRange?.to ?? null,
        notice ?? null,
        Date.now(),
      ],
    );
    for (const question of questions) {
      await appendQuestion(tx, question, { setId: id, parentQuestionId: null, relation: 'original', engine });
    }
    await releaseRequestId(id, tx);
  });
}

export async function saveFollowUp(requestId: string, question: Question, lineage: Lineage): Promise<void> {
  await database.transaction(async (tx) => {
    await appendQuestion(tx, question, lineage);
    await releaseRequestId(requestId, tx);
  });
}
