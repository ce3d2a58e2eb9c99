import { randomUUID } from 'node:crypto';
import type { Difficulty, Engine, Question, Refusal } from '@whiteboard/contract';
import { ApiError } from '../http/ApiError';
import type { Services } from '../services';
import { readPart } from '../sources/store';
import { WorkerLimitError, WorkerPool } from '../workers/WorkerPool';
import type { SavedQuestion } from './asked';
import { writeQuestions } from './modelQuestions';
import type { Goal, Plan, PlanTask } from './practice.worker';
import { questionsFrom } from './store';

export interface Order {
  sourceId: string;
  difficulty: Difficulty;
  goal: Goal;
}

/** The share of a request's time after which a short set is better than none. */
const LAST_CALL = 0.88;

function nothingToAsk(goal: Goal, earlier: SavedQuestion[]): string {
  if ('relation' in goal) {
    return goal.relation === 'next'
      ? 'No further question could be made from what follows in this source.'
      : 'No other question like this one could be made from this source.';
  }
  const part = goal.pageRange ? 'these pages' : 'this source';
  return `No ${earlier.length > 0 ? 'new ' : ''}questions could be made from ${part}.`;
}

/** Makes questions from a stored source, with the model provider if there is one. */
export class QuestionMaker {
  private readonly planners = new WorkerPool<PlanTask, Plan>({
    name: 'practice',
    timeLimitMs: 30_000,
    memoryMb: 640,
    threads: 2,
    maxWaiting: 200,
  });

  constructor(private readonly services: Services) {}

  async make(
    { sourceId, difficulty, goal }: Order,
    signal: AbortSignal,
  ): Promise<{ questions: [Question, ...Question[]]; engine: Engine } | Refusal> {
    const { db, provider, settings } = this.services;
    const lastCall = AbortSignal.timeout(Math.floor(LAST_CALL * settings.deadlineMs));
    const [passages, earlier] = [await readPart(db, sourceId, 'passages'), await questionsFrom(db, sourceId)];
    const plan = await this.planners
      .run({ passages, earlier, difficulty, goal, forModel: !!provider }, signal)
      .catch((error: unknown) => {
        if (!(error instanceof WorkerLimitError)) throw error;
        throw new ApiError('timeout', 'This source took too long to study. Nothing was charged.');
      });

    const engine = provider ? 'model' : 'built-in';
    const made = provider
      ? await writeQuestions({
          provider,
          goal,
          difficulty,
          earlier,
          rounds: plan.rounds,
          signal,
          lastCall,
        })
      : plan.questions;
    if (made === 'refused') {
      return {
        refusal: 'The AI model declined to write questions from this source. Nothing was charged.',
        reason: 'declined',
        engine,
      };
    }
    const [first, ...rest] = made.map((question) => ({ ...question, id: randomUUID() }));
    if (!first) return { refusal: `${nothingToAsk(goal, earlier)} Nothing was charged.`, engine };
    return { questions: [first, ...rest], engine };
  }

  close(): Promise<void> {
    return this.planners.close();
  }
}
