import { isSolved } from '../compare/equations';
import { compareInequalities, isSolvedInequality } from '../compare/inequalities';
import { differenceOf, satisfies, solutionsOf } from '../compare/solutions';
import { isPeriodic } from '../expr/roots';
import { hasOp, isConstant, keyOf, sameNames } from '../expr/tree';
import { isSimplified } from '../expr/simplified';
import { lastSide, residualOf, subjectOf, unknownsOf, type Statement } from '../read/statement';
import type { Chain, Entry } from './chain';
import { ancestorsOf, conditionsOn, meetsAll } from './lostSolutions';
import { systemAround } from './newEquations';

export type AnswerState = 'right' | 'wrong' | 'unfinished' | 'unchecked';
export interface FinalAnswer {
  state: AnswerState;
  note?: string;
}

const UNFINISHED: FinalAnswer = { state: 'unfinished' };
const RIGHT: FinalAnswer = { state: 'right' };
const UNDECIDED: FinalAnswer = { state: 'unchecked' };

/** The values that the working ends on, against the equation that it started from. */
function checkSolutions(last: Entry, origin: Entry, variable: string, chain: Chain): FinalAnswer {
  const unknown = { variable };
  const entries = chain
    .recent('equation')
    .filter(({ readings: [first] }) => isSolved(first) && sameNames(unknownsOf(first), [variable]));
  const cases = ancestorsOf(last).some(({ partial }) => partial)
    ? entries.filter((entry) => !entries.some(({ parent }) => parent === entry))
    : [last];
  const answer: Statement = {
    joiner: 'or',
    parts: cases.flatMap(({ readings }) => readings[0].parts) as Statement['parts'],
  };
  if (answer.parts.length === 0 || solutionsOf(answer, unknown).length === 0) return RIGHT;
  const conditions = conditionsOn(variable, chain);
  const results = origin.readings.map((original) => {
    const { kept, lost, gained } = differenceOf(original, answer, unknown, {
      marked: chain.rounded,
      inherited: chain.rounded,
    });
    const missing = lost.filter((root) => meetsAll(conditions, { [variable]: root }));
    if (gained.some((root) => !satisfies(original, unknown, root))) {
      return {
        state: kept.length > 0 ? 'unfinished' : 'wrong',
        note: 'Try each value in the original equation before you accept it.',
      } as const;
    }
    if (missing.length === 0) return RIGHT;
    return isPeriodic(residualOf(original.parts[0]), variable) || (!last.partial && !last.parent?.partial)
      ? UNDECIDED
      : UNFINISHED;
  });
  return (
    results.find(({ state }) => state === 'right') ??
    results.find(({ state }) => state === 'unchecked') ??
    results[0] ??
    UNDECIDED
  );
}

function checkEquation(last: Entry, origin: Entry, chain: Chain): FinalAnswer {
  const [statement] = last.readings;
  const [variable = '', other] = unknownsOf(statement);
  const subject = subjectOf(statement.parts[0]);
  if (!subject || !statement.parts.every((part) => subjectOf(part))) return UNFINISHED;
  if (other) {
    const { letter, task } = chain.problem;
    if (ancestorsOf(last).some((entry) => entry.differentiated)) return RIGHT;
    return task === 'differentiate' || !letter ? UNDECIDED : subject.name === letter ? RIGHT : UNFINISHED;
  }
  if (!statement.parts.every((part) => isSimplified(subjectOf(part)?.value ?? part.sides[0])))
    return UNFINISHED;
  if (origin.kind === 'equation' && sameNames(unknownsOf(origin.readings[0]), [variable]))
    return checkSolutions(last, origin, variable, chain);
  const unknowns = systemAround([variable], chain).flatMap(({ readings }) => unknownsOf(readings[0]));
  return unknowns.every((name) => chain.definitions.valuesOf(name).length > 0) ? RIGHT : UNFINISHED;
}

/** Whether the working ends on an answer to what it started from. */
export function checkFinalAnswer(chain: Chain): FinalAnswer {
  const last = chain.recent().find(({ aside, assumed }) => !aside && !assumed) ?? chain.recent()[0];
  if (!last || last.source === 'problem') return UNDECIDED;
  const line = ancestorsOf(last);
  const origin = line.at(-1) ?? last;
  const [statement] = last.readings;
  const tail = lastSide(last.written.parts[0]);
  const looksFinal =
    last.kind === 'inequality'
      ? isSolvedInequality(statement)
      : last.kind === 'equation'
        ? statement.parts.every((part) => subjectOf(part))
        : !hasOp(tail, 'derivative', 'integral', 'between') &&
          (isConstant(tail) ? isSimplified(tail) : isSimplified(tail) || chain.problem.task !== 'simplify');
  if (last.tainted) return looksFinal ? { state: 'wrong' } : UNFINISHED;
  if (origin === last || !line.slice(0, -1).every(({ confirmed }) => confirmed)) return UNDECIDED;
  if (!looksFinal) return UNFINISHED;
  if (last.kind === 'equation')
    return origin.kind === 'inequality' ? UNFINISHED : checkEquation(last, origin, chain);
  if (last.kind === 'expression') {
    const restated = line.every(({ written }) => keyOf(lastSide(written.parts[0])) === keyOf(tail));
    return restated ? UNFINISHED : RIGHT;
  }
  const [variable = '', other] = unknownsOf(statement);
  const outcome = other
    ? undefined
    : compareInequalities(origin.readings[0], statement, { variable }, { inherited: chain.rounded });
  return outcome?.verdict === 'follows' ? RIGHT : UNDECIDED;
}
