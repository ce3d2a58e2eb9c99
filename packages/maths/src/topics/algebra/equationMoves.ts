import { undo } from './isolate';
import { exact, times } from '../../expr/build';
import { fromPolynomial, polynomialOf } from '../../expr/polynomial';
import { maths } from '../../expr/print';
import {
  factorsOf,
  isNumber,
  keyOf,
  mentions,
  node,
  num,
  partsOf,
  symbol,
  termsOf,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { equation, isEquality, lastSide, residualOf, statementOf, type Part } from '../../read/statement';
import { linearMove } from './linearMoves';
import type { Concept, Move } from '../core/move';

const occurrences = (part: Part, letter: string): number =>
  part.sides.flatMap(partsOf).filter((piece) => piece.op === 'symbol' && piece.name === letter).length;

/** Where the letter appears once, the operations around it come off one at a time. */
function undoMove(part: Part, letter: string, concept: Concept): Move | undefined {
  const [left, right] = [part.sides[0], lastSide(part)];
  const [side, other] = mentions(left, letter) ? [left, right] : [right, left];
  const step = occurrences(part, letter) === 1 ? undo(side, other, letter) : undefined;
  if (!step) return undefined;
  const x = maths(symbol(letter));
  const first = equation(step.inner, step.other);
  return {
    concept,
    nudge: `Follow ${x} outwards through ${maths(side)}. What is the last thing that is done to it?`,
    technique: `Undo the operations on ${x} in reverse order, doing the same to both sides. The last one here is ${step.done}.`,
    action: step.action,
    result: {
      joiner: 'or',
      parts: step.twoSigns ? [first, equation(step.inner, node('neg', step.other))] : [first],
    },
  };
}

function denominatorMove(part: Part, letter: string, concept: Concept): Move | undefined {
  const below = part.sides
    .flatMap(partsOf)
    .flatMap((piece) =>
      piece.op === 'div' && piece.args[1] && mentions(piece.args[1], letter) ? [piece.args[1]] : [],
    );
  if (below.length === 0) return undefined;
  const common = [...new Map(below.map((expr) => [keyOf(expr), expr])).values()].reduce(times);
  return {
    concept,
    nudge: `${maths(symbol(letter))} is in a denominator. How could you bring it out of there?`,
    technique:
      'Multiply every term on both sides by the denominators, and note which values would make one of them zero.',
    action: `Multiply both sides by ${maths(common)}, and cancel`,
  };
}

function polynomialMove(part: Part, variable: string): Move | undefined {
  const raw = polynomialOf(residualOf(part), variable);
  if (!raw || raw.length < 3) return undefined;
  const [left, right] = [part.sides[0], lastSide(part)];
  const [relation = '='] = part.relations;
  const concept = isEquality(relation) ? 'quadratic' : 'inequality';
  const side = isNumber(right, 0) ? left : isNumber(left, 0) ? right : undefined;
  const factors = side ? factorsOf(side).filter((factor) => mentions(factor, variable)) : [];
  if (factors.length > 1) {
    return isEquality(relation)
      ? {
          concept,
          nudge: `${maths(side ?? left)} is a product, and it equals zero. When can a product be zero?`,
          technique:
            'A product is zero only if one of its factors is. Each factor gives an equation of its own.',
          action: `Set each of ${factors.map((factor) => maths(factor)).join(' and ')} equal to zero, and solve them one at a time`,
        }
      : {
          concept,
          nudge: `Where can ${maths(side ?? left)} change sign?`,
          technique:
            'A product changes sign only where a factor is zero. Those values cut the number line into stretches.',
          action: 'Find where each factor is zero, then try one value from each stretch in the inequality',
        };
  }
  const polynomial = side ? (polynomialOf(side, variable) ?? raw) : raw;
  if (!side || termsOf(side).length !== polynomial.filter(Boolean).length) {
    return {
      concept,
      nudge: `There is a power of ${maths(symbol(variable))} here, so it cannot simply be undone. What would you like one side to be?`,
      technique: 'Multiply out, and bring every term to one side so that the other side is zero.',
      action: 'Bring every term to one side',
      result: statementOf({ sides: [fromPolynomial(raw, variable), num(0)], relations: [relation] }),
    };
  }
  const [c = 0, b = 0, a = 1] = polynomial;
  if (c === 0) {
    return {
      concept,
      nudge: `What do all the terms of ${maths(side)} have in common?`,
      technique: `Take out the common factor. Do not divide by ${maths(symbol(variable))}, since that would lose a solution.`,
      action: `Take out ${maths(symbol(variable))} as a factor`,
      result: statementOf({
        sides: [node('mul', symbol(variable), fromPolynomial(polynomial.slice(1), variable)), num(0)],
        relations: [isNumber(right, 0) ? relation : '='],
      }),
    };
  }
  if (polynomial.length > 3) return undefined;
  return Number.isInteger(Math.sqrt(b * b - 4 * a * c)) && [a, b, c].every(Number.isInteger)
    ? {
        concept,
        nudge: `Could ${maths(side)} be written as a product?`,
        technique:
          'To factorise $ax^2 + bx + c$, look for two numbers with product $ac$ and sum $b$, and split the middle term with them.',
        action: `Find two numbers whose product is ${maths(exact(a * c))} and whose sum is ${maths(exact(b))}`,
      }
    : {
        concept,
        nudge: `${maths(side)} does not factorise with whole numbers. Which method works for every quadratic?`,
        technique:
          'Use the quadratic formula $\\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}$, starting with the discriminant $b^2 - 4ac$.',
        action: `Put ${maths(`a = ${a}`)}, ${maths(`b = ${b}`)} and ${maths(`c = ${c}`)} into the formula`,
      };
}

/** The next step of an equation or inequality in one variable. */
export function solvingMove(part: Part, variable: string): Move | undefined {
  const linear = linearMove(part, variable);
  if (linear || part.sides.length > 2) return linear;
  if (!part.relations.every(isEquality)) return polynomialMove(part, variable) ?? absoluteMove(part);
  const isSquare = (polynomialOf(residualOf(part), variable)?.length ?? 0) > 2;
  return (
    undoMove(part, variable, isSquare ? 'quadratic' : 'balance') ??
    denominatorMove(part, variable, 'balance') ??
    polynomialMove(part, variable) ??
    rootMove(part, variable)
  );
}

function rootMove(part: Part, variable: string): Move | undefined {
  const root = part.sides
    .flatMap(partsOf)
    .find((piece) => piece.op === 'root' && mentions(piece, variable) && isNumber(piece.args[1] ?? piece, 2));
  return (
    root && {
      concept: 'balance',
      nudge: `What would undo the root in ${maths(root)}?`,
      technique:
        'Get the root alone on one side and square both sides. Squaring can bring in extra values, so try each one in the original at the end.',
      action: part.sides.includes(root)
        ? 'Square the whole of each side'
        : `Move everything but ${maths(root)} to the other side`,
    }
  );
}

function absoluteMove({ sides: [left, right], relations: [relation] }: Part): Move | undefined {
  if (left.op !== 'abs' || !right || variablesOf(right).length > 0) return undefined;
  const [inside, bound, opposite] = [left.args[0], right, node('neg', right)].map((expr: Expr) =>
    maths(expr),
  );
  const isBetween = relation === '<' || relation === '\\le';
  return {
    concept: 'inequality',
    nudge: `${maths(left)} is the distance of ${inside} from zero. Where on the number line can ${inside} be?`,
    technique:
      'A small distance means between two bounds. A large distance means beyond one bound or the other, which makes two inequalities.',
    action: isBetween
      ? `Write that ${inside} lies between ${opposite} and ${bound}`
      : `Write that ${inside} is below ${opposite} or above ${bound}`,
  };
}

/** The next step in making `letter` the subject. */
export function rearrangingMove(part: Part, letter: string): Move | undefined {
  const move = undoMove(part, letter, 'formula') ?? denominatorMove(part, letter, 'formula');
  if (move || occurrences(part, letter) < 2) return move;
  const x = maths(symbol(letter));
  const holders = part.sides.flatMap(termsOf).filter((term) => mentions(term, letter));
  const gathered = part.sides.filter((side) => mentions(side, letter)).length === 1;
  return {
    concept: 'formula',
    nudge: `${x} appears more than once. How could it be made to appear only once?`,
    technique: `Multiply out, gather every term with ${x} on one side and the rest on the other, then take ${x} out as a factor.`,
    action: gathered
      ? `Take ${x} out of ${holders.map((term) => maths(term)).join(' and ')} as a factor`
      : `Move every term that holds ${x} to the left side`,
  };
}
