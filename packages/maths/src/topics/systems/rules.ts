import type { Context } from '../../context/context';
import { isConstant } from '../../expr/tree';
import { lastSide } from '../../read/statement';
import { equationModel, lettersOf } from '../core/equations';
import { definitionIn, givensOf } from '../core/givens';
import type { Model, Rule } from '../core/model';

export const SYSTEM_RULES: Rule[] = [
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
