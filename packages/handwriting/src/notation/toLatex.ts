import { FUNCTIONS, isLetters, SCRAWL, SHORT_WORDS } from './labels';
import { isFraction, rowsUnder, termsOf, type Row, type Term } from './tree';

const braced = (row: Row): string => `{${toLatex(row)}}`;
const scripts = ({ up, down }: Term): string =>
  (down ? `_${braced(down)}` : '') + (up ? `^${braced(up)}` : '');

function termLatex(term: Term): string {
  if (isFraction(term)) return `\\frac${braced(term.up!)}${braced(term.down!)}`;
  if (term.label === '\\sqrt')
    return `\\sqrt${term.up ? `[${toLatex(term.up)}]` : ''}${braced(term.inside ?? [])}`;
  return term.label + scripts(term) + (term.inside ? toLatex(term.inside) : '');
}

const oneLetterEach = (row: Row): Row =>
  row.flatMap((term) => {
    if (!isLetters(term.label)) return [term];
    return [...term.label].map((label, index, { length }) => ({
      ...(index === length - 1 && term),
      label,
      spaced: index === 0 && term.spaced,
    }));
  });

/** Only a word's last letter may carry a script, and only its first may be a capital. */
function spells(row: Row, from: number, word: string): boolean {
  return [...word].every((letter, offset) => {
    const term = row[from + offset];
    if (!term || (offset < word.length - 1 && rowsUnder(term).length > 0)) return false;
    return (offset === 0 ? term.label.toLowerCase() : term.label) === letter;
  });
}

function standsAlone(row: Row, from: number, length: number): boolean {
  const breaksAt = (at: number): boolean =>
    !row[at - 1] ||
    !row[at] ||
    !!row[at].spaced ||
    !isLetters(row[at].label) ||
    !isLetters(row[at - 1]!.label);
  return breaksAt(from) && breaksAt(from + length) && rowsUnder(row[from + length - 1]!).length === 0;
}

export function toLatex(written: Row): string {
  const row = oneLetterEach(written);
  let latex = '';
  for (let at = 0; at < row.length;) {
    const term = row[at]!;
    const name = FUNCTIONS.find(
      (name) => spells(row, at, name) && !(name.endsWith('h') && !row[at + name.length]),
    );
    const word = SHORT_WORDS.find((word) => spells(row, at, word) && standsAlone(row, at, word.length));
    const part = name
      ? `\\${name}${scripts(row[at + name.length - 1]!)}`
      : word
        ? `\\text{${at > 0 ? ' ' : ''}${word} }`
        : termLatex(term);
    const needsSpace =
      isLetters(part[0]!) && (/\\[a-z]+$/i.test(latex) || (term.spaced && at > 0 && !latex.endsWith(' }')));
    latex += (needsSpace ? ' ' : '') + part;
    at += (name ?? word)?.length ?? 1;
  }
  return latex;
}

/** Prose or code, for searching. */
export function toPlainText(row: Row): string {
  return termsOf(row)
    .map(({ label, spaced }) => (spaced ? ' ' : '') + (label === SCRAWL ? '…' : label.replace('\\', '')))
    .join('')
    .trim();
}
