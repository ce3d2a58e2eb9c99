import type { Lessons } from '../core/move';

export const SYSTEM_LESSONS: Lessons = {
  elimination: {
    title: 'Solving equations together',
    askedBy: /simultaneous|eliminat|system of/i,
    idea: 'Both equations hold at once, so you may add them, subtract them, or put one into the other. Choose a combination in which one letter disappears. That leaves an equation in the other letter, and its value then gives the first.',
    examples: [
      [
        'Start with $p + q = 47, p - q = 9$.',
        'Add them: $2p = 56$.',
        'Divide by $2$: $p = 28$.',
        'Put that into the first: $q = 19$.',
      ],
      [
        'Start with $q = 3p, p + q = 92$.',
        'Put the first into the second: $p + 3p = 92$.',
        'Collect and divide: $p = 23$.',
      ],
    ],
  },
};
