import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { wordsOnly } from '../../context/wording';
import { exact, minus, over, plus, times } from '../../expr/build';
import { evaluate, near } from '../../expr/evaluate';
import { node, num, substitute, symbol, variablesOf, type Expr } from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { equation, type Part } from '../../read/statement';
import { toKeyboardForm } from '../../syntax/unicode';
import { equationModel } from '../core/equations';
import { equationsOf, expressionsOf, NUMBER, valueOfWord } from '../core/givens';
import type { Model } from '../core/model';
import { called, quantityModel, questionOf, type Quantity } from '../core/quantities';
import { valueTarget } from '../core/targets';

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(
  ' ',
);
const COUNTS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINAL = `${ORDINALS.join('|')}|twentieth|\\d+(?:st|nd|rd|th)`;
const FIRST_TERMS = `sum (?:of|to) (?:the |its )?(?:first )?(\\d+|${COUNTS.join('|')}) terms`;
const TERM = String.raw`-?\d+(?:\.\d+)?(?:/\d+)?`;
const LISTED = new RegExp(
  String.raw`${TERM}(?:(?:, ?| ?[+-] ?)${TERM}){2,}(?=,? ?[+-]? ?(?:\.\.\.|…|\\[lc]?dots))`,
);

const MOST_TERMS = 600;

const countOf = (word = ''): number =>
  word === 'twentieth' ? 20 : ORDINALS.indexOf(word) + 1 || COUNTS.indexOf(word) + 1 || parseInt(word);

const [a, step, one] = [symbol('a'), symbol('step'), num(1)];
const KINDS = {
  arithmetic: {
    letter: 'd',
    term: (n: Expr): Expr => plus(a, times(minus(n, one), step)),
    sum: (n: Expr): Expr => times(over(n, num(2)), plus(times(num(2), a), times(minus(n, one), step))),
  },
  geometric: {
    letter: 'r',
    term: (n: Expr): Expr => times(a, node('pow', step, minus(n, one))),
    sum: (n: Expr): Expr => over(times(a, minus(one, node('pow', step, n))), minus(one, step)),
  },
};
type Kind = keyof typeof KINDS;
const TO_INFINITY = over(a, minus(one, step));

function fromList(context: Context): { kind: Kind; facts: Part[] } | undefined {
  const text = toKeyboardForm(context.source).replace(/\\d?frac\{(\d+)\}\{(\d+)\}/g, '$1/$2');
  const terms = LISTED.exec(text)?.[0]
    .replace(/ /g, '')
    .match(new RegExp(TERM, 'g'))
    ?.map((word) => evaluate(valueOfWord(word, context) ?? a));
  const [first = NaN, second = NaN] = terms ?? [];
  const kind = terms?.every((term, at) => near(term + 1e3, first + at * (second - first) + 1e3, 1e-12))
    ? 'arithmetic'
    : terms?.every((term, at) => near(term, first * (second / first) ** at))
      ? 'geometric'
      : undefined;
  return (
    kind && {
      kind,
      facts: [
        equation(a, exact(first)),
        equation(step, exact(kind === 'arithmetic' ? second - first : second / first)),
      ],
    }
  );
}

/** Undefined unless every number in the statement of the problem has been put to use. */
function fromWords(context: Context): { kind: Kind; facts: Part[] } | undefined {
  const kind = /arithmetic|common difference/i.test(context.prose)
    ? 'arithmetic'
    : /geometric|common ratio/i.test(context.prose)
      ? 'geometric'
      : undefined;
  if (!kind) return undefined;
  const { term, sum, letter } = KINDS[kind];
  const is = String.raw`(?: of (?:an?|the|this) \w+(?: \w+)?)?,? (?:is |of |equals |equal to )?(${NUMBER})`;
  const patterns: [string, (count: Expr) => Expr][] = [
    [`${FIRST_TERMS}${is}`, sum],
    [`()sum to infinity${is}`, () => TO_INFINITY],
    [`()common (?:difference|ratio)${is}`, () => step],
    [`(${ORDINAL})(?: term)?(?! \\d+ terms)${is}(?! terms|\\d)`, term],
  ];
  const facts = equationsOf(context).flatMap(({ sides: [left, right] }): Part[] => {
    const [, name, index] = (left.op === 'symbol' && /^([a-zST])(?:_(\d+))?$/.exec(left.name)) || [];
    const side = index
      ? (name === 'S' ? sum : term)(num(Number(index)))
      : name === 'a'
        ? a
        : name === letter
          ? step
          : undefined;
    return side && right ? [equation(side, right)] : [];
  });
  let rest = context.prose.toLowerCase();
  for (const [pattern, sideOf] of patterns) {
    rest = rest.replace(new RegExp(pattern, 'g'), (_, count: string, word: string) => {
      facts.push(equation(sideOf(num(countOf(count))), valueOfWord(word, context) ?? symbol('unread')));
      return '';
    });
  }
  return /\d/.test(wordsOnly(rest).replace(/(?:find|determine|calculate|what|work out|how many).*/s, ''))
    ? undefined
    : { kind, facts };
}

export function progression(context: Context): Model | undefined {
  const { kind, facts } = fromList(context) ?? fromWords(context) ?? {};
  if (!kind || !facts) return undefined;
  const { term, sum, letter } = KINDS[kind];
  const { cases, complete } = solveAll(facts);
  const sensible = cases.filter(
    (one) =>
      one.has('a') &&
      one.has('step') &&
      (cases.length === 1 || evaluate(one.get('step') as Expr) > 0 || !/positive/i.test(context.prose)),
  );
  const [values, other] = sensible;
  if (!complete || !values || other) return undefined;
  const known = (expr: Expr): Expr => substitute(expr, values);
  const indexed = (name: string): Expr | undefined => {
    const [, base, index] = /^([uatTS])_(\d+|n)$/.exec(name) ?? [];
    return index
      ? known((base === 'S' ? sum : term)(index === 'n' ? symbol('n') : num(Number(index))))
      : undefined;
  };
  const question = questionOf(context).toLowerCase();
  const nth = new RegExp(`(${ORDINAL}) term\\b`).exec(question)?.[1];
  const first = new RegExp(FIRST_TERMS).exec(question)?.[1];
  const written = context.stated
    .map(({ statement }) => statement.parts[0].sides[0])
    .find(({ op }) => op === 'sum');
  const quantities: Quantity[] = [
    { asked: /first term\b/i, names: called('a'), value: known(a), sure: true },
    { asked: /common (?:difference|ratio)/i, names: called(letter), value: known(step), sure: true },
    {
      asked: /\bn\$?-?th term|general term/i,
      names: /^\\text\{n ?t ?h term\}$/,
      value: known(term(symbol('n'))),
      form: () => true,
    },
    ...(nth && nth !== 'first'
      ? [{ asked: /term/i, names: called('', '\\w+ (?:t h )?term'), value: known(term(num(countOf(nth)))) }]
      : []),
    first
      ? { asked: /sum/i, names: called('S S_n', 'sum'), value: known(sum(num(countOf(first)))), sure: false }
      : written
        ? { asked: /sum|evaluate|⟨/i, names: called('S S_n', 'sum'), value: written, sure: false }
        : {
            asked: kind === 'geometric' ? /sum(?! of the first| exceed)|^\W*⟨/i : undefined,
            names: called('S S_infty S_inf S_oo', 'sum(?: to infinity)?'),
            value: known(Math.abs(evaluate(known(step))) < 1 ? TO_INFINITY : num(NaN)),
          },
  ];
  const model = quantityModel(context, new Formulas(undefined, [indexed]), quantities);
  if (!/how many|least|smallest|exceed|which term|number of terms/i.test(context.ask)) return model;
  const last = [...context.source.replace(/,(?=\d{3})/g, '').matchAll(new RegExp(TERM, 'g'))].at(-1)?.[0];
  const goal = evaluate(valueOfWord(last, context) ?? a);
  const measure = /sum|total|add/i.test(context.ask) ? sum : term;
  const passes = /exceed|greater|more than|above/i.test(context.ask)
    ? 1
    : /less than|below/i.test(context.ask)
      ? -1
      : 0;
  const count = Array.from({ length: MOST_TERMS }, (_, at) => at + 1).find((n) => {
    const value = evaluate(known(measure(num(n))));
    return passes ? Math.sign(value - goal) === passes : near(value, goal);
  });
  const counted = count ? [new Map([['n', num(count)]])] : [];
  return {
    scenes: [...model.scenes, { formulas: model.scenes[0]?.formulas ?? new Formulas(), cases: counted }],
    targets: count ? [valueTarget(num(count))] : [],
  };
}

/** Three terms in a row, given by a letter. */
export function consecutiveTerms(context: Context): Model | undefined {
  const [first, second, third, more] = /terms/i.test(context.prose) ? expressionsOf(context) : [];
  const isGeometric = /geometric/i.test(context.prose);
  if (
    !first ||
    !second ||
    !third ||
    more ||
    variablesOf(first, second, third).length !== 1 ||
    isGeometric === /arithmetic/i.test(context.prose)
  )
    return undefined;
  const op = isGeometric ? 'div' : 'sub';
  const equations = [equation(node(op, second, first), node(op, third, second))];
  const model = equationModel(
    { ...context, stated: [] },
    {
      formulas: new Formulas(),
      equations,
      understood: !/ratio|difference|sum|\bterm\b/i.test(questionOf(context)),
    },
  );
  return (
    model && {
      ...model,
      scenes: model.scenes.map((scene) => ({
        ...scene,
        firm: scene.firm && /consecutive|first three|successive/i.test(context.prose),
      })),
    }
  );
}
