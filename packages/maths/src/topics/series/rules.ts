import type { Rule } from '../core/model';
import { convergence } from './convergence';
import { coefficient, powerSeries } from './expansions';
import { continuity, limit } from './limits';
import { consecutiveTerms, progression } from './progressions';
import { newtonsMethod, recurrence, writtenSum } from './recurrences';

export const SERIES_RULES: Rule[] = [
  {
    name: 'continuity',
    example: [
      'f(x) = kx + 1 for x ≤ 3, and f(x) = x^2 - k for x > 3. Find k so that f is continuous.',
      '$k = 2$',
    ],
    read: continuity,
  },
  {
    name: 'consecutive terms',
    example: [
      '$k + 2$, $3k$ and $4k + 3$ are consecutive terms of an arithmetic sequence. Find k.',
      '$k = 5$',
    ],
    read: consecutiveTerms,
  },
  { name: 'limit', example: ['Evaluate $\\lim_{x \\to 3} \\frac{x^2 - 9}{x - 3}$', '$6$'], read: limit },
  {
    name: 'convergence',
    example: ['Does $\\sum_{n=1}^{\\infty} \\frac{n}{2^n}$ converge?'],
    read: convergence,
  },
  { name: 'recurrence', example: ['u_1 = 4 and u_(n+1) = 3u_n - 5. Find u_4.', '$43$'], read: recurrence },
  {
    name: "Newton's method",
    example: ['Apply one Newton-Raphson step to f(x) = x^3 - 2x - 7, with x_0 = 2', '$\\frac{23}{10}$'],
    read: newtonsMethod,
  },
  { name: 'sum', example: ['Evaluate $\\sum_{k=1}^{12} (3k + 2)$', '$258$'], read: writtenSum },
  {
    name: 'progression',
    example: ['Find the 20th term of 3, 7, 11, ...', '$79$'],
    read: progression,
    byKeyword: true,
  },
  {
    name: 'binomial coefficient',
    example: ['Find the coefficient of x^2 in (3 + 2x)^4', '$216$'],
    read: coefficient,
  },
  { name: 'power series', example: ['Find the Maclaurin series of e^(2x) up to x^3'], read: powerSeries },
];
