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
  const bias = expectedLetters([problem]);
  expect(LABELS.filter((_, label) => bias[label] > 0).join(' ')).toBe(letters);
});
