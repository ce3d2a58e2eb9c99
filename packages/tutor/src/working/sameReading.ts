import { splitText, toLatex, toReadable } from '@whiteboard/maths/typed';

/** Respelling runs on the caller's thread. No line of handwriting is longer than this. */
const LONGEST_RESPELT = 300;

/** The symbols of a line, with nothing left of how they were spelt. */
function respelt(text: string): string {
  if (text.length > LONGEST_RESPELT) return text.replace(/\s/g, '');
  // One reader sets units and words upright, and another does not.
  const upright = text
    .replace(/\\(?:text|mathrm)\{((?:[^{}]|\{[^{}]*\})*)\}/g, ' $1')
    .replace(/(?:\\[,;:! ]|\s)+/g, ' ')
    .replace(/\^(-?\d+)(?![\w./])/g, '^{$1}');
  // A padded group keeps its brackets, which tell \frac{1}{2}x from \frac{1}{2x}.
  const grouped = toLatex(upright).replace(/(?<!\\)\}/g, ' }');
  return toReadable(grouped)
    .replace(/\s|[.,;]\s*$/g, '')
    .replaceAll('×', '·');
}

/** Whether two transcriptions show the same symbols, however their LaTeX is spelt. */
export const isSameReading = (first: string, second: string): boolean =>
  first === second || respelt(first) === respelt(second);

/** Whether one of the text's `$formulas$` is this formula, or ends by equalling it. */
export function quotesFormula(text: string, formula: string): boolean {
  const wanted = respelt(formula).replace(/^=/, '');
  return text
    .split(/\$+/)
    .some((part, index) => index % 2 === 1 && `=${respelt(part)}`.endsWith(`=${wanted}`));
}

/** Whether the line only copies out some of the problem's maths. */
export const isCopiedFrom = (problem: string, line: string): boolean =>
  splitText(problem).some((segment) => segment.kind === 'maths' && isSameReading(segment.latex, line));
