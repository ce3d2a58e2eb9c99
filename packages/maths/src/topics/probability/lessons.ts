import { tex, type Lessons } from '../core/move';

export const PROBABILITY_LESSONS: Lessons = {
  probability: {
    title: 'Combining probabilities',
    askedBy: /probabilit|independent|mutually exclusive|expected value/i,
    idea: 'The probabilities of all the outcomes add up to one. For one event or another, add their probabilities and take off the overlap, which was counted twice. For one event and then another, multiply, using the chance of the second given the first.',
    examples: [
      ['Start with $0.62 + 0.27 - 0.18$.', 'Two events less their overlap come to: $0.71$.'],
      [
        tex`Start with $\frac{9}{20} \times \frac{8}{19}$.`,
        tex`Two draws without replacement come to: $\frac{18}{95}$.`,
      ],
    ],
  },
  statistics: {
    title: 'The centre and the spread of data',
    askedBy: /\bmean\b(?<!(?:it|that|this|you|does \w+) mean)|median|variance|standard deviation/i,
    idea: 'The mean shares the total out equally, and the median is the middle value once the data is in order. The variance is the mean squared distance from the mean, and its square root is the standard deviation. For a sample, divide by one less than the count.',
    examples: [
      [
        tex`Start with $\frac{31 + 44 + 57 + 60}{4}$.`,
        tex`Add the values: $\frac{192}{4}$.`,
        'Divide by their number: $48$.',
      ],
      [
        tex`Start with $\frac{72 + 85 + 92}{3}$.`,
        tex`Add the values: $\frac{249}{3}$.`,
        'Divide by their number: $83$.',
      ],
    ],
  },
};
