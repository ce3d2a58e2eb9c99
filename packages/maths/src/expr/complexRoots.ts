import { add, complex, divide, multiply, subtract } from 'mathjs';
import { spend } from '../limits';
import { plus, times } from './build';
import { isFiniteComplex, nearComplex, type Complex } from './complex';
import { evaluateComplex } from './evaluate';
import { constant, num, substitute, type Expr } from './tree';

const SAMPLES = 9;

export const fromComplex = ({ re, im }: Complex): Expr => plus(num(re), times(num(im), constant('i')));

export const complexAt = (expr: Expr, variable: string, value: Complex): Complex =>
  evaluateComplex(substitute(expr, new Map([[variable, fromComplex(value)]])));

const valueOf = (coefficients: readonly Complex[], z: Complex): Complex =>
  coefficients.reduceRight((total, next) => add(multiply(total, z), next) as Complex, complex(0));

/** The coefficients of a polynomial of degree up to 8, from its values round the unit circle. */
function coefficientsOf(expr: Expr, variable: string): Complex[] {
  const turn = (steps: number): Complex => complex({ r: 1, phi: (2 * Math.PI * steps) / SAMPLES });
  const values = Array.from({ length: SAMPLES }, (_, at) => complexAt(expr, variable, turn(at)));
  const all = values.map((_, degree) => divide(valueOf(values, turn(-degree)), SAMPLES) as Complex);
  const probe = complex(1.37, 0.41);
  if (!all.every(isFiniteComplex) || !nearComplex(valueOf(all, probe), complexAt(expr, variable, probe)))
    return [];
  const sizes = all.map(({ re, im }) => Math.hypot(re, im));
  return all.slice(0, sizes.findLastIndex((size) => size > 1e-11 * Math.max(...sizes)) + 1);
}

/** The distinct roots of a polynomial in `variable`, by Durand and Kerner's method. None for any other expression. */
export function complexRoots(expr: Expr, variable: string): Complex[] {
  const coefficients = coefficientsOf(expr, variable);
  const leading = coefficients.at(-1) ?? complex(1);
  const roots = coefficients.slice(1).map((_, at) => complex({ r: 1.3 + at / 7, phi: 0.4 + 2.1 * at }));
  for (let round = 0, moved = true; round < 120 && moved; round++) {
    spend(20 * roots.length ** 2);
    moved = false;
    roots.forEach((root, at) => {
      const gaps = roots.filter((_, other) => other !== at).map((other) => subtract(root, other));
      const slope = gaps.reduce((product, gap) => multiply(product, gap) as Complex, leading);
      const next = subtract(root, divide(valueOf(coefficients, root), slope)) as Complex;
      moved ||= !nearComplex(root, next, 1e-14);
      roots[at] = next;
    });
  }
  return roots
    .filter(isFiniteComplex)
    .map(({ re, im }) => {
      const tidy = (part: number): number => {
        const short = Number(part.toFixed(4));
        return Math.abs(short - part) < 1e-7 * (1 + Math.hypot(re, im)) ? short || 0 : part;
      };
      return complex(tidy(re), tidy(im));
    })
    .filter((root, at, all) => !all.slice(0, at).some((other) => nearComplex(root, other, 1e-4)));
}
