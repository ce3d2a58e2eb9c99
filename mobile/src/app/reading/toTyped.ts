import { toLatex, toReadable } from '@whiteboard/maths/typed';

const SPELLING = /\s|\\(?:left|right|[,;!])|(?<=\\[lgn]e)q/g;
/** The same for the same symbols, whether they were typed plainly or in LaTeX. */
export const spelt = (text: string): string => toLatex(text).replace(SPELLING, '');

/** A reading as a student would type it, for a field to start from. It stays LaTeX where plain text would say something else. */
export function toTyped(latex: string): string {
  const plain = toReadable(latex)
    .replace(/ ?([=<>≤≥≠≈]) ?/g, ' $1 ')
    .trim();
  return spelt(plain) === spelt(latex) ? plain : latex.replace(/([_^])\{(\d)\}(?!\d)/g, '$1$2');
}
