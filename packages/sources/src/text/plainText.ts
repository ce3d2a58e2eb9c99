import { isTitle } from '../passages/language';
import type { Passage } from '../passages/passage';
import { isFormula, joinWrapped, measureWrapping, splitParagraphs } from './unwrap';

/** A row of dashes or the like, under a heading or between sections. */
const RULE = /^\s*[-=_*~]{3,}$/;

function toPassage(lines: string[]): Passage {
  const text = joinWrapped(lines);
  if (isTitle(text) && (lines.length === 1 || !/\p{Ll}/u.test(text))) {
    return { kind: 'heading', text: text.replace(/^#+ /, '') };
  }
  return { kind: isFormula(text) ? 'formula' : 'prose', text };
}

export function plainTextPassages(text: string): Passage[] {
  const lines = text.split('\n');
  const wrapping = measureWrapping(lines);
  const passages: Passage[] = [];
  let start = 0;
  for (let index = 0; index <= lines.length; index++) {
    const line = lines[index]?.trim() ?? '';
    if (line && !RULE.test(line)) continue;
    for (const paragraph of splitParagraphs(lines.slice(start, index), wrapping))
      passages.push(toPassage(paragraph));
    start = index + 1;
  }
  // Several short lines in a row are a list, not headings.
  const isShortLine = (passage?: Passage): boolean =>
    passage?.kind === 'heading' && /\p{Ll}/u.test(passage.text);
  const opensList = (index: number): boolean =>
    [0, 1, 2].every((step) => isShortLine(passages[index + step]));
  return passages.map((passage, index) =>
    [index, index - 1, index - 2].some(opensList) ? { ...passage, kind: 'prose' } : passage,
  );
}
