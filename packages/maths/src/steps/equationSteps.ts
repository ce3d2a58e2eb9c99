import { compareEquations, isSolved } from '../numeric/equations';
import { compareFormulas } from '../numeric/formulas';
import { boundaryEquation } from '../numeric/inequalities';
import { excused, FOLLOWS, isCleared, UNCHECKED, worstOf, wrong, type Outcome } from '../numeric/outcome';
import { isIdentity } from '../numeric/values';
import { raise, times } from '../expr/build';
import { differentiate } from '../expr/differentiate';
import { isPeriodic } from '../expr/roots';
import { hasOp, isNumber, num, sameNames, substitute, symbol, within, type Expr } from '../expr/tree';
import { withoutUnits } from '../expr/units';
import type { Claim } from '../read/line';
import { derivativeNamed } from '../read/notation';
import {
  equation,
  lastSide,
  mapSides,
  residualOf,
  sidesOf,
  statementOf,
  subjectOf,
  unknownsOf,
  type Statement,
} from '../read/statement';
import { acrossReadings, againstEntries, type Chain, type Entry, type Judgement } from './chain';
import { plugIn } from './definitions';
import { judgeLoss } from './lostSolutions';
import { compareInContext } from './valueSteps';

const MOST_PARTS = 16;

function withValues(statement: Statement, name: string, values: readonly Expr[]): Statement {
  const parts = values.flatMap((value) => mapSides(statement, (side) => plugIn(side, name, value)).parts);
  return { ...statement, parts: parts.slice(0, MOST_PARTS) as Statement['parts'] };
}

/** The letter cancels, as B does in `A + 0B = 2` and m does in `mgh = mv^2`. */
const isIdle = ({ parts }: Statement, name: string): boolean =>
  parts.map(residualOf).every((residual) => {
    const atOne = plugIn(residual, name, num(1));
    return [0, 1, 2, -1].some((power) => isIdentity(residual, times(raise(symbol(name), num(power)), atOne)));
  });

/** `x = 2y + 3` after `y = 2x + 3` is the first step in finding an inverse. */
function swapsLetters(before: Statement, after: Statement): boolean {
  const swap = new Map([
    ['x', symbol('y')],
    ['y', symbol('x')],
    ['f', symbol('x')],
  ]);
  const [was, is] = [before.parts[0], after.parts[0]];
  return subjectOf(is)?.name === 'x' && isIdentity(substitute(residualOf(was), swap), residualOf(is));
}

/** Puts what they stand for in place of the letters that only one of the two equations has. */
function align(pair: [Statement, Statement], chain: Chain): [Statement, Statement] | undefined {
  let [before, after] = pair;
  for (let round = 0; round < 8; round++) {
    const [was, is] = [unknownsOf(before), unknownsOf(after)];
    if (sameNames(was, is)) {
      const says = ({ parts: [part] }: Statement): boolean => !isIdentity(part.sides[0], lastSide(part));
      return was.length > 0 && (round === 0 || (says(before) && says(after))) ? [before, after] : undefined;
    }
    const unshared = [
      ...was.filter((name) => !is.includes(name)),
      ...is.filter((name) => !was.includes(name)),
    ];
    const idle = was.find((name) => was.length > 1 && !is.includes(name) && isIdle(before, name));
    if (idle) {
      before = withValues(before, idle, [num(1)]);
      continue;
    }
    const ownSubject = isSolved(before) ? was[0] : undefined;
    const valued = unshared.find(
      (name) => name !== ownSubject && chain.definitions.valuesOf(name).length > 0,
    );
    const name = valued ?? unshared.find((other) => chain.definitions.formulaOf(other));
    const formula = name && chain.definitions.formulaOf(name)?.value;
    const values = valued ? chain.definitions.valuesOf(valued) : formula ? [formula] : [];
    if (!name) return undefined;
    if (was.includes(name)) before = withValues(before, name, values);
    else after = withValues(after, name, values.slice(0, 1));
  }
  return undefined;
}

/** `x = π/6 + 2πn` must hold for every whole n. */
function compareGeneralSolution(
  before: Statement,
  after: Statement,
  claim: Claim,
  chain: Chain,
): Outcome | undefined {
  const [variable = '', other] = unknownsOf(before);
  const [counter = '', extra] = unknownsOf(after).filter((name) => name !== variable);
  if (other || extra || !/^[nkm]$/.test(counter) || !isPeriodic(residualOf(before.parts[0]), variable))
    return undefined;
  const instances = [0, 1].map((n) => withValues(after, counter, [num(n)]));
  return worstOf(
    instances.map((instance) =>
      compareEquations(before, instance, variable, chain.leewayFor(claim), () => FOLLOWS),
    ),
  );
}

function compareStatements(
  entry: Entry,
  from: Statement,
  to: Statement,
  claim: Claim,
  chain: Chain,
): Outcome | undefined {
  const leeway = chain.leewayFor(claim);
  const [was, is] = [subjectOf(from.parts[0]), subjectOf(to.parts[0])];
  const sameSubject = was && is && was.name === is.name && from.parts.length + to.parts.length === 2;
  if (sameSubject) {
    const fromFormula = !entry.differentiated || isNumber(is.value, 0) || chain.upcoming.length > 0;
    const outcome = compareInContext(was.value, is.value, chain, { ...leeway, fromFormula });
    if (outcome) return outcome;
  }
  const [before, after] = align([from, to], chain) ?? [];
  if (!before || !after) return compareGeneralSolution(from, to, claim, chain);
  const [variable = '', other] = unknownsOf(before);
  const compare = (a: Statement, b: Statement): Outcome =>
    other
      ? compareFormulas(a, b, leeway)
      : compareEquations(a, b, variable, leeway, (difference) =>
          before.parts.length > from.parts.length && difference.kept.length > 0
            ? FOLLOWS
            : judgeLoss({ entry, before: a, after: b, variable, claim }, difference, chain),
        );
  const outcome = compare(before, after);
  if (outcome.verdict === 'wrong' && other && swapsLetters(from, to)) return excused('letters swapped');
  const [unitsBefore, unitsAfter] = [before, after].map((statement) =>
    sidesOf(statement).some((side) => hasOp(side, 'unit')),
  );
  if (outcome.verdict !== 'wrong' || unitsBefore === unitsAfter) return outcome;
  return compare(mapSides(before, withoutUnits), mapSides(after, withoutUnits));
}

/** What differentiating an earlier line gives, for the first line that states y' or dy/dx. */
function differentiated(statement: Statement, chain: Chain): Entry[] {
  const name = unknownsOf(statement).find(derivativeNamed);
  const derivative = name && derivativeNamed(name);
  const equations = chain.recent('equation');
  if (!name || !derivative || equations.some(({ readings }) => unknownsOf(readings[0]).includes(name)))
    return [];
  const standIn = (entry: Entry, reading: Statement): Entry[] => [
    {
      ...entry,
      kind: 'equation',
      readings: [reading],
      given: true,
      differentiated: true,
      parent: entry,
      binding: entry.binding || entry.source === 'problem',
    },
  ];
  const formula = chain.definitions.formulaOf(name);
  if (formula) return standIn(formula.entry, statementOf(equation(symbol(name), formula.value)));
  const { of, over = 'x', order } = derivative;
  const [latest] = equations;
  const hasOtherDependent =
    latest &&
    unknownsOf(latest.readings[0]).some((other) => other !== of && chain.notation.dependents.has(other));
  if (!latest || hasOtherDependent || order > 1 || !within([of, over], unknownsOf(latest.readings[0])))
    return [];
  return standIn(
    latest,
    mapSides(latest.readings[0], (side) => differentiate(side, over, new Map([[of, name]]))),
  );
}

/** An equation may find the boundaries of an inequality. A bare value after one may be a trial or a whole-number answer. */
function againstInequality(entry: Entry, claim: Claim, chain: Chain): Outcome | undefined {
  const [before, after] = [boundaryEquation(entry.readings[0]), claim.readings[0]];
  const [variable = '', other] = unknownsOf(after);
  if (
    entry.assumed ||
    other ||
    !sameNames(unknownsOf(before), [variable]) ||
    entry.readings[0].parts[0].sides.some(({ op }) => op === 'symbol')
  )
    return undefined;
  const outcome = compareEquations(before, after, variable, chain.leewayFor(claim), () =>
    excused('one boundary'),
  );
  if (isCleared(outcome)) return excused('boundaries');
  if (isSolved(after) || outcome.verdict !== 'wrong') return UNCHECKED;
  const { evidence } = outcome;
  return evidence.rule === 'stray root' ? wrong({ ...evidence, boundary: true }) : outcome;
}

/** Compares an equation with the equations before it. Undefined if none of them is about the same unknowns. */
export function compareWithEarlier(claim: Claim, chain: Chain): Judgement | undefined {
  const recent = chain.recent('equation', 'inequality');
  // Once one case is solved, the next line starts another case of the line where they parted.
  const [latest] = recent;
  let fork = latest && isSolved(latest.readings[0]) ? latest : undefined;
  while (fork && !fork.partial) fork = fork.parent;
  const entries = [
    ...new Set([
      ...differentiated(claim.readings[0], chain),
      ...(fork?.parent ? [fork.parent] : []),
      ...recent,
    ]),
  ];
  return againstEntries(entries, (entry) =>
    entry.kind === 'inequality'
      ? againstInequality(entry, claim, chain)
      : acrossReadings(entry.readings, claim.readings, (before, after) =>
          compareStatements(entry, before, after, claim, chain),
        ),
  );
}
