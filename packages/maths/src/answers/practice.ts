import { checkWorking } from '../check/checkWorking';
import { setUpProblem, type SetUp } from '../check/setUp';
import { ratioOf } from '../expr/build';
import { evaluate } from '../expr/evaluate';
import { rootsOf } from '../expr/roots';
import { isConstant, keyOf, variablesOf } from '../expr/tree';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { printStatement } from '../read/printStatement';
import { sidesOf, type Statement } from '../read/statement';
import { splitText } from '../typed';
import { calculatedKey, exactKey } from './key';

const ATTEMPTS = 150;
/** Not an exponent, a subscript or the index of a root, which are part of the skill being practised. */
const VARIABLE_NUMBER = /[\^_]\{(?:[^{}]|\{[^{}]*\})*\}|[\^_]\d|\\sqrt\[\d+\]|(\d+)(\.\d+)?/g;
/** A range of angles stays as it is. */
const ANGLE_RANGE = /(?:<|\\le|^\[).*(?:\\pi|\\circ|360|180)/;

/** A key is given only if the checker, shown it as working, confirms it. */
function confirmedKey(prompt: string, problem: SetUp): string | undefined {
  const lines = problem.context.doubtful ? undefined : exactKey(problem)?.map(printStatement);
  const check = lines && checkWorking({ problem: prompt, lines: lines.map((text) => ({ text })) });
  return check?.answer === 'right' ? lines?.join(', ') : undefined;
}

/** The answer key, as Markdown, of a problem that one of the topics can work out. */
export function solveProblem(prompt: string): string | undefined {
  return withinBudget(MATHS_LIMITS.workPerCall, () => confirmedKey(prompt, setUpProblem(prompt)));
}

/** Lehmer's generator. Gives whole numbers below `limit`. */
function generator(seed: number): (limit: number) => number {
  let state = (Math.abs(Math.trunc(seed) || 0) % 2147483646) + 1;
  const next = (limit: number): number => (state = (state * 48271) % 2147483647) % limit;
  next(1);
  return next;
}

const valuesIn = (key: readonly Statement[]): number[] =>
  key
    .flatMap(sidesOf)
    .flatMap((side) => (side.op === 'matrix' ? side.args : [side]))
    .filter(isConstant)
    .map((side) => evaluate(side));

/** How awkward the answer is: how many values it has, and whether they are whole, fractions or neither. */
function shapeOf(key: readonly Statement[]): string {
  const values = valuesIn(key);
  const denominators = values.map((value) => ratioOf(value)?.[1] ?? Infinity);
  return [
    values.length,
    denominators.every((below) => below === 1),
    denominators.includes(Infinity),
    values.includes(0),
  ].join();
}

const reducibleFractions = (prompt: string): number =>
  [...prompt.matchAll(/\\frac\{(\d+)\}\{(\d+)\}/g)].filter(
    ([, above, below]) => ratioOf(Number(above) / Number(below))?.[1] !== Number(below),
  ).length;

const signatureOf = (key: readonly Statement[]): string =>
  key
    .flatMap(sidesOf)
    .map((side) => (isConstant(side) && evaluate(side)) || keyOf(side))
    .join();

/** The same problem with other numbers, and its key. The answer is as tidy as the original's where that can be found. */
export function varyProblem(prompt: string, seed: number): { prompt: string; answerKey: string } | undefined {
  const found: { prompt: string; problem: SetUp; isAsTidy: boolean }[] = [];
  const keyed = (candidate: (typeof found)[number] | undefined): ReturnType<typeof varyProblem> => {
    const answerKey = candidate && confirmedKey(candidate.prompt, candidate.problem);
    return answerKey ? { prompt: candidate.prompt, answerKey } : undefined;
  };
  const best = withinBudget(MATHS_LIMITS.workPerCall, () => {
    const original = setUpProblem(prompt);
    const key = calculatedKey(original);
    if (!key) return undefined;
    const segments = splitText(prompt);
    const random = generator(seed);
    const vary = (text: string, whole?: string, decimals = ''): string => {
      const value = Number(whole);
      if (whole === undefined || (value <= 1 && !decimals)) return text;
      if (value === 0) return `0.${String(1 + random(9)).padEnd(decimals.length - 1, '5')}`;
      const spread = Math.max(4, Math.ceil(value / 2));
      return `${Math.max(2, value - spread) + random(2 * spread + 1)}${decimals}`;
    };
    const rewritten = (change: (latex: string) => string): string =>
      segments
        .map((one) =>
          one.kind === 'maths'
            ? `$${ANGLE_RANGE.test(one.latex) ? one.latex : change(one.latex)}$`
            : one.source,
        )
        .join('');
    const reducible = reducibleFractions(rewritten((latex) => latex));
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const varied = rewritten((latex) => latex.replace(VARIABLE_NUMBER, vary));
      const problem = reducibleFractions(varied) === reducible ? setUpProblem(varied) : undefined;
      const own = problem?.model.rule === original.model.rule && problem ? calculatedKey(problem) : undefined;
      if (!problem || !own || signatureOf(own) === signatureOf(key)) continue;
      found.push({ prompt: varied, problem, isAsTidy: shapeOf(own) === shapeOf(key) });
      const result = found.at(-1)?.isAsTidy && isWorthKeying(problem) ? keyed(found.at(-1)) : undefined;
      if (result) return result;
    }
    return undefined;
  });
  return best ?? withinBudget(MATHS_LIMITS.workPerCall, () => keyed(found.find(({ isAsTidy }) => !isAsTidy)));
}

/** Most polynomials have no factors, which is quicker to see from their roots than from the library. */
function isWorthKeying(problem: SetUp): boolean {
  const [expr] = calculatedKey(problem)?.flatMap(sidesOf) ?? [];
  const [variable, other] = expr ? variablesOf(expr) : [];
  return (
    !expr ||
    !variable ||
    Boolean(other) ||
    !/factor/i.test(problem.context.ask) ||
    rootsOf(expr, variable).some((root) => ratioOf(root))
  );
}
