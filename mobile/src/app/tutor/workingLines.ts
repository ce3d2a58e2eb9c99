import { fnv1a, type Box, type Stroke } from '@whiteboard/ink';
import { findLines } from '@whiteboard/ink/lines';
import { readTypedLines, type TypedLine } from '../../storage/typedLines';
import type { PageContent } from '../notebook/types';

/** A line of a page's working. One that was only typed has no strokes and no box. */
export interface WorkingLine extends TypedLine {
  id: number;
  strokes: readonly Stroke[];
  box?: Box;
}

const TYPED_PREFIX = 'typed:';

/** Keys sort in the order in which the lines were added. */
export function nextTypedKey(lines: readonly WorkingLine[]): string {
  const last = lines.at(-1)?.key;
  const number = last?.startsWith(TYPED_PREFIX) ? Number(last.slice(TYPED_PREFIX.length)) + 1 : 1;
  return TYPED_PREFIX + String(number).padStart(6, '0');
}

/** Moving the whole line keeps its key. Adding, erasing or moving a part of it does not. */
function inkKey(strokes: readonly Stroke[], box: Box): string {
  const parts = strokes.map(
    ({ id, points }) => `${id} ${Math.round(points[0]! - box.x)} ${Math.round(points[1]! - box.y)}`,
  );
  return `${strokes[0]!.id}:${fnv1a(new TextEncoder().encode(parts.sort().join())).toString(36)}`;
}

/** The written lines in reading order, each with any text typed for it, then the lines that were only typed. */
export async function workingLinesOf(page: PageContent): Promise<WorkingLine[]> {
  const typed = await readTypedLines(page.id);
  const written = findLines(page.strokes).map(({ strokeIndices, box }) => {
    const strokes = strokeIndices.map((index) => page.strokes[index]!);
    const key = inkKey(strokes, box);
    return { text: '', ignored: false, ...typed.get(key), key, strokes, box };
  });
  const onlyTyped = [...typed.values()]
    .filter(({ key, text }) => key.startsWith(TYPED_PREFIX) && text.trim())
    .map((line) => ({ ...line, strokes: [] }));
  return [...written, ...onlyTyped].map((line, index) => ({ ...line, id: index + 1 }));
}
