import { secretOf, textStatesAnswer } from '../answers/revealsAnswer';
import type { Working } from '../check/sections';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { LESSONS, TOPICS, type TopicName } from '../topics/topics';
import { positionOf, type Topic } from './position';

export interface Explanation {
  topic: Topic | TopicName;
  /** Markdown. */
  text: string;
}

/** The words of a question that is only about the work in hand, such as "Why is this step wrong?". */
const ABOUT_THE_WORK = new Set(
  `a about all am an and are at begin behind can concept confused could did didn do does doesn don equation explain first for
  from get go going happening have help here how i idea in is it just know line lost m me mean means method more my need
  next not now of on one please problem question s see should so solve start step stuck t tell that the there this to
  understand use we what when where which why with work working works would wrong you`.split(/\s+/),
);

/**
 * Teaches the idea that `ask` names, or else the one behind the next step, with an example other than the student's own.
 * Undefined where the question is about something that no lesson covers.
 */
export function explainConcept(working: Working & { ask?: string }): Explanation | undefined {
  return withinBudget(MATHS_LIMITS.workPerCall, () => {
    const ask = working.ask?.slice(0, MATHS_LIMITS.lineLength) ?? '';
    const position = positionOf(working);
    const own = position && LESSONS[position.move.concept];
    const asked = [...(own ? [own] : []), ...Object.values(LESSONS)].find(({ askedBy }) => askedBy.test(ask));
    const isAboutTheWork = (ask.toLowerCase().match(/\p{L}{2,}/gu) ?? []).every((word) =>
      ABOUT_THE_WORK.has(word),
    );
    const lesson = asked ?? (isAboutTheWork ? own : undefined);
    const home = Object.entries(TOPICS).find(
      ([, { lessons }]) => lesson && Object.values(lessons).includes(lesson),
    );
    if (!lesson || !home) return undefined;
    const { title, idea, examples } = lesson;
    const secret = position?.secret ?? secretOf([], []);
    const anyLetter = { ...secret, items: secret.items.map(({ value }) => ({ value })) };
    const example = examples.find((steps) => !textStatesAnswer(steps.join(' '), anyLetter)) ?? examples[1];
    const steps = example.map((step) => `- ${step}`).join('\n');
    const yours = position ? `\n\n**Your problem**\n\n${position.progress}${position.move.nudge}` : '';
    return {
      topic: position?.topic ?? (home[0] as TopicName),
      text: `**${title}**\n\n${idea}\n\n**An example**\n\n${steps}${yours}`,
    };
  });
}
