import { boundOf, evaluate } from '../../expr/evaluate';
import { quotientOf } from '../../expr/polynomial';
import { maths } from '../../expr/print';
import { hasOp, variablesOf, type Operation } from '../../expr/tree';
import { movesOf, tex, type Hints, type Move } from '../core/move';

const limits = movesOf('limits');
const series = movesOf('series');

function limitMove({ args: [body, letter = body, at = body] }: Operation): Move {
  const [variable = 'x'] = variablesOf(letter);
  const point = boundOf(at);
  const shown = maths(body);
  if (!Number.isNaN(evaluate(body, { [variable]: point })) && Number.isFinite(point))
    return limits(
      `Does ${shown} have a value at the point itself?`,
      'Where an expression is continuous, its limit is its value.',
      'Put the point in',
    );
  if (body.op === 'pow')
    return limits(
      `What do the base and the exponent of ${shown} each tend to?`,
      'The logarithm of a power is a product, whose limit is easier to find.',
      'Find the limit of the logarithm, and take the exponential of that',
    );
  if (!Number.isFinite(point))
    return limits(
      `Which terms of ${shown} grow fastest?`,
      'Divide the top and the bottom by the fastest-growing term. A difference of roots needs its conjugate first.',
      'Rewrite it so that you can see which parts tend to zero',
    );
  const nudge = `What happens when you put the point into ${shown}?`;
  if (quotientOf(body, variable))
    return limits(
      nudge,
      'If the top and the bottom are both zero there, they share a factor.',
      'Write it as one fraction, factorise, and cancel',
    );
  return hasOp(body, 'root')
    ? limits(
        nudge,
        'Multiplying above and below by the conjugate turns a difference of roots into a difference of squares.',
        'Multiply by the conjugate, and cancel',
      )
    : limits(
        nudge,
        tex`For $\frac{0}{0}$, use a standard limit, or differentiate the top and the bottom separately by l'Hôpital's rule.`,
        'Write it as a quotient, and check that both halves tend to zero or both grow without bound',
      );
}

export const seriesHints: Hints = ({ model, rule, tail }) => {
  const limit = [tail, model.subject].find((expr): expr is Operation => expr?.op === 'limit');
  switch (rule) {
    case 'limit':
      return limit && limitMove(limit);
    case 'convergence':
      return series(
        'What happens to the terms as the counter grows, and how fast?',
        'Terms that do not tend to zero cannot have a sum. Powers and factorials suit the ratio test, and quotients of polynomials suit a comparison.',
        'Write down the general term and the one after it',
      );
    case 'progression':
      return series(
        'What takes you from each term to the next?',
        tex`With a common difference, a term is $a + (n - 1)d$ and a sum is $\frac{n}{2}(2a + (n - 1)d)$. With a common ratio, they are $ar^{n-1}$ and $\frac{a(1 - r^n)}{1 - r}$.`,
        'Write what you are given in terms of the first term and that step',
      );
    case 'binomial coefficient':
      return series(
        'Which term of the expansion has the power that you want?',
        tex`The terms of $(a + b)^n$ are $\binom{n}{k}a^{n-k}b^k$.`,
        'Write the general term, keeping each sign and coefficient inside its power, and find $k$',
      );
    case 'continuity':
      return limits(
        'What must the two pieces do where they meet?',
        'A function is continuous at a join if both pieces have the same value there.',
        'Put the point of the join into each piece',
      );
    case 'consecutive terms':
      return series(
        'What is the same between each term and the next?',
        'The differences are equal in an arithmetic sequence, and the ratios in a geometric one.',
        'Write an equation that says so',
      );
    case 'recurrence':
      return series(
        'What does the rule do to one term to make the next?',
        'Each term comes from the one before, so take them in order.',
        'Put the latest term into the rule',
      );
    case "Newton's method":
      return series(
        'Where does the tangent at your estimate meet the axis?',
        tex`The next estimate is $x - \frac{f(x)}{f'(x)}$.`,
        'Differentiate, then work out the function and its derivative at your estimate',
      );
    case 'sum':
      return series(
        'What do the first few terms look like?',
        'Split the sum into standard ones, or look for a common ratio, or for terms that cancel in pairs.',
        'Write out the first three terms and the last',
      );
    default:
      return series(
        'Is this a standard series with something put in for its letter?',
        'If so, substitute into that series. Otherwise each coefficient is a derivative at the centre, divided by a factorial.',
        'Write the pattern with brackets round whatever you put in, and only then simplify',
      );
  }
};
