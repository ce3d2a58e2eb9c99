import { evaluate, near } from '../expr/evaluate';
import { node, num, replace, symbol, variablesOf, type Expr } from '../expr/tree';
import { takeIf, type Reader, type Rest } from './reader';
import { contentOf, grouped, holds, spell, splitAt, Unreadable, type Token } from './tokens';

// Integrals, limits and sums: each has limits, and a body that runs on to the right.

/** Stands for the terms that a series leaves unwritten. */
export const MORE_TERMS = '\\ldots';

export function takeLimits(rest: Rest, reader: Reader): Expr[] {
  const order = `${rest[0]?.text}${rest[2]?.text}`;
  if (order !== '_^' && order !== '^_') return [];
  const [, first, , second] = rest.splice(0, 4);
  const limits = [first, second].map((token) => {
    const tokens = contentOf(token);
    return reader.read(tokens[1]?.text === '=' ? tokens.slice(2) : tokens);
  });
  return order === '_^' ? limits : limits.reverse();
}

const isDifferential = (tokens: readonly Token[], at: number): boolean =>
  tokens[at]?.text === 'd' && tokens[at + 1]?.type === 'letter';

/** The differential that closes this integral, past those of any inside it. */
function differentialAt(tokens: readonly Token[]): number {
  let inner = 0;
  return tokens.findIndex(({ text }, at) => {
    if (text === '\\int') inner++;
    return isDifferential(tokens, at) && inner-- === 0;
  });
}

export function takeIntegral(rest: Rest, reader: Reader): Expr {
  const limits = takeLimits(rest, reader);
  const one: Token = { type: 'number', text: '1' };
  const orOne = (tokens: Token[]): Token[] => (tokens.length > 0 ? tokens : [one]);
  const above = rest[0]?.text === '\\frac' ? contentOf(rest[1]) : [];
  const inFraction = differentialAt(above);
  let body: Token[];
  let variable: Token | undefined;
  if (inFraction >= 0) {
    variable = above[inFraction + 1];
    body = rest.splice(0, 3).with(1, grouped('{}', orOne(above.slice(0, inFraction))));
  } else {
    const end = differentialAt(rest);
    if (end < 0) throw new Unreadable();
    body = rest.splice(0, end);
    variable = rest.splice(0, 2)[1];
    if (body.at(-1)?.text === '\\cdot') body.pop();
  }
  return node('integral', reader.read(orOne(body)), symbol(variable?.text ?? ''), ...limits);
}

/** The body of a limit or sum goes on for as long as its terms hold the variable. */
function takeBody(rest: Rest, variable: string, reader: Reader): Expr {
  const isOperator = ({ text }: Token): boolean => text === '\\lim' || text === '\\sum';
  const end = rest.findIndex(({ text }, at) => {
    if (at === 0 || !/^(?:[+-]|\\times|\\cdot)$/.test(text)) return false;
    const [next = []] = splitAt(rest.slice(at + 1), isOperator);
    return next.length <= 1 && rest.slice(at + 1).some(isOperator)
      ? true
      : /^[+-]$/.test(text) && !holds(next, (token) => token.text === variable);
  });
  return reader.read(rest.splice(0, end < 0 ? rest.length : end));
}

export function takeLimit(rest: Rest, reader: Reader): Expr {
  const [variable, arrow, ...point] = takeIf(rest, '_') ? contentOf(rest.shift()) : [];
  const { limitAt } = reader.notation;
  if (!variable && limitAt) return takeLimit(Object.assign(rest, [...limitAt, ...rest]), reader);
  if (variable?.type !== 'letter' || arrow?.text !== '\\to') throw new Unreadable();
  const side = /.\^?([+-])$/.exec(spell(point))?.[1];
  if (side) point.splice(point.at(-2)?.text === '^' ? -2 : -1);
  const body = takeBody(rest, variable.text, reader);
  return node('limit', body, symbol(variable.text), reader.read(point), num(side ? Number(`${side}1`) : 0));
}

export function takeSum(rest: Rest, reader: Reader): Expr {
  const counter = rest
    .slice(0, 4)
    .flatMap((token) => (token.type === 'group' && token.tokens[1]?.text === '=' ? token.tokens : []))[0];
  const limits = takeLimits(rest, reader);
  if (!counter || limits.length === 0) throw new Unreadable();
  return node('sum', takeBody(rest, counter.text, reader), symbol(counter.text), ...limits);
}

/** The sum that `1 + 3 + ... + (2n - 1)` or `2 + 5 + ... + 59` stands for. */
export function sumThrough(first: readonly Expr[], last: Expr): Expr {
  const values = first.map((term) => evaluate(term));
  const index = symbol('\\iota');
  const fits = (term: Expr, start: number): boolean =>
    values.every((value, at) => near(value, evaluate(term, { '\\iota': start + at })));
  const [counter, other] = variablesOf(last);
  if (counter && !other) {
    const term = replace(last, counter, index);
    const start = [1, 0, 2, -1].find((from) => fits(term, from));
    if (start !== undefined) return node('sum', term, index, num(start), symbol(counter));
  }
  const [a = NaN, b = NaN] = values;
  const end = evaluate(last);
  const progressions: [Expr, number][] = [
    [node('add', num(a), node('mul', num(b - a), index)), (end - a) / (b - a)],
    [
      node('mul', num(a), node('pow', num(b / a), index)),
      Math.log(Math.abs(end / a)) / Math.log(Math.abs(b / a)),
    ],
  ];
  const [term, count] =
    progressions.find(([one, steps]) => fits(one, 0) && near(steps, Math.round(steps))) ?? [];
  if (!term || !count) throw new Unreadable();
  return node('sum', term, index, num(0), num(Math.round(count)));
}
