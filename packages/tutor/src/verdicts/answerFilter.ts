import { quotesFormula } from '../working/sameReading';
import type { TutorTask } from '../working/task';
import { isReadable } from '../working/work';

export type AnswerFilter = (text: string) => Promise<boolean>;

/** An answer that the student has reached is among their last lines. */
const LINES_SEARCHED = 40;
/** Has more than one term. */
const COMPOUND = /[\w)}]\s?[-+]/;

/**
 * Tells whether a text gives away the problem's answer: the one that calculation finds, the key, or any of `answers`.
 * An answer that the student has already reached is no secret. A text that cannot be searched in time
 * counts as giving it away.
 */
export function answerFilter(
  { maths, work, answerKey }: TutorTask,
  answers: (string | null | undefined)[] = [],
): AnswerFilter {
  const known = [...new Set([answerKey, ...answers].filter((answer): answer is string => !!answer?.trim()))];
  const secrets = (known.length > 0 ? known : [undefined]).map((answer) => ({
    problem: work.problem,
    answer,
  }));
  const steps = work.lines
    .filter((line) => isReadable(line) && line.role !== 'side')
    .map((line) => line.text);
  // An expression on its own is the question copied out, and of course it equals the answer.
  const onlyRestates = steps.length === 1 && !/[=<>≤≥]|\\[lg]e/.test(steps.join());
  const lastLine = onlyRestates ? undefined : steps.at(-1);

  // Calculation looks for solved forms, and misses an answer such as `3x + y = 5` or a factorised equation.
  const seen = [
    work.problem ?? '',
    ...work.lines
      .filter(isReadable)
      .slice(-LINES_SEARCHED)
      .map((line) => `$${line.text}$`),
  ];
  const unseenFormulas = known.filter(
    (answer) => COMPOUND.test(answer) && !seen.some((text) => quotesFormula(text, answer)),
  );

  /** Both tests, because `2x = 8` is equivalent to `x = 4` without being it. */
  async function isReached(secret: (typeof secrets)[number]): Promise<boolean> {
    if (!lastLine || !(await maths.call('revealsAnswer', `$${lastLine}$`, secret))) return false;
    const answer = secret.answer ?? (await maths.call('solveProblem', work.problem ?? ''));
    return answer !== undefined && (await maths.call('checkAnswer', lastLine, answer)) === 'right';
  }

  return async (text) => {
    if (!text.trim()) return false;
    if (unseenFormulas.some((formula) => quotesFormula(text, formula))) return true;
    for (const secret of secrets) {
      if ((await maths.call('revealsAnswer', text, secret)) !== false && !(await isReached(secret)))
        return true;
    }
    return false;
  };
}
