import { expect, it } from 'vitest';
import { isSameReading } from './sameReading';

it.each([
  ['2 \\times \\left(x^{2}\\right) \\leq 3', '2·(x^2) ≤ 3.'],
  ['v = 3\\,\\text{m/s}', 'v=3 \\mathrm{m/s}'],
  ['(75 kg)(9.80 m/s^{2})', '(75\\,\\mathrm{kg})(9.80\\,\\mathrm{m/s^2})'],
  ['x=1 or x=2', 'x=1\\text{ or }x=2'],
  ['\\dfrac{1}{2}', '\\frac12'],
])('%s is %s', (first, second) => expect(isSameReading(first, second)).toBe(true));

it.each([
  ['\\frac{1}{23}', '\\frac{12}{3}'],
  ['2^{10}', '2^{1}0'],
  ['x = -1', 'x = 1'],
  ['\\frac{1}{2}x', '\\frac{1}{2x}'],
  ['\\sqrt{2}x', '\\sqrt{2x}'],
  ['2\\frac{1}{2}', '\\frac{21}{2}'],
  ['x^{2}/3', 'x^{2/3}'],
  ['e^{2}x', 'e^{2x}'],
  ['1.5', '15'],
  ['x < 2', 'x \\le 2'],
  ['X', 'x'],
])('%s is not %s', (first, second) => expect(isSameReading(first, second)).toBe(false));
