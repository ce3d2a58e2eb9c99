import { keyOf, mentions, node, num, operands, replace, rewrite, symbol, type Expr } from '../../expr/tree';
import { equation, residualOf, type Part } from '../../read/statement';

/** M dx + N dy = 0, as the equation for the slope that it is. */
export function withSlope(part: Part): Part {
  const residual = residualOf(part);
  const [dx, dy] = ['x', 'y'].map((name) => (expr: Expr, value: Expr): Expr => {
    const joined = replace(expr, `d ${name}`, value);
    return rewrite(joined, (piece) => {
      const [left, right] = piece.op === 'mul' ? operands(piece) : [];
      const isLast =
        right?.op === 'symbol' &&
        right.name === name &&
        left?.op === 'mul' &&
        keyOf(operands(left)[1]) === 'symbol d';
      return isLast ? node('mul', left.args[0], value) : piece;
    });
  });
  const slope = dx && dy ? dy(dx(residual, num(1)), symbol("y'")) : residual;
  return mentions(slope, "y'") && !mentions(residual, "y'") && !mentions(slope, 'd')
    ? equation(slope, num(0))
    : part;
}
