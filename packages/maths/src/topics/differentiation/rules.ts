import type { Context } from '../../context/context';
import { differentiate } from '../../expr/differentiate';
import {
  isConstant,
  keyOf,
  node,
  partsOf,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { excused } from '../../numeric/outcome';
import { isIdentity } from '../../numeric/values';
import { derivativeNamed } from '../../read/notation';
import { firstOf } from '../core/constants';
import { askedExpressions, definitionIn, definitionsOf, equationsOf } from '../core/givens';
import type { Judge, Model, Rule, Scene } from '../core/model';
import { called, hasValue } from '../core/quantities';
import { UNJUDGED, valueTarget } from '../core/targets';
import { curveOf, type Curve } from './curve';
import { placeOn } from './places';
import { monotonic, STATIONARY, stationaryPoints } from './stationaryPoints';
import { givenSlope, linearApproximation, tangent } from './tangents';

function derivative(context: Context, curve: Curve): Model | undefined {
  const isRate = (expr: Expr): boolean =>
    expr.op === 'derivative' ||
    ((expr.op === 'symbol' || expr.op === 'call') &&
      (derivativeNamed(expr.name) !== undefined ||
        (/_[xyz]+$/.test(expr.name) && curve.formulas.has(expr.name))));
  const written = askedExpressions(context).filter(isRate);
  const isAsked = context.task === 'differentiate' || /gradient|slope\b|rate of change/i.test(context.ask);
  if (written.length === 0 && !isAsked)
    return curve.kind === 'explicit' && equationsOf(context).length > 0 && context.task !== 'solve'
      ? { scenes: [curve.scene], targets: [] }
      : undefined;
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
  if (
    curve.variable !== 't' ||
    !curve.body ||
    curve.name === 'a' ||
    !/velocity|acceleration/i.test(context.prose)
  )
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
    name: 'linear approximation',
    example: ['Use a linear approximation of f(x) = √x at x = 25 to estimate √26', '$\\frac{51}{10}$'],
    read: onCurve(linearApproximation, /linear(?:i[sz]ation| approximation)|differentials/i),
  },
  {
    name: 'given gradient',
    example: ['Find the x-coordinate of the point on y = x^2 + 3x where the gradient is 11', '$x = 4$'],
    read: onCurve(
      givenSlope,
      /(?:where|which|when|solve|such that).*(?:gradient|slope|⟨)|(?:with|ha(?:s|ve)(?: a)?) (?:gradient|slope)/i,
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
