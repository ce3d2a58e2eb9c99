import { randomUUID } from 'node:crypto';
import type { Difficulty, Engine, Question, Refusal } from '@whiteboard/contract';
import {
  Asked,
  writeQuestions,
  type Goal,
  type Plan,
  type SavedQuestion,
  type Unsaved,
} from '@whiteboard/sources';
import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { askerOf, type Provider } from '../provider';
import { readPart } from '../sources/store';
import type { MathsPool } from '../workers/MathsPool';
import { WorkerLimitError, WorkerPool } from '../workers/WorkerPool';
import type { PackedPlanTask } from './practice.worker';
import { questionsFrom } from './store';

interface MakerServices {
  db: Database;
  settings: Settings;
  provider?: Provider;
  maths: MathsPool;
}

export interface SetOrder {
  sourceId: string;
  difficulty: Difficulty;
  goal: Goal;
}

/** The share of a request's time after which a short set is better than none. */
const LAST_CALL = 0.88;
const VARIATIONS_TRIED = 6;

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
  private readonly planners = new WorkerPool<PackedPlanTask, Plan>({
    name: 'practice',
    timeLimitMs: 30_000,
    memoryMb: 640,
    threads: 2,
    maxWaiting: 200,
  });

  constructor(private readonly services: MakerServices) {}

  async make(
    { sourceId, difficulty, goal }: SetOrder,
    signal: AbortSignal,
    log: FastifyBaseLogger,
  ): Promise<{ questions: [Question, ...Question[]]; engine: Engine } | Refusal> {
    const { db, provider, maths, settings } = this.services;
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
          askModel: askerOf(provider, log),
          isKeyWrong: async (prompt, key) => (await maths.call('verifyAnswerKey', prompt, key)) === 'wrong',
          goal,
          difficulty,
          earlier,
          rounds: plan.rounds,
          signal,
          lastCall,
        })
      : await this.withoutModel(plan, goal, earlier);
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

  private async withoutModel(
    { questions, parentReference }: Plan,
    goal: Goal,
    earlier: SavedQuestion[],
  ): Promise<Unsaved[]> {
    if ('parent' in goal && goal.relation === 'similar' && parentReference) {
      const varied = await this.withOtherValues(goal.parent.prompt, earlier);
      if (varied) return [{ ...varied, reference: parentReference }];
    }
    return Promise.all(questions.map((question) => this.withSoundKey(question)));
  }

  private async withOtherValues(
    prompt: string,
    earlier: SavedQuestion[],
  ): Promise<Omit<Unsaved, 'reference'> | undefined> {
    const asked = new Asked(earlier);
    for (let attempt = 0; attempt < VARIATIONS_TRIED; attempt++) {
      const varied = await this.services.maths.call(
        'varyProblem',
        prompt,
        earlier.length * VARIATIONS_TRIED + attempt,
      );
      if (!varied || !asked.hasPrompt(varied.prompt)) return varied;
    }
    return undefined;
  }

  /** Calculates the key of an exercise for which the source gives none, or a wrong one. */
  private async withSoundKey(question: Unsaved): Promise<Unsaved> {
    const { maths } = this.services;
    const { prompt, answerKey } = question;
    if (answerKey && (await maths.call('verifyAnswerKey', prompt, answerKey)) !== 'wrong') return question;
    return { ...question, answerKey: await maths.call('solveProblem', prompt) };
  }
}
