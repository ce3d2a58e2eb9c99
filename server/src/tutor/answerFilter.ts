import type { MathsPool } from './mathsPool';
import { isReadable, type Work } from './work';

export type AnswerFilter = (text: string) => Promise<boolean>;

/**
 * Tells whether a text gives away the problem's answer: the one that calculation finds, or any of `answers`.
 * An answer that the student has already reached is no secret. A text that cannot be searched in time
 * counts as giving it away.
 */
export function answerFilter(
  maths: MathsPool,
  work: Work,
  answers: (string | null | undefined)[],
): AnswerFilter {
  const known = [...new Set(answers.filter((answer): answer is string => !!answer?.trim()))];
  const secrets = (known.length > 0 ? known : [undefined]).map((answer) => ({
    problem: work.problem,
    answer,
  }));
  const lastLine = work.lines.findLast((line) => isReadable(line) && line.role !== 'side')?.text;

  /** Both tests, because `2x = 8` is equivalent to `x = 4` without being it. */
  async function isReached(secret: (typeof secrets)[number]): Promise<boolean> {
    if (!lastLine || !(await maths.call('revealsAnswer', `$${lastLine}$`, secret))) return false;
    const answer = secret.answer ?? (await maths.call('solveProblem', work.problem ?? ''));
    return answer !== undefined && (await maths.call('checkAnswer', lastLine, answer)) === 'right';
  }

  return async (text) => {
    if (!text.trim()) return false;
    for (const secret of secrets) {
      if ((await maths.call('revealsAnswer', text, secret)) !== false && !(await isReached(secret)))
        return true;
    }
    return false;
  };
}
