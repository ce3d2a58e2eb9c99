import type { Context } from '../../context/context';
import { exact, negate, over } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import {
  hasOp,
  isConstant,
  keyOf,
  node,
  num,
  partsOf,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { excused } from '../../numeric/outcome';
import type { Case } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import { derivativeNamed } from '../../read/notation';
import { equation, statementOf, type Part } from '../../read/statement';
import { firstOf } from '../core/constants';
import { expandedBy, solveWithin } from '../core/equations';
import {
  askedExpressions,
  definitionIn,
  definitionsOf,
  equationsOf,
  numberAfter,
  pointsOf,
} from '../core/givens';
import { lineJudge, lineModel } from '../core/lines';
import type { Assessment, Judge, Model, Rule, Said, Scene, Target } from '../core/model';
import { called, hasValue } from '../core/quantities';
import { solutionsTarget } from '../core/solutions';
import { anyOf, OPEN, rangeTarget, UNJUDGED, valueTarget } from '../core/targets';
import { curveOf, type Curve } from './curve';

const STATIONARY =
  /stationary|turning|critical|maxim|minim|extrem|greatest|least|largest|smallest|vertex|highest|lowest|how high|horizontal tangent|at rest/i;
const SLOPE_NAMES = /'$|^\\frac\{d[^^]|^m$|^\\text\{(?:gradient|slope|derivative)\}$/;

const solve = (context: Context, { formulas, equation: own }: Curve, equations: Part[]): Case[] => {
  const { cases, complete } = solveWithin(
    context,
    expandedBy(formulas, own ? [own, ...equations] : equations),
  );
  return complete ? cases : [];
};

/** Where the problem puts us on the curve: "at x = 2", "when t = 1" or "at (3, -4)". */
function placeOn(context: Context, curve: Curve): Case | undefined {
  const values = equationsOf(context).filter(
    (part) =>
      isConstant(definitionIn(part)?.value ?? part.sides[0]) &&
      !hasOp(part.sides[1] ?? part.sides[0], 'matrix'),
  );
  const [point] = pointsOf(context);
  const [x, y] = point?.at.args ?? [];
  const axis = curve.kind === 'explicit' ? curve.variable : 'x';
  const coordinate = numberAfter('x-coordinate(?: is| of)?', context);
  const equations =
    x && y
      ? [equation(symbol(axis), x), equation(symbol(curve.name), y)]
      : coordinate === undefined
        ? values
        : [equation(symbol(axis), num(coordinate))];
  const [only, other] = equations.length > 0 ? solve(context, curve, equations) : [];
  return other || !only?.has(curve.variable) ? undefined : only;
}

const at = (curve: Curve, cases: readonly Case[], firm = false): Scene => ({
  formulas: curve.formulas,
  cases,
  firm,
});

function tangent(context: Context, curve: Curve): Model | undefined {
  if (!/tangent|normal/i.test(context.ask)) return undefined;
  const place = placeOn(context, curve);
  if (!place) return { scenes: [curve.scene], targets: [] };
  const [x, y, slope] = [
    symbol(curve.kind === 'explicit' ? curve.variable : 'x'),
    symbol(curve.name),
    curve.slope,
  ].map((expr) => substitute(curve.formulas.expand(expr), place)) as [Expr, Expr, Expr];
  const lines = { tangent: slope, normal: negate(over(num(1), slope)) };
  const asked = (['tangent', 'normal'] as const).filter((kind) => new RegExp(kind, 'i').test(context.ask));
  const models = (['tangent', 'normal'] as const).map((kind) => lineModel([x, y], lines[kind]));
  const wanted = asked.map((kind) =>
    /(?:gradient|slope) of the (?:tangent|normal)/i.test(context.ask) && !/equation/i.test(context.ask)
      ? valueTarget(lines[kind], { names: kind === 'tangent' ? SLOPE_NAMES : undefined, alone: true })
      : models[kind === 'tangent' ? 0 : 1]?.target,
  );
  const isOnlyThat =
    wanted.length === 1 && !/meets|cross|cuts|intersect|area|approximat|estimate/i.test(context.ask);
  const own = models
    .filter((_, index) => index === 0 || asked.includes('normal'))
    .flatMap((model) => model?.scenes ?? []);
  const scenes = [curve.scene, at(curve, [place]), ...own];
  const [target] = isOnlyThat ? wanted : [];
  return { scenes, targets: target ? [target] : [], judge: target && lineJudge(context, own) };
}

/** Each stationary point must be called a maximum or a minimum, on a line that shows which point is meant. */
function natureTarget(curve: Curve, cases: readonly Case[]): Target {
  const bend = differentiate(curve.slope, curve.variable);
  const points = cases.map((one) => ({
    x: evaluate(substitute(symbol(curve.variable), one)),
    kind: Math.sign(Math.round(1e9 * evaluate(substitute(bend, one)))),
  }));
  const assess = (working: readonly Said[]): Assessment => {
    const lines = [...new Map(working.map((said) => [said.line, said])).values()];
    const verdicts = lines.flatMap((said) =>
      said.text
        .split(/(?<=max\w*|min\w*)(?:\}|\s)*(?:[,;]|and)(?=.*(?:max|min))|(?<=\))(?:,| and)(?=.*(?:max|min))/)
        .flatMap((text) => {
          const kind = /max/i.test(text) === /min/i.test(text) ? 0 : /min/i.test(text) ? 1 : -1;
          const x = /(?:\(|[xt] ?= ?)(-?[\d.]+)(?:\/(\d+))?(?![\w.])/.exec(text);
          const point =
            points.length === 1
              ? points[0]
              : points.find((one) => Math.abs(one.x - Number(x?.[1]) / Number(x?.[2] ?? 1)) < 0.01);
          return kind && point?.kind ? [{ said, point, right: point.kind === kind }] : [];
        }),
    );
    const mistaken = verdicts.find(({ right }) => !right);
    if (mistaken)
      return {
        state: 'missed',
        by: mistaken.said,
        evidence: { rule: 'differs from the problem', subject: 'the nature of that point' },
      };
    const judged = new Set(verdicts.map(({ said }) => said.line));
    return points.every((one) => verdicts.some(({ point }) => point === one))
      ? { state: 'met', by: working.filter(({ line }) => judged.has(line)) }
      : OPEN;
  };
  return { assess };
}

function stationaryPoints(context: Context, curve: Curve): Model | undefined {
  const bends = /inflect|inflex/i.test(context.ask);
  if (!STATIONARY.test(context.ask) && !bends) return undefined;
  const { variable, name, body } = curve;
  const rate = bends && body ? differentiate(curve.slope, variable) : curve.slope;
  const found = solve(context, curve, [equation(rate, num(0))]);
  const cases = found.map((one) => (body ? new Map([...one, ['y', substitute(body, one)]]) : one));
  const isPlain = body && variablesOf(body).length === 1 && cases.length > 0;
  const ends = Object.values(context.domains[variable] ?? {}).filter(Number.isFinite);
  const hasEnds = ends.length === 2 && !/stationary|turning/i.test(context.ask);
  const scenes = [
    curve.scene,
    at(
      curve,
      found,
      isPlain &&
        !hasEnds &&
        !(bends ? STATIONARY : /concav|infle[cx]/i).test(context.prose) &&
        !/sketch|intercept/i.test(context.prose),
    ),
    at(
      curve,
      ends.map((end) => new Map([[variable, num(end)]])),
    ),
  ];
  if (!isPlain) return { scenes, targets: [] };
  const extreme = /maxim|greatest|largest|how high|minim|least|smallest/i.exec(context.ask);
  if (
    extreme &&
    !/points?\b|coordinates|classify|nature|whether|value of \w (?:that|which|for)|when|time/i.test(
      context.ask,
    )
  ) {
    const values = [...found, ...(hasEnds ? ends.map((end) => new Map([[variable, num(end)]])) : [])]
      .map((one) => substitute(body, one))
      .sort((a, b) => evaluate(a) - evaluate(b));
    const wanted = [
      /minim|least|smallest/i.test(context.ask) ? values[0] : undefined,
      /maxim|greatest|largest|how high/i.test(context.ask) ? values.at(-1) : undefined,
    ];
    return {
      scenes,
      targets:
        hasEnds || values.length === 1
          ? wanted.flatMap((value) =>
              value
                ? [
                    valueTarget(value, {
                      names: values.length === 1 ? called(name, '(?:m[ai][xn]\\w*)(?: value)?') : undefined,
                    }),
                  ]
                : [],
            )
          : [],
    };
  }
  const isPart = extreme && cases.length > 1 && !/classify|nature|whether|and|or/i.test(context.ask);
  if (isPart) return { scenes, targets: [] };
  const places = solutionsTarget([variable], cases, { certain: !context.physical, axes: [variable, 'y'] });
  const heights = cases.map((one) => valueTarget(one.get('y') ?? body, { coordinate: 1 }));
  const needsHeights =
    /coordinates of|points?\b/i.test(context.ask) && !/x-coordinate|critical|values? of/i.test(context.ask);
  const classifies = /classify|nature|whether|distinguish|determine which|max\w* (?:and|or) min/i.test(
    context.ask,
  );
  return {
    scenes,
    targets: [places, ...(needsHeights ? heights : []), ...(classifies ? [natureTarget(curve, found)] : [])],
  };
}

/** "The points at which the gradient is 9". */
function givenSlope(context: Context, curve: Curve): Model | undefined {
  const stated = equationsOf(context).find(
    ({ sides: [left, right] }) =>
      (left.op === 'symbol' || (left.op === 'call' && !isConstant(left))) &&
      derivativeNamed(left.name) &&
      right &&
      isConstant(right),
  );
  const level = numberAfter(
    '(?:gradient|slope)(?: of the (?:curve|tangent))?(?: is| of| equals| equal to)?(?: equal to)?',
    context,
  );
  const fact = stated ?? (level === undefined ? undefined : equation(curve.slope, exact(level)));
  const { body, variable } = curve;
  const cases = fact && body && variablesOf(body).length === 1 ? solve(context, curve, [fact]) : [];
  if (!body || cases.length === 0 || /equation of|normal/i.test(context.ask)) return undefined;
  const heights =
    /points?\b|coordinates/i.test(context.ask) && !/x-coord/i.test(context.ask)
      ? cases.map((one) => valueTarget(substitute(body, one), { coordinate: 1 }))
      : [];
  const places = cases.map((one) => new Map([...one, ['y', substitute(body, one)]]));
  return {
    scenes: [curve.scene, at(curve, cases, true)],
    targets: [
      solutionsTarget([variable], places, { certain: !context.physical, axes: [variable, 'y'] }),
      ...heights,
    ],
  };
}

function monotonic(context: Context, curve: Curve): Model | undefined {
  const [rises, falls] = [/increasing/i.test(context.ask), /decreasing/i.test(context.ask)];
  if ((!rises && !falls) || !curve.body || context.physical) return undefined;
  const where = (relation: '<' | '>' | '\\le' | '\\ge'): Target =>
    rangeTarget(statementOf({ sides: [curve.slope, num(0)], relations: [relation] }), curve.variable);
  const scenes = [curve.scene, at(curve, solve(context, curve, [equation(curve.slope, num(0))]))];
  return {
    scenes,
    targets:
      rises && falls ? [] : [rises ? anyOf(where('>'), where('\\ge')) : anyOf(where('<'), where('\\le'))],
  };
}

function derivative(context: Context, curve: Curve): Model | undefined {
  const isRate = (expr: Expr): boolean =>
    expr.op === 'derivative' ||
    ((expr.op === 'symbol' || expr.op === 'call') &&
      (derivativeNamed(expr.name) !== undefined ||
        (/_[xyz]+$/.test(expr.name) && curve.formulas.has(expr.name))));
  const written = askedExpressions(context).filter(isRate);
  const isAsked = context.task === 'differentiate' || /gradient|slope\b|rate of change/i.test(context.ask);
  if (written.length === 0 && !isAsked) return undefined;
  const place = placeOn(context, curve);
  const order = /second|twice/i.test(context.ask) ? 2 : /third/i.test(context.ask) ? 3 : 1;
  const inWords =
    curve.kind === 'parametric' ? symbol('\\frac{dy}{dx}') : symbol(curve.name + "'".repeat(order));
  const isPlaced =
    place &&
    /\b(?:at|when|where|for)\b/.test(context.ask) &&
    !written.some((expr) => expr.op === 'call' && isConstant(expr));
  const asked = written.length > 0 ? written : [inWords];
  const targets = asked.map((start) => {
    const general = curve.formulas.expand(start);
    const value = isPlaced ? substitute(general, place) : general;
    const own = start.op === 'symbol' || start.op === 'call' ? derivativeNamed(start.name) : undefined;
    const names =
      asked.length > 1 || (own?.order ?? 1) > 1 || (start.op === 'call' && isConstant(start))
        ? undefined
        : curve.kind === 'parametric'
          ? called('\\frac{dy}{dx} m', 'gradient|slope')
          : /^(?:[yf]'|m|\\frac\{d[yf]\}\{dx\}|\\text\{(?:gradient|slope|derivative)\})$/;
    const from =
      isPlaced || asked.length > 1 || !curve.body
        ? undefined
        : written.length > 0 || order > 1
          ? start
          : node('derivative', curve.body, symbol(curve.variable));
    const target = valueTarget(value, {
      names,
      start: from,
      alone: asked.length === 1 && order === 1,
      formulas: curve.formulas,
      scene: curve.scene.sampled ? curve.scene : undefined,
      form: (answer) => !variablesOf(answer).some(derivativeNamed) && keyOf(answer) !== keyOf(start),
    });
    return hasValue(value) ? target : UNJUDGED;
  });
  const asksMore =
    /value of [a-z]\b|values? of|equal to|is zero|points? (?:on|at which|where)|approximat|estimate/i.test(
      context.ask,
    ) && !place;
  const slopes = place
    ? curve.formulas.with({}, (name) =>
        called('m', 'gradient|slope').test(name) ? substitute(curve.slope, place) : undefined,
      )
    : undefined;
  return {
    scenes: [curve.scene, ...(slopes && place ? [{ formulas: slopes, cases: [place] }] : [])],
    targets: asksMore ? [] : targets,
  };
}

function motion(context: Context, curve: Curve): Model | undefined {
  if (curve.variable !== 't' || !curve.body || !/velocity|acceleration/i.test(context.prose))
    return undefined;
  const rates =
    curve.name === 'v' ? { a: curve.slope } : { v: curve.slope, a: differentiate(curve.slope, 't') };
  const formulas = curve.formulas.with(rates);
  const place = placeOn(context, curve);
  const asked = Object.entries(rates).filter(([name]) =>
    (name === 'v' ? /velocity/i : /acceleration/i).test(
      context.ask.replace(/^.*(?=find|determine|calculate|what)/i, ''),
    ),
  );
  const fixes = (name: string): boolean => name in rates || Boolean(curve.scene.fixes?.(name));
  return {
    scenes: [{ formulas, fixes, cases: place && [place] }],
    targets:
      place && !/average|rest|zero|max|min/i.test(context.ask)
        ? asked.map(([, rate]) => valueTarget(substitute(rate, place)))
        : [],
  };
}

/** Where the problem has no f, the working may use the letter for a piece of the function. */
function factorNames(context: Context, { body, variable }: Curve, scenes: readonly Scene[]): Judge {
  const isFree = (name: string): boolean =>
    /^[fg]$/.test(name) && !definitionsOf(context).some((one) => one.name === name);
  return ({
    readings: [
      {
        parts: [part],
      },
    ],
  }) => {
    const { name = '', value, parameter = variable } = definitionIn(part) ?? {};
    if (!value || !body || !isFree(name) || isIdentity(value, body)) return undefined;
    if (parameter === variable && !partsOf(body).some((piece) => isIdentity(piece, value))) return undefined;
    for (const { formulas } of scenes) formulas.define(name, value, parameter);
    return excused('one case');
  };
}

const onCurve =
  (read: (context: Context, curve: Curve) => Model | undefined, words: RegExp): Rule['read'] =>
  (context) => {
    const curve =
      (words.test(context.ask) && (context.quantities.length === 0 || read !== derivative)) ||
      (read === derivative &&
        (context.task === 'differentiate' || context.notation.hasCalculus || /_\{?[xy]/.test(context.source)))
        ? curveOf(context)
        : undefined;
    const model = curve && read(context, curve);
    return (
      model && {
        ...model,
        judge: firstOf(model.judge, factorNames(context, curve, model.scenes)),
        subject: curve.body ?? curve.equation?.sides[0],
      }
    );
  };

export const DIFFERENTIATION_RULES: Rule[] = [
  {
    name: 'given gradient',
    example: ['Find the x-coordinate of the point on y = x^2 + 3x where the gradient is 11', '$x = 4$'],
    read: onCurve(
      givenSlope,
      /(?:where|which|when|solve|such that).*(?:gradient|slope|⟨)|with (?:gradient|slope)/i,
    ),
  },
  {
    name: 'tangent or normal',
    example: ['Find the tangent to y = x^2 + 3x at x = 2', '$y = 7x - 4$'],
    read: onCurve(tangent, /tangent|normal/i),
  },
  {
    name: 'increasing or decreasing',
    example: ['For which x is f(x) = x^2 - 6x increasing?'],
    read: onCurve(monotonic, /creasing/i),
  },
  {
    name: 'motion in a line',
    example: ['s = 2t^3 + 5t. Find the velocity when t = 2.', '$29$'],
    read: onCurve(motion, /velocity|acceleration/i),
  },
  {
    name: 'stationary points',
    example: ['Find the critical points of f(x) = x^2 - 4x', '$x = 2$'],
    read: onCurve(stationaryPoints, new RegExp(`${STATIONARY.source}|infle[cx]`, 'i')),
  },
  {
    name: 'derivative',
    example: ['Differentiate y = 4x^3 + 2x', '$12x^{2} + 2$'],
    read: onCurve(derivative, /gradient|slope\b|rate of change/i),
  },
];
