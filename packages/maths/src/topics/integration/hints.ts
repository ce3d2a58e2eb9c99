import { polynomialOf, quotientOf } from '../../expr/polynomial';
import { maths } from '../../expr/print';
import { differentiate } from '../../expr/differentiate';
import {
  factorsOf,
  hasOp,
  isConstant,
  mentions,
  node,
  num,
  operands,
  partsOf,
  termsOf,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { isIdentity } from '../../numeric/values';
import { movesOf, tex, type Hints, type Move } from '../core/move';

const move = movesOf('integration');

/** What stands inside a function or a power, or under a fraction bar. */
const insidesOf = (body: Expr, variable: string): Expr[] =>
  partsOf(body)
    .flatMap((part) =>
      'args' in part && !['add', 'sub', 'mul', 'neg'].includes(part.op)
        ? [
            ...(part.op === 'div' ? [operands(part)[1]] : part.args),
            ...(part.op === 'div' || part.op === 'pow' ? [] : [part]),
          ]
        : [],
    )
    .filter((inner) => mentions(inner, variable) && inner.op !== 'symbol');

/** The rest of the integrand is a constant times the derivative of `inner`. */
function suitsSubstitution(body: Expr, inner: Expr, variable: string): boolean {
  const holdsInner = (factor: Expr): boolean => partsOf(factor).includes(inner);
  const [above, below] = body.op === 'div' ? operands(body) : [body, num(1)];
  const rest = (half: Expr): Expr =>
    factorsOf(half)
      .filter((factor) => !holdsInner(factor))
      .reduce((product, next) => node('mul', product, next), num(1));
  const ratio = node('div', node('div', rest(above), rest(below)), differentiate(inner, variable));
  return isIdentity(differentiate(ratio, variable), num(0));
}

function integrandMove(body: Expr, variable: string): Move {
  const shown = maths(body);
  const inner =
    termsOf(body).length === 1
      ? insidesOf(body, variable).find((one) => suitsSubstitution(body, one, variable))
      : undefined;
  if (inner)
    return move(
      `What is the derivative of ${maths(inner)}, and can you see it in ${shown}?`,
      'Substitute a new letter for the inner part. Its derivative turns the differential into the new one, and any limits change too.',
      `Let $u$ be ${maths(inner)}, and work out $du$`,
    );
  const varying = factorsOf(body).filter((factor) => !isConstant(factor));
  if (
    varying.length === 2 &&
    !quotientOf(body, variable) &&
    varying.some((factor) => polynomialOf(factor, variable) ?? hasOp(factor, 'pow'))
  ) {
    const first =
      varying.find((factor) => hasOp(factor, 'ln', 'log', 'arctan', 'arcsin')) ??
      varying.find(
        (factor) => polynomialOf(factor, variable) && !varying.some((other) => hasOp(other, 'root')),
      );
    if (first)
      return move(
        `${shown} is a product. Which factor gets simpler when it is differentiated?`,
        tex`Integrate by parts: $\int u\,dv = uv - \int v\,du$.`,
        `Let $u$ be ${maths(first)}, and let the rest be $dv$`,
      );
  }
  if ((quotientOf(body, variable)?.[1].filter(Boolean).length ?? 0) > 1)
    return move(
      `Can ${shown} be split into simpler fractions?`,
      'Divide first if the top has the higher degree. Then factorise the denominator for partial fractions, or complete its square if it has no factors.',
      'Rewrite the integrand as a sum before you integrate',
    );
  return hasOp(body, 'sin', 'cos', 'tan', 'sec', 'ln')
    ? move(
        `Is ${shown} made of derivatives that you know?`,
        'Take a sum one term at a time. An identity removes a square or a product of ratios, and a lone logarithm yields to integration by parts.',
        'Rewrite it as a sum of standard integrals',
      )
    : move(
        `Can ${shown} be written as a sum of powers and standard functions?`,
        tex`Integrate term by term. A power goes up by one and is divided by the new power, except that $\frac{1}{x}$ gives a logarithm.`,
        'Multiply out or divide through, then integrate each term',
      );
}

export const integrationHints: Hints = ({ model, rule, tail }) => {
  if (rule === 'estimate')
    return move(
      'How wide is each strip, and at which points do you need the height?',
      'Each rule adds up weighted heights and multiplies by the width. The end points count for less than those between them.',
      'Make a table of the points and their heights',
    );
  if (tail && hasOp(tail, 'between'))
    return move(
      'The integrating is done. What are the limits for?',
      'Take the value at the lower limit from the value at the upper one.',
      'Put each limit in, keeping the second value in brackets',
    );
  if (rule === 'length or displacement' && !tail)
    return move(
      'What small pieces add up to what is asked?',
      tex`A displacement is the integral of the velocity, and the length of a curve is $\int\sqrt{1 + (y')^2}\,dx$.`,
      'Write the integral with its limits',
    );
  if (rule === 'area, volume or mean value' && !(tail && hasOp(tail, 'integral')))
    return move(
      'Where does the region start and end, and which curve is on top?',
      tex`An area is the integral of the upper curve less the lower one. A volume of revolution is $\pi\int y^2\,dx$, and a mean value is the integral divided by the width.`,
      'Sketch it, find any crossing points, and write the integral with its limits',
    );
  const integral = [tail, model.subject]
    .flatMap((expr) => (expr ? partsOf(expr) : []))
    .find(({ op }) => op === 'integral');
  return integral?.op === 'integral'
    ? integrandMove(integral.args[0], variablesOf(integral.args[1] ?? integral)[0] ?? 'x')
    : undefined;
};
