import { partsOfProblem } from '../context/parts';
import { itemsOf, readAnswer } from '../context/readAnswer';
import { isConstant, type Expr } from '../expr/tree';
import { bestOf } from '../numeric/outcome';
import { compareValues } from '../numeric/values';
import { isEquation, isInequality, lastSide, unknownsOf } from '../read/statement';
import type { Assessment, Said, Target } from '../topics/core/model';
import { solutionsTarget } from '../topics/core/solutions';
import {
  anyOf,
  assertionsIn,
  equationTarget,
  follows,
  isWorkedOut,
  OPEN,
  rangeTarget,
  valueTarget,
} from '../topics/core/targets';

/** The book's value may be the rounded one, and the working may call it anything. */
function lastValue(key: Expr, only: boolean): Target {
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).at(-1);
    const values = last?.claim.readings.map(({ parts }) => lastSide(parts[0])) ?? [];
    if (!last || !values[0] || !isWorkedOut(values[0]) || isConstant(values[0]) !== isConstant(key))
      return OPEN;
    const outcome = bestOf(
      values.flatMap((value) => [
        compareValues(key, value, { measured: true }),
        compareValues(value, key, { measured: true }),
      ]),
    );
    return follows(outcome)
      ? { state: 'met', by: [last] }
      : outcome.verdict === 'wrong' && only
        ? { state: 'missed', by: last }
        : OPEN;
  };
  return { assess };
}

/** A key says that an answer is wrong, but not which line is, and books have misprints: it never rings. */
const withoutRings = ({ assess }: Target): Target => ({
  assess(working) {
    const found = assess(working);
    return found.state === 'missed' ? { state: 'missed', by: found.by } : found;
  },
});

function targetsOf(key: string): Target[] {
  const { statements = [] } = readAnswer(key) ?? {};
  const last = statements.at(-1);
  if (!last) return [];
  const [variable = 'x'] = unknownsOf(last);
  if (isInequality(last)) return [rangeTarget(last, variable)];
  const items = itemsOf(statements);
  if (items.length === 0) return isEquation(last) ? [equationTarget(last.parts[0])] : [];
  const [name, other] = [...new Set(items.map((item) => item.name))];
  if (items.length > 1 && name && !other)
    return [
      solutionsTarget(
        [name],
        items.map(({ value }) => new Map([[name, value]])),
        { certain: true },
      ),
    ];
  const rearranged =
    items.length === 1 && name && unknownsOf(last).length > 1
      ? [equationTarget(last.parts[0], { subject: name })]
      : [];
  return items.map(({ value }) =>
    anyOf(valueTarget(value), lastValue(value, items.length === 1), ...rearranged),
  );
}

/** Undefined where the key has nothing for this part, or nothing that can be read. */
export function keyTargets(key: string, label: string | undefined, isLast: boolean): Target[] | undefined {
  const { parts } = partsOfProblem(key);
  const text = parts.length > 0 ? parts.find((part) => part.label === label)?.text : isLast ? key : undefined;
  const targets = text ? targetsOf(text.replace(/[,;]\s*$/, '')) : [];
  return targets.length > 0 ? targets.map(withoutRings) : undefined;
}
