import { LIMITS, type Difficulty } from '@whiteboard/contract';
import { asData, type AskModel } from '@whiteboard/contract/model';
import { Asked, type SavedQuestion } from '../material/asked';
import type { Goal, Unsaved } from '../material/goal';
import { comparable, findQuote } from '../material/quotes';
import { instructionsFor, writtenQuestionsSchema, type WrittenQuestion } from './prompts';
import type { ShownPassage, Stretch } from './shownPassages';

export interface WritingTask {
  askModel: AskModel;
  /** Whether calculation shows that the key does not answer the prompt. */
  isKeyWrong: (prompt: string, answerKey: string) => Promise<boolean>;
  goal: Goal;
  difficulty: Difficulty;
  earlier: SavedQuestion[];
  rounds: Stretch[][];
  signal: AbortSignal;
  /** Aborts a little before `signal`, in time to answer with the questions that are ready. */
  lastCall: AbortSignal;
}

/** More would take one call too long to write, so a large set is asked for in parallel. */
const QUESTIONS_PER_CALL = 7;
/** Shorter than this, a quote could be found almost anywhere. */
const MIN_QUOTE_LENGTH = 8;
const EARLIER_SHOWN = { count: 30, length: 300 };
const NEEDS_THE_SOURCE =
  /\b(?:according to|(?:described|given|shown|stated|mentioned|defined) in|from|refer(?:ring)? to|based on) the (?:passage|text|excerpt|source|author|notes)\b(?! of| file| code| string| node| vertex| voltage| terminal| to\b)|\b(?:in|see|from) (?:figure|fig\.|table|passage|page) \d|\bon page \d/i;

function locate(
  { passage, quote }: WrittenQuestion,
  passages: ShownPassage[],
): { shown: ShownPassage; excerpt: string } | undefined {
  // The quote decides. The passage that the model names only settles a tie.
  const candidates = passages.toSorted((a, b) => Number(b.id === passage) - Number(a.id === passage));
  for (const shown of candidates) {
    for (const piece of shown.pieces) {
      const excerpt = findQuote(piece, quote);
      const telling =
        comparable(quote).length >= MIN_QUOTE_LENGTH || (excerpt === piece && shown.id === passage);
      if (excerpt && telling && shown.reference.context.includes(excerpt)) return { shown, excerpt };
    }
  }
  return undefined;
}

/** Asks a model for questions, and keeps those that its passages and calculation bear out. */
class QuestionWriter {
  private readonly kept: { order: number; question: Unsaved }[] = [];
  private readonly asked: Asked;
  private readonly wanted: number;
  private refused = false;

  constructor(private readonly task: WritingTask) {
    this.asked = new Asked(task.earlier);
    this.wanted = 'count' in task.goal ? task.goal.count : 1;
  }

  async write(): Promise<Unsaved[] | 'refused'> {
    const { rounds, signal } = this.task;
    for (const stretches of rounds) {
      if (this.kept.length === this.wanted || stretches.length === 0) break;
      const outcomes = await Promise.allSettled(this.batches(stretches).map((batch) => this.ask(batch)));
      signal.throwIfAborted();
      const failure = outcomes.find((outcome) => outcome.status === 'rejected');
      if (failure && this.kept.length === 0) throw failure.reason;
      if (this.refused && this.kept.length === 0) return 'refused';
      if (outcomes.every(({ status }) => status === 'rejected')) break;
    }
    return this.kept.sort((a, b) => a.order - b.order).map(({ question }) => question);
  }

  /** Shares out what is missing, showing the parts of the source that are furthest from any question yet. */
  private batches(stretches: Stretch[]): { stretches: Stretch[]; count: number }[] {
    const missing = this.wanted - this.kept.length;
    const gap = ([first]: Stretch): number =>
      Math.min(...this.kept.map(({ order }) => Math.abs(order - (first?.id ?? 0))));
    const open =
      this.kept.length > 0 ? stretches.toSorted((a, b) => gap(b) - gap(a)).slice(0, missing + 1) : stretches;
    const chosen = stretches.filter((stretch) => open.includes(stretch));
    const calls = Math.min(chosen.length, Math.ceil(missing / QUESTIONS_PER_CALL));
    const edge = (total: number, call: number): number => Math.floor((total * call) / calls);
    return Array.from({ length: calls }, (_, call) => ({
      stretches: chosen.slice(edge(chosen.length, call), edge(chosen.length, call + 1)),
      count: edge(missing, call + 1) - edge(missing, call),
    }));
  }

  private async ask({ stretches, count }: { stretches: Stretch[]; count: number }): Promise<void> {
    const { askModel, goal, difficulty, signal, lastCall } = this.task;
    const passages = stretches.flat();
    const groups = stretches.map((stretch) => ({
      heading: stretch[0]?.reference.heading,
      passages: stretch.map(({ id, pieces }) => ({ id, text: pieces.join(' […] ') })),
    }));
    const input = [asData('passages', groups), asData('earlier', this.promptsFrom(passages))];
    if ('parent' in goal)
      input.push(asData('parent', { prompt: goal.parent.prompt, answerKey: goal.parent.answerKey }));

    // With nothing in hand there is nothing to hurry back with.
    const stop = new AbortController();
    const stopIfStocked = (): void => void (this.kept.length > 0 && stop.abort());
    if (lastCall.aborted) stopIfStocked();
    lastCall.addEventListener('abort', stopIfStocked, { once: true });
    const either = AbortSignal.any([signal, stop.signal]);
    const instructions = instructionsFor('parent' in goal ? goal.relation : count, difficulty);
    const answer = await askModel({
      name: 'questions',
      purpose: 'tutoring',
      maxOutputTokens: 400 + 500 * count,
      instructions,
      input,
      schema: writtenQuestionsSchema,
      signal: either,
    });
    if (!answer || (answer.cannotHelp && answer.questions.length === 0)) this.refused = true;

    let taken = 0;
    for (const written of answer?.questions.slice(0, 2 * LIMITS.maxQuestions) ?? []) {
      if (taken < count && (await this.consider(written, passages))) taken++;
    }
  }

  /** Only the questions that came from these same places are worth sending along. */
  private promptsFrom(passages: ShownPassage[]): string[] {
    const made = this.kept.map(({ question }) => ({ ...question.reference, prompt: question.prompt }));
    return [...this.task.earlier, ...made]
      .filter(({ page, paragraph }) =>
        passages.some(({ reference }) => reference.page === page && reference.paragraph === paragraph),
      )
      .slice(-EARLIER_SHOWN.count)
      .map(({ prompt }) => prompt.slice(0, EARLIER_SHOWN.length));
  }

  private async consider(written: WrittenQuestion, passages: ShownPassage[]): Promise<boolean> {
    const prompt = written.prompt.trim();
    const answerKey = written.answerKey?.trim() || undefined;
    if (!prompt || Math.max(prompt.length, answerKey?.length ?? 0) > LIMITS.problemLength) return false;
    const found = NEEDS_THE_SOURCE.test(prompt) ? undefined : locate(written, passages);
    if (!found) return false;
    if (answerKey && (await this.task.isKeyWrong(prompt, answerKey))) return false;
    if (this.asked.hasPrompt(prompt)) return false;

    const { shown, excerpt } = found;
    this.asked.add({ prompt, excerpt });
    this.kept.push({
      order: shown.id,
      question: { prompt, answerKey, reference: { ...shown.reference, excerpt } },
    });
    return true;
  }
}

export const writeQuestions = (task: WritingTask): Promise<Unsaved[] | 'refused'> =>
  new QuestionWriter(task).write();
