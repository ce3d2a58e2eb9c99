import { node, type Expr } from '../expr/tree';
import { readUnit } from '../expr/units';
import { toKeyboardForm } from '../syntax/unicode';
import { unitAt } from '../syntax/units';

const NUMBER =
  /(?<![\w.])(\d{1,3}(?:,\d{3})+|\d*\.?\d+)(?: ?(?:[×x*]|\\times) ?10\^[{(]?(-?\d+)[})]?|e(-?\d+))?/g;

const plain = (source: string): string =>
  toKeyboardForm(source)
    .replace(/\\(?:mathrm|text)\{~? ?|\\[,; ]|~/g, ' ')
    .replace(/\\mu ?/g, 'μ')
    .replace(/\\Omega/g, 'Ω')
    .replace(/[$}]| (?= )/g, '')
    .replace(/\^\{/g, '^');

export interface Numbers {
  /** Every number that the problem writes. */
  numbers: Set<number>;
  /** Those that have a unit, with it. */
  quantities: Expr[];
}

export function numbersIn(source: string): Numbers {
  const text = plain(source);
  const found: Numbers = { numbers: new Set(), quantities: [] };
  for (const { 0: whole, 1: figures = '', 2: power, 3: exponent, index } of text.matchAll(NUMBER)) {
    const digits = figures.replaceAll(',', '') + ((power ?? exponent) ? `e${power ?? exponent}` : '');
    const value = Number(digits);
    found.numbers.add(value);
    const end = index + whole.length;
    const written = unitAt(text, text[end] === ' ' ? end + 1 : end);
    const unit = written && (written.certain || text[end] === ' ') ? readUnit(written.latex) : undefined;
    if (unit) found.quantities.push(node('mul', { op: 'number', value, digits }, unit));
  }
  return found;
}
