import type { PageRef, TutorReply } from '@whiteboard/contract';
import { planQuestions, readText, writeQuestions } from '@whiteboard/sources';
import {
  tutor,
  tutorAgain,
  withCorrections,
  workOf,
  type Calculator,
  type TutorTask,
} from '@whiteboard/tutor';
import { drawPage } from './drawPage';
import { NOTES, QUESTIONS_WANTED, type Trial } from './trials';

export type Model = NonNullable<TutorTask['model']>;

export interface TrialResult {
  /** What went wrong, if anything. */
  fault?: string;
  linesDrawn?: number;
  linesRead?: number;
}

function faultOf({ rings }: Trial, reply: TutorReply): string | undefined {
  if ('refusal' in reply) return 'refused';
  if (reply.engine !== 'model') return 'gave the answer away';
  const ringed = reply.annotations
    .filter(({ kind }) => kind === 'error')
    .map(({ pageId, lineId }) => `${pageId}.${lineId}`);
  if (!rings || ringed.join() === rings.join()) return undefined;
  return ringed.length === 0 ? 'missed the error' : 'ringed the wrong line';
}

/** Sends the pages as the app would if it had read them rightly, and answers any question truly. */
export async function runTutorTrial(trial: Trial, maths: Calculator, model: Model): Promise<TrialResult> {
  const { mode, problem, ask, pages } = trial;
  const pageRefs = pages.map((lines, page): PageRef => ({
    pageId: String(page + 1),
    revision: 1,
    lines: lines.map((text, line) => ({ id: line + 1, reading: { text, confidence: 1 } })),
  }));
  const ink = new Map(pages.map((lines, page) => [String(page + 1), drawPage(lines)]));
  const asked = workOf({ id: 'trial', mode, subject: 'maths', text: problem, ask, pageRefs });
  const first = await tutor({ maths, model, work: asked, pictures: { ink } });
  const { reply } =
    'confirm' in first.reply && first.reply.confirm
      ? await tutorAgain({ maths, model, work: withCorrections(first.work, asked.lines) })
      : first;
  const linesRead = first.work.lines.filter(({ source }) => source === 'agreed').length;
  return { fault: faultOf(trial, reply), linesDrawn: asked.lines.length, linesRead };
}

export async function runQuestionTrial(maths: Calculator, { ask, signal }: Model): Promise<TrialResult> {
  const order = { goal: { count: QUESTIONS_WANTED }, difficulty: 'medium' as const, earlier: [] };
  const { rounds } = planQuestions(readText(NOTES, 'md'), { ...order, forModel: true });
  const made = await writeQuestions({
    ...order,
    rounds,
    askModel: ask,
    isKeyWrong: async (prompt, key) => (await maths.call('verifyAnswerKey', prompt, key)) === 'wrong',
    signal,
    lastCall: signal,
  });
  if (made === 'refused') return { fault: 'refused' };
  return {
    fault: made.length < QUESTIONS_WANTED ? `only ${made.length} of ${QUESTIONS_WANTED} held up` : undefined,
  };
}
