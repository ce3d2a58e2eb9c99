import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact, minus, plus, times } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { isConstant, num, sameNames, symbol, variablesOf, type Expr } from '../../expr/tree';
import { compareFormulas } from '../../numeric/formulas';
import { wrong } from '../../numeric/outcome';
import {
  equation,
  isEquation,
  residualOf,
  statementOf,
  unknownsOf,
  type Statement,
} from '../../read/statement';
import { equationsOf } from './givens';
import type { Model, Scene, Target } from './model';
import { called } from './quantities';
import { judgeInScenes } from './scenes';
import { equationTarget } from './targets';

/** The straight line through a point. Undefined where it is vertical. */
export function lineModel(
  [x, y]: readonly Expr[],
  slope: Expr,
): { scenes: Scene[]; target: Target; height: Expr } | undefined {
  const m = evaluate(slope);
  const c = x && y ? evaluate(minus(y, times(slope, x))) : NaN;
  if (Number.isNaN(m + c)) return undefined;
  const height = plus(times(exact(m), symbol('x')), exact(Math.abs(c) < 1e-12 ? 0 : c));
  const known = (name: string): Expr | undefined =>
    /^m(?:_\w+)?$|^\\text\{.*(?:gradient|slope).*\}$/.test(name)
      ? exact(m)
      : called('c b', '.*intercept').test(name)
        ? exact(c)
        : undefined;
  const formulas = new Formulas('x', [known]);
  const cases = [0.37, 1.9, -2.3].map(
    (value) =>
      new Map([
        ['x', num(value)],
        ['y', num(m * value + c)],
      ]),
  );
  const fixes = (name: string): boolean => /^m(?:_\w+)?$|^c$/.test(name);
  return {
    scenes: [
      { formulas, cases, sampled: true, fixes },
      { formulas, fixes },
    ],
    target: equationTarget(equation(symbol('y'), height)),
    height,
  };
}

/** Where a line is all that is asked for, an equation of some other line is a wrong one. */
export function lineJudge(context: Context, scenes: readonly Scene[]): Model['judge'] {
  const stated = equationsOf(context).map(statementOf);
  return ({ readings }, leeway) => {
    const residual = residualOf(readings[0].parts[0]);
    const isLine =
      isEquation(readings[0]) &&
      variablesOf(residual).join() === 'x,y' &&
      ['x', 'y'].every((name) => isConstant(differentiate(residual, name)));
    const isKnown = (reading: Statement): boolean =>
      judgeInScenes(reading, scenes, leeway)?.verdict === 'follows' ||
      stated.some(
        (one) =>
          sameNames(unknownsOf(one), ['x', 'y']) && compareFormulas(one, reading, leeway).verdict !== 'wrong',
      );
    return isLine && !readings.some(isKnown)
      ? wrong({ rule: 'differs from the problem', subject: 'the equation of the line' })
      : undefined;
  };
}
