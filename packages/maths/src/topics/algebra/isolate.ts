import { minus, negate, over, plus, raise, times } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { maths } from '../../expr/print';
import { constant, isNumber, mentions, node, num, operands, rewrite, type Expr } from '../../expr/tree';

/** One operation undone on both sides. */
export interface Undoing {
  /** "adding 3": the last thing that was done to the letter. */
  done: string;
  /** "Subtract 3 from both sides". */
  action: string;
  inner: Expr;
  other: Expr;
  /** The other side can also be the negative of `other`. */
  twoSigns?: boolean;
}

/** Undoes the outermost operation of `side`, if `letter` is in just one of its operands. */
export function undo(side: Expr, other: Expr, letter: string): Undoing | undefined {
  if (!('args' in side) || side.op === 'call') return undefined;
  const [a, b] = operands(side);
  const inLeft = mentions(a, letter);
  if (side.args.length > 1 && inLeft === mentions(b, letter)) return undefined;
  const [inner, rest] = inLeft ? [a, b] : [b, a];
  const by = maths(rest);
  const step = (done: string, action: string, result: Expr, twoSigns?: boolean): Undoing => ({
    done,
    action,
    inner,
    other: result,
    twoSigns,
  });
  const subtract = step(`adding ${by}`, `Subtract ${by} from both sides`, minus(other, rest));
  switch (side.op) {
    case 'add':
      return subtract;
    case 'sub':
      return inLeft
        ? step(`subtracting ${by}`, `Add ${by} to both sides`, plus(other, rest))
        : { ...subtract, inner: negate(inner) };
    case 'neg':
      return step('changing its sign', 'Multiply both sides by $-1$', negate(other));
    case 'mul':
      return rest.op === 'div' && isNumber(rest.args[0], 1)
        ? step(
            `multiplying by ${by}`,
            `Multiply both sides by ${maths(operands(rest)[1])}`,
            times(operands(rest)[1], other),
          )
        : step(`multiplying by ${by}`, `Divide both sides by ${by}`, over(other, rest));
    case 'div':
      return inLeft
        ? step(`dividing by ${by}`, `Multiply both sides by ${by}`, times(other, rest))
        : {
            done: `dividing by ${maths(inner)}`,
            action: `Multiply both sides by ${maths(inner)}`,
            inner: times(other, inner),
            other: rest,
          };
    case 'pow':
      if (!inLeft) {
        const natural = rest.op === 'constant' && rest.name === 'e';
        return step(
          `raising ${by} to a power`,
          `Take the logarithm to base ${by} of both sides`,
          natural ? node('ln', other) : node('log', other, rest),
        );
      }
      return isNumber(rest, 2)
        ? step(
            'squaring',
            'Take the square root of both sides, with both signs',
            node('root', other, rest),
            true,
          )
        : step(
            `raising to the power ${by}`,
            `Take root number ${by} of both sides`,
            node('root', other, rest),
            rest.op === 'number' && rest.value % 2 === 0,
          );
    case 'root':
      return inLeft
        ? step(
            'taking a root',
            isNumber(rest, 2) ? 'Square both sides' : `Raise both sides to the power ${by}`,
            raise(other, rest),
          )
        : undefined;
    case 'ln':
      return step(
        'taking a logarithm',
        'Raise $e$ to the power of each side',
        node('pow', constant('e'), other),
      );
    case 'log':
      return inLeft
        ? step('taking a logarithm', `Raise ${by} to the power of each side`, node('pow', rest, other))
        : undefined;
    case 'abs':
      return step('taking the absolute value', 'Split it into two cases, one for each sign', other, true);
    default:
      return undefined;
  }
}

const BUILDERS: Partial<Record<Expr['op'], (a: Expr, b: Expr) => Expr>> = {
  add: plus,
  sub: minus,
  mul: times,
  div: over,
  neg: negate,
};

function atZero(expr: Expr, letter: string): Expr {
  return rewrite(expr, (part) => {
    if (part.op === 'symbol' && part.name === letter) return num(0);
    const build = BUILDERS[part.op];
    return build && 'args' in part && part.op !== 'call' ? build(...operands(part)) : part;
  });
}

/** What `letter` equals, taking the positive root where there are two. */
export function isolate(left: Expr, right: Expr, letter: string): Expr | undefined {
  let [side, other] = mentions(left, letter) ? [left, right] : [right, left];
  while (side.op !== 'symbol' && !mentions(other, letter)) {
    const step = undo(side, other, letter);
    if (!step) break;
    [side, other] = [step.inner, step.other];
  }
  if (side.op === 'symbol' && !mentions(other, letter)) return other;
  const coefficient = minus(differentiate(side, letter), differentiate(other, letter));
  if (mentions(coefficient, letter) || isNumber(coefficient, 0)) return undefined;
  return over(minus(atZero(other, letter), atZero(side, letter)), coefficient);
}
