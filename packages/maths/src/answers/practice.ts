import { ratioOf } from '../expr/build';
import { evaluate } from '../expr/evaluate';
import { isConstant, isNumber, partsOf } from '../expr/tree';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { printStatement } from '../read/printStatement';
import { sidesOf, type Statement } from '../read/statement';
import { splitText } from '../typed';
import { readProblem } from './goal';
import { solve } from './solve';

const ATTEMPTS = 150;
/** Not an exponent, a subscript or the index of a root, which are part of the skill being practised. */
const VARIABLE_NUMBER = /[\^_]\{(?:[^{}]|\{[^{}]*\})*\}|[\^_]\d|\\sqrt\[\d+\]|(\d+)(\.\d+)?/g;

function solutionOf(prompt: string): Statement[] | undefined {
  const { chain, goal } = readProblem(prompt) ?? {};
  const isAmbiguous =
    chain?.entries.some(({ readings }) => readings.length > 1) && !chain.notation.hasCalculus;
  return goal && chain?.problem.direct && !isAmbiguous ? solve(goal, chain.problem.prose) : undefined;
}

const printKey = (solution: readonly Statement[]): string => solution.map(printStatement).join(', ');

/** The answer key, as Markdown, of a problem that is a plain instruction such as "Solve 2x + 3 = 11". */
export function solveProblem(prompt: string): string | undefined {
  return withinBudget(MATHS_LIMITS.workPerCall, () => {
    const solution = solutionOf(prompt);
    return solution && printKey(solution);
  });
}

/** Lehmer's generator. Gives whole numbers below `limit`. */
function generator(seed: number): (limit: number) => number {
  let state = (Math.abs(Math.trunc(seed) || 0) % 2147483646) + 1;
  const next = (limit: number): number => (state = (state * 48271) % 2147483647) % limit;
  next(1);
  return next;
}

/** How awkward the answer is: how many values it has, and whether they are whole, fractions or neither. */
function shapeOf(solution: readonly Statement[]): string {
  const values = solution
    .flatMap(sidesOf)
    .filter(isConstant)
    .map((side) => ratioOf(evaluate(side))?.[1] ?? Infinity);
  const rounded = solution
    .flatMap(sidesOf)
    .flatMap(partsOf)
    .some((part) => part.op === 'number' && part.digits !== undefined && !Number.isInteger(part.value));
  return `${values.length} ${values.every((below) => below === 1)} ${rounded} ${solution.flatMap(sidesOf).some((side) => isNumber(side, 0))}`;
}

const reducibleFractions = (prompt: string): number =>
  [...prompt.matchAll(/\\frac\{(\d+)\}\{(\d+)\}/g)].filter(
    ([, above, below]) => ratioOf(Number(above) / Number(below))?.[1] !== Number(below),
  ).length;

/** The same problem with other numbers, and its key. The answer is as tidy as the original's where that can be found. */
export function varyProblem(prompt: string, seed: number): { prompt: string; answerKey: string } | undefined {
  let fallback: { prompt: string; answerKey: string } | undefined;
  const found = withinBudget(MATHS_LIMITS.workPerCall, () => {
    const original = solutionOf(prompt);
    if (!original) return undefined;
    const segments = splitText(prompt);
    const random = generator(seed);
    const vary = (text: string, whole?: string, decimals = ''): string => {
      const value = Number(whole);
      if (whole === undefined || (value <= 1 && !decimals)) return text;
      const spread = Math.max(4, Math.ceil(value / 2));
      return `${Math.max(2, value - spread) + random(2 * spread + 1)}${decimals}`;
    };
    const rewritten = (change: (latex: string) => string): string =>
      segments
        .map((segment) => (segment.kind === 'maths' ? `$${change(segment.latex)}$` : segment.source))
        .join('');
    const reducible = reducibleFractions(rewritten((latex) => latex));
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const varied = rewritten((latex) => latex.replace(VARIABLE_NUMBER, vary));
      const solution = reducibleFractions(varied) === reducible ? solutionOf(varied) : undefined;
      if (!solution || printKey(solution) === printKey(original)) continue;
      const candidate = { prompt: varied, answerKey: printKey(solution) };
      if (shapeOf(solution) === shapeOf(original)) return candidate;
      fallback ??= candidate;
    }
    return undefined;
  });
  return found ?? fallback;
}
