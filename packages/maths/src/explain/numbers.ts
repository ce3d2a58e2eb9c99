import { agree, evaluate, measure, near } from '../expr/evaluate';
import { maths } from '../expr/print';
import { argsOf, hasOp, keyOf, literalOf, node, operands, type Expr } from '../expr/tree';
import { shownApart, type Names } from './values';

/** The smallest part that differs, where the two lines are otherwise written alike. */
function changedPart(before: Expr, after: Expr): [Expr, Expr] {
  const [was, is] = [argsOf(before), argsOf(after)];
  if (before.op !== after.op || was.length !== is.length) return [before, after];
  const changed = was.flatMap((arg, at): [Expr, Expr][] => {
    const other = is[at] ?? arg;
    return keyOf(arg) === keyOf(other) || agree(measure(arg), measure(other)) ? [] : [[arg, other]];
  });
  return changed.length === 1 && changed[0] ? changedPart(...changed[0]) : [before, after];
}

/** The slip that would give this value, where it is a well-known one. */
function diagnosis(before: Expr, after: Expr): string {
  const is = evaluate(after);
  const gives = (slip: Expr): boolean => near(evaluate(slip), is);
  if (before.op === 'add' || before.op === 'sub') {
    const [left, right] = operands(before);
    if (right.op === 'mul' || right.op === 'div') {
      const [first, second] = operands(right);
      const [above, below] = left.op === 'div' ? left.args : [];
      if (
        above &&
        below &&
        gives(node('div', node(before.op, above, first), node(before.op, below, second)))
      ) {
        return ' That value comes from combining the tops and the bottoms separately, which fractions do not allow.';
      }
      if (left.op !== 'div' && gives(node(right.op, node(before.op, left, first), second))) {
        return ' That value comes from working left to right, but multiplying and dividing come first.';
      }
    }
  }
  const powers = Math.log10(Math.abs(is / evaluate(before)));
  const isPowerOfTen = Math.abs(powers) > 0.5 && Math.abs(powers - Math.round(powers)) < 0.005;
  return isPowerOfTen ? ' It is out by a power of ten.' : '';
}

/** Says which way the line is out, since the value of the line above is usually the answer itself. */
export function differentNumber(before: Expr, after: Expr, { here, above }: Names): string {
  const [was, is] = [evaluate(before), evaluate(after)];
  const plain = literalOf(after) ?? hasOp(after, 'unit');
  const direction =
    was * is < 0
      ? `is ${was < 0 ? 'negative' : 'positive'}`
      : `comes to ${was < is ? 'less' : 'more'} than that`;
  const [from, to] = changedPart(before, after);
  const place = from === before ? '' : ` Look at where ${maths(from)} became ${maths(to)}.`;
  const pointer = place + diagnosis(from, to);
  const value = plain ? `has ${maths(after)}` : `comes to ${shownApart(is, was)[0]}`;
  return `${here} ${value}, but ${above} ${direction}.${pointer}`;
}
