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

  return async (text) => {
    if (!text.trim()) return false;
    for (const secret of secrets) {
      if ((await maths.call('revealsAnswer', text, secret)) === false) continue;
      const answer = secret.answer ?? (work.problem && (await maths.call('solveProblem', work.problem)));
      if (!lastLine || !answer || (await maths.call('checkAnswer', lastLine, answer)) !== 'right')
        return true;
    }
    return false;
  };
}
