import { asData, type Picture } from '@whiteboard/contract/model';
import { z } from 'zod';
import type { Finding } from '../verdicts/findings';
import type { TutorTask } from '../working/task';
import { counts, isChecking, isMaths, isReadable, type WorkLine } from '../working/work';
import { askModel, type ModelTask } from './askModel';
import { feedbackPrompt } from './feedbackPrompt';

const LONGEST_FEEDBACK = 8000;
const LONGEST_NOTE = 600;

const place = { page: z.number().nullable().catch(null), line: z.coerce.number().catch(0) };
const note = z.string().catch('');

// A model writes the fields in order: it copies before it knows the answer, and solves before it judges.
const FIELDS = {
  copies: z.array(z.object({ ...place, text: z.string().catch('') })).catch([]),
  photoText: z.string().catch(''),
  solution: z.string().catch(''),
  finalAnswer: z.string().nullable().catch(null),
  facts: z.array(z.string()).catch([]),
  judgements: z
    .array(
      z.object({
        ...place,
        verdict: z.enum(['follows', 'wrong', 'wrong_setup', 'unsure']).catch('unsure'),
        note,
      }),
    )
    .catch([]),
  feedback: z.string(),
  cannotHelp: z.string().nullable().catch(null),
};
const feedbackSchema = z.object(FIELDS);
export type ModelFeedback = z.infer<typeof feedbackSchema>;

/** Whether the line has had only one reader, and this call can be its second. */
export const needsCopy = ({ work, pictures }: TutorTask, line: WorkLine): boolean =>
  work.mode !== 'explain' &&
  !!pictures?.ink.has(line.pageId) &&
  counts(line) &&
  line.source === 'read' &&
  line.otherReading === undefined &&
  (isMaths(line) || line.role === 'code');

function describe(task: ModelTask, { line, step, verdict, traced }: Finding): object {
  const copy = needsCopy(task, line);
  const finding = traced ? 'right' : step.verdict === 'carried' ? 'follows' : step.verdict;
  return {
    page: task.work.pages.length > 1 || line.earlier ? line.page : undefined,
    line: line.id,
    // The counterexample would quote the first reading.
    ...(copy
      ? { copy }
      : { text: line.text, counterexample: verdict === 'wrong' ? step.counterexample : undefined }),
    role: line.role === 'working' ? undefined : line.role,
    lassoed: line.focus,
    calculation: isReadable(line) && line.otherReading === undefined ? finding : 'unclear',
  };
}

/** A page's picture goes along only where the text cannot stand in for it. */
function picturesFor(task: ModelTask): (string | Picture)[] {
  const { work, pictures } = task;
  const needsPicture = (line: WorkLine): boolean =>
    needsCopy(task, line) || (counts(line) && (line.role === 'diagram' || !isReadable(line)));
  const ink = work.pages.flatMap(({ pageId, number }) => {
    const picture = pictures?.ink.get(pageId);
    const isNeeded = work.lines.some((line) => line.pageId === pageId && needsPicture(line));
    return picture && isNeeded ? [`The ink of page ${number}:`, picture] : [];
  });
  return pictures?.photo ? ['The photo of the problem:', pictures.photo, ...ink] : ink;
}

function inputOf(task: ModelTask, findings: Finding[], rejected?: string): (string | Picture)[] {
  const { work, answerKey } = task;
  const described = (earlier?: true): object[] =>
    findings
      .filter(({ line }) => counts(line) && line.earlier === earlier)
      .map((each) => describe(task, each));
  const data = Object.entries({
    problem: work.problem,
    problem_in_photo: task.pictures?.photo ? undefined : work.photoText,
    earlier_pages: described(true),
    working: described(),
    conversation: work.thread,
    student_question: work.ask,
    last_hint: work.lastHint,
    answer_key: answerKey,
    rejected_reply: rejected,
  });
  return [...picturesFor(task), ...data.flatMap(([tag, value]) => (value?.length ? asData(tag, value) : []))];
}

/** Asks for the feedback. With `rejected`, asks for that reply again without the answer in it. */
export async function askFeedback(
  task: ModelTask,
  findings: Finding[],
  rejected?: string,
): Promise<ModelFeedback> {
  const { work } = task;
  const copies = work.lines.filter((line) => needsCopy(task, line)).length;
  const photo = !!task.pictures?.photo;
  const unwanted = {
    copies: copies === 0,
    photoText: !photo,
    facts: !isChecking(work),
    judgements: !isChecking(work),
  };
  const wanted = Object.entries(FIELDS).filter(([name]) => !unwanted[name as keyof typeof unwanted]);
  const reply = feedbackSchema.parse(
    await askModel(task, {
      name: 'feedback',
      purpose: 'tutoring',
      maxOutputTokens:
        1500 + 100 * copies + (photo ? 1000 : 0) + (isChecking(work) ? 60 * work.lines.length : 0),
      instructions: feedbackPrompt(work, { copies: copies > 0, photo, rewrite: !!rejected }),
      input: inputOf(task, findings, rejected),
      schema: z.object(Object.fromEntries(wanted)),
    }),
  );
  // Some models fill a field that should be null with the word for it.
  const cannotHelp = reply.cannotHelp?.trim().replace(/^(?:null|none|n\/a|false|no)\.?$/i, '');
  return {
    ...reply,
    feedback: reply.feedback.trim().slice(0, LONGEST_FEEDBACK),
    cannotHelp: cannotHelp?.slice(0, LONGEST_NOTE) || null,
    judgements: reply.judgements.map((each) => ({ ...each, note: each.note.trim().slice(0, LONGEST_NOTE) })),
  };
}
