import { describe, expect, it } from 'vitest';
import { revealsAnswer } from '../answers/revealsAnswer';
import { checkWorking } from '../check/checkWorking';
import { explainConcept } from './explainConcept';
import { hintLadder } from './hintLadder';
import { LESSONS } from '../topics/topics';

const working = (problem: string | undefined, ...texts: string[]) => ({
  problem,
  lines: texts.map((text) => ({ text })),
});

const PROBLEMS = [
  ['Solve 3(x - 2) = 2x + 5', 'equation', '$3x - 6 = 2x + 5$'],
  ['Solve x/2 + 1/3 = 4', 'equation', '$3x + 2 = 24$'],
  ['Solve x + 4 = 8', 'equation', 'Subtract $4$ from both sides.'],
  ['Solve 5(n - 2) = 3n + 16', 'equation', '$5n - 10 = 3n + 16$'],
  ['Solve x^2 = 3x', 'equation', '$x^{2} - 3x = 0$'],
  ['Solve x^2 - 5x + 6 = 0', 'equation', 'product is $6$'],
  ['Solve sqrt(2x + 1) = 5', 'equation', 'Square both sides'],
  ['Solve -2x < 6', 'inequality', 'reverse'],
  ['Solve 1 < 2x + 3 < 9', 'inequality', '$-2 < 2x < 6$'],
  ['Work out 1/2 + 1/3', 'arithmetic', '\\frac{3}{6} + \\frac{2}{6}'],
  ['Work out 3/4 ÷ 2/5', 'arithmetic', 'reciprocal'],
  ['Calculate 3 + 4 × (5 - 2)', 'arithmetic', 'Work out $5 - 2$'],
  ['Make t the subject of v = u + at', 'formula', 'Subtract $u$'],
  ['Differentiate y = x^3 + 2x', 'derivative', 'each term'],
  ['Differentiate x^2 sin(x)', 'derivative', '$u = x^{2}$'],
  ['Find dy/dx if y = (2x + 1)^3', 'derivative', '$u = 2x + 1$'],
];

describe('hintLadder', () => {
  it.each(PROBLEMS)('%s', (problem, topic, nextStep) => {
    const ladder = hintLadder(working(problem));
    expect(ladder?.topic).toBe(topic);
    expect(ladder?.hints[2]).toContain(nextStep);
    expect(new Set(ladder?.hints).size).toBe(3);
    expect(ladder?.hints.filter((hint) => revealsAnswer(hint, { problem }))).toEqual([]);
  });

  it('starts from where the work has got to, and stops short of the answer', () => {
    const hints = hintLadder(working('Solve 2x + 3 = 11', '2x = 8'))?.hints;
    expect(hints?.[0]).toContain('You have reached $2x = 8$');
    expect(hints?.[2]).toBe('Divide both sides by $2$.');
  });

  it('goes back to the last sound line after a slip', () => {
    const hints = hintLadder(working('Solve 2(x + 3) = 14', '2x + 6 = 14', '2x = 20', 'x = 10'))?.hints;
    expect(hints?.[0]).toContain('after $2x + 6 = 14$');
    expect(hints?.[2]).toContain('Subtract $6$');
  });

  it('asks for a check once there is an answer, and for the other case while one is left', () => {
    expect(hintLadder(working('Solve 2x = 8', 'x = 4'))?.hints[2]).toMatch(/original equation/);
    expect(hintLadder(working('Solve (x - 2)(x + 3) = 0', 'x - 2 = 0', 'x = 2'))?.hints[0]).toMatch(
      /all the values/,
    );
  });

  it('does not take a calculation with units for an answer', () => {
    expect(
      hintLadder(working('Find the acceleration.', 'a = (0 - 20 m/s) / (5 s)', 'a = -4 m/s')),
    ).toBeUndefined();
  });

  it("works from the student's own first line when the problem is in words", () => {
    expect(hintLadder(working('Ann has 3 more than twice what Tom has.', '2x + 3 = 11'))?.hints[2]).toContain(
      '$2x = 8$',
    );
  });

  it.each([undefined, 'Prove that there are infinitely many primes.', 'Why does my loop never end?'])(
    'has nothing for %s',
    (problem) => {
      expect(hintLadder(working(problem))).toBeUndefined();
      expect(explainConcept(working(problem))).toBeUndefined();
    },
  );
});

describe('explainConcept', () => {
  it.each(PROBLEMS)('uses another example for: %s', (problem, topic) => {
    const explanation = explainConcept(working(problem));
    expect(explanation?.topic).toBe(topic);
    expect(revealsAnswer(explanation?.text ?? '', { problem })).toBe(false);
  });

  it('teaches the idea that the student asks about', () => {
    expect(explainConcept({ ...working('Solve 2x = 8'), ask: 'When do I flip the sign?' })?.text).toContain(
      'inequality',
    );
  });

  it.each(Object.entries(LESSONS))('has sound examples of %s', (_concept, { examples }) => {
    for (const steps of examples) {
      const maths = steps.map((step) => /(?:with|:) (\$.*\$)\.$/.exec(step)?.[1]?.replaceAll('$', '') ?? '');
      const lines = maths.map((line, at) => (at > 0 && !/[=<>]|\\[lg]e\b/.test(line) ? `= ${line}` : line));
      const verdicts = checkWorking(working(undefined, ...lines)).lines.map(({ verdict }) => verdict);
      expect(verdicts.slice(1)).toEqual(steps.slice(1).map(() => 'follows'));
    }
  });
});
