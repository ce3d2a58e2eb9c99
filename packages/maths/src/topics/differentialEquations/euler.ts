import type { Context } from '../../context/context';
import { Formulas, type Lookup } from '../../context/formulas';
import { evaluate, near } from '../../expr/evaluate';
import { num } from '../../expr/tree';
import { askedExpressions, definitionsOf, numberAfter } from '../core/givens';
import type { Model } from '../core/model';
import { valueTarget } from '../core/targets';
import { differentialEquationOf } from './problem';

const MOST_STEPS = 20;

/** Euler's method has an answer of its own, which is not the solution's value. */
export function eulersMethod(context: Context): Model | undefined {
  const ode =
    /euler/i.test(context.prose) && !/improved|modified|backward|cauchy|midpoint/i.test(context.prose)
      ? differentialEquationOf(context)
      : undefined;
  const [start] = ode?.conditions ?? [];
  const step =
    numberAfter('step(?: size| length)?(?: of)?', context) ??
    evaluate(definitionsOf(context).find(({ name }) => name === 'h')?.value ?? num(NaN));
  const place = askedExpressions(context).find((expr) => expr.op === 'call');
  if (!ode || ode.order > 1 || !start || !step || place?.op !== 'call') return undefined;
  const count = Math.round((evaluate(place.args[0]) - evaluate(start.at)) / step);
  if (!(count > 0 && count <= MOST_STEPS)) return undefined;
  const points = [{ x: evaluate(start.at), y: evaluate(start.value) }];
  for (let { x, y } = points[0] ?? { x: 0, y: 0 }; points.length <= count; points.push({ x, y }))
    [x, y] = [x + step, y + step * evaluate(ode.highest, { [ode.variable]: x, [ode.name]: y })];
  const lookup: Lookup = (name, argument) => {
    const point = argument
      ? points.find(({ x }) => name === ode.name && near(x, evaluate(argument)))
      : points.find((_, at) => name === `${ode.name}_${at}`);
    return point && num(point.y);
  };
  const formulas = new Formulas(undefined, [lookup]);
  return {
    scenes: [{ formulas, fixes: (name) => name.startsWith(ode.name) }],
    targets: [valueTarget(num(points.at(-1)?.y ?? NaN))],
  };
}
