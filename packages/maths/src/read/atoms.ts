import { matrixOf, vectorOf } from '../expr/matrices';
import {
  constant,
  FUNCTION_NAMES,
  node,
  num,
  ONE_DEGREE,
  symbol,
  variablesOf,
  type Expr,
} from '../expr/tree';
import { binomial, compose, takeAccented, takeLetter } from './letters';
import { leibniz } from './notation';
import { MORE_TERMS, takeIntegral, takeLimit, takeLimits, takeSum } from './operators';
import { takeIf, type Atom, type Reader, type Rest } from './reader';
import { contentOf, grouped, isComma, spell, splitAt, Unreadable, type Token } from './tokens';

const fractionAhead = (rest: Rest): string | undefined =>
  rest[0]?.text === '\\frac' ? `${spell(rest.slice(1, 2))}/${spell(rest.slice(2, 3))}` : undefined;

/** The C3 of 8C3, or the P3 of 8P3. */
function takeChoice(n: Expr, rest: Rest, reader: Reader): Expr | undefined {
  if (!reader.notation.counts || !/^[CP]_/.test(spell(rest.slice(0, 2)))) return undefined;
  const [kind, , k] = rest.splice(0, 3);
  return binomial(n, reader.read(contentOf(k)), kind?.text === 'P');
}

function takeNumber(text: string, rest: Rest, reader: Reader): Expr {
  if (rest[0]?.type === 'number') throw new Unreadable();
  const written: Expr = { op: 'number', value: Number(text), digits: text };
  const [, above, below] = /^(\d+)\/(\d+)$/.exec(fractionAhead(rest) ?? '') ?? [];
  if (above && /^\d+$/.test(text) && rest[3]?.text !== '^') {
    const couldMultiply = Number(above) >= Number(below) || (rest[3] && rest[3].type !== 'sign');
    if (couldMultiply && reader.choose('whole number times a fraction')) return written;
    return node('mixed', written, reader.read(rest.splice(0, 3)));
  }
  const [, exponent] = /^(?:\\times|\\cdot|\*)10\^\+?(-?\d+)$/.exec(spell(rest.slice(0, 4))) ?? [];
  if (!exponent || text.includes('e')) return takeChoice(written, rest, reader) ?? written;
  rest.splice(0, 4);
  const digits = `${text}e${exponent}`;
  return { op: 'number', value: Number(digits), digits };
}

function takeFraction(rest: Rest, reader: Reader): Atom {
  const [above, below] = [contentOf(rest.shift()), contentOf(rest.shift())];
  const [, order = '1', of, variable] =
    /^d(?:\^([23]))?((?:[A-Za-z]|\\[a-z]+)(?:_\w+)?)?\/d([A-Za-z]|\\[a-z]+)(?:\^[23])?$/.exec(
      `${spell(above)}/${spell(below)}`,
    ) ?? [];
  if (!variable) return { expr: node('div', reader.read(above), reader.read(below)) };
  if (of) return { expr: symbol(leibniz(of, variable, Number(order))) };
  const runsOn = rest[0]?.type !== 'group' && rest.some(({ text }) => text === '+' || text === '-');
  if (runsOn && reader.choose('wide argument')) rest.push(grouped('()', rest.splice(0)));
  return { prefix: 'derivative', variable, order: Number(order) };
}

/** The entries of `[1 -2]`, which has nothing but spaces between them. */
const spacedEntries = (row: readonly Token[]): Token[][] =>
  row.flatMap((token, at) =>
    token.text === '-' ? [] : [row[at - 1]?.text === '-' ? row.slice(at - 1, at + 1) : [token]],
  );

function readMatrix(rows: Token[][][], reader: Reader): Expr {
  const filled = rows.filter((row) => row.some((entry) => entry.length > 0));
  if (filled.length === 0 || filled.some((row) => row.length !== filled[0]?.length)) throw new Unreadable();
  return matrixOf(filled.map((row) => row.map(reader.read)));
}

/** A matrix in any of its spellings, or a tuple. Undefined for a bracket that holds one expression. */
function readTable(shape: string, tokens: Token[], reader: Reader): Expr | undefined {
  const by = (text: string, run: readonly Token[]): Token[][] => splitAt(run, (token) => token.text === text);
  if (shape === 'matrix')
    return readMatrix(
      by('\\\\', tokens).map((row) => by('\\&', row)),
      reader,
    );
  if (shape === '\\{\\}' || shape === '{}') return undefined;
  const rows = by(';', tokens);
  if (rows.length > 1)
    return readMatrix(
      rows.map((row) => (row.some(isComma) ? by(',', row) : spacedEntries(row))),
      reader,
    );
  const items = by(',', tokens);
  const inner = items.flat().map((token) => (token.type === 'group' ? by(',', token.tokens) : []));
  const isNested = inner.length > 1 && inner.every((row) => row.length > (shape === '[]' ? 0 : 1));
  if (isNested && (items.length > 1 || inner.every((row) => row.length > 1)))
    return readMatrix(inner, reader);
  return items.length > 1 ? vectorOf(items.map(reader.read)) : undefined;
}

function takeGroup(shape: string, tokens: Token[], rest: Rest, reader: Reader): Atom {
  if (shape === '(]' || shape === '[)') throw new Unreadable();
  const [next] = rest;
  if (tokens[1]?.text === '\\circ' && next?.type === 'group' && rest.shift()) {
    const names = splitAt(tokens, ({ text }) => text === '\\circ').map(spell);
    return { expr: compose(names, next.tokens, reader) };
  }
  if (tokens.length === 0 && takeIf(rest, '^')) return takeRaisedChoice(rest, reader);
  const expr = readTable(shape, tokens, reader) ?? reader.read(tokens);
  if (shape === '||') return { expr: node('abs', expr), bracketed: true };
  const limits = takeLimits(rest, reader);
  if (limits.length === 0 && rest[0]?.text !== "'") return { expr, bracketed: shape !== '{}' };
  const letters = variablesOf(expr).filter((name) => !reader.notation.dependents.has(name));
  const [variable = 'x', other] = letters;
  const chosen = other
    ? letters.find((name) => reader.notation.integrated.has(name) || name === 'x')
    : variable;
  if (!chosen) throw new Unreadable();
  return { expr: node(takeIf(rest, "'") ? 'derivative' : 'between', expr, symbol(chosen), ...limits) };
}

/** ⁸C₃, after its caret. */
function takeRaisedChoice(rest: Rest, reader: Reader): Atom {
  const expr = takeChoice(reader.read(contentOf(rest.shift())), rest, reader);
  if (!expr) throw new Unreadable();
  return { expr };
}

function takeCommand(command: string, rest: Rest, reader: Reader): Atom | undefined {
  const name = [...FUNCTION_NAMES, 'exp', 'det', 'arg'].find((known) => `\\${known}` === command);
  if (name) return { prefix: name as (typeof FUNCTION_NAMES)[number] };
  const argument = (): Expr => reader.read(contentOf(rest.shift()));
  switch (command) {
    case '\\frac':
      return takeFraction(rest, reader);
    case '\\sqrt': {
      const [first] = rest;
      const index = first?.type === 'group' && takeIf(rest, '[]') ? reader.read(first.tokens) : num(2);
      return { expr: node('root', argument(), index) };
    }
    case '\\log':
      return { prefix: 'log', base: takeIf(rest, '_') ? argument() : undefined };
    case '\\binom': {
      const [above, below] = [argument(), argument()];
      return { expr: reader.notation.vectors ? vectorOf([above, below]) : binomial(above, below) };
    }
    case '^':
      return takeRaisedChoice(rest, reader);
    case '\\int':
      return { expr: takeIntegral(rest, reader) };
    case '\\lim':
      return { expr: takeLimit(rest, reader) };
    case '\\sum':
      return rest[0]?.type === 'letter'
        ? takeLetter('\\Sigma', rest, reader)
        : { expr: takeSum(rest, reader) };
    case '\\vec':
    case '\\hat':
    case '\\overline':
    case '\\dot':
    case '\\ddot':
      return takeAccented(command, rest, reader);
    case MORE_TERMS:
      return { expr: symbol(MORE_TERMS) };
    case '\\pi':
      return { expr: constant('pi') };
    case '\\infty':
      return { expr: constant('infinity') };
    case '\\%':
      return { expr: constant('percent') };
    case '°':
      return { expr: inDegrees(reader) ? ONE_DEGREE : constant('degree') };
    default:
      return undefined;
  }
}

/** Whether angles are counted in degrees here, so that 30° is the number 30. */
export function inDegrees({ notation: { angleUnit }, choose }: Reader): boolean {
  return (angleUnit === 'degrees') !== choose('other angle unit');
}

/** Takes the operand or prefix that comes next. Undefined, with nothing taken, before an operator. */
export function takeAtom(rest: Rest, reader: Reader): Atom | undefined {
  const token = rest.shift();
  if (!token) return undefined;
  switch (token.type) {
    case 'number':
      return { expr: takeNumber(token.text, rest, reader) };
    case 'letter':
      return takeLetter(token.text, rest, reader);
    case 'unit':
      return { expr: token.unit };
    case 'group':
      return takeGroup(token.text, token.tokens, rest, reader);
    default: {
      const atom = takeCommand(token.text, rest, reader);
      if (!atom) rest.unshift(token);
      return atom;
    }
  }
}
