import { maths } from '../../expr/print';
import { dimensionsOf, readUnit, sameDimensions } from '../../expr/units';
import { movesOf, tex, type Hints } from '../core/move';
import { questionOf } from '../core/quantities';

const move = movesOf('units');

/** What is asked, the units of what must be given, and the formulas that link them. */
const STANDARD_FORMULAS: [asked: RegExp, given: string[], formulas: string][] = [
  [
    /time constant|after/i,
    ['ohm', 'F'],
    tex`The time constant is $\tau = RC$, and a capacitor's voltage changes as $e^{-t/\tau}$.`,
  ],
  [/resona/i, ['H', 'F'], tex`At resonance $f = \frac{1}{2\pi\sqrt{LC}}$.`],
  [
    /impedance|reactance/i,
    ['Hz'],
    tex`$X_L = 2\pi fL$ and $X_C = \frac{1}{2\pi fC}$, and in series $Z^2 = R^2 + (X_L - X_C)^2$.`,
  ],
  [/charge|energy/i, ['F', 'V'], tex`$Q = CV$, and the stored energy is $\frac{1}{2}CV^2$.`],
  [
    /current|voltage|power|resistance/i,
    ['ohm'],
    '$V = IR$ and $P = VI$. Resistances in series add, and in parallel their reciprocals do.',
  ],
  [
    /stress|strain|stretch|modulus|extension/i,
    ['N'],
    tex`Stress is $\frac{F}{A}$, strain is $\frac{\Delta L}{L}$, and their ratio is the modulus.`,
  ],
  [
    /reaction|moment|torque/i,
    ['N', 'm'],
    'In equilibrium the forces balance, and so do their moments about any point.',
  ],
  [/kinetic energy/i, ['kg', 'm/s'], tex`Kinetic energy is $\frac{1}{2}mv^2$.`],
  [/acceleration|force/i, ['kg'], 'The resultant force, which takes in every force on the body, is $ma$.'],
  [
    /acceleration|speed|velocity|how (?:far|long|high)|height|time|distance/i,
    ['m/s'],
    tex`With constant acceleration, $v = u + at$, $s = ut + \frac{1}{2}at^2$ and $v^2 = u^2 + 2as$.`,
  ],
];

export const quantityHints: Hints = ({ context, rule }) => {
  if (rule === 'conversion')
    return move(
      'How many of the one unit make one of the other?',
      'Multiply by a fraction that equals one, with the old unit placed so that it cancels.',
      'Write that fraction down, with both units',
    );
  if (rule === 'formula with a value')
    return move(
      'Which letter of the formula do the words give you, and which is wanted?',
      'Put the known value in. If the wanted letter is inside the formula, undo the operations round it, using logarithms for an exponent.',
      'Write the formula with that value in it',
    );
  const has = (name: string): boolean =>
    context.quantities.some((quantity) =>
      sameDimensions(dimensionsOf(quantity) ?? [NaN], readUnit(name)?.dimensions ?? []),
    );
  const formulas = STANDARD_FORMULAS.find(
    ([asked, given]) => asked.test(questionOf(context)) && given.every(has),
  )?.[2];
  const given = context.quantities
    .slice(0, 4)
    .map((quantity) => maths(quantity))
    .join(', ');
  return formulas && !/colli|momentum|spring|circular|orbit/i.test(context.prose)
    ? move(
        `You are given ${given}. What is each of them, and what is wanted?`,
        formulas,
        'Put each quantity into base units, and write the formula with the values in it',
      )
    : undefined;
};
