import { exact, ratioOf } from '../../expr/build';
import { evaluate } from '../../expr/evaluate';
import { maths } from '../../expr/print';
import {
  argsOf,
  hasOp,
  literalOf,
  node,
  num,
  operands,
  partsOf,
  type Expr,
  type Operation,
} from '../../expr/tree';
import { statementOf } from '../../read/statement';
import type { Move } from '../core/move';

type Ratio = [above: number, below: number];

/** The lowest common multiple. */
export const commonDenominator = (a: number, b: number): number => a * (ratioOf(a / b)?.[1] ?? b);

function ratioIn(expr: Expr): Ratio | undefined {
  if (expr.op === 'neg') {
    const [above, below] = ratioIn(expr.args[0]) ?? [];
    return above !== undefined && below ? [-above, below] : undefined;
  }
  const [above = NaN, below = 1] = (expr.op === 'div' ? expr.args : [expr]).map((part) =>
    literalOf(part) ? evaluate(part) : NaN,
  );
  return Number.isInteger(above) && Number.isInteger(below) && below > 0 ? [above, below] : undefined;
}

const fraction = ([above, below]: Ratio): Expr =>
  below === 1 ? num(above) : node('div', num(above), num(below));
const isValue = (expr: Expr): boolean => literalOf(expr) !== undefined || ratioIn(expr) !== undefined;

function replaced(whole: Expr, part: Expr, by: Expr): Expr {
  if (whole === part) return by;
  return 'args' in whole
    ? ({ ...whole, args: whole.args.map((arg) => replaced(arg, part, by)) } as Expr)
    : whole;
}

type Step = Omit<Move, 'result'> & { by: Expr };

function fractionStep(part: Operation, [a, b]: Ratio, [c, d]: Ratio): Step | undefined {
  const [left, right] = operands(part).map((side) => maths(side));
  if (part.op === 'mul') {
    return {
      concept: 'multiplying fractions',
      nudge: `Does multiplying ${left} by ${right} need a common denominator?`,
      technique:
        'To multiply fractions, multiply the numerators together and the denominators together. Cancel any common factor first.',
      action: 'Write the product as one fraction',
      by: node('div', node('mul', num(a), num(c)), node('mul', num(b), num(d))),
    };
  }
  if (part.op === 'div' && c !== 0) {
    return {
      concept: 'multiplying fractions',
      nudge: `How could dividing by ${right} be turned into a multiplication?`,
      technique:
        'Dividing by a fraction is multiplying by its reciprocal. Keep the first fraction and turn the second upside down.',
      action: `Multiply by the reciprocal of ${right}`,
      by: node('mul', part.args[0], fraction([d * Math.sign(c), Math.abs(c)])),
    };
  }
  if (part.op !== 'add' && part.op !== 'sub') return undefined;
  const common = commonDenominator(b, d);
  return b === d
    ? {
        concept: 'adding fractions',
        nudge: `${left} and ${right} count pieces of the same size. Which part of each fraction does the counting?`,
        technique: 'With equal denominators, combine the numerators and keep the denominator as it is.',
        action: 'Write them over one denominator',
        by: node('div', node(part.op, num(a), num(c)), num(b)),
      }
    : {
        concept: 'adding fractions',
        nudge: `Look at the denominators of ${left} and ${right}. Are the pieces the same size?`,
        technique: `Find the smallest number that both ${maths(num(b))} and ${maths(num(d))} divide, and rewrite each fraction with that denominator.`,
        action: `Rewrite both with the denominator ${maths(num(common))}`,
        by: node(part.op, fraction([(a * common) / b, common]), fraction([(c * common) / d, common])),
      };
}

const PRECEDENCE: Expr['op'][][] = [['mixed'], ['pow', 'root', 'abs', 'neg'], ['mul', 'div'], ['add', 'sub']];

function stepFor(part: Operation, whole: Expr): Step {
  if (part.op === 'mixed') {
    return {
      concept: 'adding fractions',
      nudge: `${maths(part)} is a mixed number. Which form would be easier to calculate with?`,
      technique:
        'Make it an improper fraction: multiply the whole number by the denominator, and add the numerator.',
      action: `Write ${maths(part)} as an improper fraction`,
      by: exact(evaluate(part)),
    };
  }
  const [left, right] = operands(part).map(ratioIn);
  const withFractions =
    left && right && part.args.length > 1 && left[1] * right[1] > 1 && fractionStep(part, left, right);
  if (withFractions) return withFractions;
  const value = evaluate(part);
  const inDecimals = partsOf(part).some(
    (inner) => inner.op === 'constant' || (inner.op === 'number' && !Number.isInteger(inner.value)),
  );
  const isLast = part === whole;
  return {
    concept: 'order',
    nudge: isLast
      ? `One operation is left in ${maths(whole)}. Roughly how big should the result be, and with which sign?`
      : `Which operation in ${maths(whole)} has to be done first?`,
    technique: isLast
      ? 'Settle the sign first, then work with the sizes. Compare the result with your estimate.'
      : 'Work out brackets first, then powers and roots, then multiply and divide from left to right, then add and subtract from left to right.',
    action: `Work out ${maths(part)}`,
    by: inDecimals ? num(Number(value.toPrecision(10))) : exact(value),
  };
}

/** The next operation in an expression without variables. Undefined when it is a finished value or beyond arithmetic. */
export function arithmeticMove(expr: Expr): Move | undefined {
  if (hasOp(expr, 'unit', 'integral', 'ln', 'log', 'sin', 'cos', 'tan') || Number.isNaN(evaluate(expr)))
    return undefined;
  const ready = partsOf(expr).filter(
    (part): part is Operation => 'args' in part && !isValue(part) && argsOf(part).every(isValue),
  );
  const part = PRECEDENCE.flatMap((ops) => ready.filter(({ op }) => ops.includes(op))).find((one) =>
    ratioOf(evaluate(one)),
  );
  if (part) {
    const { by, ...move } = stepFor(part, expr);
    return { ...move, result: statementOf({ sides: [replaced(expr, part, by)], relations: [] }) };
  }
  const [above = 0, below = 1] = ratioIn(expr) ?? [];
  const factor = below / (ratioOf(above / below)?.[1] ?? below);
  if (factor === 1) return undefined;
  return {
    concept: 'multiplying fractions',
    nudge: `Do the top and the bottom of ${maths(expr)} have anything in common?`,
    technique:
      'Dividing the numerator and the denominator by the same number leaves the value unchanged. Look for their largest common factor.',
    action: `Divide the top and the bottom by ${maths(num(factor))}`,
  };
}
