import { complex, type Complex } from 'mathjs';
import { spend } from '../limits';
import type { Expr } from './tree';

export type { Complex };
export const I = complex(0, 1);

/** mathjs's types leave out the methods that its complex numbers have. */
type WithMethods = Complex &
  Record<'add' | 'sub' | 'mul' | 'div' | 'pow', (other: Complex) => WithMethods> &
  Record<'neg' | 'sqrt' | 'log' | 'exp' | 'conjugate' | 'sin' | 'cos', () => WithMethods>;

const OPERATIONS: Partial<Record<Expr['op'], (a: WithMethods, b: WithMethods) => Complex>> = {
  add: (a, b) => a.add(b),
  mixed: (a, b) => a.add(b),
  sub: (a, b) => a.sub(b),
  mul: (a, b) => a.mul(b),
  div: (a, b) => a.div(b),
  pow: (a, b) => a.pow(b),
  neg: (a) => a.neg(),
  root: (a, index) => (index.re === 2 ? a.sqrt() : complex(NaN)),
  conj: (a) => a.conjugate(),
  polar: (size, angle) => size.mul(angle.mul(I).exp()),
  abs: (a) => complex(Math.hypot(a.re, a.im)),
  re: (a) => complex(a.re),
  im: (a) => complex(a.im),
  arg: (a) => complex(Math.atan2(Math.abs(a.im) < 1e-13 * Math.abs(a.re) ? 0 : a.im, a.re)),
};

export const isFiniteComplex = (z: Complex): boolean => Number.isFinite(z.re) && Number.isFinite(z.im);

/** Arithmetic over the complex numbers. `real` gives the value of a letter, and of any other function. */
export function complexValue(expr: Expr, real: (part: Expr) => number): Complex {
  spend(6);
  if (expr.op === 'constant' && expr.name === 'i') return I;
  const operation = OPERATIONS[expr.op];
  if (!operation || !('args' in expr)) return complex(real(expr));
  const [a = I, b = I] = expr.args.map((arg) => complexValue(arg, real));
  if (!isFiniteComplex(a) || !isFiniteComplex(b)) return complex(NaN);
  const isOddRoot = expr.op === 'root' && b.re !== 2;
  return isOddRoot ? complex(real(expr)) : operation(a as WithMethods, b as WithMethods);
}

export function nearComplex(a: Complex, b: Complex, tolerance = 1e-9): boolean {
  const size = Math.max(Math.hypot(a.re, a.im), Math.hypot(b.re, b.im));
  return Math.hypot(a.re - b.re, a.im - b.im) <= tolerance * size + 1e-12;
}
