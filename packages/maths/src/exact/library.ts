import nerdamer from 'nerdamer-prime';
import { evaluate } from '../expr/evaluate';
import { operands, partsOf, substitute, symbol, variablesOf, type Expr } from '../expr/tree';
import { spend } from '../limits';
import { notationFor, readLine, write } from '../read/line';
import { tidy } from './tidy';

// The only door to the computer algebra library. It is kept from large input, since it works in whole numbers of any
// size, and it is timed. It makes mistakes, so callers check by calculation whatever it gives.

const MOST_NODES = 120;
const LARGEST_EXPONENT = 200;
const TIME_LIMIT_MS = 500;
/** The cost of one question in the work budget. */
const WORK = 100_000;
/** Letters that mean nothing to the library or to our parser. */
const SAFE_LETTERS = 'abcpqruvwxyz';

nerdamer.set('TIMEOUT', TIME_LIMIT_MS);
nerdamer.set('SILENCE_WARNINGS', true);

const SIGNS: Partial<Record<Expr['op'], string>> = {
  add: '+',
  mixed: '+',
  sub: '-',
  mul: '*',
  div: '/',
  pow: '^',
};
const FUNCTIONS: Partial<Record<Expr['op'], string>> = {
  ...Object.fromEntries(
    ['sin', 'cos', 'tan', 'sec', 'csc', 'cot', 'sinh', 'cosh', 'tanh', 'abs', 'factorial'].map((name) => [
      name,
      name,
    ]),
  ),
  arcsin: 'asin',
  arccos: 'acos',
  arctan: 'atan',
  ln: 'log',
};

class Unspellable extends Error {}

function spell(expr: Expr): string {
  // A number without digits was calculated, and is exact only if it is whole.
  if (expr.op === 'number' && (expr.digits ?? Number.isSafeInteger(expr.value)))
    return `(${expr.digits ?? expr.value})`;
  if (expr.op === 'symbol') return expr.name;
  if (expr.op === 'constant' && expr.name !== 'infinity')
    return { pi: 'pi', e: 'e', i: 'i', percent: '(1/100)', degree: expr.value === 1 ? '1' : '(pi/180)' }[
      expr.name
    ];
  if (!('args' in expr)) throw new Unspellable();
  const [a, b] = operands(expr);
  const isHuge =
    (expr.op === 'pow' || expr.op === 'factorial') &&
    variablesOf(b).length === 0 &&
    !(Math.abs(evaluate(b)) <= LARGEST_EXPONENT);
  if (isHuge || (expr.op === 'pow' && Math.abs(evaluate(a)) > 1e30)) throw new Unspellable();
  if (expr.op === 'neg') return `(-${spell(a)})`;
  if (expr.op === 'root') return evaluate(b) === 2 ? `sqrt(${spell(a)})` : `(${spell(a)}^(1/${spell(b)}))`;
  if (expr.op === 'log') return `(log(${spell(a)})/log(${spell(b)}))`;
  if (SIGNS[expr.op]) return `(${spell(a)}${SIGNS[expr.op]}${spell(b)})`;
  if (FUNCTIONS[expr.op]) return `${FUNCTIONS[expr.op]}(${spell(a)})`;
  throw new Unspellable();
}

function readBack(text: string): Expr[] {
  const items = text
    .replace(/^\[|\]$/g, '')
    .replaceAll('log(', 'ln(')
    .split(',');
  return items.flatMap((item) => {
    const written = write(item);
    const side = readLine(written, notationFor([written], { angleUnit: 'radians' }))?.[0]?.readings[0]
      .parts[0].sides[0];
    return side ? [tidy(side)] : [];
  });
}

export type Question = 'simplify' | 'expand' | 'factor' | 'partfrac' | 'integrate' | 'solve';

/** The library's answer, which for `solve` is each root. None where it fails, or the expression is past what it may be given. */
export function ask(question: Question, expr: Expr, variable?: string): Expr[] {
  const letters = variablesOf(expr);
  if (partsOf(expr).length > MOST_NODES || letters.length > SAFE_LETTERS.length) return [];
  spend(WORK);
  const safe = (name: string): string => SAFE_LETTERS.charAt(letters.indexOf(name));
  let text: string;
  try {
    const input = spell(substitute(expr, new Map(letters.map((name) => [name, symbol(safe(name))]))));
    text = nerdamer(`${question}(${input}${variable ? `,${safe(variable) || 'z'}` : ''})`).toString();
  } catch {
    // It throws for whatever it cannot do, and when its time is up.
    return [];
  } finally {
    nerdamer.flush();
  }
  const back = new Map([
    ['z', symbol(variable ?? 'z')],
    ...letters.map((name) => [safe(name), symbol(name)] as const),
  ]);
  return readBack(text).map((result) => substitute(result, back));
}
