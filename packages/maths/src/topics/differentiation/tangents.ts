import type { Context } from '../../context/context';
import { exact, minus, negate, over, plus, times } from '../../expr/build';
import { evaluate } from '../../expr/evaluate';
import { rootsOf } from '../../expr/roots';
import { isConstant, num, substitute, symbol, variablesOf, type Expr } from '../../expr/tree';
import { derivativeNamed } from '../../read/notation';
import { equation } from '../../read/statement';
import { equationsOf, expressionsOf, numberAfter } from '../core/givens';
import { lineJudge, lineModel } from '../core/lines';
import type { Model } from '../core/model';
import { solutionsTarget } from '../core/solutions';
import { valueTarget } from '../core/targets';
import type { Curve } from './curve';
import { at, placeOn, solve } from './places';

const SLOPE_NAMES = /'$|^\\frac\{d[^^]|^m$|^\\text\{(?:gradient|slope|derivative)\}$/;

export function tangent(context: Context, curve: Curve): Model | undefined {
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

/** "The points at which the gradient is 9". */
export function givenSlope(context: Context, curve: Curve): Model | undefined {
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

/** The tangent at an easy point stands in for the curve nearby. */
export function linearApproximation(context: Context, curve: Curve): Model | undefined {
  const place = placeOn(context, curve);
  const asked = expressionsOf(context).findLast((expr) => isConstant(curve.formulas.expand(expr)));
  const centre = evaluate(place?.get(curve.variable) ?? num(NaN));
  const [x] =
    asked && curve.body
      ? rootsOf(minus(curve.body, curve.formulas.expand(asked)), curve.variable).sort(
          (a, b) => Math.abs(a - centre) - Math.abs(b - centre),
        )
      : [];
  if (!place || !curve.body || x === undefined) return undefined;
  const value = plus(substitute(curve.body, place), times(substitute(curve.slope, place), exact(x - centre)));
  return { scenes: [curve.scene], targets: [valueTarget(value)] };
}
