import { statesAnswer, textStatesAnswer } from '../answers/revealsAnswer';
import type { Working } from '../check/sections';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { printStatement } from '../read/printStatement';
import { positionOf, type Topic } from './position';

export interface HintLadder {
  topic: Topic;
  /** Markdown. */
  hints: [nudge: string, technique: string, nextStep: string];
}

const LAST_STEP = 'Only one step is left, and it is yours: apply that technique, then test your result.';

/** Three hints that start from the last sound line of the working. Undefined for a kind of problem that it does not know. */
export function hintLadder(working: Working): HintLadder | undefined {
  return withinBudget(MATHS_LIMITS.workPerCall, () => {
    const position = positionOf(working);
    if (!position) return undefined;
    const { topic, move, progress, secret } = position;
    const result =
      move.result && !statesAnswer(move.result, secret) ? ` That gives ${printStatement(move.result)}.` : '';
    const nextStep = [`${move.action}.${result}`, `${move.action}.`].find(
      (hint) => !textStatesAnswer(hint, secret),
    );
    return { topic, hints: [progress + move.nudge, move.technique, nextStep ?? LAST_STEP] };
  });
}
