import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { describe, expect, it } from 'vitest';
import { solveProblem, varyProblem } from '../answers/practice';
import { toLatex } from '../syntax/parse';
import { checkWorking } from './checkWorking';

/** A solution that is built from its answer, so that it is right without the checker's word. `#` is the variable. */
interface Worked {
  verb: 'solve' | 'expand' | 'differentiate' | 'find';
  maths: string;
  lines: string[];
  /** A last line that is wrong. */
  slip: string;
}

const RUNS = { seed: 13, numRuns: 40 };
const small = fc.integer({ min: 2, max: 9 });
const numbers = fc.tuple(small, small, small);

const KINDS: ((a: number, b: number, c: number) => Worked)[] = [
  (a, b, c) => ({
    verb: 'solve',
    maths: `${a}(# + ${b}) = ${a * (b + c)}`,
    lines: [`${a}# + ${a * b} = ${a * (b + c)}`, `${a}# = ${a * c}`, `# = ${c}`],
    slip: `# = ${c + 1}`,
  }),
  (a, b) => ({
    verb: 'solve',
    maths: `#^2 - ${2 * a + b}# + ${a * (a + b)} = 0`,
    lines: [`(# - ${a})(# - ${a + b}) = 0`, `# = ${a}, # = ${a + b}`],
    slip: `# = -${a}, # = ${a + b}`,
  }),
  (a, b, c) => ({
    verb: 'solve',
    maths: `${b} - ${a}# < ${b + a * c}`,
    lines: [`-${a}# < ${a * c}`, `# > -${c}`],
    slip: `# < -${c}`,
  }),
  (a, b, c) => ({
    verb: 'solve',
    maths: `sqrt(# + ${b}) = ${a + c}`,
    lines: [`# + ${b} = ${(a + c) ** 2}`, `# = ${(a + c) ** 2 - b}`],
    slip: `# = ${(a + c) ** 2 + b}`,
  }),
  (a, b) => ({
    verb: 'solve',
    maths: `2^(# + ${b}) = ${2 ** a}`,
    lines: [`# + ${b} = ${a}`, `# = ${a - b}`],
    slip: `# = ${a + b}`,
  }),
  (a, b, c) => ({
    verb: 'expand',
    maths: `(${a}# + ${b})(# + ${c})`,
    lines: [`= ${a}#^2 + ${a * c}# + ${b}# + ${b * c}`, `= ${a}#^2 + ${a * c + b}# + ${b * c}`],
    slip: `= ${a}#^2 + ${a * c + b + 1}# + ${b * c}`,
  }),
  (a, b, c) => ({
    verb: 'differentiate',
    maths: `f(#) = ${a}#^3 + ${b}sin(${c}#)`,
    lines: [`f'(#) = ${3 * a}#^2 + ${b * c}cos(${c}#)`],
    slip: `f'(#) = ${3 * a}#^2 + ${b}cos(${c}#)`,
  }),
  (a, b) => ({
    verb: 'find',
    maths: `∫ (${3 * a}#^2 + ${b}) d#`,
    lines: [`= ${a}#^3 + ${b}# + C`],
    slip: `= ${6 * a}# + C`,
  }),
];

const WORDINGS: Record<Worked['verb'], string[]> = {
  solve: ['Solve @', 'Please solve @.', '1. Solve @', 'Determine # if @', 'Solve @. Explain your logic.'],
  expand: ['Expand @', 'Please expand @.', 'Q4. Multiply out @', 'Expand and simplify @ (2 marks)'],
  differentiate: ['Differentiate @', "Determine f'(#), where @.", '3) Find the derivative of @'],
  find: ['Find @', 'Determine @.', 'Please evaluate @, showing your working.'],
};

const worked = fc.tuple(fc.constantFrom(...KINDS), numbers).map(([kind, values]) => kind(...values));

interface Style {
  wording?: number;
  letter?: string;
  latex?: boolean;
}

function verdicts({ verb, maths, lines, slip }: Worked, slips: boolean, style: Style = {}) {
  const named = (text: string): string => text.replaceAll('#', style.letter ?? 'x');
  const written = (text: string): string => (style.latex ? toLatex(named(text)) : named(text));
  const wording = WORDINGS[verb][(style.wording ?? 0) % WORDINGS[verb].length] ?? '';
  const check = checkWorking({
    problem: named(wording).replace('@', () => (style.latex ? `$${written(maths)}$` : written(maths))),
    lines: (slips ? [...lines.slice(0, -1), slip] : lines).map((line) => ({ text: written(line) })),
  });
  return { answer: check.answer, lines: check.lines.map(({ verdict }) => verdict) };
}

describe('generated working', () => {
  it('is ticked and confirmed when it is right', () => {
    fc.assert(
      fc.property(worked, (one) => {
        expect(verdicts(one, false)).toEqual({ answer: 'right', lines: one.lines.map(() => 'right') });
      }),
      RUNS,
    );
  });

  it('is ringed on the line that slips', () => {
    fc.assert(
      fc.property(worked, (one) => {
        const { answer, lines } = verdicts(one, true);
        expect([answer, lines.indexOf('wrong')]).toEqual(['wrong', lines.length - 1]);
      }),
      RUNS,
    );
  });

  it.each<[string, fc.Arbitrary<Style>]>([
    ['the instruction is reworded', fc.record({ wording: fc.nat(20) })],
    ['the variable is renamed', fc.record({ letter: fc.constantFrom(...'tpuwyn') })],
    ['it is written in LaTeX', fc.constant({ latex: true })],
  ])('keeps its verdicts when %s', (_change, styles) => {
    fc.assert(
      fc.property(worked, fc.boolean(), styles, (one, slips, style) => {
        expect(verdicts(one, slips, style)).toEqual(verdicts(one, slips));
      }),
      { ...RUNS, numRuns: 100 },
    );
  });
});

describe('generated keys', () => {
  /** mathjs parses and evaluates by itself, so it is a second method. */
  const valueOf = (latex: string, x = 0): number =>
    evaluate(
      latex
        .replace(/\^\{(\d+)\}/g, '^$1')
        .replace(/\\sqrt\{([^{}]*)\}/g, ' sqrt($1)')
        .replace(/\\frac\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))')
        .replace(/\\left|\\right|\+ C$/g, '')
        .replace(/x(?=\()/g, 'x*'),
      { x },
    ) as number;
  const mathsIn = (text: string): string[] => [...text.matchAll(/\$([^$]*)\$/g)].map(([, one = '']) => one);
  const right = (latex: string): string => latex.split('=').at(-1) ?? '';
  const slope = (latex: string, x: number): number =>
    (valueOf(latex, x + 1e-5) - valueOf(latex, x - 1e-5)) / 2e-5;
  const atRoot = (given: string, key: string): number =>
    valueOf(`${given.replace('=', '-(')})`, valueOf(right(key)));

  it.each<[string, (given: string, key: string) => number]>([
    ['Solve 3(x - 2) = 2x + 5', atRoot],
    ['Solve x^2 - 4x - 3 = 0', atRoot],
    ['Work out 1/2 + 2/3', (given, key) => valueOf(given) - valueOf(key)],
    ['Expand (2x + 3)(x - 4)', (given, key) => valueOf(given, 1.7) - valueOf(key, 1.7)],
    ['Differentiate y = 4x^3 + 2x', (given, key) => slope(right(given), 1.7) - valueOf(key, 1.7)],
    ['Integrate 3x^2 + 4', (given, key) => valueOf(given, 1.7) - slope(key, 1.7)],
  ])('agree with mathjs: %s', (prompt, gap) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const varied = varyProblem(prompt, seed);
        const [given = ''] = mathsIn(varied?.prompt ?? '');
        const keys = mathsIn(varied?.answerKey ?? '');
        expect(keys).not.toEqual([]);
        for (const key of keys) expect(gap(given, key)).toBeCloseTo(0, 4);
      }),
      { ...RUNS, numRuns: 6 },
    );
  });

  it.each([
    ['Work out 2^40', '$1099511627776$'],
    ['Work out 3^40', '$12157665459056928801$'],
    ['Simplify √8', '$2\\sqrt{2}$'],
  ])('are exact: %s', (prompt, key) => {
    expect(solveProblem(prompt)).toBe(key);
  });
});
