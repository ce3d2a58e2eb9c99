import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parse, toLatex } from './parse';
import { join } from './pieces';

const table = (rows: string) =>
  rows
    .trim()
    .split('\n')
    .map((row) => row.trim().split(/ {2,}/) as [string, string]);

describe('toLatex', () => {
  it.each(
    table(String.raw`
      2^10                      2^{10}
      2**-3                     2^{-3}
      2^3^2                     2^{3^{2}}
      x^(n+1)                   x^{n+1}
      x^2y                      x^{2}y
      sqrt(2)/2                 \frac{\sqrt{2}}{2}
      √(x+1) + cbrt(8)          \sqrt{x+1}+\sqrt[3]{8}
      2*3*4                     2\times 3\times 4
      a_1*R2                    a_{1}\cdot R_{2}
      v_max                     v_{\mathrm{max}}
      x² − 3x ≤ 10              x^{2}-3x\le 10
      𝑥⁻¹ ÷ ½                   x^{-1}\div\frac{1}{2}
      (-b +- sqrt(D))/2a        \frac{-b\pm\sqrt{D}}{2a}
      -6+-8                     -6+-8
      2 1/2                     2\frac{1}{2}
      1/2 / 3/4                 \frac{\frac{1}{2}}{\frac{3}{4}}
      (1/2)x                    \left(\frac{1}{2}\right)x
      d/dx(x^2)                 \frac{d}{dx}(x^{2})
      |x-1|/2                   \frac{|x-1|}{2}
      P(A|B)/2                  \frac{P(A|B)}{2}
      sinx/cosx                 \frac{\sin x}{\cos x}
      sin pi/6                  \sin\frac{\pi}{6}
      log2(8)                   \log_{2}(8)
      2pir                      2\pi r
      3 x 10^8 m/s              3\times 10^{8}\,\mathrm{m/s}
      1.6e-19                   {1.6\times 10^{-19}}
      5kg * 2m/s²               5\,\mathrm{kg}\times 2\,\mathrm{m/s^{2}}
      100 m / 5 s               \frac{100\,\mathrm{m}}{5\,\mathrm{s}}
      9.81 m/s2                 9.81\,\mathrm{m/s^{2}}
      lim x->0 sin(x)/x         \lim_{x\to 0}\frac{\sin(x)}{x}
      F = 2mg                   F=2mg
      v = u + at                v=u+at
      30° + 20%                 30^{\circ}+20\%
      so x=2 or x=-3            \text{so }x=2\text{ or }x=-3
      5!=120                    5!=120
      x != 3                    x\ne 3
      {1,2}                     \{1,2\}
      [0, 1)                    [0,1)
      $x = 3$                   x=3
      $5 + $6                   \$5+\$6
      \frac12 + x^10            \frac{1}{2}+x^{10}
      \sqrt[3]{x}               \sqrt[3]{x}
      72\,\mathrm{km/h}         72\,\mathrm{km/h}
      \left(a+b\right)^2        \left(a+b\right)^{2}
      x^                        x^`),
  )('%s', (typed, latex) => expect(toLatex(typed)).toBe(latex));

  it('keeps the value of any sum that is typed with the usual precedence', () => {
    const { sum } = fc.letrec<{ sum: string; operand: string }>((tie) => ({
      operand: fc.oneof(
        { maxDepth: 3 },
        fc.integer({ min: 2, max: 99 }).map(String),
        tie('sum').map((inner) => `(${inner})`),
        tie('sum').map((inner) => `sqrt(${inner})`),
      ),
      sum: fc
        .tuple(
          tie('operand'),
          fc.array(fc.tuple(fc.constantFrom(...'+*/'), tie('operand')), { maxLength: 3 }),
        )
        .map(([first, rest]) => first + rest.flat().join('')),
    }));
    const valueOf = (source: string) => Number(new Function('sqrt', `return ${source}`)(Math.sqrt));
    const asScript = (latex: string) => {
      let script = latex.replace(/\\left|\\right/g, '').replace(/\\times|\\cdot/g, '*');
      for (let before = ''; before !== script;) {
        before = script;
        script = script
          .replace(/\\frac\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))')
          .replace(/\\sqrt\{([^{}]*)\}/g, 'sqrt($1)');
      }
      return script;
    };
    fc.assert(
      fc.property(sum, (typed) => {
        expect(valueOf(asScript(toLatex(typed))) / valueOf(typed)).toBeCloseTo(1, 9);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('parse', () => {
  it.each([
    ['1/2x', ['\\frac{1}{2}x', '\\frac{1}{2x}']],
    ['e^2x', ['e^{2x}', 'e^{2}x']],
    ['x^1/2', ['x^{1/2}', '\\frac{x^{1}}{2}']],
    ['2 m + 3', ['2\\,\\mathrm{m}+3', '2m+3']],
    ['2x + 3', ['2x+3']],
  ])('%s', (typed, readings) => expect(parse(typed).map(join)).toEqual(readings));
});
