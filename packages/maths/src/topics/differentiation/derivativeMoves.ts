import { exact, negate, sum, times } from '../../expr/build';
import { differentiate, SLOPES } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { maths, print } from '../../expr/print';
import {
  factorsOf,
  FUNCTION_NAMES,
  mentions,
  node,
  num,
  operands,
  symbol,
  termsOf,
  type Expr,
  type Operation,
} from '../../expr/tree';
import { statementOf } from '../../read/statement';
import type { Move } from '../core/move';

function chainMove(body: Operation, inner: Expr, variable: string): Move {
  return {
    concept: 'chain rule',
    nudge: `${maths(body)} is one function inside another. Which is the inside one?`,
    technique:
      'Use the chain rule: differentiate the outside function, leaving the inside as it is, then multiply by the derivative of the inside.',
    action: `Call the inside ${maths(`u = ${print(inner)}`)}. Find ${maths(`\\frac{du}{d${variable}}`)}, then differentiate the outside with respect to $u$`,
  };
}

function powerMove(body: Expr, power: Expr): Move {
  return {
    concept: 'power rule',
    nudge: `Which power of the variable is ${maths(body)}?`,
    technique:
      'Use the power rule: the derivative of $t^n$ is $nt^{n-1}$, for negative and fractional $n$ too.',
    action: `Bring the power ${maths(power)} down in front as a factor, then lower the power by one`,
  };
}

function standardMove(body: Operation): Move | undefined {
  const name = FUNCTION_NAMES.find((known) => known === body.op);
  const t = symbol('t');
  const shape = name ? node(name, t) : body.op === 'pow' ? node('pow', body.args[0], t) : undefined;
  return (
    shape && {
      concept: 'chain rule',
      nudge: `${maths(body)} is one of the standard functions. What does its slope do as you move along its graph?`,
      technique:
        'This is a standard derivative. Recall it from a sketch of the graph: the derivative is zero where the graph is flat, and positive where it rises.',
      action: `Use the standard result that the derivative of ${maths(shape)} is ${maths(name ? SLOPES[name](t) : differentiate(shape, 't'))}`,
    }
  );
}

/** The rule that the outermost structure of `body` calls for. */
export function derivativeMove(body: Expr, variable: string): Move | undefined {
  const d = (expr: Expr): Expr => node('derivative', expr, symbol(variable));
  const varies = (expr: Expr): boolean => mentions(expr, variable);
  const leadsTo = (expr: Expr): Pick<Move, 'result'> => ({
    result: statementOf({ sides: [expr], relations: [] }),
  });
  if (!varies(body)) {
    return {
      concept: 'power rule',
      nudge: `Does ${maths(body)} change when ${maths(symbol(variable))} does?`,
      technique: 'A derivative is a rate of change, and the graph of a constant is flat.',
      action: 'Write down the slope of a flat line',
    };
  }
  if (!('args' in body) || body.op === 'matrix' || body.op === 'call') return powerMove(body, num(1));
  const [u, v] = operands(body);
  if (body.op === 'add' || body.op === 'sub') {
    return {
      concept: 'power rule',
      nudge: `${maths(body)} is a sum of terms. Do you have to deal with them all at once?`,
      technique:
        'Differentiate term by term. A constant factor stays in front, and a power follows the rule that $t^n$ gives $nt^{n-1}$.',
      action: 'Split it into one derivative for each term',
      ...leadsTo(sum(termsOf(body).map((term) => (term.op === 'neg' ? negate(d(term.args[0])) : d(term))))),
    };
  }
  const varying = factorsOf(body).filter(varies);
  const [only = body, ...others] = varying;
  if (body.op === 'neg' || (body.op === 'mul' && others.length === 0) || (body.op === 'div' && !varies(v))) {
    const move = derivativeMove(body.op === 'mul' ? only : u, variable);
    return (
      move && {
        ...move,
        result: undefined,
        technique: `${move.technique} The constant factor stays as it is.`,
      }
    );
  }
  const parts = (first: Expr, second: Expr): string =>
    `Take ${maths(`u = ${print(first)}`)} and ${maths(`v = ${print(second)}`)}, and find $u'$ and $v'$`;
  if (body.op === 'mul') {
    return {
      concept: 'product rule',
      nudge: `${maths(body)} is two functions multiplied together. Which rule is for that?`,
      technique: "Use the product rule: $(uv)' = u'v + uv'$.",
      action: parts(u, v),
      ...leadsTo(sum([times(v, d(u)), times(u, d(v))])),
    };
  }
  if (body.op === 'div') {
    return {
      concept: 'quotient rule',
      nudge: `In ${maths(body)} the variable is in the denominator. Which rule is for that?`,
      technique:
        "Use the quotient rule, $\\left(\\frac{u}{v}\\right)' = \\frac{u'v - uv'}{v^2}$, or rewrite the division as a negative power.",
      action: parts(u, v),
    };
  }
  if (varies(u) && v !== u && varies(v)) return undefined;
  const inner = varies(u) ? u : v;
  if (inner.op !== 'symbol') return chainMove(body, inner, variable);
  if (inner === u && body.op === 'pow') return powerMove(body, v);
  return inner === u && body.op === 'root' ? powerMove(body, exact(1 / evaluate(v))) : standardMove(body);
}
