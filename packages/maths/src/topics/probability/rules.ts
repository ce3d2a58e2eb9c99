import type { Rule } from '../core/model';
import { distribution, summary } from './distributions';
import { twoEvents } from './events';

export const PROBABILITY_RULES: Rule[] = [
  {
    name: 'two events',
    example: ['P(A) = 0.5, P(B) = 0.4 and P(A ∩ B) = 0.2. Find P(A ∪ B).', '$0.7$'],
    read: twoEvents,
  },
  { name: 'distribution', example: ['X ~ B(8, 0.25). Find E(X).', '$2$'], read: distribution },
  {
    name: 'summary statistics',
    example: ['Find the mean of 4, 7, 9, 12', '$8$'],
    read: summary,
    byKeyword: true,
  },
];
