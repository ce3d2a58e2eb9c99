import { evaluate } from '../expr/evaluate';
import { isPeriodic, type Range } from '../expr/roots';
import { constant, isConstant, node, num, symbol, type Expr } from '../expr/tree';
import { isSolvedInequality } from '../numeric/inequalities';
import type { Domains } from '../numeric/samples';
import type { Notation } from '../read/notation';
import {
  isInequality,
  linksOf,
  relationsOf,
  sidesOf,
  statementOf,
  unknownsOf,
  type Statement,
} from '../read/statement';
import { nameOf } from './wording';

/** `x < 0`, `0 ≤ θ < 2π` or `x ≠ 2`: it says where one letter lies, and leaves nothing to solve. */
export const isCondition = (statement: Statement): boolean =>
  (isInequality(statement) || relationsOf(statement).includes('\\ne')) &&
  isSolvedInequality(statement) &&
  (unknownsOf(statement).length === 1 || statement.joiner !== 'or');

const QUADRANTS: [RegExp, number, number][] = [
  [/\bacute|first quadrant|quadrant (?:I|1|one)\b/, 0, 1],
  [/obtuse|second quadrant|quadrant (?:II|2|two)\b/, 1, 2],
  [/third quadrant|quadrant (?:III|3|three)\b/, 2, 3],
  [/fourth quadrant|quadrant (?:IV|4|four)\b/, 3, 4],
  [/reflex/, 2, 4],
];

const between = (from: Expr, name: string, to: Expr): Statement =>
  statementOf({ sides: [from, symbol(name), to], relations: ['<', '<'] });

/** Conditions that are put in words: "x is negative", "the positive root", "A is obtuse". */
export function conditionsInWords(
  prose: string,
  source: string,
  stated: readonly Statement[],
  { angleUnit: unit, hasCalculus }: Notation,
): Statement[] {
  const letters = [...new Set(stated.flatMap(unknownsOf))];
  const angles = letters.filter((name) => stated.flatMap(sidesOf).some((side) => isPeriodic(side, name)));
  const quarters = (count: number): Expr =>
    unit === 'degrees' || count === 0
      ? num(90 * count)
      : node('div', node('mul', num(count), constant('pi')), num(2));
  const quadrants = QUADRANTS.flatMap(([pattern, from, to]) => {
    const named = [
      ...prose.matchAll(
        new RegExp(String.raw`(\S+) (?:is |lies |being )?(?:an? |in (?:the )?)?(?:${pattern.source})`, 'g'),
      ),
    ]
      .map(([, word = '']) => nameOf(word))
      .filter((name) => angles.includes(name));
    const isOnlyOne = QUADRANTS.filter(([other]) => other.test(prose)).length === 1;
    const names =
      isOnlyOne && pattern.test(prose) && (named.length === 0 || /are |both/.test(prose)) ? angles : named;
    return names.map((name) => between(quarters(from), name, quarters(to)));
  });
  const signs = [
    ...prose.matchAll(
      /(?:\b([a-zA-Z]) (?:is|be) (?:an? )?(positive|negative))|\b(positive|negative) (?:real |integer )?(?:(?:root|solution|value|number|constant|integer)s?(?: of)? ?)?(\b[a-z]\b)?(?! (?:indices|exponents|powers|x-axis))/g,
    ),
  ].flatMap(([whole, before, one, other, after]) => {
    const name =
      before ?? after ?? (letters.length === 1 && /root|solution|value/.test(whole) ? letters[0] : '');
    const relation = (one ?? other) === 'positive' ? '>' : '<';
    return name && (letters.includes(name) || name !== 'a')
      ? [statementOf({ sides: [symbol(name), num(0)], relations: [relation] })]
      : [];
  });
  const [, from, to, turns] = /(?:between|from) (-?\d+)°? (?:and|to) (\d*)(π|°| degrees)?/.exec(source) ?? [];
  const end = turns === 'π' ? node('mul', num(Number(to || 1)), constant('pi')) : num(Number(to));
  const range =
    from && angles.length === 1
      ? angles.map((name) =>
          statementOf({ sides: [num(Number(from)), symbol(name), end], relations: ['\\le', '\\le'] }),
        )
      : [];
  return [...quadrants, ...signs, ...(hasCalculus ? [] : range)];
}

export function domainsOf(conditions: readonly Statement[]): Domains {
  const domains: Record<string, Range> = {};
  const joint = conditions.filter(({ parts, joiner }) => parts.length === 1 || joiner !== 'or');
  for (const { left, right, relation } of joint.flatMap(({ parts }) => parts.flatMap(linksOf))) {
    const [letter, bound] = left.op === 'symbol' ? [left, right] : [right, left];
    if (letter.op !== 'symbol' || !isConstant(bound) || !/<|>|\\[lg]e/.test(relation)) continue;
    const isUpper = (relation === '<' || relation === '\\le') === (letter === left);
    const range = (domains[letter.name] ??= { from: -Infinity, to: Infinity });
    if (isUpper) range.to = Math.min(range.to, evaluate(bound));
    else range.from = Math.max(range.from, evaluate(bound));
  }
  return Object.fromEntries(Object.entries(domains).filter(([, { from, to }]) => from < to));
}
