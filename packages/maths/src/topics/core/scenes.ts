import { evaluate, near } from '../../expr/evaluate';
import { maths } from '../../expr/print';
import {
  constant,
  hasOp,
  isConstant,
  literalOf,
  node,
  partsOf,
  substitute,
  variablesOf,
  within,
  type Expr,
} from '../../expr/tree';
import type { Evidence } from '../../numeric/evidence';
import { bestOf, FOLLOWS, UNCHECKED, worstOf, wrong, type Outcome } from '../../numeric/outcome';
import type { Leeway } from '../../numeric/rounding';
import {
  areAntiderivatives,
  compareAntiderivatives,
  compareValues,
  isIntegrationConstant,
} from '../../numeric/values';
import { derivativeNamed } from '../../read/notation';
import { MORE_TERMS } from '../../read/operators';
import type { Part, Statement } from '../../read/statement';
import type { Scene } from './model';

/** Calculated roots and limits are good to about this. */
const CALCULATED = 2e-6;

/** Whether `written` has the calculated value, to the digits that it is written with. */
export function matches(calculated: Expr, written: Expr, leeway: Leeway): Outcome {
  const compare = areAntiderivatives(calculated, written, false) ? compareAntiderivatives : compareValues;
  // A value that ends after a few figures was not rounded on the way, unless the working shows that it was.
  const size = evaluate(calculated);
  const ends =
    near(size, Number(size.toPrecision(5)), 1e-11) && size !== 0 && !hasOp(calculated, 'add', 'sub');
  const outcome = compare(calculated, written, { ...leeway, inherited: leeway.inherited || !ends });
  if (outcome.verdict === 'follows' || !isConstant(calculated) || !isConstant(written)) return outcome;
  const [value, said] = [evaluate(calculated), evaluate(written)];
  const isExact = !literalOf(written) || !Number.isInteger(value);
  if (isExact && (near(value, said, CALCULATED) || Math.abs(value) + Math.abs(said) < 1e-9)) return FOLLOWS;
  // An angle in degrees often goes without its sign.
  const inDegrees = literalOf(written) === written || written.op === 'neg';
  const asAngle =
    inDegrees &&
    !Number.isInteger(value * 1e3) &&
    compareValues(node('div', calculated, constant('degree')), written, leeway);
  return asAngle && asAngle.verdict === 'follows' && Math.abs(value) < 7 ? asAngle : outcome;
}

/** A link's truth, with the cases of its scene that it holds in where that is not all of them. */
interface Truth {
  outcome: Outcome;
  cases?: number[];
  /** How many cases its scene has. */
  of?: number;
  /** It fails as a formula, so holding at some point is a coincidence. */
  everywhere?: boolean;
}

/** The names in a side that the scene gives a meaning to. */
const namesOf = (side: Expr, { formulas }: Scene): string[] => [
  ...partsOf(side).flatMap((part) => (part.op === 'call' ? [part.name] : [])),
  ...variablesOf(side).filter(formulas.has),
];

function differs(side: Expr): Outcome {
  const words = side.op === 'symbol' && /^\\text\{(.*)\}$/.exec(side.name)?.[1];
  return wrong({ rule: 'differs from the problem', subject: words ? `the ${words}` : maths(side) });
}

export const MISFIT: Evidence = { rule: 'does not fit', subject: 'the problem' };

function judgeInCases(
  left: Expr,
  right: Expr,
  { cases = [], sampled }: Scene,
  leeway: Leeway,
): Truth | undefined {
  const letters = variablesOf(left, right);
  if (
    letters.length === 0 ||
    cases.length === 0 ||
    !cases.every((one) => letters.every((name) => one.has(name)))
  )
    return undefined;
  const outcomes = cases.map((one) => {
    const [here, there] = [substitute(left, one), substitute(right, one)];
    return bestOf([
      matches(here, there, leeway),
      ...(isConstant(left) ? [matches(there, here, leeway)] : []),
    ]);
  });
  const holding = outcomes.flatMap(({ verdict }, at) => (verdict === 'follows' ? [at] : []));
  const failing = outcomes.filter(({ verdict }) => verdict === 'wrong').length;
  if (sampled ? holding.length > 1 && failing === 0 : holding.length > 0)
    return { outcome: bestOf(outcomes), cases: sampled ? undefined : holding, of: cases.length };
  const fails = sampled ? failing > 1 && holding.length === 0 : failing === cases.length;
  return { outcome: fails ? wrong(MISFIT) : UNCHECKED };
}

function judgeLink(left: Expr, right: Expr, scene: Scene, leeway: Leeway): Truth | undefined {
  const { formulas, firm, fixes, sampled } = scene;
  if (scene.unitless && (hasOp(left, 'unit') || hasOp(right, 'unit'))) return undefined;
  const [a, b] = [formulas.expand(left), formulas.expand(right)];
  const letters = variablesOf(a, b).filter((name) => !isIntegrationConstant(name) || !hasOp(a, 'integral'));
  if (letters.includes(MORE_TERMS)) return undefined;
  const [names, others] = [namesOf(left, scene), namesOf(right, scene)];
  const whole = names.length + others.length > 0 ? matches(a, b, leeway) : UNCHECKED;
  if (whole.verdict === 'follows') return { outcome: whole };
  // f'(x) = 0 and f(x) = g(x) are equations to solve, while f'(x) = 2x says what f'(x) is.
  const saysWhatItIs =
    letters.length === 0 ||
    (!isConstant(b) &&
      (others.length === 0 || (left.op === 'symbol' && right.op !== 'symbol' && right.op !== 'call')));
  const isFixed =
    names.length > 0 &&
    names.every((name) => fixes?.(name)) &&
    within(letters, [...variablesOf(a), formulas.variable ?? '', `d ${formulas.variable}`]);
  const refutation =
    whole.verdict === 'wrong' && isFixed && saysWhatItIs && !sampled
      ? {
          outcome:
            letters.length > 0
              ? whole
              : { ...differs(left), unlessRedeemed: names.some((name) => scene.reuses?.test(name)) },
        }
      : undefined;
  if (refutation && (letters.length === 0 || names.some(derivativeNamed)))
    return { ...refutation, everywhere: letters.length > 0 };
  const truth = judgeInCases(a, b, scene, leeway);
  if (truth?.outcome.verdict === 'follows') return truth;
  // On a curve, only a line about its slope as a whole must hold everywhere.
  const isFirm =
    firm &&
    (!sampled ||
      formulas.variable === undefined ||
      (names.length > 0 && !(left.op === 'symbol' && isConstant(right))));
  return refutation ?? (isFirm && truth?.outcome.verdict === 'wrong' ? truth : undefined);
}

/** Sides with letters that the scene does not know are passed over, as in `S = a/(1 - r) = 27`. */
function judgePart({ sides }: Part, scenes: readonly Scene[], leeway: Leeway): Truth | undefined {
  const [first, ...others] = sides;
  const truths = others.map((side, at) => {
    const lefts = at === 0 ? [first] : [first, sides[at] ?? first];
    const found = lefts.flatMap((left) =>
      scenes.flatMap((scene) => judgeLink(left, side, scene, leeway) ?? []),
    );
    const holding = found.filter(({ outcome }) => outcome.verdict === 'follows');
    return (
      holding.find(({ cases }) => !cases) ??
      (at === 0 ? found.find(({ everywhere }) => everywhere) : undefined) ??
      holding[0] ??
      found[0]
    );
  });
  const decided = truths.filter((truth) => truth !== undefined);
  const failed = decided.find(({ outcome }) => outcome.verdict === 'wrong');
  if (failed || !truths.at(-1)) return failed;
  return { ...decided.find(({ cases }) => cases), outcome: worstOf(decided.map(({ outcome }) => outcome)) };
}

/** Whether a line of equations is true of the problem. It is `partial` where it holds in only some of the cases. */
export function judgeInScenes(
  statement: Statement,
  scenes: readonly Scene[],
  leeway: Leeway,
): Outcome | undefined {
  const truths = statement.parts.map((part) => judgePart(part, scenes, leeway));
  const holding = truths.flatMap((truth) => (truth?.outcome.verdict === 'follows' ? [truth] : []));
  if (holding.length === 0) return truths.includes(undefined) ? undefined : truths[0]?.outcome;
  const covered = new Set(holding.flatMap(({ cases }) => cases ?? []));
  const most = Math.max(...holding.map(({ of = 0 }) => of));
  const isWhole =
    holding.length === truths.length && (covered.size >= most || holding.every(({ cases }) => !cases));
  const outcome = worstOf(holding.map((truth) => truth.outcome));
  const hasStray = truths.some(
    (truth, at) => truth?.outcome.verdict === 'wrong' && !statement.parts[at]?.rejected,
  );
  return outcome.verdict === 'follows'
    ? { ...outcome, partial: !isWhole, ...(hasStray && { note: 'extra values' }) }
    : outcome;
}
