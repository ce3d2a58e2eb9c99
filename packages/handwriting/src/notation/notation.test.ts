import { describe, expect, it } from 'vitest';
import { Dice, writeLine } from '../../training';
import { LABEL_INDEX } from './labels';
import { oddness } from './oddness';
import { parseLatex } from './parseLatex';
import { toLatex } from './toLatex';
import { termsOf } from './tree';

const raw = String.raw;

describe('LaTeX', () => {
  it.each([
    ['x ^ 2 _ { 1 }', 'x_{1}^{2}'],
    [raw`\dfrac12 \le \left(x\right)`, raw`\frac{1}{2}\leq(x)`],
    [raw`\sqrt[3]{8}\,\mathrm{m}`, raw`\sqrt[3]{8}m`],
    ['s i n ^ 2 x', raw`\sin^{2}x`],
    ['cosh(x)', raw`\cosh(x)`],
    ['lim_{h->0}sinh', raw`\lim_{h->0}\sin h`],
    ['x=1~or~x=2', raw`x=1\text{ or }x=2`],
    ['Let~u=x', raw`\text{let }u=x`],
    ['cost', raw`\cos t`],
    [raw`\pi r`, raw`\pi r`],
  ])('writes %s as %s', (given, written) => {
    expect(toLatex(parseLatex(given))).toBe(written);
  });

  it('keeps every symbol of the lines that training writes, and knows them all', () => {
    const dice = new Dice(1);
    for (let line = 0; line < 3000; line++) {
      const { row } = writeLine(dice);
      const labels = (terms) => termsOf(terms).map(({ label }) => label.toLowerCase());
      expect(termsOf(row).filter(({ label }) => !LABEL_INDEX.has(label))).toEqual([]);
      expect(labels(parseLatex(toLatex(row)))).toEqual(labels(row));
    }
  });
});

describe('oddness', () => {
  it.each(['2+2=4', '2+2=5', '=-x', raw`\frac{1}{0}`, '|x|', raw`0^{+}`])(
    'finds nothing odd in %s, true or not',
    (latex) => {
      expect(oddness(parseLatex(latex))).toBe(0);
    },
  );

  it.each(['(x+1', 'x)', '|x', 'x+^2y', raw`2\times=4`, 'x+', raw`\frac{(1}{2)}`])(
    'finds %s odd',
    (latex) => {
      expect(oddness(parseLatex(latex))).toBeGreaterThan(0.5);
    },
  );
});
