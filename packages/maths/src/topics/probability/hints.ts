import { movesOf, tex, type Hints } from '../core/move';

export const probabilityHints: Hints = ({ rule }) => {
  if (rule === 'two events')
    return movesOf('probability')(
      'Which regions of a Venn diagram do you know, and which do you want?',
      tex`$P(A \cup B) = P(A) + P(B) - P(A \cap B)$, and $P(A \mid B) = \frac{P(A \cap B)}{P(B)}$.`,
      'Find the probability of the overlap first, and fill in the diagram from there',
    );
  if (rule === 'distribution')
    return movesOf('probability')(
      'Which values of the variable does the question cover?',
      tex`Add the probabilities of those values, or standardise if the variable is normal. A mean weights each value by its probability, and a variance is $E(X^2) - E(X)^2$.`,
      'Write down the formula for this distribution, with its parameters in',
    );
  return movesOf('statistics')(
    'How many values are there, and what is their total?',
    'The mean is the total over the count, and the median is the middle value in order. The variance is the mean squared distance from the mean.',
    'Put the values in order, then count and total them',
  );
};
