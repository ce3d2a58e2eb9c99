import { exact, negate, over } from '../expr/build';
import { complexRoots, fromComplex } from '../expr/complexRoots';
import { differentiate } from '../expr/differentiate';
import { evaluate } from '../expr/evaluate';
import { sameShape } from '../expr/matrices';
import { isPeriodic, rootsOf } from '../expr/roots';
import {
  hasOp,
  isComplex,
  isConstant,
  mentions,
  node,
  num,
  operands,
  replace,
  variablesOf,
  type Expr,
} from '../expr/tree';
import { equation, lastSide, residualOf, subjectOf, type Part } from '../read/statement';
import type { Domains } from './samples';
import { solveSystem } from './systems';
import { compareValues } from './values';

/** A value for each of some letters. */
export type Case = ReadonlyMap<string, Expr>;

export interface Solved {
  cases: Case[];
  /** No solution can have been missed, and every letter has a value. */
  complete: boolean;
}

interface Options {
  domains?: Domains;
  /** Letters may be complex. */
  complex?: boolean;
}

const MOST_CASES = 64;
const UNSOLVED: Solved = { cases: [new Map()], complete: false };

/** One equation for each entry of a matrix, or for the real and the imaginary part where the letters are real. */
function scalarEquations(part: Part, complex: boolean): Part[] {
  const [left, right] = [part.sides[0], lastSide(part)];
  if (left.op === 'matrix' && right.op === 'matrix' && sameShape(left, right))
    return left.args.map((entry, at) => equation(entry, right.args[at] ?? entry));
  const splits = !complex && !subjectOf(part) && (isComplex(left) || isComplex(right));
  return splits ? (['re', 'im'] as const).map((op) => equation(node(op, left), node(op, right))) : [part];
}

/** The residual of a/b = c as a - bc. */
function withoutDenominator(part: Part): Expr {
  const [left, right] = [part.sides[0], lastSide(part)];
  if (left.op !== 'div' || !isConstant(right)) return residualOf(part);
  const [above, below] = operands(left);
  const isLinear = variablesOf(left).every((name) => isConstant(differentiate(above, name)));
  return isLinear ? node('sub', above, node('mul', below, right)) : residualOf(part);
}

function rootsIn(
  part: Part,
  name: string,
  { domains, complex }: Options,
): { values: Expr[]; complete: boolean } {
  const subject = subjectOf(part);
  if (subject) return { values: [subject.value], complete: true };
  const residual = residualOf(part);
  const everyRoot = complex ? complexRoots(withoutDenominator(part), name) : [];
  if (everyRoot.length > 0) return { values: everyRoot.map(fromComplex), complete: true };
  const range = domains?.[name];
  const { from = -Infinity, to = Infinity } = range ?? {};
  const margin = 1e-6 * (Number.isFinite(to - from) ? to - from : 1);
  const roots = rootsOf(residual, name, {}, range).filter(
    (root) => root >= from - margin && root <= to + margin,
  );
  const isBounded = !isPeriodic(residual, name) || Number.isFinite(to - from);
  const hasValue = [0.37, 3.7, -0.37, 37, ...roots].some(
    (x) => !Number.isNaN(evaluate(residual, { [name]: x })),
  );
  return { values: roots.map(exact), complete: isBounded && hasValue && !complex };
}

/** A letter that one of the equations gives in terms of the others. */
function pivotOf(equations: readonly Part[]): { part: Part; name: string; value: Expr } | undefined {
  for (const part of equations) {
    const subject = subjectOf(part);
    if (subject) return { part, ...subject };
  }
  for (const part of equations) {
    const residual = residualOf(part);
    for (const name of variablesOf(residual)) {
      const slope = differentiate(residual, name);
      if (isConstant(slope) && evaluate(slope))
        return { part, name, value: over(negate(replace(residual, name, num(0))), exact(evaluate(slope))) };
    }
  }
  return undefined;
}

const tidied = (value: Expr): Expr =>
  hasOp(value, 'unit', 'matrix') || Number.isNaN(evaluate(value))
    ? value
    : exact(Math.abs(evaluate(value)) < 1e-13 ? 0 : evaluate(value));

function solveScalars(all: readonly Part[], options: Options): Solved {
  const lettersOf = (part: Part): string[] => variablesOf(...part.sides);
  const settled = all.filter((part) => lettersOf(part).length === 0);
  const fails = (part: Part): boolean =>
    compareValues(part.sides[0], lastSide(part), { inherited: true }).verdict === 'wrong' &&
    !(Math.abs(evaluate(residualOf(part))) < 1e-7);
  if (settled.some(fails)) return { cases: [], complete: true };
  const equations = all.filter((part) => !settled.includes(part));
  if (equations.length === 0) return { cases: [new Map()], complete: true };
  const without = (used: Part, name: string, value: Expr): Solved =>
    solveScalars(
      equations
        .filter((part) => part !== used)
        .map((part) => equation(replace(part.sides[0], name, value), replace(lastSide(part), name, value))),
      options,
    );
  const singles = equations.filter((part) => lettersOf(part).length === 1);
  const single = singles.find(subjectOf) ?? singles[0];
  if (single) {
    const [name = ''] = lettersOf(single);
    const { values, complete } = rootsIn(single, name, options);
    const branches = values.slice(0, MOST_CASES).map((value) => ({ value, ...without(single, name, value) }));
    return {
      cases: branches.flatMap(({ value, cases }) => cases.map((rest) => new Map([[name, value], ...rest]))),
      complete: complete && values.length <= MOST_CASES && branches.every((branch) => branch.complete),
    };
  }
  if (equations.length === 1) return UNSOLVED;
  const pivot = pivotOf(equations);
  if (pivot) {
    const { cases, complete } = without(pivot.part, pivot.name, pivot.value);
    const extended = cases.map((rest) => {
      const value = [...rest].reduce((expr, [name, known]) => replace(expr, name, known), pivot.value);
      return isConstant(value) ? new Map([...rest, [pivot.name, tidied(value)]]) : rest;
    });
    return { cases: extended, complete: complete && extended.every((one) => one.has(pivot.name)) };
  }
  const { points, determined } = solveSystem(equations);
  if (!determined || points.length === 0) return UNSOLVED;
  const cases = points.map(
    (point) => new Map(Object.entries(point).map(([name, value]) => [name, exact(value)])),
  );
  return { cases, complete: true };
}

/** The solutions of some equations, as far as they fix their letters: by substitution, and by Newton's method where that ends. */
export function solveAll(equations: readonly Part[], options: Options = {}): Solved {
  if (equations.some(({ sides }) => sides.some((side) => hasOp(side, 'call') || mentions(side, '\\ldots'))))
    return UNSOLVED;
  return solveScalars(
    equations.flatMap((part) => scalarEquations(part, options.complex ?? false)),
    options,
  );
}
