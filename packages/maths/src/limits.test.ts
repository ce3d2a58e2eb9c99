import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALL_CHAINS } from '../test';
import {
  checkAnswer,
  checkWorking,
  explainConcept,
  hintLadder,
  revealsAnswer,
  solveProblem,
  varyProblem,
  verifyAnswerKey,
} from '.';

const SEED = 20_270_106;
const HANG_GUARD_MS = 5000;
const asLines = (texts: string[]) => texts.map((text) => ({ text }));

describe('hostile input', () => {
  it.each([
    ['a tower of powers', '9^9^9^9'],
    ['a tower in braces', '9^{9^{9^{9}}}'],
    ['a huge factorial', '(9^9)!'],
    ['3,000 brackets', `${'('.repeat(3000)}1${')'.repeat(3000)}`],
    ['400 brackets', `${'('.repeat(400)}1${')'.repeat(400)}`],
    ['malformed nesting', `${'('.repeat(15)}1+${')'.repeat(15)}`],
    ['a megabyte', '1+'.repeat(500_000)],
    ['nested integrals', `${'\\int_0^1 '.repeat(8)}x${' dx'.repeat(8)}`],
    ['nested derivatives', `${'\\frac{d}{dx}'.repeat(40)}x^{x^{x}}`],
  ])('leaves %s unchecked', (_name, text) => {
    const started = Date.now();
    const { lines } = checkWorking({ problem: text, lines: asLines([text, '= 7']) });
    expect(lines.map(({ verdict }) => verdict)).toEqual(['unchecked', 'unchecked']);
    expect(Date.now() - started).toBeLessThan(HANG_GUARD_MS);
  });

  it('goes on checking after a line that is too costly', () => {
    const costly = `${'\\int_0^1 '.repeat(8)}x${' dx'.repeat(8)} = 1`;
    expect(checkWorking({ lines: asLines([costly, '2x = 8', 'x = 5']) }).firstWrong).toBe(2);
  });

  it('finds an error at the end of a full page', () => {
    const lines = Array.from({ length: 199 }, (_, at) => `2x + ${at} = ${8 + at}`);
    expect(checkWorking({ lines: asLines([...lines, 'x = 5']) }).firstWrong).toBe(199);
  });

  it('stops working on 2,000 long lines', () => {
    const started = Date.now();
    const lines = Array.from({ length: 2000 }, (_, at) => `${'\\sin(x)+'.repeat(110)}1 = ${at}`);
    expect(checkWorking({ lines: asLines(lines) }).lines.at(-1)?.verdict).toBe('unchecked');
    expect(Date.now() - started).toBeLessThan(HANG_GUARD_MS);
  });
});

describe('fuzzing', () => {
  const pieces =
    String.raw`x y 0 1 2 3.5 + - * / ^ _ = < \le \ne \pm ( ) [ ] { } | , ! ' % ° \frac \sqrt \sin \ln \log \int
    dx \frac{d}{dx} f(x) or and when \text{ } \mathrm{m} kg \pi e i \infty \in \to : ; $ \\ constructor`.split(
      /\s+/,
    );
  const soup = fc.array(fc.constantFrom(...pieces), { maxLength: 12 }).map((parts) => parts.join(' '));
  const real = fc.constantFrom(
    ...Object.values(ALL_CHAINS).flatMap((rows) => rows.replace(/[✗✓?] /g, '').split(/\n\s*| ;; | :: /)),
  );
  const line = fc.oneof(soup, real, real, fc.string({ unit: 'binary' }));

  it('gives every line a verdict, and every wrong one a readable counterexample', () => {
    fc.assert(
      fc.property(fc.array(line, { maxLength: 6 }), line, (texts, problem) => {
        const { lines } = checkWorking({ problem, lines: asLines(texts) });
        expect(lines).toHaveLength(texts.length);
        for (const { verdict, counterexample } of lines) {
          if (verdict === 'wrong') expect(counterexample).toMatch(/^(?!.*(?:NaN|undefined|Infinity)).+\.$/);
        }
      }),
      { seed: SEED, numRuns: 800 },
    );
  });

  it('never throws from the tutor or the answer checks', () => {
    const instruction = fc.constantFrom(
      'Solve',
      'Differentiate',
      'Work out',
      'Make x the subject of',
      'Factorise',
      'Integrate',
    );
    fc.assert(
      fc.property(instruction, line, line, (verb, maths, other) => {
        const working = { problem: `${verb} $${maths}$`, lines: asLines([other]) };
        const texts = [
          hintLadder(working)?.hints,
          explainConcept(working)?.text,
          solveProblem(working.problem),
        ];
        expect(texts.join()).not.toMatch(/NaN|undefined|Infinity/);
        expect(() => [
          revealsAnswer(other, working),
          checkAnswer(maths, other),
          verifyAnswerKey(working.problem, other),
        ]).not.toThrow();
      }),
      { seed: SEED, numRuns: 400 },
    );
    expect(varyProblem('Solve 9^9^9^9 = x', NaN)).toBeUndefined();
  });

  it('accepts a sound solution of any linear equation, and finds a slip put into it', () => {
    const nonZero = fc.integer({ min: -60, max: 60 }).filter((n) => n !== 0);
    fc.assert(
      fc.property(nonZero, nonZero, nonZero, nonZero, (a, b, x, slip) => {
        const solve = (error: number) =>
          checkWorking({
            lines: asLines([
              `${a}(x + ${b}) = ${a * (x + b)}`,
              `${a}x + ${a * b + error} = ${a * (x + b)}`,
              `${a}x = ${a * x - error}`,
            ]),
          });
        expect(solve(0).lines.map(({ verdict }) => verdict)).toEqual(['unchecked', 'follows', 'follows']);
        expect(solve(slip).lines.map(({ verdict }) => verdict)).toEqual(['unchecked', 'wrong', 'carried']);
      }),
      { seed: SEED, numRuns: 200 },
    );
  });
});
