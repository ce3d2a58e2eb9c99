import type { RecheckRequest } from '@whiteboard/contract';
import { isSameReading } from './sameReading';
import { isReadable, type Work, type WorkLine } from './work';
import { InvalidWork } from './workOf';

/** Comparing spellings takes time, so past this many, a line that was typed again counts as changed. */
const MOST_RESPELT = 40;

/** The student's own word on a line settles its text, and shows that it is meant to be checked. */
function withTypedText(line: WorkLine, text: string): WorkLine {
  const settled = { ...line, confidence: undefined, otherReading: undefined };
  if (!text.trim()) return { ...settled, source: 'unread', text: '' };
  const wasSetAside = line.role === 'crossed_out' || line.role === 'diagram' || line.role === 'prose';
  return { ...settled, source: 'typed', text, role: wasSetAside ? undefined : line.role };
}

const saysTheSame = (before: WorkLine, after: WorkLine): boolean =>
  isReadable(before) === isReadable(after) &&
  (!isReadable(after) || (before.role === after.role && isSameReading(before.text, after.text)));

/** Drops the model's opinions from a changed line on, since they rest on what it said before. */
export function withdrawnFrom(work: Work, firstChange: number): Work {
  if (firstChange < 0) return work;
  return {
    ...work,
    lines: work.lines.map((line, index) => (index < firstChange ? line : { ...line, opinion: undefined })),
    advice: work.advice && { ...work.advice, outdated: true },
  };
}

/** Applies what the student confirmed, corrected or left out. Confirming a line withdraws nothing. */
export function withCorrections(work: Work, edits: RecheckRequest['lines']): Work {
  const unused = new Map(edits.map((edit) => [`${edit.id} ${edit.pageId}`, edit]));
  const lines = work.lines.map((line) => {
    const key = `${line.id} ${line.pageId}`;
    const edit = unused.get(key);
    if (!edit) return line;
    unused.delete(key);
    return {
      ...(edit.text === undefined ? line : withTypedText(line, edit.text)),
      ignored: edit.ignore || undefined,
    };
  });
  if (unused.size > 0) throw new InvalidWork('lines: the request had no line with that pageId and id');
  const edited = [...lines.keys()].filter((at) => lines[at] !== work.lines[at]);
  const retyped = edited.filter((at) => lines[at]!.text !== work.lines[at]!.text);
  const isChange = (at: number): boolean =>
    retyped.indexOf(at) >= MOST_RESPELT || !saysTheSame(work.lines[at]!, lines[at]!);
  const firstChange = edited.find(isChange) ?? -1;
  return withdrawnFrom({ ...work, lines }, firstChange);
}
