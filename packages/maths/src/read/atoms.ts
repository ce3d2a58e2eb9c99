import {
  constant,
  FUNCTION_NAMES,
  node,
  num,
  symbol,
  variablesOf,
  type Expr,
  type FunctionName,
} from '../expr/tree';
import { leibniz, type Notation } from './notation';
import { contentOf, spell, Unreadable, type Choose, type Token } from './tokens';

export interface Reader {
  notation: Notation;
  choose: Choose;
  /** Which half of ± is being read. */
  sign: 1 | -1;
  read(tokens: readonly Token[]): Expr;
}

/** A function or d/dx, which applies to what follows it. */
export type Prefix =
  | { prefix: FunctionName | 'exp'; power?: Expr }
  | { prefix: 'log'; base?: Expr; power?: Expr }
  | { prefix: 'derivative'; variable: string; order: number; power?: undefined };
export type Atom = Prefix | { prefix?: undefined; expr: Expr; bracketed?: boolean };

/** The tokens that are still to be read, which each reader consumes from the front. */
type Rest = Token[];

const takeIf = (rest: Rest, text: string): boolean => rest[0]?.text === text && Boolean(rest.shift());
const fractionAhead = (rest: Rest): string | undefined =>
  rest[0]?.text === '\\frac' ? `${spell(rest.slice(1, 2))}/${spell(rest.slice(2, 3))}` : undefined;

function takeNumber(text: string, rest: Rest, reader: Reader): Expr {
  const [, start, cycle] = /^(.*)\\[a-z]+\{(\d+)\}$/.exec(text) ?? [];
  if (cycle) return num(Number(start + cycle.repeat(18)));
  const written: Expr = { op: 'number', value: Number(text), digits: text };
  const [, above, below] = /^(\d+)\/(\d+)$/.exec(fractionAhead(rest) ?? '') ?? [];
  if (above && /^\d+$/.test(text) && rest[3]?.text !== '^') {
    const couldMultiply = Number(above) >= Number(below) || (rest[3] && rest[3].type !== 'sign');
    if (couldMultiply && reader.choose('whole number times a fraction')) return written;
    return node('mixed', written, reader.read(rest.splice(0, 3)));
  }
  const [, exponent] = /^\\(?:times|cdot)10\^\+?(-?\d+)$/.exec(spell(rest.slice(0, 4))) ?? [];
  if (!exponent) return written;
  rest.splice(0, 4);
  const digits = `${text}e${exponent}`;
  return { op: 'number', value: Number(digits), digits };
}

function takeLetter(letter: string, rest: Rest, reader: Reader): Expr {
  const { notation, choose } = reader;
  let name = letter;
  const joinsNext = letter === '\\Delta' || (letter === 'd' && notation.hasIntegrals);
  if (joinsNext && rest[0]?.type === 'letter') name += ` ${rest.shift()?.text}`;
  if (takeIf(rest, '_')) {
    const subscript = spell(contentOf(rest.shift())).replace(/\W/g, '');
    const isRoot = notation.numbersItsRoots && name === 'x' && /^[123]+$/.test(subscript);
    if (!isRoot) name += `_${subscript}`;
  }
  while (takeIf(rest, "'")) name += "'";
  if (notation.functions.has(letter) && spell(rest.slice(0, 2)) === '^-1') {
    name += `^{-1}`;
    rest.splice(0, 2);
  }
  const [next] = rest;
  if (notation.functions.has(letter) && next?.type === 'group' && next.text === '()') {
    rest.shift();
    return { op: 'call', name, args: [reader.read(next.tokens)] };
  }
  if (name === 'e' && !notation.eIsVariable) return constant('e');
  if (name === 'i' && notation.iIsVariable === choose('other meaning of i')) return constant('i');
  return symbol(name);
}

function takeFraction(rest: Rest, reader: Reader): Atom {
  const [above, below] = [contentOf(rest.shift()), contentOf(rest.shift())];
  const [, order = '1', of, variable] =
    /^d(?:\^([23]))?([A-Za-z]|\\[a-z]+)?\/d([A-Za-z]|\\[a-z]+)(?:\^[23])?$/.exec(
      `${spell(above)}/${spell(below)}`,
    ) ?? [];
  if (!variable) return { expr: node('div', reader.read(above), reader.read(below)) };
  if (of) return { expr: symbol(leibniz(of, variable, Number(order))) };
  const runsOn = rest[0]?.type !== 'group' && rest.some(({ text }) => text === '+' || text === '-');
  if (runsOn && reader.choose('wide argument'))
    rest.push({ type: 'group', text: '()', tokens: rest.splice(0) });
  return { prefix: 'derivative', variable, order: Number(order) };
}

function takeLimits(rest: Rest, reader: Reader): Expr[] {
  const order = `${rest[0]?.text}${rest[2]?.text}`;
  if (order !== '_^' && order !== '^_') return [];
  const [, first, , second] = rest.splice(0, 4);
  const limits = [first, second].map((token) => {
    const tokens = contentOf(token);
    return reader.read(tokens[1]?.text === '=' ? tokens.slice(2) : tokens);
  });
  return order === '_^' ? limits : limits.reverse();
}

const differentialAt = (tokens: readonly Token[]): number =>
  tokens.findIndex((token, at) => token.text === 'd' && tokens[at + 1]?.type === 'letter');

function takeIntegral(rest: Rest, reader: Reader): Expr {
  const limits = takeLimits(rest, reader);
  const one: Token = { type: 'number', text: '1' };
  const above = rest[0]?.text === '\\frac' ? contentOf(rest[1]) : [];
  const inFraction = differentialAt(above);
  let body: Token[];
  let variable: Token | undefined;
  if (inFraction >= 0) {
    variable = above[inFraction + 1];
    const tokens = inFraction > 0 ? above.slice(0, inFraction) : [one];
    body = rest.splice(0, 3).with(1, { type: 'group', text: '{}', tokens });
  } else {
    const end = differentialAt(rest);
    if (end < 0) throw new Unreadable();
    body = rest.splice(0, end);
    variable = rest.splice(0, 2)[1];
    if (body.at(-1)?.text === '\\cdot') body.pop();
  }
  return node(
    'integral',
    reader.read(body.length > 0 ? body : [one]),
    symbol(variable?.text ?? ''),
    ...limits,
  );
}

function takeGroup(shape: string, tokens: Token[], rest: Rest, reader: Reader): Atom {
  const expr = reader.read(tokens);
  if (shape === '||') return { expr: node('abs', expr), bracketed: true };
  if (shape === '(]' || shape === '[)') throw new Unreadable();
  const limits = takeLimits(rest, reader);
  if (limits.length === 0 && rest[0]?.text !== "'") return { expr, bracketed: shape !== '{}' };
  const [variable = 'x', other] = variablesOf(expr);
  if (other) throw new Unreadable();
  return { expr: node(takeIf(rest, "'") ? 'derivative' : 'between', expr, symbol(variable), ...limits) };
}

function takeCommand(command: string, rest: Rest, reader: Reader): Atom | undefined {
  const name = FUNCTION_NAMES.find((known) => `\\${known}` === command);
  if (name) return { prefix: name };
  switch (command) {
    case '\\frac':
      return takeFraction(rest, reader);
    case '\\sqrt': {
      const [first] = rest;
      const index = first?.type === 'group' && takeIf(rest, '[]') ? reader.read(first.tokens) : num(2);
      return { expr: node('root', reader.read(contentOf(rest.shift())), index) };
    }
    case '\\log':
      return { prefix: 'log', base: takeIf(rest, '_') ? reader.read(contentOf(rest.shift())) : undefined };
    case '\\binom': {
      const [n, k] = [reader.read(contentOf(rest.shift())), reader.read(contentOf(rest.shift()))];
      const below = node('mul', node('factorial', k), node('factorial', node('sub', n, k)));
      return { expr: node('div', node('factorial', n), below) };
    }
    case '\\exp':
      return { prefix: 'exp' };
    case '\\int':
      return { expr: takeIntegral(rest, reader) };
    case '\\pi':
      return { expr: constant('pi') };
    case '\\%':
      return { expr: constant('percent') };
    case '°':
      return { expr: reader.choose('degrees') ? num(1) : constant('degree') };
    default:
      return undefined;
  }
}

/** The operand or prefix that starts with `token`. Undefined for an operator. */
export function takeAtom(token: Token, rest: Rest, reader: Reader): Atom | undefined {
  switch (token.type) {
    case 'number':
      if (rest[0]?.type === 'number') throw new Unreadable();
      return { expr: takeNumber(token.text, rest, reader) };
    case 'letter':
      return { expr: takeLetter(token.text, rest, reader) };
    case 'unit':
      return { expr: token.unit };
    case 'group':
      return takeGroup(token.text, token.tokens, rest, reader);
    default:
      return takeCommand(token.text, rest, reader);
  }
}
