import { isSolved, listsValues, lostSolutions } from '../numeric/equations';
import type { Note } from '../numeric/evidence';
import { truthOf } from '../numeric/inequalities';
import { excused, wrong, type Outcome } from '../numeric/outcome';
import { satisfies, solutionsOf, type Difference } from '../numeric/solutions';
import { isIdentity } from '../numeric/values';
import { evaluate, type Point } from '../expr/evaluate';
import { isPeriodic, turnOf } from '../expr/roots';
import { factorsOf, hasOp, isNumber, mentions, sameNames, termsOf, type Expr } from '../expr/tree';
import type { Claim } from '../read/line';
import {
  isEquation,
  isInequality,
  lastSide,
  residualOf,
  sidesOf,
  unknownsOf,
  type Statement,
} from '../read/statement';
import type { Chain, Entry } from './chain';

export interface Step {
  entry: Entry;
  before: Statement;
  after: Statement;
  variable: string;
  claim: Claim;
}

const partly = (note?: Note): Outcome => ({ verdict: 'follows', partial: true, note });

export function ancestorsOf(entry: Entry | undefined): Entry[] {
  const line: Entry[] = [];
  for (let at = entry; at && line.length < 40; at = at.parent) line.push(at);
  return line;
}

const inOnly = (statement: Statement, variable: string): boolean =>
  sameNames(unknownsOf(statement), [variable]);

type Readings = Claim['readings'];

/** The conditions on the variable that the problem or the working states, such as x > 0. */
export function conditionsOn(variable: string, chain: Chain): Readings[] {
  return [...chain.recent('inequality').filter(({ given }) => given), ...chain.upcoming.slice(0, 2)]
    .map(({ readings }) => readings)
    .filter(([statement]) => isInequality(statement) && inOnly(statement, variable));
}

export const meetsAll = (conditions: readonly Readings[], point: Point): boolean =>
  conditions.every((readings) => readings.some((condition) => truthOf(condition, point) !== false));

/** `x - 2 = 0` taken from `(x - 2)(x + 3) = 0`. */
function takesOneFactor({ before, after, variable }: Step): boolean {
  const zeroed = ({ parts: [part] }: Statement): Expr | undefined =>
    isNumber(lastSide(part), 0) ? part.sides[0] : isNumber(part.sides[0], 0) ? lastSide(part) : undefined;
  const [product, factor] = [zeroed(before), zeroed(after)];
  if (!product || !factor || isSolved(after)) return false;
  return factorsOf(product).some(
    (one) => mentions(one, variable) && isIdentity(one.op === 'pow' ? one.args[0] : one, factor),
  );
}

/** A length or a speed, going by the problem, the units, or a start from a formula or from Pythagoras. */
function isMagnitude({ entry, after, variable }: Step, chain: Chain): boolean {
  const origins = ancestorsOf(entry).map(({ written }) => written);
  if (chain.problem.physical || [after, ...origins].flatMap(sidesOf).some((side) => hasOp(side, 'unit')))
    return true;
  if (chain.problem.direct) return false;
  const isSquare = (term: Expr): boolean =>
    term.op === 'neg' ? isSquare(term.args[0]) : term.op === 'pow' && isNumber(term.args[1] ?? term, 2);
  const pythagoras = origins.some((origin) => {
    const terms = sidesOf(origin).flatMap(termsOf);
    return (
      terms.length === 3 &&
      terms.every(isSquare) &&
      terms.filter((term) => mentions(term, variable)).length === 1
    );
  });
  const fromFormula = chain
    .recent('equation')
    .some(
      ({ readings: [first] }) =>
        unknownsOf(first).length > 2 && unknownsOf(first).includes(variable) && variable !== 'x',
    );
  return pythagoras || fromFormula;
}

/** Decides whether a step that keeps only some solutions has lost the others, or has a reason to leave them. */
export function judgeLoss(step: Step, difference: Difference, chain: Chain): Outcome {
  const { entry, before, after, variable, claim } = step;
  const unknown = { variable };
  const { kept } = difference;
  const conditions = conditionsOn(variable, chain);
  const origins = ancestorsOf(entry).filter(
    ({ kind, readings }) => kind === 'equation' && inOnly(readings[0], variable),
  );
  const lost = difference.lost.filter(
    (root) =>
      origins.every(({ readings }) => readings.some((origin) => satisfies(origin, unknown, root))) &&
      meetsAll(conditions, { [variable]: root }),
  );
  if (kept.length === 0 && solutionsOf(after, unknown).length === 0) return lostSolutions(difference);
  if (lost.length === 0) return { verdict: 'follows' };

  const others = [
    ...chain.upcoming.map(({ readings }) => readings[0]),
    ...chain
      .recent('equation')
      .filter((other) => other !== entry && ancestorsOf(other).includes(entry))
      .map(({ readings }) => readings[0]),
  ].filter((other) => isEquation(other) && !other.lead && inOnly(other, variable));
  const own = solutionsOf(after, unknown);
  const takesAnotherCase = (other: Statement): boolean =>
    !own.some((root) => satisfies(other, unknown, root)) &&
    (lost.some((root) => satisfies(other, unknown, root)) ||
      !solutionsOf(other, unknown).some((root) =>
        own.some((mine) => Math.abs(mine - root) < 0.02 * Math.abs(mine)),
      ));
  if (others.some(takesAnotherCase)) return partly();
  if (takesOneFactor(step)) return partly('another factor');
  if (claim.rejecting || chain.upcoming[0]?.rejecting) return excused('rejected');

  const residual = residualOf(before.parts[0]);
  if (isPeriodic(residual, variable)) {
    const stillPeriodic = isPeriodic(residualOf(after.parts[0]), variable);
    const inFirstTurn = lost.filter((root) => root >= 0 && root < turnOf(residual, variable) * 0.999);
    if (!stillPeriodic && conditions.length === 0) {
      return partly(inFirstTurn.length > 0 ? 'other turns' : undefined);
    }
    return isSolved(after) || stillPeriodic ? wrong({ rule: 'lost periodic root' }) : partly();
  }
  if (lost.every((root) => root <= 0) && kept.some((root) => root > 0) && isMagnitude(step, chain)) {
    return excused('positive root kept');
  }
  const narrowed = residualOf(after.parts[0]);
  if (
    hasOp(narrowed, 'ln', 'log') &&
    lost.every((root) => root < 0 && Number.isNaN(evaluate(narrowed, { [variable]: root })))
  ) {
    return excused('negative root missed');
  }
  const picksFromList = listsValues(before);
  const isWordProblem = !chain.problem.direct && chain.problem.task !== 'solve';
  if (
    picksFromList &&
    isWordProblem &&
    (chain.problem.prose.trim() !== '' || lost.every((root) => root <= 0))
  ) {
    return excused('root dropped');
  }
  return entry.source === 'problem' && !isSolved(after) && hasOp(residual, 'abs')
    ? partly()
    : lostSolutions({ ...difference, lost });
}
