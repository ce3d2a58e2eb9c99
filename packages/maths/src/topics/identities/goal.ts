import type { Context } from '../../context/context';
import { keyOf, partsOf, termsOf, variablesOf, type Expr } from '../../expr/tree';
import { isIdentity } from '../../numeric/values';
import { equation, isEquation, lastSide, type Part } from '../../read/statement';
import { expressionsOf, goalOf } from '../core/givens';
import type { Assessment, Said, Target } from '../core/model';
import { assertionsIn, OPEN } from '../core/targets';

/** Written alike, but for the order of terms and factors and the placing of brackets. */
function isWrittenAs(a: Expr, b: Expr): boolean {
  if (termsOf(a).length !== termsOf(b).length) return false;
  const leaves = (expr: Expr): string =>
    partsOf(expr)
      .filter((part) => !('args' in part))
      .map(keyOf)
      .sort()
      .join();
  return leaves(a) === leaves(b) && (keyOf(a) === keyOf(b) || isIdentity(a, b));
}

/** Working that reaches the result by sound steps. Writing the result down is not enough. */
export function goalTarget({ sides: [left, right = left] }: Part, start?: Expr): Target {
  const assess = (working: readonly Said[]): Assessment => {
    const assertions = assertionsIn(working);
    const chains = assertions.map(({ claim, head }) => [
      ...(head ? [head] : []),
      ...claim.readings[0].parts[0].sides,
    ]);
    const isStep = (side: Expr): boolean =>
      side.op !== 'symbol' && !isWrittenAs(side, left) && !isWrittenAs(side, right);
    const last = assertions.at(-1);
    const [first = left, ...rest] = chains.at(-1) ?? [];
    const named = rest.at(-1)?.op === 'symbol' && /HS$/.test(keyOf(rest.at(-1) ?? first));
    const end = rest.at(named && rest.length > 1 ? -2 : -1) ?? first;
    const reaches = start
      ? isWrittenAs(end, right) ||
        (isWrittenAs(end, left) && !isWrittenAs(first, left)) ||
        (named && assertions.length > 1) ||
        (keyOf(first) === 'symbol RHS' &&
          chains
            .slice(0, -1)
            .some(
              (sides) => keyOf(sides[0] ?? end) !== keyOf(first) && isWrittenAs(sides.at(-1) ?? first, end),
            ))
      : isWrittenAs(end, right) &&
        (isWrittenAs(first, left) || variablesOf(first).join() === variablesOf(left).join());
    return last &&
      reaches &&
      chains.flat().some(isStep) &&
      assertions.every(({ traced, sound }) => traced || sound) &&
      (last.traced || start)
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  return { assess, start };
}

export function goalPart(context: Context): Part | undefined {
  const goal = goalOf(context)?.statement;
  if (goal) return isEquation(goal) ? equation(goal.parts[0].sides[0], lastSide(goal.parts[0])) : undefined;
  const [from] = expressionsOf(context);
  const to = context.stated.find(({ before }) =>
    /(?:written|expressed) as $|simplifies to $|equal to $/.test(before),
  );
  return from && to && context.task === 'prove' ? equation(from, lastSide(to.statement.parts[0])) : undefined;
}
