import type { Concept, Move } from '../topics/core/move';

type Check = [Concept, technique: string, action: string];

const SUBSTITUTE: Check = [
  'balance',
  'A solution makes both sides of the original equation equal.',
  'Put each of your values into both sides of the original equation, and compare',
];
const ESTIMATE: Check = [
  'order',
  'An estimate with rounded numbers shows whether the size and the sign are sensible.',
  'Round the numbers in the question, work it out roughly, and compare',
];
const TRY_A_VALUE: Check = [
  'brackets',
  'Two forms of one expression have the same value wherever you try them.',
  'Put one easy number into the original and into yours, and compare',
];

const CHECKS: Record<string, Check> = {
  equation: SUBSTITUTE,
  systems: SUBSTITUTE,
  algebra: TRY_A_VALUE,
  identities: TRY_A_VALUE,
  inequality: [
    'inequality',
    'Values inside your range should make the original inequality true, and values outside it should not.',
    'Try one value from inside your range, one from outside, and the boundary itself',
  ],
  formula: [
    'formula',
    'A rearranged formula holds for the same values as the original.',
    'Choose easy numbers that fit the original formula, and try them in yours',
  ],
  derivative: [
    'power rule',
    'A derivative is a slope, so it should match the change in the function over a very small step.',
    'Tidy your expression, then compare its value at one point with the slope of the function there',
  ],
  integration: [
    'integration',
    'Differentiating an antiderivative gives back the integrand.',
    'Differentiate what you integrated to, and compare',
  ],
  'differential equations': [
    'differential equations',
    'A solution fits the equation and every condition.',
    'Differentiate your function, and put it back into the equation',
  ],
};

export function checkingMove(topic: string): Move {
  const [concept, technique, action] = CHECKS[topic] ?? ESTIMATE;
  return {
    concept,
    nudge: 'That has the form of an answer. How could you test it yourself?',
    technique,
    action,
  };
}

export const otherCasesMove = (letter: string): Move => ({
  concept: 'quadratic',
  nudge: `Are these all the values of ${letter}, and does each of them really work?`,
  technique: 'Each factor or case gives a value of its own, and each value must fit the original equation.',
  action:
    'Go back to where the cases parted and finish any that is left, then try each value in the original equation',
});
