import type { Rule } from '../core/model';
import { coefficient, convergence, powerSeries } from './expansions';
import { limit } from './limits';
import { progression } from './progressions';

export const SERIES_RULES: Rule[] = [
  { name: 'limit', example: ['Evaluate $\\lim_{x \\to 3} \\frac{x^2 - 9}{x - 3}$', '$6$'], read: limit },
  {
    name: 'convergence',
    example: ['Does $\\sum_{n=1}^{\\infty} \\frac{n}{2^n}$ converge?'],
    read: convergence,
  },
  { name: 'progression', example: ['Find the 20th term of 3, 7, 11, ...', '$79$'], read: progression },
  {
    name: 'binomial coefficient',
    example: ['Find the coefficient of x^2 in (3 + 2x)^4', '$216$'],
    read: coefficient,
  },
  { name: 'power series', example: ['Find the Maclaurin series of e^(2x) up to x^3'], read: powerSeries },
];
