import type { Feedback, RecheckRequest } from '@whiteboard/contract';
import { feedbackOf } from '../reply/feedback';
import { checkSummary, paragraphs, readingNotices } from '../reply/wording';
import { findingsOf } from '../verdicts/verdicts';
import { calculate } from '../working/calculation';
import type { Calculator } from '../working/calculator';
import { isSameReading } from '../working/sameReading';
import { InvalidWork, isChecking, isUnclear, withTypedText, type Work, type WorkLine } from '../working/work';
import { builtInGuidance } from './builtInTutor';

export interface Checked {
  work: Work;
  reply: Feedback;
}

const WITHDRAWN = 'I checked again with your corrections, and withdrew what rested on the earlier reading.';
const UNDECIDED = 'Calculation alone cannot decide these lines. Send a new request for a fresh opinion.';

function corrected(work: Work, edits: RecheckRequest['lines']): WorkLine[] {
  const byLine = new Map(edits.map((edit) => [`${edit.id} ${edit.pageId}`, edit]));
  const lines = work.lines.map((line) => {
    const key = `${line.id} ${line.pageId}`;
    const edit = byLine.get(key);
    if (!edit) return line;
    byLine.delete(key);
    return {
      ...(edit.text === undefined ? line : withTypedText(line, edit.text)),
      ignored: edit.ignore || undefined,
    };
  });
  if (byLine.size > 0) throw new InvalidWork('lines: the request had no line with that pageId and id');
  return lines;
}

function hasChanged(before: WorkLine, after: WorkLine | undefined): boolean {
  return (
    !after ||
    !isSameReading(before.text, after.text) ||
    !before.ignored !== !after.ignored ||
    before.role !== after.role ||
    isUnclear(before) !== isUnclear(after)
  );
}

/** Checks the corrected lines by calculation. The model's prose goes, and so do its opinions from the first change on. */
export async function recheck(
  maths: Calculator,
  before: Checked,
  edits: RecheckRequest['lines'],
  answerKey?: string,
): Promise<Checked> {
  const lines = corrected(before.work, edits);
  const firstChange = before.work.lines.findIndex((line, index) => hasChanged(line, lines[index]));
  if (firstChange < 0) return before;

  const work = {
    ...before.work,
    lines: lines.map((line, index) => (index < firstChange ? line : { ...line, opinion: undefined })),
  };
  const calculation = await calculate(maths, work);
  const findings = findingsOf(work, calculation);
  const guidance = isChecking(work) ? undefined : await builtInGuidance(maths, work, answerKey);
  const text = guidance
    ? paragraphs(guidance, readingNotices(work))
    : checkSummary(work, calculation, findings) || UNDECIDED;
  const restsOnModel = work.lines.some((line) => line.opinion || line.source === 'read');
  const engine = restsOnModel && !guidance ? 'model' : 'built-in';
  return { work, reply: feedbackOf(work, findings, engine, paragraphs(text, WITHDRAWN)) };
}
