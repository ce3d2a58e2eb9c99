import { boundariesOf, testValues, truthOf } from '../compare/inequalities';
import { solutionsOf } from '../compare/solutions';
import { solveSystem } from '../compare/systems';
import { exact, plus, raise, ratioOf, sum, times } from '../expr/build';
import { evaluate } from '../expr/evaluate';
import { fromPolynomial, polynomialOf } from '../expr/polynomial';
import { isPeriodic } from '../expr/roots';
import {
  contains,
  hasOp,
  isConstant,
  node,
  num,
  partsOf,
  symbol,
  variablesOf,
  type Expr,
} from '../expr/tree';
import {
  equation,
  lastSide,
  residualOf,
  sidesOf,
  statementOf,
  type Part,
  type Statement,
} from '../read/statement';
import type { Goal } from './goal';
import { isolate } from './isolate';

const ROUNDED_FIGURES = 4;

/** A fraction if the value is one, and otherwise a decimal. */
function written(value: number): Expr {
  if (ratioOf(value)) return exact(value);
  const size = Number(Math.abs(value).toPrecision(ROUNDED_FIGURES));
  const digits: Expr = { op: 'number', value: size, digits: String(size).replace('e+', 'e') };
  return value < 0 ? node('neg', digits) : digits;
}

const valued = (name: string, value: number): Part => ({
  sides: [symbol(name), written(value)],
  relations: [ratioOf(value) ? '=' : '\\approx'],
});
const bare = (expr: Expr): Statement => statementOf({ sides: [expr], relations: [] });
const anyOf = ([first, ...others]: Part[]): Statement[] | undefined =>
  first && [{ parts: [first, ...others], joiner: 'or' }];

function solveInequality(statement: Statement, variable: string): Statement[] | undefined {
  const edges = boundariesOf(statement, { variable });
  const holds = (value: number): boolean => Boolean(truthOf(statement, { [variable]: value }));
  const stretches = testValues(edges).slice(0, edges.length + 1);
  const parts = stretches.flatMap((inside, at): Part[] => {
    const [from, to] = [edges[at - 1], edges[at]];
    const below = (edge: number): '<' | '\\le' => (holds(edge) ? '\\le' : '<');
    if (!holds(inside)) return [];
    if (from === undefined)
      return to === undefined ? [] : [{ sides: [symbol(variable), written(to)], relations: [below(to)] }];
    if (to === undefined)
      return [{ sides: [symbol(variable), written(from)], relations: [holds(from) ? '\\ge' : '>'] }];
    return [{ sides: [written(from), symbol(variable), written(to)], relations: [below(from), below(to)] }];
  });
  const hasLonePoint = edges.some((edge, at) => holds(edge) && !stretches.slice(at, at + 2).some(holds));
  return hasLonePoint ? undefined : anyOf(parts);
}

/** Multiplied out, where it is a polynomial in one variable. */
function expanded(expr: Expr): Expr | undefined {
  const [variable, other] = variablesOf(expr);
  const irrational = hasOp(expr, 'constant', 'root', 'ln', 'log', 'unit');
  const polynomial = variable && !other && !irrational ? polynomialOf(expr, variable) : undefined;
  return polynomial && variable ? fromPolynomial(polynomial, variable) : undefined;
}

/** `(2x + 1)(x - 3)`, for a polynomial whose roots are all fractions. */
function factorised(expr: Expr): Expr | undefined {
  const [variable = ''] = variablesOf(expr);
  const polynomial = expanded(expr) && polynomialOf(expr, variable);
  const roots = solutionsOf(statementOf(equation(expr, num(0))), { variable }).map(ratioOf);
  if (
    !polynomial ||
    roots.length === 0 ||
    roots.length !== polynomial.length - 1 ||
    roots.includes(undefined)
  )
    return undefined;
  const ratios = roots
    .flatMap((ratio) => (ratio ? [ratio] : []))
    .sort(([a], [b]) => Math.abs(a) - Math.abs(b));
  const leading = ratios.reduce((rest, [, below]) => rest / below, polynomial.at(-1) ?? 1);
  return ratios.reduce(
    (product, [above, below]) => times(product, fromPolynomial([-above, below], variable)),
    exact(leading),
  );
}

function antiderivative(integral: Expr): Expr | undefined {
  const [body, variable] = integral.op === 'integral' ? integral.args : [];
  const polynomial =
    body && variable?.op === 'symbol' && expanded(body) ? polynomialOf(body, variable.name) : undefined;
  if (!polynomial || !variable) return undefined;
  const terms = polynomial.map((coefficient, degree) =>
    times(exact(coefficient / (degree + 1)), raise(variable, num(degree + 1))),
  );
  return plus(sum(terms.reverse()), symbol('C'));
}

function solveExpression(goal: Extract<Goal, { value: Expr }>, factorising: boolean): Expr | undefined {
  const { kind, value } = goal;
  if (isConstant(value)) {
    const number = evaluate(value);
    if (Number.isNaN(number) || hasOp(value, 'unit')) return undefined;
    const inDecimals = partsOf(goal.written).some(
      (part) => part.op === 'number' && part.digits?.includes('.'),
    );
    return inDecimals && 10_000 % (ratioOf(number)?.[1] ?? 3) === 0
      ? num(Number(number.toPrecision(12)))
      : written(number);
  }
  if (kind === 'integral') return antiderivative(value);
  if (kind === 'derivative')
    return contains(value, (part) => part.op === 'number' && Number.isNaN(part.value))
      ? undefined
      : (expanded(value) ?? value);
  return factorising ? factorised(value) : expanded(value);
}

/** The answer, as the statements that an answer key would hold. */
export function solve(goal: Goal, prose: string): Statement[] | undefined {
  switch (goal.kind) {
    case 'equation': {
      const { statement, variable, conditions } = goal;
      if (isPeriodic(residualOf(statement.parts[0]), variable) && conditions.length === 0) return undefined;
      if (sidesOf(statement).some((side) => hasOp(side, 'unit'))) return undefined;
      const roots = solutionsOf(statement, { variable }).filter((root) =>
        conditions.every((condition) => truthOf(condition, { [variable]: root })),
      );
      return anyOf(roots.map((root) => valued(variable, root)));
    }
    case 'inequality':
      return sidesOf(goal.statement).some((side) => isPeriodic(side, goal.variable))
        ? undefined
        : solveInequality(goal.statement, goal.variable);
    case 'system': {
      const {
        points: [point],
        linear,
        determined,
      } = solveSystem(goal.equations);
      return point && linear && determined
        ? Object.entries(point).map(([name, value]) => statementOf(valued(name, value)))
        : undefined;
    }
    case 'formula': {
      const value = isolate(goal.part.sides[0], lastSide(goal.part), goal.letter);
      return value && [statementOf(equation(symbol(goal.letter), value))];
    }
    default: {
      const value = solveExpression(goal, /factor/i.test(prose));
      return value && [bare(value)];
    }
  }
}
