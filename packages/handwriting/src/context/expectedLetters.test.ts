import { expect, it } from 'vitest';
import { LABELS } from '../notation/labels';
import { expectedLetters } from './expectedLetters';

it.each([
  ['Solve 2x + 3 = 11', 'x'],
  ['Solve for y.', 'y'],
  ['A ball is thrown at a speed v. Find h if v^2 = 2gh.', 'g h v'],
  [String.raw`Simplify $\frac{ab}{\cos\theta}$`, String.raw`a b \theta co os cos`],
  ['What is the area when A = πr²?', String.raw`r A \pi`],
  ['She ran 8 miles in an hour.', ''],
])('expects the letters of "%s"', (problem, letters) => {
  const bias = expectedLetters([problem]).labels;
  expect(LABELS.filter((_, label) => bias[label] > 0).join(' ')).toBe(letters);
});

it("holds the other case of a problem's letter less likely than a new letter", () => {
  const { labels } = expectedLetters(['Solve 2x = 6']);
  expect(labels[LABELS.indexOf('X')]).toBeLessThan(labels[LABELS.indexOf('Y')]);
});

it("expects a function's letters inside it, and not on their own", () => {
  const { ofReading } = expectedLetters([String.raw`Find $\sin x$`]);
  expect(ofReading(String.raw`1+\sin x`)).toBeCloseTo(0);
  expect(ofReading(String.raw`i+\sin x`)).toBeLessThan(-1);
});
