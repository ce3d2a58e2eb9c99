import { ratioOf } from '../expr/build';
import { evaluate } from '../expr/evaluate';
import { isSimplified } from '../expr/simplified';
import {
  hasOp,
  isConstant,
  isNumber,
  isPlainValue,
  keyOf,
  literalOf,
  num,
  partsOf,
  replace,
  termsOf,
  variablesOf,
  within,
  type Expr,
} from '../expr/tree';
import { isSolved, listsValues } from '../numeric/equations';
import { compareFormulas } from '../numeric/formulas';
import { isCleared, UNCHECKED } from '../numeric/outcome';
import { compareWithSystem, solveSystem } from '../numeric/systems';
import type { Claim } from '../read/line';
import {
  isEquation,
  lastSide,
  mapSides,
  residualOf,
  sidesOf,
  subjectOf,
  unknownsOf,
  type Part,
  type Statement,
} from '../read/statement';
import type { Chain, Entry, Judgement } from './chain';
import { compareWithEarlier } from './equationSteps';

// An equation that does not follow from the one above is not always a mistake: it may be the second
// equation of a system, a new value for a letter, or the start of the next exercise.

const OPENS: Judgement = { outcome: UNCHECKED, opens: true };
const MOST_UNKNOWNS = 6;

/** `x = 3` or `x = 2/3`, but not `x = 4/6`. */
export function isFinished(statement: Statement): boolean {
  return statement.parts.every((part) => {
    const value = subjectOf(part)?.value;
    const size = value?.op === 'neg' ? value.args[0] : value;
    if (!size || !isPlainValue(size)) return false;
    return size.op !== 'div' || ratioOf(evaluate(size))?.[1] === evaluate(size.args[1] ?? size);
  });
}

/** The stated equations that share unknowns with `variables`, directly or through each other. */
export function systemAround(variables: readonly string[], chain: Chain): Entry[] {
  const givens = chain
    .recent('equation')
    .filter(
      ({ given, readings: [first] }) =>
        given && first.parts.length === 1 && !sidesOf(first).some((side) => hasOp(side, 'unit', 'integral')),
    );
  const connected = (names: readonly string[]): Entry[] =>
    givens.filter(({ readings }) => unknownsOf(readings[0]).some((name) => names.includes(name)));
  const namesIn = (entries: Entry[]): string[] =>
    variablesOf(...entries.flatMap(({ readings }) => sidesOf(readings[0])));
  const system = connected(namesIn(connected(namesIn(connected(variables)))));
  const names = namesIn(system);
  return system.length > 1 && names.length > 1 && names.length <= MOST_UNKNOWNS && within(variables, names)
    ? system.reverse()
    : [];
}

/** In a system of forces g is a number, and no unknown. */
function withGravity(statement: Statement, { problem }: Chain): Statement {
  const g = [9.81, 10, 9.8].find((value) => problem.numbers.has(value) && /\bg\b/.test(problem.source));
  return mapSides(statement, (side) => (g ? replace(side, 'g', num(g)) : side));
}

const partsOfSystem = (system: readonly Entry[], chain: Chain): Part[] =>
  system.map(({ readings }) => withGravity(readings[0], chain).parts[0]);

/** Whether like terms are collected: `3x + 2y = 7` is "standard", and `y = 2x + 1` is "y". */
function formOf({ parts: [part] }: Statement): string | undefined {
  const isTidy = (side: Expr): boolean => {
    const terms = termsOf(side);
    const kinds = new Set(terms.map((term) => variablesOf(term).join()));
    const expanded = terms.every((term) => !hasOp(term, 'add', 'sub'));
    return expanded && (kinds.size === terms.length || hasOp(side, 'pow'));
  };
  if (!part.sides.every(isTidy)) return undefined;
  return part.sides.some(isConstant) ? 'standard' : (subjectOf(part)?.name ?? 'mixed');
}

const numbersIn = (statement: Statement): string[] =>
  sidesOf(statement)
    .flatMap(partsOf)
    .filter(({ op }) => op === 'number')
    .map(keyOf);

/** Whether a line in the same unknowns as `entry` is a second equation, as opposed to a faulty rearrangement. */
function joinsSystem(entry: Entry, after: Statement, chain: Chain): boolean {
  const unknowns = unknownsOf(after);
  const [before] = entry.readings;
  if (unknowns.length < 2 || entry.differentiated || !within(unknowns, unknownsOf(before))) return false;
  const { prose, stated, direct } = chain.problem;
  const eliminates = chain.upcoming.some(({ readings: [later] }) => {
    const left = unknownsOf(later);
    return isEquation(later) && left.length > 0 && left.length < unknowns.length && within(left, unknowns);
  });
  if (direct) return false;
  // With nothing left to simplify in y = 2x + 3, a different y = ... is another line.
  const finished = subjectOf(before.parts[0]);
  if (
    finished &&
    isSimplified(finished.value) &&
    [before, after].every((one) => formOf(one) === finished.name)
  )
    return true;
  if (entry.source === 'problem' || (eliminates && (entry.given || formOf(after) !== undefined))) return true;
  if (!entry.given || entry.parent) return /simultaneous|system/i.test(prose) && stated.length === 0;
  const isWordProblem = stated.length === 0 && prose.length > 40;
  const newNumbers = numbersIn(after).filter((number) => !numbersIn(before).includes(number));
  const [was, is] = [formOf(before), formOf(after)];
  if (isWordProblem || !was || !is) return isWordProblem;
  const isPlain = !hasOp(residualOf(before.parts[0]), 'div', 'pow');
  return (was === is && was !== 'mixed') || (isPlain && newNumbers.length > 1 && !subjectOf(after.parts[0]));
}

/** In the middle of a rearrangement, a line that is the one above without one of its letters has dropped a term. */
function dropsTerm(after: Statement, chain: Chain): Judgement | undefined {
  const [against] = chain.recent();
  if (against?.kind !== 'equation' || /intercept|axis|axes|\bzero|\brest\b/i.test(chain.problem.prose))
    return undefined;
  const rearranging =
    chain.problem.task === 'rearrange' ||
    (!against.given && unknownsOf(against.parent?.readings[0] ?? after).length > 1);
  const [before] = against.readings;
  const [was, is] = [unknownsOf(before), unknownsOf(after)];
  const [missing = '', another] = was.filter((name) => !is.includes(name));
  if (
    !rearranging ||
    !missing ||
    another ||
    !within(is, was) ||
    chain.definitions.valuesOf(missing).length > 0
  )
    return undefined;
  if (subjectOf(before.parts[0])?.name === missing && chain.problem.task !== 'rearrange') return undefined;
  const isTermDropped = within(numbersIn(after), numbersIn(before));
  const outcome = compareFormulas(before, after, {});
  return (isTermDropped || chain.problem.task === 'rearrange') && outcome.verdict === 'wrong'
    ? { outcome, against }
    : undefined;
}

/** The same figures again with another unit, or rounded: the same quantity, and no new use of the letter. */
function convertsUnits(before: Statement, after: Statement): boolean {
  const [was, is] = [lastSide(before.parts[0]), lastSide(after.parts[0])];
  const power = Math.log10(Math.abs(evaluate(is) / evaluate(was)));
  const hasSameFigures =
    Math.abs(power - Math.round(power)) < 0.003 && hasOp(is, 'unit') && hasOp(was, 'unit');
  return (
    after.parts[0].sides.length === 2 &&
    isPlainValue(is) &&
    (hasSameFigures || after.parts[0].relations[0] === '\\approx')
  );
}

/** The sin of `sin A = 3/5`. */
const ratioGiven = ({ parts: [part] }: Statement): string | undefined =>
  /^(?:sin|cos|tan)$/.test(part.sides[0].op) && isConstant(lastSide(part)) ? part.sides[0].op : undefined;

/** Judges a line that states an equation. */
export function judgeEquation(claim: Claim, chain: Chain): Judgement {
  const [after] = claim.readings;
  const earlier = compareWithEarlier(claim, chain);
  if (earlier && isCleared(earlier.outcome)) return earlier;

  const unknowns = unknownsOf(after);
  const entry = earlier?.against;
  const isDirectStep =
    entry &&
    unknownsOf(entry.readings[0]).length === 1 &&
    unknowns.length === 1 &&
    !isFinished(entry.readings[0]);
  const leeway = {
    ...chain.leewayFor(claim),
    ...(chain.problem.measured && unknowns.length === 1 && { inherited: true }),
  };
  const system = isDirectStep ? [] : systemAround(unknowns, chain);
  const outcome =
    system.length > 0
      ? compareWithSystem(partsOfSystem(system, chain), withGravity(after, chain), leeway)
      : UNCHECKED;
  const last = system.at(-1);
  if (outcome.verdict === 'follows') return { outcome, against: last };
  if (claim.assumed || claim.numbered) return OPENS;

  // Setting each letter to zero in turn finds the intercepts.
  const setsZero = isNumber(lastSide(after.parts[0]), 0) && listsValues(after) && system.length > 0;
  if (setsZero && system.some(({ readings }) => isFinished(readings[0]))) return OPENS;
  const restatesValue = entry?.given && !entry.parent && isFinished(entry.readings[0]) && isSolved(after);
  if (earlier && entry && restatesValue && convertsUnits(entry.readings[0], after)) return earlier;
  if (restatesValue && entry.source !== 'problem') return OPENS;
  // In a word problem one letter often serves for several quantities in turn.
  const { prose, direct, task } = chain.problem;
  const statesNumber = ({ parts: [part] }: Statement): boolean =>
    part.sides[0].op === 'symbol' && lastSide(part).op === 'number';
  const isWordProblem = !direct && task !== 'solve' && prose.trim() !== '';
  if (isWordProblem && entry && [entry.readings[0], after].every(statesNumber) && outcome.verdict !== 'wrong')
    return OPENS;
  const calculatesAgain =
    entry &&
    isFinished(entry.readings[0]) &&
    isSolved(after) &&
    !literalOf(subjectOf(after.parts[0])?.value ?? num(0)) &&
    !hasOp(lastSide(after.parts[0]), 'unit');
  if (isWordProblem && calculatesAgain && outcome.verdict !== 'wrong') return OPENS;
  // The equations in a wordy problem can clear a line, but need not be what the student is solving.
  const held = system.filter(({ binding }) => binding);
  const rankOf = (entries: Entry[]): number => solveSystem(partsOfSystem(entries, chain)).rank;
  if (outcome.verdict === 'wrong' && rankOf(held) === rankOf(system))
    return { outcome, against: held.at(-1) };
  if (!earlier || !entry) return dropsTerm(after, chain) ?? OPENS;
  if (earlier.outcome.verdict !== 'wrong') return dropsTerm(after, chain) ?? earlier;

  const [was, is] = [entry.readings[0], after].map(ratioGiven);
  if (!direct && was && is && was !== is) return OPENS;
  const startsAfresh = isFinished(entry.readings[0]) && !listsValues(after);
  const renames = chain.notation.hasIntegrals && /^(?:d )?[uvw]$/.test(subjectOf(after.parts[0])?.name ?? '');
  const inOpenSystem =
    unknowns.length > 1 &&
    !entry.differentiated &&
    rankOf(held) > 1 &&
    held.every(({ readings }) => !isSolved(readings[0]));
  return startsAfresh || renames || inOpenSystem || joinsSystem(entry, after, chain) ? OPENS : earlier;
}
