import { maths } from '../../expr/print';
import { isConstant, partsOf } from '../../expr/tree';
import { sidesOf } from '../../read/statement';
import { equationsOf, expressionsOf } from '../core/givens';
import { movesOf, tex, type Hints } from '../core/move';
import { isExponential } from './rules';

const move = movesOf('logarithms');
const LAWS = tex`$\log a + \log b = \log ab$, $\log a - \log b = \log\frac{a}{b}$ and $n\log a = \log a^n$`;

export const logHints: Hints = ({ context, rule, reached }) => {
  const sides = reached
    ? sidesOf(reached)
    : [...equationsOf(context).flatMap((part) => part.sides), ...expressionsOf(context)];
  const parts = sides.flatMap(partsOf);
  const logs = parts.filter(
    (part) => (part.op === 'log' || part.op === 'ln') && (rule === 'laws of logarithms' || !isConstant(part)),
  );
  const powers = parts.filter(isExponential);
  const [log] = logs;
  const [power] = powers;
  if (log && rule === 'laws of logarithms')
    return move(
      `What is ${maths(log)} asking, and is its argument a product, a quotient or a power?`,
      `The laws are ${LAWS}. They work in both directions.`,
      'Deal with powers first, then with products and quotients',
    );
  if (log && logs.length > 1)
    return move(
      'How could these logarithms become one?',
      `Use ${LAWS}. A logarithm needs a positive argument, so check each solution at the end.`,
      'Bring them to one base and combine those on each side',
    );
  if (log)
    return move(
      `What would undo ${maths(log)}?`,
      tex`$\log_b a = c$ means the same as $a = b^c$.`,
      `Get ${maths(log)} alone on one side, then write the equation as a power`,
    );
  if (power && powers.length > 1)
    return move(
      'How are the powers in this equation related?',
      'If the bases are powers of one number, rewrite them in it. If one power is the square of another, call that one a new letter. Otherwise take logarithms of both sides.',
      `Compare ${powers
        .slice(0, 2)
        .map((one) => maths(one))
        .join(' with ')}, and choose one of those ways`,
    );
  return (
    power &&
    move(
      `The unknown is in the exponent of ${maths(power)}. What brings an exponent down?`,
      tex`Taking logarithms does: $\log a^n = n\log a$.`,
      `Get ${maths(power)} alone on one side, then take logarithms of both sides`,
    )
  );
};
