import { textStatesAnswer } from '../answers/revealsAnswer';
import type { Working } from '../check/sections';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { LESSONS } from './lessons';
import { positionOf, type Topic } from './position';

export interface Explanation {
  topic: Topic;
  /** Markdown. */
  text: string;
}

/** Teaches the idea behind the next step, or the one that `ask` names, with an example other than the student's own. */
export function explainConcept(working: Working & { ask?: string }): Explanation | undefined {
  return withinBudget(MATHS_LIMITS.workPerCall, () => {
    const position = positionOf(working);
    if (!position) return undefined;
    const { topic, move, progress, secret } = position;
    const ask = working.ask?.slice(0, MATHS_LIMITS.lineLength) ?? '';
    const { title, idea, examples } =
      Object.values(LESSONS).find(({ askedBy }) => askedBy.test(ask)) ?? LESSONS[move.concept];
    const anyLetter = { ...secret, items: secret.items.map(({ value }) => ({ value })) };
    const example = examples.find((steps) => !textStatesAnswer(steps.join(' '), anyLetter)) ?? examples[1];
    const steps = example.map((step) => `- ${step}`).join('\n');
    return {
      topic,
      text: `**${title}**\n\n${idea}\n\n**An example**\n\n${steps}\n\n**Your problem**\n\n${progress}${move.nudge}`,
    };
  });
}
