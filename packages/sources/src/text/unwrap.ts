import {
  endsSentence,
  isMostlySymbols,
  isTitle,
  lineJoint,
  LIST_MARK,
  opensBlock,
  startsInLowerCase,
  UNSPACED,
} from '../passages/language';

/** How a file lays out its paragraphs. */
export interface Wrapping {
  /** The column at which lines were broken, if they were. */
  width?: number;
  /** Whether blank lines divide the paragraphs. */
  spaced: boolean;
}

const MAX_WRAP_WIDTH = 140;
const SAMPLE_LINES = 5000;

export function measureWrapping(lines: string[]): Wrapping {
  const sample = lines.slice(0, SAMPLE_LINES).map((line) => line.trimEnd());
  const filled = sample.filter(Boolean).length;
  const broken = sample.filter((line, index) => {
    const next = sample[index + 1]?.trim() ?? '';
    const midSentence = startsInLowerCase(next) || (UNSPACED.test(line.at(-1) ?? '') && UNSPACED.test(next));
    return line.length > 20 && midSentence && !endsSentence(line) && !opensBlock(next);
  });
  const lengths = broken.map((line) => line.length).sort((a, b) => a - b);
  const width = lengths[Math.floor(0.95 * lengths.length)] ?? Infinity;
  const gaps = sample.filter((line, index) => !line && sample[index - 1] && index < sample.length - 1).length;
  return {
    width: broken.length > 0.12 * filled && width <= MAX_WRAP_WIDTH ? width : undefined,
    spaced: gaps > filled / 25,
  };
}

const indentOf = (line: string): number => line.length - line.trimStart().length;

function breaksBetween(previous: string, line: string, { width, spaced }: Wrapping): boolean {
  const [before, after] = [previous.trim(), line.trim()];
  const finished = endsSentence(before) || before.endsWith(':');
  if (width === undefined)
    return finished || opensBlock(after) || !startsInLowerCase(after) || isMostlySymbols(after);
  // A line that had room for the next word was ended on purpose.
  const firstWord = UNSPACED.test(after[0] ?? '') ? 1 : (after.split(' ', 1)[0] ?? '').length;
  const room = width - previous.trimEnd().length - firstWord;
  if (opensBlock(after)) return finished || room > 0;
  if (spaced || startsInLowerCase(after))
    return room > width / 2 && !finished && !startsInLowerCase(after) && isTitle(before);
  if (!finished) return room > width / 5;
  return room > 0 || (indentOf(line) > indentOf(previous) && !opensBlock(before));
}

export const isFormula = (text: string): boolean =>
  /[=<>$\d]/.test(text.replace(LIST_MARK, '')) && isMostlySymbols(text.replace(/\\[a-z]+/gi, ''));

export function joinWrapped(lines: string[]): string {
  const trimmed = lines.map((line) => line.trim());
  return trimmed
    .map((line, index) => {
      const next = trimmed[index + 1];
      if (next === undefined || /\p{L}-$/u.test(line.slice(-3))) return line;
      return line + lineJoint(line, next);
    })
    .join('')
    .replace(/[ \t]{2,}|\t/g, ' ');
}

/** Divides lines with no blank one among them into paragraphs. */
export function splitParagraphs(lines: string[], wrapping: Wrapping): string[][] {
  const paragraphs: string[][] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (previous === undefined || breaksBetween(previous, line, wrapping)) paragraphs.push([line]);
    else paragraphs.at(-1)?.push(line);
  }
  return paragraphs;
}
