import { asData, type Picture } from '@whiteboard/contract/model';
import { z } from 'zod';
import { holds, type Finding } from '../verdicts/verdicts';
import type { TutorTask } from '../working/task';
import { counts, isUnclear, pageNumberOf, type Work } from '../working/work';
import type { Ask } from './askModel';
import { feedbackPrompt, REWRITE_PROMPT } from './feedbackPrompt';

const LONGEST_FEEDBACK = 8000;
const LONGEST_NOTE = 600;

// The private fields come first, so that the model has solved the problem before it judges.
const adviceSchema = z.object({
  solution: z.string().catch(''),
  finalAnswer: z.string().nullable().catch(null),
  judgements: z
    .array(
      z.object({
        page: z.number().nullable().catch(null),
        line: z.coerce.number().catch(0),
        verdict: z.enum(['follows', 'wrong', 'wrong_setup', 'unsure']).catch('unsure'),
        note: z.string().catch(''),
      }),
    )
    .catch([]),
  feedback: z.string(),
  cannotHelp: z.string().nullable().catch(null),
});
export type Advice = z.infer<typeof adviceSchema>;

function calculationOf({ line, step, verdict, withheld }: Finding): string {
  if (isUnclear(line) || withheld) return 'unclear';
  if (verdict === 'wrong') return 'wrong';
  return holds(step) ? 'follows' : 'unchecked';
}

function inputOf({ work, pictures, answerKey }: TutorTask, findings: Finding[]): (string | Picture)[] {
  const working = findings
    .filter((finding) => counts(finding.line))
    .map((finding) => ({
      page: pageNumberOf(work, finding.line),
      line: finding.line.id,
      text: finding.line.text,
      role: finding.line.role,
      typed: finding.line.source === 'typed' || undefined,
      lassoed: finding.line.focus,
      calculation: calculationOf(finding),
      counterexample: finding.verdict === 'wrong' ? finding.step.counterexample : undefined,
    }));
  const data = Object.entries({
    problem: work.problem,
    earlier_pages: work.earlier,
    working,
    student_question: work.ask,
    answer_key: answerKey,
  });
  return [
    ...(pictures.photo ? ['The photo of the problem:', pictures.photo] : []),
    ...work.pages.flatMap(({ pageId, number }) => {
      const ink = pictures.ink.get(pageId);
      return ink ? [`The ink of page ${number}:`, ink] : [];
    }),
    ...data.flatMap(([tag, value]) => (value?.length ? asData(tag, value) : [])),
  ];
}

/** Asks for the feedback. With `rejected`, asks for that reply again without the answer in it. */
export async function askAdvice(
  ask: Ask,
  task: TutorTask,
  findings: Finding[],
  rejected?: string,
): Promise<Advice> {
  const { mode, hintLevel, subject } = task.work;
  const instructions = feedbackPrompt(mode, hintLevel, subject);
  const input = inputOf(task, findings);
  const advice = await ask({
    name: 'feedback',
    instructions: rejected ? `${instructions}\n\n${REWRITE_PROMPT}` : instructions,
    input: rejected ? [...input, asData('rejected_reply', rejected)] : input,
    schema: adviceSchema,
  });
  // Some models fill a field that should be null with the word for it.
  const cannotHelp = advice.cannotHelp?.trim().replace(/^(?:null|none|n\/a|false|no)\.?$/i, '');
  return {
    ...advice,
    feedback: advice.feedback.trim().slice(0, LONGEST_FEEDBACK),
    cannotHelp: cannotHelp?.slice(0, LONGEST_NOTE) || null,
    judgements: advice.judgements.map((each) => ({ ...each, note: each.note.trim().slice(0, LONGEST_NOTE) })),
  };
}

/** Puts each judgement on its line. One that names no known line is dropped. */
export function withOpinions(work: Work, judgements: Advice['judgements']): Work {
  const keyOf = (page: number | null | undefined, line: number): string =>
    `${work.pages.length > 1 ? page : ''} ${line}`;
  const opinions = new Map(judgements.map(({ page, line, ...opinion }) => [keyOf(page, line), opinion]));
  const lines = work.lines.map((line) => ({
    ...line,
    opinion: opinions.get(keyOf(pageNumberOf(work, line), line.id)),
  }));
  return { ...work, lines };
}
