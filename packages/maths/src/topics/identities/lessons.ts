import type { Lessons } from '../core/move';

export const IDENTITY_LESSONS: Lessons = {
  proof: {
    title: 'Showing that something always holds',
    askedBy: /\bprove|\bproof|identit|induction/i,
    idea: 'An identity holds for every value, so trying values does not prove it. Start from one side and rewrite it, a sound step at a time, until it is the other. Induction proves a statement for every whole number by showing that it holds for the first, and that each case gives the next.',
    examples: [
      ['Start with $(t + 13)^2 - 169$.', 'Multiply out: $t^2 + 26t$.', 'Factorise: $t(t + 26)$.'],
      ['Start with $(w + 11)(w - 11) + 121$.', 'Multiply out: $w^2 - 121 + 121$.', 'Collect: $w^2$.'],
    ],
  },
};
