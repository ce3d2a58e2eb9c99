import { abs, add, complex, divide, multiply, pow, sqrt, subtract, type Complex } from 'mathjs';
import { spend } from '../limits';
import { evaluate } from './evaluate';
import type { Expr } from './tree';

export type { Complex };
export type ComplexPoint = Record<string, Complex>;

const OPERATIONS: Partial<Record<Expr['op'], (a: Complex, b: Complex) => unknown>> = {
  add,
  sub: subtract,
  mul: multiply,
  div: divide,
  pow,
  neg: (a) => multiply(a, -1),
  abs: (a) => abs(a),
  root: (a, index) => (index.re === 2 ? sqrt(a) : NaN),
};

/** Arithmetic and square roots over the complex numbers. Other functions keep to real arguments. */
export function evaluateComplex(expr: Expr, point: ComplexPoint = {}): Complex {
  spend(20);
  if (expr.op === 'symbol') return point[expr.name] ?? complex(NaN);
  if (expr.op === 'constant' && expr.name === 'i') return complex(0, 1);
  const real = evaluate(expr);
  const operation = OPERATIONS[expr.op];
  if (!Number.isNaN(real) || !operation || !('args' in expr)) return complex(real);
  const [a = complex(0), b = complex(0)] = expr.args.map((arg) => evaluateComplex(arg, point));
  return isFiniteComplex(a) && isFiniteComplex(b) ? complex(operation(a, b) as Complex) : complex(NaN);
}

export const isFiniteComplex = (z: Complex): boolean => Number.isFinite(z.re) && Number.isFinite(z.im);

export function nearComplex(a: Complex, b: Complex, tolerance = 1e-9): boolean {
  const size = Math.max(Math.hypot(a.re, a.im), Math.hypot(b.re, b.im));
  return Math.hypot(a.re - b.re, a.im - b.im) <= tolerance * size + 1e-12;
}

/** The roots of an expression that is linear or quadratic in `variable`; none for any other. */
export function complexRoots(expr: Expr, variable: string): Complex[] {
  const at = (x: Complex | number): Complex => evaluateComplex(expr, { [variable]: complex(x) });
  const [below, c, above] = [at(-1), at(0), at(1)];
  const b = divide(subtract(above, below), 2) as Complex;
  const a = subtract(subtract(above, b), c);
  const probe = 2.37;
  const fitted = add(multiply(add(multiply(a, probe), b), probe), c) as Complex;
  if (!nearComplex(fitted, at(probe))) return [];
  const roots = nearComplex(a, complex(0))
    ? [divide(multiply(c, -1), b)]
    : [1, -1].map((sign) => {
        const discriminant = complex(subtract(multiply(b, b), multiply(4, multiply(a, c))) as Complex);
        return divide(subtract(multiply(sign, sqrt(discriminant)), b), multiply(2, a));
      });
  return (roots as Complex[]).filter(isFiniteComplex);
}
