import { contains, isConstant, operands, type Expr } from '../../expr/tree';
import { equationModel } from '../core/equations';
import { expressionModel } from '../core/expressions';
import { equationsOf, expressionsOf } from '../core/givens';
import type { Rule } from '../core/model';

const isLog = ({ op }: Expr): boolean => op === 'log' || op === 'ln';
export const isExponential = (part: Expr): boolean => part.op === 'pow' && !isConstant(operands(part)[1]);

const solving =
  (test: (part: Expr) => boolean): Rule['read'] =>
  (context) => {
    const model = equationsOf(context).some(({ sides }) => sides.some((side) => contains(side, test)))
      ? equationModel(context)
      : undefined;
    return model?.targets.length ? model : undefined;
  };

export const LOG_RULES: Rule[] = [
  {
    name: 'logarithmic equation',
    example: ['Solve log_2(x + 3) = 4', '$x = 13$'],
    read: solving((part) => isLog(part) && !isConstant(part)),
  },
  {
    name: 'exponential equation',
    example: ['Solve 2^(x + 1) = 32', '$x = 4$'],
    read: solving(isExponential),
  },
  {
    name: 'laws of logarithms',
    example: ['Evaluate log_2(8) + log_3(9)', '$5$'],
    read: (context) =>
      expressionsOf(context).some((expr) => contains(expr, isLog)) && equationsOf(context).length === 0
        ? expressionModel(context)
        : undefined,
  },
];
