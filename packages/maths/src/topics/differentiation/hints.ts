import { hasOp, partsOf, variablesOf } from '../../expr/tree';
import { derivativeNamed } from '../../read/notation';
import { unknownsOf } from '../../read/statement';
import { movesOf, tex, type Hints } from '../core/move';
import { curveOf } from './curve';
import { derivativeMove } from './derivativeMoves';

const move = movesOf('slopes');

export const differentiationHints: Hints = ({ context, model, rule, reached, tail }) => {
  const curve = curveOf(context);
  if (!curve || (rule === 'derivative' && model.targets.length === 0)) return undefined;
  const pending = tail && partsOf(tail).find(({ op }) => op === 'derivative');
  if (pending?.op === 'derivative')
    return derivativeMove(pending.args[0], variablesOf(pending.args[1] ?? pending)[0] ?? curve.variable);
  const hasSlope =
    reached !== undefined &&
    (unknownsOf(reached).some((name) => derivativeNamed(name)?.of === curve.name || /^[yf]'/.test(name)) ||
      reached.parts[0].sides.some((side) => hasOp(side, 'call')));
  if (rule === 'tangent or normal' || rule === 'linear approximation')
    return hasSlope
      ? move(
          'What do you need to know to write down a line?',
          tex`A gradient $m$ and a point $(a, b)$ give $y - b = m(x - a)$. A normal has the gradient $-\frac{1}{m}$.`,
          "Put the point's value into the derivative for the gradient, and into the curve for the height",
        )
      : move(
          'What gives the steepness of a curve at a point?',
          'The tangent has the gradient of the curve where it touches, which is the derivative there.',
          'Differentiate first',
        );
  if (rule === 'stationary points')
    return move(
      'What is the gradient at such a point?',
      'The derivative is zero where a curve turns, and the second derivative is zero where it changes its bend.',
      hasSlope
        ? 'Set the derivative that you need equal to zero, and solve'
        : 'Differentiate first, so that you can set the derivative to zero',
    );
  if (rule === 'given gradient')
    return move(
      'What gives the gradient of the curve at any point?',
      'Set the derivative equal to the gradient that you are given, and solve.',
      hasSlope ? 'Write that equation down' : 'Differentiate first',
    );
  if (rule === 'increasing or decreasing')
    return move(
      'What does the sign of the gradient say about a curve?',
      'A function increases where its derivative is positive, and decreases where it is negative.',
      hasSlope ? 'Find where the derivative is zero, and test its sign on each side' : 'Differentiate first',
    );
  if (rule === 'motion in a line')
    return move(
      'How are position, velocity and acceleration related?',
      'Each is the derivative of the one before, with respect to time.',
      hasSlope ? 'Put the time into the derivative' : 'Differentiate before you put in any time',
    );
  if (curve.kind === 'implicit')
    return hasSlope
      ? move(
          'Which terms hold the derivative now?',
          'Treat the derivative as the unknown of a linear equation.',
          'Gather those terms on one side, and take the derivative out as a factor',
        )
      : move(
          'Here $y$ depends on $x$. What does that do to its derivative?',
          tex`Differentiate both sides. Each term in $y$ gains a factor $\frac{dy}{dx}$, and a product of $x$ and $y$ needs the product rule.`,
          'Differentiate each term with respect to $x$',
        );
  if (curve.kind === 'parametric')
    return move(
      'Both coordinates depend on a third letter. What can you differentiate with respect to?',
      tex`$\frac{dy}{dx}$ is the rate of $y$ divided by the rate of $x$.`,
      'Differentiate each coordinate with respect to the parameter',
    );
  const body =
    reached &&
    tail &&
    variablesOf(tail).includes(curve.variable) &&
    !hasOp(tail, 'call') &&
    (hasSlope ? /second/i.test(context.ask) : true)
      ? tail
      : hasSlope
        ? undefined
        : curve.body;
  return (
    (body && derivativeMove(body, curve.variable)) ??
    (hasSlope
      ? undefined
      : movesOf('chain rule')(
          'What is the outermost operation here?',
          'Rewrite it in a form that has a rule. With the variable in both a base and its exponent, take logarithms first.',
          'Differentiate from the outside inwards',
        ))
  );
};
