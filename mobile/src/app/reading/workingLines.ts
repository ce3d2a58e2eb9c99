import type { LineReading } from '@whiteboard/handwriting';
import { fnv1a, type Box, type Stroke } from '@whiteboard/ink';
import { findingLines, type LineKind } from '@whiteboard/ink/lines';
import type { TypedLine } from '../../storage/typedLines';
import { spelt } from './toTyped';

/** Far more than a page full of small writing. */
export const MOST_STROKES_READ = 5000;

/** A line of a page's working. One that was only typed has no strokes and no box. */
export interface WorkingLine extends TypedLine {
  id: number;
  kind: LineKind;
  strokes: readonly Stroke[];
  /** Positions in `strokes` that are no part of the writing, such as an underline. */
  leftOut: number[];
  box?: Box;
  /** Absent for a line that is typed, ignored or not writing, and when there is no reader. */
  reading?: LineReading;
}

export type LineInk = Pick<WorkingLine, 'strokes' | 'leftOut'>;

const TYPED_PREFIX = 'typed:';

/** The strokes that the reader is given, and that its symbols count in. */
export const writingOf = ({ strokes, leftOut }: LineInk): Stroke[] =>
  strokes.filter((_, at) => !leftOut.includes(at));

/** Keys sort in the order in which the lines were added. */
export function blankLineAfter(lines: readonly WorkingLine[]): WorkingLine {
  const last = lines.at(-1)?.key;
  const number = last?.startsWith(TYPED_PREFIX) ? Number(last.slice(TYPED_PREFIX.length)) + 1 : 1;
  const key = TYPED_PREFIX + String(number).padStart(6, '0');
  return { id: lines.length + 1, key, text: '', ignored: false, kind: 'writing', strokes: [], leftOut: [] };
}

/** Moving all of the strokes keeps their key. Adding, erasing or moving some of them does not. */
export function inkKey(strokes: readonly Stroke[], origin = startOf(strokes[0]!)): string {
  const parts = strokes.map(
    ({ id, points }) => `${id} ${Math.round(points[0]! - origin.x)} ${Math.round(points[1]! - origin.y)}`,
  );
  return `${strokes[0]!.id}:${fnv1a(new TextEncoder().encode(parts.sort().join())).toString(36)}`;
}

function startOf({ points }: Stroke) {
  return { x: points[0]!, y: points[1]! };
}

/** A line that was only typed gives way once the same line is on the page in ink. */
export function withoutRewritten(lines: WorkingLine[]): WorkingLine[] {
  if (lines.every(({ box }) => box)) return lines;
  const inInk = lines
    .filter(({ box, ignored }) => box && !ignored)
    .map(({ text, reading }) => text || reading?.readings[0]?.latex || '');
  const written = new Set(inInk.map(spelt));
  return lines
    .filter(({ box, text }) => box || !written.has(spelt(text)))
    .map((line, index) => ({ ...line, id: index + 1 }));
}

/**
 * The written lines in reading order, each with any text typed for it, then the lines that were only typed.
 * A dot or a scribble is no line, unless the student has said what it is.
 */
export function* workingLinesOf(
  ink: readonly Stroke[],
  typed: Map<string, TypedLine>,
): Generator<void, WorkingLine[]> {
  const written = (yield* findingLines(ink)).map(({ kind, strokeIndices, leftOut, box }) => {
    const strokes = strokeIndices.map((index) => ink[index]!);
    const key = inkKey(strokes, box);
    const positions = leftOut.map((index) => strokeIndices.indexOf(index));
    return { text: '', ignored: false, ...typed.get(key), key, kind, strokes, leftOut: positions, box };
  });
  const onlyTyped = [...typed.values()]
    .filter(({ key, text }) => key.startsWith(TYPED_PREFIX) && text.trim())
    .map((line) => ({ ...line, kind: 'writing' as const, strokes: [], leftOut: [] }));
  return [...written.filter(({ kind, text }) => kind !== 'stray' || text.trim()), ...onlyTyped].map(
    (line, index) => ({ ...line, id: index + 1 }),
  );
}
