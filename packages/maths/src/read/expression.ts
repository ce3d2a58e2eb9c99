import { parse } from '@cortex-js/compute-engine/latex-syntax';
import { hasConstant, literalOf, node, num, operands, type Expr } from '../expr/tree';
import { spend } from '../limits';
import { takeAtom, type Atom, type Reader } from './atoms';
import { juxtapose, type Factor } from './juxtaposition';
import { contentOf, Unreadable, type Token } from './tokens';

// Compute Engine's parser settles precedence, one bracket at a time and with each operand as an opaque
// symbol. Given whole lines it takes 2[x + 1] for a list and a(b + c) for a call, drops written digits,
// and backtracks exponentially in nested brackets that are malformed.

const OPERATORS = new Map([
  ...['+', '-', '!', '/'].map((sign) => [sign, sign] as const),
  ...['\\times', '\\cdot', '\\ast', '*', 'of'].map((sign) => [sign, '\\times '] as const),
  ['\\div', '/'],
]);
const FOLDS = new Map<unknown, 'add' | 'sub' | 'mul'>([
  ['Add', 'add'],
  ['Subtract', 'sub'],
  ['Multiply', 'mul'],
]);

function operatorFor(text: string, sign: number): string {
  if (text === '\\pm' || text === '\\mp') return (text === '\\pm') === sign > 0 ? '+' : '-';
  const operator = OPERATORS.get(text);
  if (!operator) throw new Unreadable();
  return operator;
}

function skeletonOf(tokens: readonly Token[], reader: Reader): { latex: string; atoms: Atom[] } {
  const rest = [...tokens];
  const atoms: Atom[] = [];
  const place = (atom: Atom): string => `x_{${atoms.push(atom) - 1}}`;
  let latex = '';
  for (let token = rest.shift(); token; token = rest.shift()) {
    spend(20);
    if (token.text === '^') {
      latex += `^{${place({ expr: reader.read(contentOf(rest.shift())) })}}`;
    } else {
      const atom = takeAtom(token, rest, reader);
      latex += atom ? place(atom) : operatorFor(token.text, reader.sign);
    }
  }
  return { latex, atoms };
}

function convert(json: unknown, atoms: readonly Atom[], reader: Reader): Expr {
  const build = (part: unknown): Expr => convert(part, atoms, reader);
  const factorOf = (part: unknown): Factor => {
    const atom = typeof part === 'string' ? atoms[Number(part.slice(2))] : undefined;
    if (atom) return atom;
    if (!Array.isArray(part) || part[0] !== 'Power') return { expr: build(part) };
    const [base, power] = [factorOf(part[1]), build(part[2])];
    if (base.prefix === 'derivative') throw new Unreadable();
    if (base.prefix) return { ...base, power };
    return {
      ...base,
      expr: node('pow', base.expr, power),
      raised: base.bracketed ? [base.expr, power] : undefined,
    };
  };

  if (typeof json === 'string' && /^x_\d+$/.test(json)) return juxtapose([factorOf(json)], reader);
  if (!Array.isArray(json)) throw new Unreadable();
  const [head, ...args] = json as unknown[];
  const [first, second] = args;
  const fold = FOLDS.get(head);
  if (fold) {
    const terms = args.map(build);
    const [start, change] = terms;
    const addsPercentage =
      fold !== 'mul' &&
      terms.length === 2 &&
      start &&
      change &&
      literalOf(change) &&
      hasConstant(change, 'percent');
    if (addsPercentage && !hasConstant(start, 'percent') && reader.choose('percentage change')) {
      return node('mul', start, node(fold, num(1), change));
    }
    // The parser nests a + b - c as a + (b - c).
    const append = (left: Expr, right: Expr, written: unknown): Expr =>
      fold === 'add' &&
      Array.isArray(written) &&
      (right.op === 'sub' || right.op === 'add') &&
      FOLDS.has(written[0])
        ? node(right.op, append(left, right.args[0], written[1]), operands(right)[1])
        : node(fold, left, right);
    return terms.reduce((left, right, at) => append(left, right, args[at]));
  }
  switch (head) {
    case 'InvisibleOperator':
      if (Array.isArray(first) && first[0] === 'Negate') {
        return node('neg', build([head, first[1], ...args.slice(1)]));
      }
      return juxtapose(args.map(factorOf), reader);
    case 'Divide': {
      const [above, below] = [build(first), build(second)];
      const juxtaposed = Array.isArray(second) && second[0] === 'InvisibleOperator' && below.op === 'mul';
      return juxtaposed && !literalOf(below) && reader.choose('division before juxtaposition')
        ? node('mul', node('div', above, below.args[0]), below.args[1] ?? num(1))
        : node('div', above, below);
    }
    case 'Power':
      return juxtapose([factorOf(json)], reader);
    case 'Negate':
      return node('neg', build(first));
    case 'Factorial':
      return node('factorial', build(first));
    default:
      throw new Unreadable();
  }
}

/** Throws Unreadable for anything that is not one whole expression. */
export function readExpression(tokens: readonly Token[], options: Omit<Reader, 'read'>): Expr {
  const read = (inner: readonly Token[]): Expr => {
    const { latex, atoms } = skeletonOf(inner, reader);
    if (latex === 'x_{0}') return juxtapose(atoms, reader);
    spend(400 + 60 * latex.length);
    // The parser would take "--" for a decrement and "++" for an increment.
    return convert(parse(latex.replace(/([+-])(?=[+-])/g, '$1 ')), atoms, reader);
  };
  const reader: Reader = { ...options, read };
  return read(tokens);
}
