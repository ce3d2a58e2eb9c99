import { differentiate } from '../../expr/differentiate';
import { hasOp, mentions, node, num } from '../../expr/tree';
import { isIdentity } from '../../numeric/values';
import { subjectOf } from '../../read/statement';
import { movesOf, tex, type Hints } from '../core/move';
import { differentialEquationOf } from './problem';
import { constantsIn } from './substitution';

const move = movesOf('differential equations');

export const differentialEquationHints: Hints = ({ context, rule, reached, tail }) => {
  if (rule === 'Laplace transform')
    return move(
      'Is it a sum of entries from your table of transforms?',
      'The transform is linear, so take it a term at a time. Going back, use partial fractions or complete the square first.',
      'Split it into standard pieces',
    );
  if (rule === 'verify a solution')
    return move(
      'Which derivatives does the equation need?',
      'Work them out from the given function, put them into one side, and simplify until it is the other.',
      'Differentiate the function',
    );
  if (rule === "Euler's method")
    return move(
      'What is the slope at the point where you are?',
      'Each step adds the step size times the slope at the start of that step.',
      'Work out the slope from the latest point, and take one step',
    );
  const ode = differentialEquationOf(context);
  if (!ode) return undefined;
  const { name, variable, order, highest, conditions } = ode;
  if (tail && hasOp(tail, 'integral'))
    return move(
      'What is left to do on each side?',
      'Integrate each side with respect to its own letter. One constant is enough.',
      'Integrate, and add the constant at once',
    );
  if (
    reached &&
    tail &&
    conditions.length > 0 &&
    mentions(tail, variable) &&
    constantsIn(ode, tail).length > 0
  )
    return move(
      'Your solution still has a constant. What have you not used yet?',
      'Each condition gives one equation for the constants.',
      'Put the condition into your solution, differentiating first if it is about a derivative',
    );
  if (![name, `${name}'`].some((letter) => mentions(highest, letter)))
    return move(
      'The derivative is given outright. What undoes differentiating?',
      'Integrate once for each order, adding a new constant each time.',
      'Integrate the right side',
    );
  if (order > 1)
    return reached && subjectOf(reached.parts[0]) && !mentions(tail ?? highest, variable)
      ? move(
          'What kind of roots are these?',
          'Two real roots give two exponentials, a repeated root gains a factor of the variable, and a complex pair gives an exponential times a sine and a cosine.',
          'Write the solution that goes with your roots, with a constant for each part',
        )
      : move(
          'What happens if you try an exponential?',
          'With constant coefficients, each derivative becomes a power of $m$ in an auxiliary equation. A right side that is not zero also needs a particular integral of its own form.',
          'Write down the auxiliary equation',
        );
  const growth = node('div', differentiate(highest, name), highest);
  if (isIdentity(differentiate(growth, variable), num(0)))
    return move(
      'Can each letter be moved to a side of its own?',
      'The slope is a function of one letter times a function of the other, so separate the variables and integrate both sides.',
      'Divide by the part that holds the unknown function, and write an integral on each side',
    );
  return mentions(differentiate(highest, name), name)
    ? move(
        'Would another unknown make the equation separable or linear?',
        'Try the ratio of the two letters, or a power of the unknown function.',
        'Choose a substitution, and work out its derivative',
      )
    : move(
        'The equation is linear. What could you multiply by to make one side the derivative of a product?',
        tex`For $y' + Py = Q$ the integrating factor is $e^{\int P\,dx}$.`,
        'Put the equation in that form, and work out the factor',
      );
};
