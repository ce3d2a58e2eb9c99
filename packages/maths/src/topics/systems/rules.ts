import type { Context } from '../../context/context';
import { differentiate } from '../../expr/differentiate';
import { matrixOf, workOutMatrices } from '../../expr/matrices';
import { isConstant, node, num } from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { equation, lastSide, residualOf } from '../../read/statement';
import { inTermsOf } from '../algebra/unknownConstants';
import { equationModel, lettersOf } from '../core/equations';
import { definitionIn, givensOf } from '../core/givens';
import type { Model, Rule } from '../core/model';
import { solutionsTarget } from '../core/solutions';

/** The value of a letter for which two lines are parallel. */
function singular(context: Context): Model | undefined {
  const { formulas, equations } = givensOf(context);
  const [letter, other] = lettersOf(equations).filter((name) => name !== 'x' && name !== 'y');
  if (
    equations.length !== 2 ||
    !letter ||
    other ||
    !/no (?:unique )?solution|infinitely many|inconsistent|not have a unique|parallel/i.test(context.ask)
  )
    return undefined;
  const slopes = matrixOf(
    equations.map((part) => ['x', 'y'].map((name) => differentiate(residualOf(part), name))),
  );
  const { cases } = solveAll([equation(workOutMatrices(node('det', slopes)), num(0))]);
  return cases.length === 1 && cases[0]?.size === 1
    ? { scenes: [{ formulas, cases }], targets: [solutionsTarget([letter], cases, { certain: true })] }
    : undefined;
}

export const SYSTEM_RULES: Rule[] = [
  {
    name: 'no single solution',
    example: ['For what k do 2x + ky = 4 and x + 3y = 5 have no solution?', '$k = 6$'],
    read: singular,
  },
  {
    name: 'in terms of other letters',
    example: ['If p = ln x and q = ln y, write ln(x^2 y) in terms of p and q'],
    read: inTermsOf,
  },
  {
    name: 'simultaneous equations',
    example: ['Solve x + y = 10 and x - y = 2', '$x = 6$, $y = 4$'],
    read(context: Context): Model | undefined {
      const unsolved = givensOf(context).equations.filter(
        (part) => !definitionIn(part) || !isConstant(lastSide(part)),
      );
      return unsolved.length > 1 && lettersOf(unsolved).length > 1 ? equationModel(context) : undefined;
    },
  },
];
