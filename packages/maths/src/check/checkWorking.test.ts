import { describe, expect, it } from 'vitest';
import { checkWorking, type WorkingCheck } from './checkWorking';
import type { WorkingLine } from './sections';

const check = (lines: (string | WorkingLine)[], problem?: string): WorkingCheck =>
  checkWorking({ problem, lines: lines.map((line) => (typeof line === 'string' ? { text: line } : line)) });
const verdicts = ({ lines }: WorkingCheck): string[] => lines.map(({ verdict }) => verdict);
const counterexample = (...lines: string[]): string | undefined => check(lines).lines.at(-1)?.counterexample;

describe('verdicts', () => {
  it('carries an error forward without blaming the later lines', () => {
    const result = check(['2x + 3 = 11', '2x = 14', 'x = 7'], 'Solve 2x + 3 = 11');
    expect(verdicts(result)).toEqual(['right', 'wrong', 'carried']);
    expect(result.lines.map(({ against }) => against)).toEqual(['problem', 0, 1]);
    expect(result).toMatchObject({ firstWrong: 1, start: 'matches', answer: 'wrong' });
  });

  it('notes rounding, a missing constant and a step that needs positive values', () => {
    expect(check(['10/3', '= 3.33']).lines[1]?.note).toMatch(/Rounded/);
    expect(check(['\\int 2x dx', '= x^2']).lines[1]?.note).toMatch(/constant of integration/);
    expect(check(['\\sqrt{x^2}', '= x']).lines[1]?.note).toMatch(/positive/);
  });
});

describe('counterexamples', () => {
  it('gives values that a student can try', () => {
    expect(counterexample('(x+3)^2', '= x^2 + 9')).toBe(
      'At $x = 2$, this line gives $13$, but the line above gives $25$.',
    );
    expect(counterexample('2x = 8', 'x = 5')).toBe(
      'At $x = 5$, this line is true but the line above is not: its left side is $10$ and its right side is $8$.',
    );
  });

  it('names a well-known slip in arithmetic', () => {
    expect(counterexample('3 + 4 * 2', '= 14')).toMatch(/left to right/);
    expect(counterexample('1/2 + 1/3', '= 2/5')).toMatch(/tops and the bottoms/);
  });

  it.each([
    [['17 * 3 + 4', '= 45'], '55'],
    [['x = 91/7', 'x = 12'], '13'],
    [['x^2 = 289', 'x = 17'], '-17'],
    [['x + y = 40', 'x - y = 6', 'x = 21'], '23'],
    [['72 km/h', '= 25 m/s'], '20'],
  ])('for %j does not give away %s', (lines, answer) => {
    expect(counterexample(...lines)).toBeDefined();
    expect(counterexample(...lines)).not.toContain(answer);
  });
});

describe('roles', () => {
  it.each(['prose', 'code', 'diagram', 'crossed_out'] as const)('passes over %s', (role) => {
    const result = check(['2x = 8', { text: 'x = 5', role }, 'x = 4']);
    expect(verdicts(result)).toEqual(['unchecked', 'unchecked', 'follows']);
  });

  it('checks side working only within itself', () => {
    const result = check([
      '2x = 8',
      { text: '3x = 5', role: 'side' },
      'x = 4',
      { text: '8/2 = 5', role: 'side' },
    ]);
    expect(verdicts(result)).toEqual(['unchecked', 'unchecked', 'follows', 'wrong']);
  });

  it('starts afresh at a label', () => {
    expect(check(['2x = 8', { text: 'Next', role: 'label' }, '3x = 9', 'x = 3']).firstWrong).toBeUndefined();
  });

  it('takes a handwritten problem as the problem', () => {
    const result = check([{ text: '\\text{Solve } 2x + 3 = 11', role: 'problem' }, '2x = 14']);
    expect(result).toMatchObject({ firstWrong: 1, start: 'differs' });
  });
});

describe('the start and the answer', () => {
  it.each([
    ['Solve 2x + 3 = 11', ['2x = 8', 'x = 4'], 'matches', 'right'],
    ['Solve 2x + 3 = 11', ['2x = 8', 'x = 4', '2(4) + 3 = 11'], 'matches', 'right'],
    ['Solve 2x + 3 = 11', ['2x = 8'], 'matches', 'unfinished'],
    ['Solve 2x + 3 = 11', ['x = 8/2'], 'matches', 'unfinished'],
    ['Solve (x-2)(x+3) = 0', ['x - 2 = 0', 'x = 2'], 'matches', 'unfinished'],
    ['Solve (x-2)(x+3) = 0', ['x = 2', 'x = -3'], 'matches', 'right'],
    ['Solve sqrt(x+2) = x', ['x + 2 = x^2', 'x = 2 or x = -1'], 'matches', 'wrong'],
    ['Solve sqrt(x+2) = x', ['x + 2 = x^2', 'x = 2 or x = -1', 'x = 2'], 'matches', 'right'],
    ['Solve sqrt(x) = -3', ['x = 9'], 'matches', 'wrong'],
    ['Solve -2x < 6', ['x > -3'], 'matches', 'right'],
    ['Solve x + y = 10 and x - y = 2', ['2x = 12', 'x = 6'], 'matches', 'unfinished'],
    ['Solve x + y = 10 and x - y = 2', ['2x = 12', 'x = 6', 'y = 4'], 'matches', 'right'],
    ['Make t the subject of v = u + at', ['t = (v - u)/a'], 'matches', 'right'],
    ['Work out 1/2 + 1/3', ['= 3/6 + 2/6'], 'matches', 'unfinished'],
    ['Work out 1/2 + 1/3', ['1/2 + 1/3 = 3/6 + 2/6 = 5/6'], 'matches', 'right'],
    ['Expand (x+1)^2', ['(x+1)^2 = x^2 + 2x + 1'], 'matches', 'right'],
    ['Differentiate y = x^2', ["y' = 2x"], 'matches', 'right'],
    [
      'Ann has 3 more than twice what Tom has. She has 11.',
      ['2x - 3 = 11', 'x = 7'],
      'unchecked',
      'unconfirmed',
    ],
  ])('%s: %j', (problem, lines, start, answer) => {
    expect(check(lines, problem)).toMatchObject({ start, answer });
  });
});
