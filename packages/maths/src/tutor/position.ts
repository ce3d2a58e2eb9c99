import { goalOf, problemEntries, type Goal } from '../answers/goal';
import { secretOf, statesAnswer, type Secret } from '../answers/revealsAnswer';
import { solve } from '../answers/solve';
import type { Chain, Entry } from '../check/chain';
import { followWorking } from '../check/checkWorking';
import { ancestorsOf } from '../check/lostSolutions';
import type { Working } from '../check/sections';
import { isSolved } from '../compare/equations';
import { isSolvedInequality } from '../compare/inequalities';
import { evaluate } from '../expr/evaluate';
import { maths } from '../expr/print';
import { isSimplified } from '../expr/simplified';
import { hasOp, isConstant, partsOf, sameNames, symbol } from '../expr/tree';
import { printStatement } from '../read/printStatement';
import { isInequality, lastSide, subjectOf, unknownsOf, type Statement } from '../read/statement';
import { arithmeticMove } from './arithmeticMoves';
import { derivativeMove } from './derivativeMoves';
import { rearrangingMove, solvingMove } from './equationMoves';
import type { Concept, Move } from './move';

export type Topic = 'equation' | 'inequality' | 'arithmetic' | 'formula' | 'derivative';

/** Where the student's work has got to, and what comes next. */
export interface Position {
  topic: Topic;
  move: Move;
  /** A sentence about the working so far, or nothing before there is any. */
  progress: string;
  secret: Secret;
}

function topicOf(goal: Goal): Topic | undefined {
  if (goal.kind === 'value')
    return isConstant(goal.value) && !Number.isNaN(evaluate(goal.value)) ? 'arithmetic' : undefined;
  return goal.kind === 'system' || goal.kind === 'integral' ? undefined : goal.kind;
}

const CHECKS: Record<Topic, [Concept, technique: string, action: string]> = {
  equation: [
    'balance',
    'A solution makes both sides of the original equation equal.',
    'Put each of your values into both sides of the original equation, and compare',
  ],
  inequality: [
    'inequality',
    'Values inside your range should make the original inequality true, and values outside it should not.',
    'Try one value from inside your range, one from outside, and the boundary itself',
  ],
  arithmetic: [
    'order',
    'An estimate with rounded numbers shows whether the size and the sign are sensible.',
    'Round the numbers in the question, work it out roughly, and compare',
  ],
  formula: [
    'formula',
    'A rearranged formula holds for the same values as the original.',
    'Choose easy numbers that fit the original formula, and try them in yours',
  ],
  derivative: [
    'power rule',
    'A derivative is a slope, so it should match the change in the function over a very small step.',
    'Tidy your expression, then compare its value at one point with the slope of the function there',
  ],
};

function checkingMove(topic: Topic): Move {
  const [concept, technique, action] = CHECKS[topic];
  return {
    concept,
    nudge: 'That has the form of an answer. How could you test it yourself?',
    technique,
    action,
  };
}

function solvingFrom(line: Statement, variable: string, topic: Topic, unfinished: boolean): Move | undefined {
  const open = line.parts.find((part) =>
    isInequality(line) ? !isSolvedInequality({ ...line, parts: [part] }) : !subjectOf(part),
  );
  if (open) return solvingMove(open, variable);
  const tidying = line.parts
    .flatMap(({ sides }) => sides.filter(isConstant))
    .map(arithmeticMove)
    .find(Boolean);
  if (tidying) return { ...tidying, result: undefined };
  if (!unfinished || !isSolved(line)) return checkingMove(topic);
  return topic === 'inequality'
    ? {
        ...checkingMove(topic),
        nudge:
          'You have found where the two sides are equal. On which side of that does the inequality hold?',
      }
    : {
        concept: 'quadratic',
        nudge: `Are these all the values of ${maths(symbol(variable))}, and does each of them really work?`,
        technique:
          'Each factor or case gives a value of its own, and each value must fit the original equation.',
        action:
          'Go back to where the cases parted and finish any that is left, then try each value in the original equation',
      };
}

function moveFrom(
  goal: Goal,
  topic: Topic,
  reached: Entry | undefined,
  unfinished: boolean,
): Move | undefined {
  if (goal.kind === 'equation' || goal.kind === 'inequality') {
    const line =
      reached && sameNames(unknownsOf(reached.readings[0]), [goal.variable])
        ? reached.readings[0]
        : goal.statement;
    return solvingFrom(line, goal.variable, topic, unfinished);
  }
  if (goal.kind === 'formula') {
    const part = reached?.kind === 'equation' ? reached.readings[0].parts[0] : goal.part;
    return subjectOf(part)?.name === goal.letter ? checkingMove(topic) : rearrangingMove(part, goal.letter);
  }
  if (goal.kind === 'system') return undefined;
  const tail = reached && lastSide(reached.written.parts[0]);
  if (goal.kind === 'value') {
    const expr = tail && isConstant(tail) ? tail : goal.value;
    return (
      arithmeticMove(expr) ??
      (expr === tail && isSimplified(expr) && !hasOp(expr, 'unit') ? checkingMove(topic) : undefined)
    );
  }
  const hasDifferentiated = ancestorsOf(reached).some(
    (entry) =>
      entry.differentiated || partsOf(entry.written.parts[0].sides[0]).some(({ op }) => op === 'derivative'),
  );
  const pending = partsOf(tail && hasDifferentiated ? tail : goal.written).find(
    ({ op }) => op === 'derivative',
  );
  const [body, variable] = pending?.op === 'derivative' ? pending.args : [];
  if (!body || variable?.op !== 'symbol') return checkingMove(topic);
  return derivativeMove(tail && !hasDifferentiated ? tail : body, variable.name);
}

/** The problem's own goal if it is a plain instruction, and otherwise that of the line that the working starts from. */
function goalFor(chain: Chain, own: readonly Entry[]): Goal | undefined {
  const stated = goalOf(problemEntries(chain), chain);
  if (chain.problem.direct && stated) return stated;
  const origin = ancestorsOf(own.at(-1)).at(-1);
  const isAsked = chain.problem.task !== undefined && stated?.kind !== 'value';
  return origin && origin.source !== 'problem'
    ? goalOf([origin], chain)
    : origin || isAsked
      ? stated
      : undefined;
}

/** Call it within a budget. */
export function positionOf(working: Working): Position | undefined {
  const { chain, check } = followWorking(working);
  if (!chain || chain.problem.otherAlgebra) return undefined;
  const own = chain.entries.filter(({ source, assumed }) => source !== 'problem' && !assumed);
  const steps = own.filter(({ aside }) => !aside);
  const goal = goalFor(chain, steps.length > 0 ? steps : own);
  const topic = goal && topicOf(goal);
  if (!goal || !topic) return undefined;
  const slip = steps.findIndex(({ tainted }) => tainted);
  const sound = (slip < 0 ? steps : steps.slice(0, slip)).filter(
    (entry) => entry.parent || !chain.problem.direct,
  );
  const reached = sound.at(-1);
  const move = moveFrom(goal, topic, reached, check.answer === 'unfinished');
  if (!move) return undefined;
  const secret = secretOf(
    solve(goal, chain.problem.prose) ?? [],
    [...problemEntries(chain), ...steps.slice(0, 1)].map(({ written }) => written),
    goal,
  );
  const place =
    reached && !statesAnswer(reached.readings[0], secret) ? printStatement(reached.written) : undefined;
  const progress =
    slip >= 0
      ? `Something slips ${place ? `after ${place}` : 'in your working'}, so go back to there. `
      : place
        ? `You have reached ${place}. `
        : '';
  return { topic, move, progress, secret };
}
