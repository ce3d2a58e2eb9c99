import {
  argsOf,
  contains,
  hasOp,
  isConstant,
  keyOf,
  literalOf,
  partsOf,
  sameNames,
  substitute,
  variablesOf,
  within,
  type Expr,
} from '../expr/tree';
import { dimensionsOf, sameDimensions } from '../expr/units';
import { excused, isCleared, UNCHECKED, wrong, type Outcome } from '../numeric/outcome';
import { significantFigures, type Leeway } from '../numeric/rounding';
import {
  areAntiderivatives,
  compareAntiderivatives,
  compareValues,
  isIntegrationConstant,
} from '../numeric/values';
import { sidesOf, subjectOf, unknownsOf, type Statement } from '../read/statement';
import type { Chain, Judgement } from './chain';
import { plugIn } from './definitions';

const ROUNDS_OF_SUBSTITUTION = 4;

/** Whether `after` is `before` with numbers in place of its letters. */
function fillsIn(before: Expr, after: Expr): boolean {
  if (before.op === 'symbol') return isConstant(after) || keyOf(before) === keyOf(after);
  const [was, is] = [argsOf(before), argsOf(after)];
  if (was.length === 0) return keyOf(before) === keyOf(after);
  return before.op === after.op && was.every((arg, at) => is[at] !== undefined && fillsIn(arg, is[at]));
}

/** Replaces the letters that only one of the two has by what they stand for. `choice` picks among several values. */
function withDefinitions(pair: [Expr, Expr], chain: Chain, choice: number): [Expr, Expr] {
  let [before, after] = pair;
  for (let round = 0; round < ROUNDS_OF_SUBSTITUTION; round++) {
    const [was, is] = [variablesOf(before), variablesOf(after)];
    const unshared = [
      ...is.filter((name) => !was.includes(name)),
      ...was.filter((name) => !is.includes(name)),
    ];
    const known = unshared.flatMap((name): [string, Expr][] => {
      const values = chain.definitions.valuesOf(name);
      const value = values[choice] ?? values[0] ?? chain.definitions.formulaOf(name)?.value;
      return value ? [[name, value]] : [];
    });
    if (known.length === 0) break;
    for (const [name, value] of known)
      [before, after] = [plugIn(before, name, value), plugIn(after, name, value)];
  }
  return [before, after];
}

export interface ValueStep extends Leeway {
  /** `before` is the right side of a formula, into which values that the page does not show may be put. */
  fromFormula?: boolean;
}

function compareAsWritten(before: Expr, after: Expr, chain: Chain, step: ValueStep): Outcome | undefined {
  const integrating = areAntiderivatives(before, after, chain.notation.hasIntegrals ?? false);
  const [was = [], is = []] = [before, after].map((expr) =>
    variablesOf(expr).filter((name) => !integrating || !isIntegrationConstant(name)),
  );
  const outcome = (integrating ? compareAntiderivatives : compareValues)(before, after, step);
  if (outcome.verdict !== 'wrong' || sameNames(was, is)) return outcome;
  // A derivative that has been worked out can be constant, while a mistaken one is not.
  const gainsOnlyItsVariable =
    was.length === 0 && is.length === 1 && chain.notation.hasCalculus && !chain.notation.hasIntegrals;
  if (!within(is, was) && !gainsOnlyItsVariable) return undefined;
  const valuesInProse =
    !chain.problem.direct && /\b(?:when|if|at|given|where|for)\b.{0,40}\d/.test(chain.problem.prose);
  // Other equations may fix the value of an expression without fixing its letters.
  const isTied =
    is.length === 0 &&
    chain
      .recent('equation')
      .some(
        ({ readings, source }) =>
          (source === 'problem' ? !subjectOf(readings[0].parts[0]) : unknownsOf(readings[0]).length > 1) &&
          within(unknownsOf(readings[0]), was),
      );
  return step.fromFormula || valuesInProse || isTied || fillsIn(before, after) ? UNCHECKED : outcome;
}

const figuresIn = (exprs: readonly Expr[]): string[] =>
  exprs.flatMap(partsOf).flatMap((part) => (part.op === 'number' ? [significantFigures(part.value)] : []));

/** With two resistors in the problem, the R of V = IR may be either, whichever has been given the letter. */
function mayBeOtherQuantities(before: Expr, after: Expr, chain: Chain): boolean {
  const { quantities, numbers, direct } = chain.problem;
  const kinds = quantities.map((quantity) => dimensionsOf(quantity)?.join());
  const hasSeveral =
    new Set(kinds).size < kinds.length ||
    variablesOf(before).some((name) => chain.definitions.valuesOf(name).length > 1);
  const known = [
    ...[...numbers].map(significantFigures),
    '0',
    ...figuresIn([before, ...chain.recent().flatMap(({ written }) => sidesOf(written))]),
  ];
  return (
    !direct &&
    hasSeveral &&
    !literalOf(after) &&
    figuresIn([after]).every((figures) => known.includes(figures))
  );
}

/** Whether `after` has the value of `before`, given what the letters stand for. Undefined if they are unrelated. */
export function compareInContext(
  before: Expr,
  after: Expr,
  chain: Chain,
  step: ValueStep,
): Outcome | undefined {
  const plain = compareAsWritten(before, after, chain, step);
  if (plain && isCleared(plain)) return plain;
  const tried = new Set([keyOf(before) + keyOf(after)]);
  let first: Outcome | undefined;
  for (const choice of [0, 1, 2, 3]) {
    const [from, to] = withDefinitions([before, after], chain, choice);
    const key = keyOf(from) + keyOf(to);
    if (tried.has(key)) continue;
    tried.add(key);
    const outcome = compareAsWritten(from, to, chain, step);
    if (outcome && isCleared(outcome)) return outcome;
    first ??= outcome;
  }
  if (chain.notation.hasIntegrals && !first && !plain && variablesOf(after).length > 0) {
    return isConstant(before) ? excused('limits of integration') : undefined;
  }
  return first?.verdict === 'wrong' && mayBeOtherQuantities(before, after, chain)
    ? UNCHECKED
    : (first ?? plain);
}

/** A result's unit against that of its formula, for working that leaves the units out in between. */
export function unitSlip({ parts: [part] }: Statement, chain: Chain): Judgement | undefined {
  const subject = subjectOf(part);
  const formula =
    subject && hasOp(subject.value, 'unit') ? chain.definitions.formulaOf(subject.name) : undefined;
  if (
    !subject ||
    !formula ||
    contains(formula.value, (piece) => piece.op === 'number' && ![1, 2, 0.5].includes(piece.value))
  )
    return undefined;
  const measured = variablesOf(formula.value).flatMap((name): [string, Expr][] => {
    const [value] = chain.definitions.valuesOf(name);
    return value && hasOp(value, 'unit') ? [[name, value]] : [];
  });
  const [expected, written] = [substitute(formula.value, new Map(measured)), subject.value].map(dimensionsOf);
  if (!expected || !written || sameDimensions(expected, written)) return undefined;
  return { outcome: wrong({ rule: 'unlike units', here: written, above: expected }), against: formula.entry };
}
