import { evaluate, near } from '../expr/evaluate';
import { polynomialOf } from '../expr/polynomial';
import {
  CALCULUS,
  hasConstant,
  hasOp,
  isComplex,
  isConstant,
  isNumber,
  keyOf,
  literalOf,
  mentions,
  operands,
  sameNames,
  variablesOf,
  type Expr,
} from '../expr/tree';
import { isSolved } from '../numeric/equations';
import { truthOfPart } from '../numeric/inequalities';
import { excused, FOLLOWS, isCleared, UNCHECKED, worstOf, wrong, type Outcome } from '../numeric/outcome';
import { solutionsOf } from '../numeric/solutions';
import { compareValues, isIdentity } from '../numeric/values';
import type { Claim } from '../read/line';
import {
  equation,
  isEquation,
  isOrder,
  lastSide,
  linksOf,
  residualOf,
  unknownsOf,
  type Part,
  type Statement,
} from '../read/statement';
import { acrossReadings, type Chain, type Judgement } from './chain';
import { compareInContext } from './valueSteps';

/** What a line's own equals signs claim, apart from any equation that it states. */
export interface Links {
  outcome?: Outcome;
  /** The equation as it is first written, and as it stands at the end of the line. */
  equation?: { first: Part; last: Part };
}

const withinLine = (outcome: Outcome, left: Expr, sides: number): Outcome =>
  outcome.verdict === 'wrong' ? { ...outcome, within: { left: sides > 2 ? left : undefined } } : outcome;

/** The left side is something to work out, not one side of an equation to solve. */
function isWorkedOut(written: Expr, left: Expr, right: Expr, chain: Chain): boolean {
  if (hasOp(written, ...CALCULUS)) {
    const implicit = [...chain.notation.dependents.values()].some((name) => mentions(left, name));
    return !implicit && (!isConstant(right) || isConstant(left));
  }
  const hasComplexValue = (name: string): boolean => chain.definitions.valuesOf(name).some(isComplex);
  if (hasOp(written, 'abs', 'arg', 're', 'im', 'conj') && variablesOf(left).every(hasComplexValue))
    return true;
  if (hasOp(written, 'call') && left.op !== 'symbol' && !isConstant(right) && written.op === 'call')
    return true;
  const { task } = chain.problem;
  const restates = chain
    .recent('expression')
    .some((entry) => keyOf(lastSide(entry.readings[0].parts[0])) === keyOf(left));
  return (
    restates &&
    task !== 'solve' &&
    left.op !== 'symbol' &&
    !isConstant(left) &&
    (!isConstant(right) || (task === 'simplify' && !isNumber(right, 0)))
  );
}

export function judgeLinks(part: Part, written: Part, claim: Claim, chain: Chain): Links {
  const links = linksOf(part);
  const outcomes: Outcome[] = [];
  let stated: Links['equation'];
  for (const [at, { left, right, relation }] of links.entries()) {
    const hasUnknowns = variablesOf(left, right).length > 0;
    if (hasUnknowns && isIdentity(left, right, chain.problem.domains)) {
      outcomes.push(compareValues(left, right, chain.leewayFor(claim)));
      continue;
    }
    const looksStated =
      links.length === 1 ||
      [left, right].some(
        (side) =>
          side.op === 'symbol' ||
          isConstant(side) ||
          (at === 0 &&
            side === left &&
            side.op === 'pow' &&
            side.args[0].op === 'symbol' &&
            isConstant(operands(side)[1])),
      );
    if (
      hasUnknowns &&
      !stated &&
      looksStated &&
      !isWorkedOut(written.sides[at] ?? left, left, right, chain)
    ) {
      stated = {
        first: { sides: [left, right], relations: [relation] },
        last: equation(left, lastSide(part)),
      };
      continue;
    }
    const step = {
      ...chain.leewayFor(claim),
      marked: claim.rounded || relation === '\\approx',
      ...(outcomes.some((one) => one.verdict === 'follows' && one.rounded) && { inherited: true }),
      fromFormula: Boolean(stated),
    };
    const outcome = compareInContext(left, right, chain, step) ?? UNCHECKED;
    outcomes.push(withinLine(outcome, written.sides[at] ?? left, part.sides.length));
  }
  return { outcome: outcomes.length > 0 ? worstOf(outcomes) : undefined, equation: stated };
}

/** Putting a value into an earlier equation to try it gives a false line if the value is no solution. */
function triesValue(part: Part, chain: Chain): boolean {
  const sides = [evaluate(part.sides[0]), evaluate(lastSide(part))];
  return chain.recent('equation').some(({ readings: [statement] }) => {
    const [variable, other] = unknownsOf(statement);
    const [first] = statement.parts;
    if (!variable || other || isSolved(statement)) return false;
    return chain.definitions.valuesOf(variable).some((value) => {
      const point = { [variable]: evaluate(value) };
      const tried = [evaluate(first.sides[0], point), evaluate(lastSide(first), point)];
      return (
        !near(tried[0] ?? 0, tried[1] ?? 0) &&
        tried.every((side) => sides.some((own) => near(own, side, 1e-3)))
      );
    });
  });
}

/** An equation whose unknown cancels ends in a line of numbers, which is false if it has no solution. */
function endOfEquation(part: Part, holds: boolean, chain: Chain): Judgement | undefined {
  const [against] = chain.recent();
  const [variable, other] = against?.kind === 'equation' ? unknownsOf(against.readings[0]) : [];
  if (!against || !variable) return undefined;
  const isSettled =
    part.sides.length === 2 && part.sides.every((side) => literalOf(side) && !hasOp(side, 'unit'));
  if (other) return holds || !isSettled ? undefined : { outcome: UNCHECKED };
  const cancels = polynomialOf(residualOf(against.readings[0].parts[0]), variable)?.length === 1;
  if (!holds && cancels) return { outcome: { verdict: 'follows', note: 'never true' }, against };
  if (!holds && solutionsOf(against.readings[0], { variable }).length === 0) return { outcome: UNCHECKED };
  if (!holds || !cancels || !part.sides.every(literalOf)) return undefined;
  return { outcome: wrong({ rule: 'always true' }), against };
}

/** A line of numbers with <, > or ≠. A false one is fair as the trial of a value in an inequality. */
export function judgeComparison(claim: Claim, chain: Chain): Judgement {
  const outcome = acrossReadings([undefined], claim.readings, (_, { parts }) => {
    const failed = parts
      .flatMap(linksOf)
      .find(({ left, right, relation }) => !truthOfPart({ sides: [left, right], relations: [relation] }, {}));
    if (!failed) return FOLLOWS;
    const [left, right] = [evaluate(failed.left), evaluate(failed.right)];
    const { relation } = failed;
    if (!isOrder(relation) || Number.isNaN(left + right) || chain.recent('inequality', 'equation').length > 0)
      return UNCHECKED;
    return wrong({ rule: 'false comparison', left, relation, right });
  });
  return { outcome: outcome ?? UNCHECKED };
}

/** "10% = 8" and "5 kg = 12" say what goes with what, and claim no equality. */
function isShorthand({ sides: [left, right, more] }: Part, { problem }: Chain): boolean {
  if (!right || !literalOf(left)) return false;
  const power = Math.log10(evaluate(right) / evaluate(left));
  const isMisplacedPoint = evaluate(right) < 1 && Math.abs(power - Math.round(power)) < 1e-9;
  if (hasConstant(left, 'percent')) return !hasConstant(right, 'percent') && !isMisplacedPoint;
  return (
    problem.prose !== '' &&
    !problem.direct &&
    !more &&
    literalOf(right) !== undefined &&
    !hasOp(right, 'unit', 'constant') &&
    (hasOp(left, 'unit') || Number.isInteger(evaluate(left)))
  );
}

/** A line of equals signs that states no equation: arithmetic, an identity or a check. */
export function judgeFact(part: Part, outcome: Outcome, claim: Claim, chain: Chain): Judgement {
  if (variablesOf(...part.sides).length > 0) return { outcome };
  if (outcome.verdict === 'wrong' && isShorthand(part, chain)) return { outcome: UNCHECKED, opens: true };
  const ending = endOfEquation(part, isCleared(outcome), chain);
  if (ending) return ending;
  const isTrial = outcome.verdict === 'wrong' && (claim.rejecting || triesValue(part, chain));
  return { outcome: isTrial ? excused('trial fails') : outcome };
}

/** An equation that is true for every value stays so, if one side is kept and the other rewritten. */
export function breaksIdentity({ parts: [part] }: Statement, chain: Chain): Judgement | undefined {
  const [against] = chain.recent();
  if (against?.kind !== 'expression' || against.aside || !isEquation(against.written) || against.written.lead)
    return undefined;
  const [left, right] = [part.sides[0], lastSide(part)];
  const kept = against.readings[0].parts[0].sides[0];
  const bothVary = [left, right].every((side) => sameNames(variablesOf(side), variablesOf(kept)));
  if (!bothVary || !(isIdentity(left, kept) || isIdentity(right, kept))) return undefined;
  const outcome = compareValues(left, right);
  return outcome.verdict === 'wrong'
    ? { outcome: wrong({ rule: 'broken identity', shownBy: outcome.evidence }), against }
    : undefined;
}
