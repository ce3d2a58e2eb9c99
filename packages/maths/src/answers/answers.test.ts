import { describe, expect, it } from 'vitest';
import { checkAnswer, verifyAnswerKey } from './checkAnswer';
import { solveProblem, varyProblem } from './practice';
import { revealsAnswer } from './revealsAnswer';

describe('revealsAnswer', () => {
  const linear = { problem: 'Solve 2x + 3 = 11' };
  it.each([
    ['So $x = 4$.', linear],
    ['You get 4 = x', linear],
    ['Then $x = \\frac{8}{2}$', linear],
    ['x = 4.0', linear],
    ['The answer is **4**.', linear],
    ['So x is four.', linear],
    ['So $x$ must be four', linear],
    ['Try 4 and see.', linear],
    ['Notice that $2(4) + 3 = 11$.', linear],
    ['One root is $-3$.', { problem: 'Solve x^2 + x - 6 = 0' }],
    ['So $-3 < x$.', { problem: 'Solve -2x < 6' }],
    ['So x is greater than -3.', { problem: 'Solve -2x < 6' }],
    ['It lies in $(-3, \\infty)$.', { problem: 'Solve -2x < 6' }],
    ['That makes 10/12.', { problem: 'Work out 1/2 + 1/3' }],
    ['It is about 0.83.', { problem: 'Work out 1/2 + 1/3' }],
    ['You should find $2 + 3x \\cdot x$.', { problem: 'Differentiate x^3 + 2x' }],
    ['So $t = \\frac{v}{a} - \\frac{u}{a}$.', { problem: 'Make t the subject of v = u + at' }],
    ['The car does 72 km/h.', { problem: 'How fast is the car?', answer: '20 m/s' }],
    ['The force is 2400 N.', { answer: '$F = 2.4\\,\\mathrm{kN}$' }],
    ['Think of a Binary Search.', { problem: 'Which algorithm fits?', answer: 'binary search' }],
    ['That is $O(n^2)$.', { answer: 'O(n^2)' }],
    ['It runs in $O(n \\log n)$.', { problem: 'How fast is merge sort?', answer: 'O(n log n)' }],
  ])('catches %s', (text, about) => {
    expect(revealsAnswer(text, about)).toBe(true);
  });

  it.each([
    ['Subtract 3 from both sides to get $2x = 8$.', linear],
    ['Look again at line 4.', linear],
    ['There are four steps.', linear],
    ['For example, $3y = 15$ gives $y = 5$.', linear],
    ['Subtract $4$ from both sides of $x + 4 = 8$.', { problem: 'Solve x + 4 = 8' }],
    ['What is the 4 doing to x?', { problem: 'Solve x + 4 = 8' }],
    [
      'Rewrite $\\frac{1}{2} + \\frac{1}{3}$ as $\\frac{3}{6} + \\frac{2}{6}$.',
      { problem: 'Work out 1/2 + 1/3' },
    ],
    ['Multiply out $(x+1)(x+2)$.', { problem: 'Expand (x+1)(x+2)' }],
    ['Can you write $x^2 - 5x + 6$ as a product?', { problem: 'Factorise x^2 - 5x + 6' }],
    ['Make one side zero, since a product is zero only if a factor is.', { problem: 'Solve x^2 = 3x' }],
    ['What does the loop do on an empty list?', { problem: 'Why does my code crash?' }],
  ])('lets through %s', (text, about) => {
    expect(revealsAnswer(text, about)).toBe(false);
  });
});

describe('checkAnswer', () => {
  it.each([
    ['4', '$x = 4$', 'right'],
    ['x = 5', '$x = 4$', 'wrong'],
    ['0.5', '1/2', 'right'],
    ['3.33', '$\\frac{10}{3}$', 'right'],
    ['10/3', '3.33', 'right'],
    ['x = 3, 2', '$x = 2$ or $x = 3$', 'right'],
    ['x = 2', '$x = 2$ or $x = 3$', 'wrong'],
    ['y = 4, x = 6', '$x = 6$, $y = 4$', 'right'],
    ['x = 4, y = 6', '$x = 6$, $y = 4$', 'wrong'],
    ['(3, inf)', '$x > 3$', 'right'],
    ['x >= 3', '$x > 3$', 'wrong'],
    ['72 km/h', '20 m/s', 'right'],
    ['20 J', '20 N', 'wrong'],
    ['2 + 3x^2', "$f'(x) = 3x^2 + 2$", 'right'],
    ['(x+1)^2 + C', 'x^2 + 2x + C', 'right'],
    ['x^2 - 5x + 6', '(x-2)(x-3)', 'undecided'],
    ['1/2 + 1/3', '5/6', 'undecided'],
    ['12', 'The area of the shape is $12$.', 'right'],
    ['Binary search.', 'binary search', 'right'],
    ['halving the range', 'binary search', 'undecided'],
  ])('%s against %s is %s', (answer, key, verdict) => {
    expect(checkAnswer(answer, key)).toBe(verdict);
  });
});

describe('keys', () => {
  const KEYS = [
    ['Solve 3(x - 2) = 2x + 5', '$x = 11$', 'x = 1'],
    ['Solve x^2 - 5x + 6 = 0', '$x = 2$ or $x = 3$', 'x = 2'],
    ['Solve -2x + 1 < 7', '$x > -3$', 'x < -3'],
    ['Solve x + y = 10 and x - y = 2', '$x = 6$, $y = 4$', 'x = 4, y = 6'],
    ['Work out 1/2 + 1/3', '$\\frac{5}{6}$', '2/5'],
    ['Expand (x + 2)(x + 3)', '$x^{2} + 5x + 6$', 'x^2 + 6'],
    ['Factorise x^2 - 5x + 6', '$(x - 2)(x - 3)$', '(x + 2)(x + 3)'],
    ['Differentiate y = 4x^3 + 2x', '$12x^{2} + 2$', '12x^2'],
    ['Integrate 3x^2 + 4', '$x^{3} + 4x + C$', '6x + C'],
  ];

  it.each(KEYS)('solves and verifies: %s', (prompt, key, wrongKey) => {
    expect(solveProblem(prompt)).toBe(key);
    expect(verifyAnswerKey(prompt, key)).toBe('right');
    expect(verifyAnswerKey(prompt, wrongKey)).toBe('wrong');
  });

  it.each(KEYS)('varies: %s', (prompt, key) => {
    for (const seed of [1, 2, 3]) {
      const varied = varyProblem(prompt, seed) ?? { prompt, answerKey: key };
      expect(varied.answerKey).not.toBe(key);
      expect(verifyAnswerKey(varied.prompt, varied.answerKey)).toBe('right');
      expect(varyProblem(prompt, seed)).toEqual(varied);
    }
  });

  it.each([
    'Find the distance between the roots of x^2 - 5x + 6 = 0',
    'Why is 2x + 3 = 11 linear?',
    'Define entropy.',
  ])('does not guess at: %s', (prompt) => {
    expect(solveProblem(prompt)).toBeUndefined();
    expect(verifyAnswerKey(prompt, '5')).toBe('undecided');
  });
});
