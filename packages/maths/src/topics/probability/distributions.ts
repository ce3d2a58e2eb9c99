import { combinations, erf, factorial } from 'mathjs';
import type { Context } from '../../context/context';
import { Formulas, type Lookup } from '../../context/formulas';
import { exact } from '../../expr/build';
import { evaluate } from '../../expr/evaluate';
import { keyOf, node, num, variablesOf, within, type Expr } from '../../expr/tree';
import { truthOf } from '../../numeric/inequalities';
import { readLine, write } from '../../read/line';
import { lastSide, sidesOf, unknownsOf } from '../../read/statement';
import { definitionsOf, equationsOf } from '../core/givens';
import type { Model } from '../core/model';
import { called, quantityModel, type Quantity } from '../core/quantities';
import { anyOf } from '../core/targets';

const VALUE = String.raw`-?\d+(?:\.\d+)?(?:/\d+)?`;
const LIST = new RegExp(String.raw`${VALUE}(?:(?:,? and |, ?)${VALUE}){2,}`, 'g');
const NAMED = new RegExp(
  String.raw`(?:~|\\sim) ?(?:\\\w+\{)?(B|Bin|N|Po|Poisson)\}?\((${VALUE})(?:, ?(${VALUE})(\^\{?2|²)?)?`,
);
const MOST_OUTCOMES = 400;
/** Tables round z to two places. */
const TABLE_STEP = 0.01;

const valueOf = (word = ''): number =>
  word
    .split('/')
    .map(Number)
    .reduce((above, below) => above / below);
const listsIn = ({ source }: Context): number[][] =>
  (source.replace(/\$/g, '').match(LIST) ?? []).map((list) =>
    (list.match(new RegExp(VALUE, 'g')) ?? []).map(valueOf),
  );
const total = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);
const root = (value: number): Expr => node('root', exact(value), num(2));

type Outcomes = readonly (readonly [value: number, weight: number])[];

const meanOf = (outcomes: Outcomes, of = (x: number): number => x): number =>
  total(outcomes.map(([value, weight]) => of(value) * weight)) / total(outcomes.map(([, weight]) => weight));

const DEVIATION = 'standard deviation|sd|s d';

function eventIn(
  name: string,
  { notation }: Context,
): { holds(x: number): boolean; edges: number[]; letter: string } | undefined {
  const event = /^P\((.*)\)$/.exec(name)?.[1];
  const statement =
    event && !/\||text/.test(event)
      ? readLine(
          write(event.replace(/ /g, (_, at: number) => (/\\[a-z]+$/.test(event.slice(0, at)) ? ' ' : ''))),
          notation,
        )?.[0]?.readings[0]
      : undefined;
  const [letter, other] = statement ? unknownsOf(statement) : [];
  if (!statement || !letter || other || statement.parts[0].relations.length === 0) return undefined;
  const edges = sidesOf(statement)
    .map((side) => evaluate(side))
    .filter(Number.isFinite);
  return { letter, edges, holds: (x) => Boolean(truthOf(statement, { [letter]: x })) };
}

function discrete(context: Context, outcomes: Outcomes): Model {
  const mean = meanOf(outcomes);
  const variance = meanOf(outcomes, (x) => (x - mean) ** 2);
  const derived = new Formulas().with(
    Object.fromEntries(
      definitionsOf(context)
        .filter(({ name }) => /^[YW]$/.test(name))
        .map(({ name, value }) => [name, value]),
    ),
  );
  const lookup: Lookup = (name, written) => {
    const argument = written && derived.expand(written);
    const [letter, other] = argument ? variablesOf(argument) : [];
    if (argument && letter === 'X' && !other && /^(?:E|Var)$/.test(name)) {
      const of = (x: number): number => evaluate(argument, { X: x });
      const centre = meanOf(outcomes, of);
      return exact(name === 'E' ? centre : meanOf(outcomes, (x) => (of(x) - centre) ** 2));
    }
    const event = eventIn(name, context);
    return event?.letter === 'X' ? num(meanOf(outcomes, (x) => Number(event.holds(x)))) : undefined;
  };
  return quantityModel(context, new Formulas(undefined, [lookup]), [
    {
      asked: /mean|expected value|expectation/i,
      names: called('\\mu', 'mean'),
      value: exact(mean),
      sure: true,
    },
    { asked: /variance/i, names: called('Var', 'variance'), value: exact(variance), sure: true },
    {
      asked: /standard deviation/i,
      names: called('\\sigma SD sd', DEVIATION),
      value: root(variance),
      sure: true,
    },
  ]);
}

function normal(context: Context, mean: number, deviation: number): Model {
  const lookupWith =
    (rounded: boolean): Lookup =>
    (name) => {
      const event = eventIn(name, context);
      if (!event || !/^[XZ]$/.test(event.letter)) return undefined;
      const score = (x: number): number => (event.letter === 'Z' ? x : (x - mean) / deviation);
      const below = (x: number): number =>
        (1 + erf((rounded ? Math.round(score(x) / TABLE_STEP) * TABLE_STEP : score(x)) / Math.SQRT2)) / 2;
      const edges = event.edges.toSorted((a, b) => a - b);
      const stops = [(edges[0] ?? 0) - 1e3 * deviation, ...edges, (edges.at(-1) ?? 0) + 1e3 * deviation];
      return num(
        total(
          stops
            .slice(1)
            .map((to, at) =>
              event.holds(((stops[at] ?? to) + to) / 2) ? below(to) - below(stops[at] ?? to) : 0,
            ),
        ),
      );
    };
  const [exactly, byTable] = [false, true].map((rounded) =>
    quantityModel(context, new Formulas(undefined, [lookupWith(rounded)]), []),
  );
  return {
    scenes: [...(exactly?.scenes ?? []), ...(byTable?.scenes ?? [])],
    targets: (exactly?.targets ?? []).map((target, at) => ({
      ...anyOf(target, byTable?.targets[at] ?? target),
      start: undefined,
    })),
  };
}

export function distribution(context: Context): Model | undefined {
  const [, kind, first, second, squared] = NAMED.exec(context.source) ?? [];
  const [a, b] = [valueOf(first), valueOf(second)];
  const upTo = (last: number, weight: (k: number) => number): Outcomes =>
    Array.from({ length: last + 1 }, (_, k) => [k, weight(k)]);
  if (/approximat|sample/i.test(context.prose)) return undefined;
  if (kind?.startsWith('B') && Number.isInteger(a) && a > 0 && a <= MOST_OUTCOMES)
    return discrete(
      context,
      upTo(a, (k) => combinations(a, k) * b ** k * (1 - b) ** (a - k)),
    );
  if (kind?.startsWith('P') && a < 50)
    return discrete(
      context,
      upTo(120, (k) => a ** k / factorial(k)),
    );
  if (kind === 'N') return normal(context, a, squared ? b : Math.sqrt(b));
  const [mean, variance] = ['E', 'Var']
    .map((name) =>
      equationsOf(context).find(
        ({ sides: [left] }) => left.op === 'call' && left.name === name && keyOf(left.args[0]) === 'symbol X',
      ),
    )
    .map((part) => part && evaluate(lastSide(part)));
  // Two equally likely values with this mean and variance stand for any others, in all that a linear change asks.
  if (
    mean !== undefined &&
    variance &&
    !/P\(|\^\{?[3-9]|Var\}?\(X\^/.test(context.source) &&
    context.stated.every(({ statement }) => within(unknownsOf(statement), ['X', 'Y', 'W'])) &&
    /Y ?=/.test(context.source) === /\(Y\)/.test(context.source)
  )
    return discrete(
      context,
      [-1, 1].map((side) => [mean + side * Math.sqrt(variance), 1]),
    );
  const [values, chances, more] = listsIn(context);
  const isTable =
    /probabilit|distribution|P\(/i.test(context.source) &&
    values &&
    chances?.length === values.length &&
    !more &&
    Math.abs(total(chances) - 1) < 1e-9;
  return isTable
    ? discrete(
        context,
        values.map((value, at) => [value, chances[at] ?? 0]),
      )
    : undefined;
}

export function summary(context: Context): Model | undefined {
  const [values, counts, more] = /mean|median|variance|deviation/i.test(context.ask) ? listsIn(context) : [];
  const isCounted = counts?.length === values?.length && /frequenc/i.test(context.prose);
  const listed = new Set([...(values ?? []), ...(counts ?? [])].map(Math.abs));
  const hasOtherNumbers = [...context.numbers].some(
    (number) => !listed.has(number) && number > 4 && number !== values?.length,
  );
  if (
    !values ||
    more ||
    (counts && !isCounted) ||
    hasOtherNumbers ||
    /added|removed|missing|, [a-z]\b(?! \w{2})|interval|error|weighted|geometric|absolute/i.test(
      context.prose,
    )
  )
    return undefined;
  const outcomes: Outcomes = values.map((value, at) => [value, counts?.[at] ?? 1]);
  const size = total(outcomes.map(([, weight]) => weight));
  const mean = meanOf(outcomes);
  const population = meanOf(outcomes, (x) => (x - mean) ** 2);
  const sample = (population * size) / (size - 1);
  const [spread = population, ...others] = /\bsample\b/i.test(context.ask)
    ? [sample]
    : /population/i.test(context.prose)
      ? [population]
      : [population, sample];
  const sorted =
    size <= MOST_OUTCOMES
      ? outcomes
          .flatMap(([value, weight]) => Array<number>(Math.round(Math.abs(weight))).fill(value))
          .sort((p, q) => p - q)
      : [];
  const median = ((sorted[Math.floor((size - 1) / 2)] ?? NaN) + (sorted[Math.floor(size / 2)] ?? NaN)) / 2;
  const or = (of: (value: number) => Expr): Expr[] | undefined =>
    others.length > 0 ? others.map(of) : undefined;
  const quantities: Quantity[] = [
    { asked: /\bmean\b/i, names: called('\\mu \\overline{x}', 'mean'), value: exact(mean), sure: true },
    { asked: /median/i, names: called('', 'median'), value: exact(median), sure: true },
    { asked: /variance/i, names: called('Var', 'variance'), value: exact(spread), or: or(exact), sure: true },
    {
      asked: /standard deviation/i,
      names: called('\\sigma s SD sd', DEVIATION),
      value: root(spread),
      or: or(root),
      sure: true,
    },
    {
      names: called(counts ? '\\Sigma~fx \\Sigma~xf' : '\\Sigma~x', 'sum|total'),
      value: exact(mean * size),
      sure: false,
    },
    { names: called('n \\Sigma~f'), value: exact(size), sure: false },
  ];
  return quantityModel(context, new Formulas(), quantities);
}
