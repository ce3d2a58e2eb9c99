import { isSolved } from '../compare/equations';
import { truthOfPart } from '../compare/inequalities';
import {
  excused,
  FOLLOWS,
  isCleared,
  reworded,
  UNCHECKED,
  worstOf,
  wrong,
  type Outcome,
} from '../compare/outcome';
import { solutionsOf } from '../compare/solutions';
import { compareValues, isIdentity } from '../compare/values';
import { evaluate, near } from '../expr/evaluate';
import { polynomialOf } from '../expr/polynomial';
import { maths, printValue } from '../expr/print';
import {
  hasOp,
  isConstant,
  isNumber,
  keyOf,
  literalOf,
  mentions,
  sameNames,
  variablesOf,
  type Expr,
} from '../expr/tree';
import type { Claim } from '../read/line';
import {
  equation,
  isEquation,
  lastSide,
  linksOf,
  residualOf,
  unknownsOf,
  type Part,
  type Relation,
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

function withinLine(outcome: Outcome, left: Expr, right: Expr, sides: number): Outcome {
  return sides > 2
    ? reworded(outcome, maths(left), 'what follows it')
    : reworded(outcome, 'the left side', literalOf(right) ? 'the right side' : 'its right side');
}

/** The left side is something to work out, not one side of an equation to solve. */
function isWorkedOut(written: Expr, left: Expr, right: Expr, chain: Chain): boolean {
  if (hasOp(written, 'derivative', 'integral', 'between')) {
    const implicit = [...chain.notation.dependents.values()].some((name) => mentions(left, name));
    return !implicit && (!isConstant(right) || isConstant(left));
  }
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
    if (hasUnknowns && isIdentity(left, right)) {
      outcomes.push(compareValues(left, right));
      continue;
    }
    const looksStated =
      links.length === 1 || [left, right].some((side) => side.op === 'symbol' || isConstant(side));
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
      marked: claim.rounded || relation === '\\approx',
      inherited: chain.rounded,
      fromFormula: Boolean(stated),
    };
    const outcome = compareInContext(left, right, chain, step) ?? UNCHECKED;
    outcomes.push(withinLine(outcome, written.sides[at] ?? left, right, part.sides.length));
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
  if (other) return holds ? undefined : { outcome: UNCHECKED };
  const cancels = polynomialOf(residualOf(against.readings[0].parts[0]), variable)?.length === 1;
  if (!holds && cancels) return { outcome: { verdict: 'follows', note: 'This is never true.' }, against };
  if (!holds && solutionsOf(against.readings[0], { variable }).length === 0) return { outcome: UNCHECKED };
  if (!holds || !cancels || !part.sides.every(literalOf)) return undefined;
  return {
    outcome: wrong(
      'this line is always true, but the two sides of the line above differ whatever the value.',
    ),
    against,
  };
}

const OPPOSITES: Partial<Record<Relation, string>> = {
  '<': 'less than',
  '>': 'greater than',
  '\\le': 'at most',
  '\\ge': 'at least',
};

/** A line of numbers with <, > or ≠. A false one is fair as the trial of a value in an inequality. */
export function judgeComparison(claim: Claim, chain: Chain): Judgement {
  const outcome = acrossReadings([undefined], claim.readings, (_, { parts }) => {
    const failed = parts
      .flatMap(linksOf)
      .find(({ left, right, relation }) => !truthOfPart({ sides: [left, right], relations: [relation] }, {}));
    if (!failed) return FOLLOWS;
    const [left, right] = [evaluate(failed.left), evaluate(failed.right)];
    const words = OPPOSITES[failed.relation];
    if (!words || Number.isNaN(left + right) || chain.recent('inequality', 'equation').length > 0)
      return UNCHECKED;
    return wrong(`${maths(printValue(left))} is not ${words} ${maths(printValue(right))}.`);
  });
  return { outcome: outcome ?? UNCHECKED };
}

/** A line of equals signs that states no equation: arithmetic, an identity or a check. */
export function judgeFact(part: Part, outcome: Outcome, claim: Claim, chain: Chain): Judgement {
  if (variablesOf(...part.sides).length > 0) return { outcome };
  const ending = endOfEquation(part, isCleared(outcome), chain);
  if (ending) return ending;
  const isTrial = outcome.verdict === 'wrong' && (claim.rejecting || triesValue(part, chain));
  return { outcome: isTrial ? excused('The value that is tried here does not fit the equation.') : outcome };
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
  const outcome = reworded(compareValues(left, right), 'its left side', 'the right side here');
  return outcome.verdict === 'wrong'
    ? {
        outcome: wrong(
          `the line above is true for every value, but this line is not. ${outcome.counterexample}`,
        ),
        against,
      }
    : undefined;
}
