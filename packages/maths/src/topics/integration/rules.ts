import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact, minus, plus, times } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { boundOf, evaluate } from '../../expr/evaluate';
import { rootsOf } from '../../expr/roots';
import {
  constant,
  hasOp,
  isConstant,
  node,
  num,
  partsOf,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { withoutUnits } from '../../expr/units';
import { compareAntiderivatives } from '../../numeric/values';
import { derivativeNamed } from '../../read/notation';
import { lastSide } from '../../read/statement';
import { constantsJudge, firstOf } from '../core/constants';
import { definitionsOf, expressionsOf, givensOf, NUMBER, valueOfWord } from '../core/givens';
import type { Judge, Model, Rule, Scene } from '../core/model';
import { called, hasValue, questionOf } from '../core/quantities';
import { valueTarget } from '../core/targets';
import { estimate } from './estimates';

/** "from 1 to 4", "between x = 0 and x = 2", or the problem's domain. */
function limitsOf(context: Context, variable: string): [Expr, Expr] | undefined {
  const [, from, to] =
    new RegExp(`(?:from|between|limits|lines) (${NUMBER}) (?:to|and) (${NUMBER})`).exec(context.prose) ?? [];
  const values = definitionsOf(context)
    .filter(({ name, value }) => name === variable && isConstant(value))
    .map(({ value }) => value);
  const range = context.domains[variable];
  const candidates = [
    [valueOfWord(from, context), valueOfWord(to, context)],
    /y-axis/.test(context.prose) && values.length === 1 ? [num(0), ...values] : values,
    range && Number.isFinite(range.to - range.from) ? [exact(range.from), exact(range.to)] : [],
  ];
  return candidates.find(
    (pair): pair is [Expr, Expr] => pair.length === 2 && pair.every((limit) => limit && isConstant(limit)),
  );
}

const curvesOf = (context: Context): Expr[] => {
  const named = definitionsOf(context).filter(
    ({ name, value }) =>
      name !== 'x' && name !== 'u' && !derivativeNamed(name) && (name === 'y' || !isConstant(value)),
  );
  return named.length > 0
    ? named.map(({ value }) => value)
    : expressionsOf(context).filter((expr) => !isConstant(expr) && !hasOp(expr, 'call', 'matrix'));
};

/** By parts, `dv = e^x dx` comes before v, so v is held to it. */
function judgeParts(): Judge {
  let rate: Expr | undefined;
  return (
    {
      readings: [
        {
          parts: [part],
        },
      ],
    },
    leeway,
  ) => {
    const [left] = part.sides;
    if (left.op !== 'symbol' || part.sides.length < 2) return undefined;
    const value = new Formulas().define('d x', num(1)).define('d t', num(1)).expand(lastSide(part));
    if (left.name === 'd v' || derivativeNamed(left.name)?.of === 'v') rate = value;
    const [variable = 'x'] = rate ? variablesOf(rate) : [];
    if (left.name !== 'v' || !rate || hasOp(value, 'integral')) return undefined;
    const outcome = compareAntiderivatives(node('integral', rate, symbol(variable)), value, leeway);
    rate = undefined;
    return outcome.verdict === 'follows' ? { verdict: 'follows' } : outcome;
  };
}

function modelOf(context: Context, start: Expr, variable: string, names: RegExp, or?: Expr[]): Model {
  const given = givensOf(context, variable).formulas;
  for (const { name, value } of definitionsOf(context)) if (name === 'u') given.define(name, value);
  const value = given.expand(start);
  const formulas = given.with({}, (name, argument) => (!argument && names.test(name) ? value : undefined));
  const isKnown =
    hasValue(value) || partsOf(value).some((part) => part.op === 'integral' && part.args.length === 2);
  const fixes = (name: string): boolean =>
    (names.test(name) && !or && name !== 'A') || name === 'd u' || derivativeNamed(name)?.of === 'u';
  const scenes: Scene[] = [{ formulas, fixes }];
  return {
    scenes,
    targets: isKnown
      ? [
          valueTarget(value, {
            start: or ? undefined : start,
            names,
            alone: true,
            or,
            anyOne: /\ban anti/i.test(context.ask),
          }),
        ]
      : [],
    judge: firstOf(judgeParts(), constantsJudge(scenes, variable)),
    subject: start,
  };
}

function integral(context: Context): Model | undefined {
  if (/trapez|simpson|riemann|approximat|estimate|midpoint rule/i.test(context.prose)) return undefined;
  const written = expressionsOf(context).filter(
    (expr) => hasOp(expr, 'integral') && !hasOp(expr, 'derivative', 'limit'),
  );
  const named = definitionsOf(context).find(({ name, value }) => name === 'I' && hasOp(value, 'integral'));
  const start = written.at(-1) ?? named?.value;
  const names = called('I', 'integral');
  if (start) {
    const variable = partsOf(start).flatMap((part) =>
      part.op === 'integral' ? variablesOf(part.args[1] ?? part) : [],
    )[0];
    return written.length > 1 ? undefined : modelOf(context, start, variable ?? 'x', names);
  }
  const [body, other] =
    context.task === 'integrate' || /integral of/i.test(context.ask) ? curvesOf(context) : [];
  const letters = body ? variablesOf(body) : [];
  const variable = [/respect to (\w)\b/.exec(context.prose)?.[1], 'x', letters[0]].find(
    (name) => name && letters.includes(name),
  );
  if (!body || other || !variable || /given|passes|such that/i.test(context.prose)) return undefined;
  return modelOf(
    context,
    node('integral', body, symbol(variable), ...(limitsOf(context, variable) ?? [])),
    variable,
    names,
  );
}

function region(context: Context): Model | undefined {
  const kind =
    /volume/i.test(context.ask) && /rotat|revol/i.test(context.prose)
      ? 'volume'
      : /(?:mean|average) value/i.test(context.ask)
        ? 'mean'
        : /\barea\b/i.test(context.ask) &&
            /under|between|enclosed|bounded|region|beneath/i.test(context.prose)
          ? 'area'
          : undefined;
  const [upper, lower = num(0), more] = kind ? curvesOf(context) : [];
  if (
    !upper ||
    more ||
    /trapez|simpson|estimate|approx|tangent|normal|surface|triangle|maxim|minim|about the (?:y|line)/i.test(
      context.ask,
    )
  )
    return undefined;
  const [variable, other] = variablesOf(upper, lower);
  if (!variable || other || variable === 'y') return undefined;
  const gap = minus(upper, lower);
  const crossings = rootsOf(gap, variable, {}, context.domains[variable]);
  const values = definitionsOf(context)
    .filter(({ name }) => name === variable)
    .map(({ value }) => evaluate(value));
  const ends =
    limitsOf(context, variable)?.map((limit) => boundOf(limit)) ??
    [...crossings, ...values, ...(/y-axis|first quadrant/.test(context.prose) ? [0] : [])].filter(
      (x) => x >= 0 || !/first quadrant|y-axis/.test(context.prose),
    );
  const [from, to] = [Math.min(...ends), Math.max(...ends)];
  const isBoundedByAxisToo = lower.op !== 'number' && /x-axis/.test(context.ask) && kind === 'area';
  if (!(from < to) || isBoundedByAxisToo || (crossings.length > 6 && ends.length > 2)) return undefined;
  const over = (body: Expr, a = from, b = to): Expr =>
    node('integral', body, symbol(variable), exact(a), exact(b));
  const stops = [from, ...crossings.filter((x) => x > from + 1e-9 && x < to - 1e-9), to];
  const square = (expr: Expr): Expr => node('pow', expr, num(2));
  const pieces = stops.slice(1).map((end, at) => over(gap, stops[at], end));
  const total = {
    area: pieces.map((piece) => node('abs', piece)).reduce((sum, piece) => node('add', sum, piece)),
    volume: times(constant('pi'), node('abs', over(minus(square(upper), square(lower))))),
    mean: node('div', over(upper), exact(to - from)),
  }[kind ?? 'area'];
  const isSimple = pieces.length === 1 && evaluate(pieces[0] ?? total) > 0;
  const model = modelOf(
    context,
    total,
    variable,
    called(kind === 'volume' ? 'V' : 'A', `(?:total )?${kind}(?: value)?`),
    isSimple || (lower.op !== 'number' && pieces.length === 1) ? undefined : [],
  );
  const formulas = givensOf(context, variable).formulas;
  return {
    ...model,
    scenes: [...model.scenes, { formulas, cases: crossings.map((x) => new Map([[variable, exact(x)]])) }],
    subject: over(gap),
  };
}

/** The length of a curve, or how far a velocity takes something. */
function length(context: Context): Model | undefined {
  const [curve, other] = definitionsOf(context).filter(({ value }) => !isConstant(value));
  const [variable, second] = curve ? variablesOf(withoutUnits(curve.value)) : [];
  const limits = variable && !second && !other ? limitsOf(context, variable) : undefined;
  if (!curve || !variable || !limits) return undefined;
  const value = withoutUnits(curve.value);
  const question = questionOf(context);
  const stops = [
    evaluate(limits[0]),
    ...rootsOf(value, variable).filter((x) => x > evaluate(limits[0]) && x < evaluate(limits[1])),
  ];
  const body = /arc length|length of the (?:curve|arc)/i.test(question)
    ? node('root', plus(num(1), node('pow', differentiate(value, variable), num(2))), num(2))
    : curve.name === 'v' &&
        (/displacement/i.test(question) || (/distance|how far/i.test(question) && stops.length === 1))
      ? value
      : undefined;
  return (
    body &&
    modelOf(
      context,
      node('integral', body, symbol(variable), ...limits),
      variable,
      called('L s', '(?:arc )?length|distance|displacement'),
      [],
    )
  );
}

export const INTEGRATION_RULES: Rule[] = [
  {
    name: 'length or displacement',
    example: ['v = 3t^2 + 4t. Find the displacement from t = 1 to t = 3.', '$42$'],
    read: length,
    byKeyword: true,
  },
  {
    name: 'estimate',
    example: ['Estimate ∫_0^2 x^2 dx by the trapezium rule with 2 strips', '$3$'],
    read: estimate,
  },
  {
    name: 'area, volume or mean value',
    example: ['Find the area under y = 3x^2 from x = 0 to x = 2', '$8$'],
    read: region,
    byKeyword: true,
  },
  { name: 'integral', example: ['Integrate 3x^2 + 4', '$x^{3} + 4x + C$'], read: integral },
];
