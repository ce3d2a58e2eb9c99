import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { wordsOnly } from '../../context/wording';
import { exact } from '../../expr/build';
import { evaluate } from '../../expr/evaluate';
import { maths } from '../../expr/print';
import {
  hasConstant,
  literalOf,
  node,
  num,
  replace,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { FOLLOWS, wrong } from '../../numeric/outcome';
import { solveAll } from '../../numeric/solveAll';
import { equation, lastSide } from '../../read/statement';
import { definitionsOf, equationsOf } from '../core/givens';
import type { Model } from '../core/model';
import { questionOf } from '../core/quantities';
import { matches } from '../core/scenes';
import { follows, valueTarget } from '../core/targets';

/** "35% of 240". Students write "10% = 24" on the way, and mean the same whole. */
export function percentage(context: Context): Model | undefined {
  const [, share, whole] = /(\d+(?:\.\d+)?) ?\\?% of [£$€]?(\d[\d,]*(?:\.\d+)?)/.exec(context.source) ?? [];
  if (
    !share ||
    !whole ||
    context.numbers.size > 2 ||
    /increase|decrease|reduc|more|less|off\b|remain|left/i.test(context.prose)
  )
    return undefined;
  const total = num(Number(whole.replaceAll(',', '')));
  const value = node('mul', exact(Number(share) / 100), total);
  return {
    scenes: [],
    targets: [valueTarget(value)],
    judge(
      {
        readings: [
          {
            parts: [part],
          },
        ],
      },
      leeway,
    ) {
      const [left] = part.sides;
      if (
        part.sides.length < 2 ||
        !literalOf(left) ||
        !hasConstant(left, 'percent') ||
        evaluate(lastSide(part)) < 1
      )
        return undefined;
      const outcomes = part.sides.slice(1).map((side) => matches(node('mul', left, total), side, leeway));
      return outcomes.every(follows)
        ? FOLLOWS
        : outcomes.some(({ verdict }) => verdict === 'wrong') && !hasConstant(lastSide(part), 'percent')
          ? wrong({ rule: 'differs from the problem', subject: maths(left) })
          : undefined;
    },
  };
}

const SIGNS: Record<string, number> = {
  doubl: 2,
  tripl: 3,
  trebl: 3,
  halve: 0.5,
  'half-life': 0.5,
  'half of': 0.5,
};

/** A formula in two letters, with a value for one of them in the words: "after 5 years", "when it reaches 2000". */
export function formulaWithValue(context: Context): Model | undefined {
  const [{ name = '', value: body = undefined } = {}, other] = definitionsOf(context);
  const [letter, second] = body ? variablesOf(body) : [];
  if (!body || other || !letter || second || equationsOf(context).length > 1) return undefined;
  const words = wordsOnly(context.ask);
  const numbers = [...words.matchAll(/(?<![\w.])\d[\d,]*(?:\.\d+)?/g)].map(([digits]) =>
    Number(digits.replaceAll(',', '')),
  );
  const factor = Object.entries(SIGNS).find(([word]) => words.includes(word))?.[1];
  const lands = /hits? the ground|lands?\b|reach(?:es)? the ground/i.test(words) ? num(0) : undefined;
  const [number, more] = numbers;
  if (more !== undefined || /rate|fast|speed|velocity|average|change|total/i.test(questionOf(context)))
    return undefined;
  const formulas = new Formulas(letter).define(name, body, letter);
  const isAfter =
    number !== undefined &&
    new RegExp(`(?:after|at|in) ${number}\\b`).test(words) &&
    !/how long|when (?:will|does|is)|\btime\b.*(?:reach|for)/i.test(questionOf(context));
  const level =
    number !== undefined
      ? num(number)
      : factor
        ? node('mul', exact(factor), replace(body, letter, num(0)))
        : lands;
  if (!level || (!isAfter && !/how (?:long|many)|when|time|half-life|value of/i.test(questionOf(context))))
    return undefined;
  const { cases } = solveAll([isAfter ? equation(symbol(letter), level) : equation(body, level)]);
  const sensible = cases.filter((one) => evaluate(one.get(letter) ?? level) > 0);
  const [only, another] = sensible.map((one) => substitute(isAfter ? body : symbol(letter), one));
  // The value may be in other units than the formula's, so it confirms and never refutes.
  return {
    scenes: [{ formulas, cases }],
    targets:
      only && !another
        ? [valueTarget(only, { or: isAfter ? undefined : [num(Math.ceil(evaluate(only)))] })]
        : [],
  };
}

export function standardForm(context: Context): Model | undefined {
  const [value, other] =
    context.stated.length === 0 && /standard form|scientific notation/i.test(context.ask)
      ? context.numbers
      : [];
  const form = (answer: Expr): boolean => /^[1-9](?:\.\d+)?e/.test(literalOf(answer)?.digits ?? '');
  return value && !other
    ? { scenes: [], targets: [valueTarget(num(value), { form, alone: true })] }
    : undefined;
}
