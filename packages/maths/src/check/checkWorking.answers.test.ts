import { describe, expect, it } from 'vitest';
import { SOLUTIONS } from '../../test/solutions';
import { checkWorking } from './checkWorking';

const linesOf = (...texts: string[]) => texts.map((text) => ({ text }));

describe('whole solutions', () => {
  it.each(SOLUTIONS.trim().split(/\n\s*/))('are confirmed: %s', (row) => {
    const [problem, working = ''] = row.split(' :: ');
    const check = checkWorking({ problem, lines: linesOf(...working.split(' ;; ')) });
    expect([check.firstWrong, check.answer]).toEqual([undefined, 'right']);
  });

  it.each([
    ['Find the critical points of f(x) = x^2 - 4x', "f'(x) = 2x - 4", '2x + 4 = 0', 'x = -2'],
    ['Solve sin x = 1/2 on [0, 4π)', 'x = π/6, 5π/6'],
    ['Solve AX = B for X, where A and B are matrices', 'X = BA^(-1)'],
    ['Find lim x->0 sin(x)/x', '= 0'],
    ['A pen costs 3 more than a pencil, and both cost 7. What does a pencil cost?', 'x + 3 = 7', 'x = 4'],
  ])('are neither confirmed nor ticked at the end: %s', (problem, ...lines) => {
    const check = checkWorking({ problem, lines: linesOf(...lines) });
    expect(check.answer).not.toBe('right');
    expect(check.lines.at(-1)?.verdict).not.toBe('right');
  });

  it('answers for each part', () => {
    const check = checkWorking({
      problem: 'Solve (a) 2x = 6 (b) 3x = 12',
      lines: linesOf('(a) x = 3', '(b) x = 5'),
    });
    expect(check.parts.map(({ answer }) => answer)).toEqual(['right', 'wrong']);
    expect([check.firstWrong, check.answer]).toEqual([1, 'wrong']);
  });
});

describe("the book's answer", () => {
  const problem = 'A pen costs 3 more than a pencil, and both cost 7. What does a pencil cost?';
  it.each([
    ['right', 'x + x + 3 = 7', 'x = 2'],
    ['wrong', 'x + 3 = 7', 'x = 4'],
  ])('makes a word problem %s', (answer, ...lines) => {
    expect(checkWorking({ problem, key: '2', lines: linesOf(...lines) }).answer).toBe(answer);
  });
});

describe("the caller's context", () => {
  it('lifts a ring, and is shown as assumed', () => {
    const working = { problem: 'Tidy this up for a debt.', lines: linesOf('\\sqrt{x^2}', '= -x') };
    const check = checkWorking({ ...working, context: { conditions: ['x < 0'] } });
    expect(checkWorking(working).firstWrong).toBe(1);
    expect(check.firstWrong).toBeUndefined();
    expect(check.assumed.join()).toContain('x < 0');
  });
});
