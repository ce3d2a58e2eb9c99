import type { Context } from '../../context/context';
import { isPeriodic } from '../../expr/roots';
import { hasOp, TRIG } from '../../expr/tree';
import { residualOf } from '../../read/statement';
import { equationModel, lettersOf } from '../core/equations';
import { expressionModel } from '../core/expressions';
import { askedExpressions, equationsOf } from '../core/givens';
import type { Model, Rule } from '../core/model';
import { generalSolutionTarget } from './generalSolution';
import { sector, triangle } from './triangles';

const anglesOf = (context: Context): string[] => {
  const equations = equationsOf(context);
  return lettersOf(equations).filter((name) => equations.some((part) => isPeriodic(residualOf(part), name)));
};

/** With no range given, the ratios asked for are the same in every turn, so one turn will do. */
function fromKnownRatios(context: Context): Model | undefined {
  const angles = anglesOf(context);
  if (angles.length === 0 || !askedExpressions(context).some((expr) => hasOp(expr, ...TRIG)))
    return undefined;
  const turn = { from: 0, to: context.notation.angleUnit === 'degrees' ? 360 : 2 * Math.PI };
  const domains = { ...Object.fromEntries(angles.map((name) => [name, turn])), ...context.domains };
  return equationModel({ ...context, domains, task: 'simplify', direct: true });
}

function trigonometricEquation(context: Context): Model | undefined {
  const [part] = equationsOf(context);
  const [angle] = anglesOf(context);
  const model =
    part && angle && lettersOf(equationsOf(context)).length === 1 ? equationModel(context) : undefined;
  const isUnbounded =
    model?.targets.length === 0 && context.conditions.length === 0 && askedExpressions(context).length === 0;
  return model && part && angle && isUnbounded
    ? { ...model, targets: [generalSolutionTarget(residualOf(part), angle)] }
    : model;
}

export const TRIGONOMETRY_RULES: Rule[] = [
  {
    name: 'triangle',
    example: ['In triangle ABC, b = 8, c = 5 and A = 60°. Find side a.', '$7$'],
    read: triangle,
    early: true,
  },
  {
    name: 'sector',
    example: ['A sector has radius 9 cm and angle 140°. Find the arc length.'],
    read: sector,
    byKeyword: true,
    early: true,
  },
  {
    name: 'ratios from known ratios',
    example: ['Given sin A = 3/5 and A is acute, find sin 2A', '$\\frac{24}{25}$'],
    read: fromKnownRatios,
  },
  {
    name: 'trigonometric equation',
    example: ['Solve 2 sin x = 1 for 0° ≤ x ≤ 360°', '$x = 30^{\\circ}$ or $x = 150^{\\circ}$'],
    read: trigonometricEquation,
  },
  {
    name: 'trigonometric expression',
    example: ['Evaluate sin 30° + cos 60°', '$1$'],
    read: (context) =>
      equationsOf(context).length === 0 && askedExpressions(context).some((expr) => hasOp(expr, ...TRIG))
        ? expressionModel(context)
        : undefined,
  },
];
