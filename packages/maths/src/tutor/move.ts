import type { Statement } from '../read/statement';

export type Concept =
  | 'balance'
  | 'quadratic'
  | 'inequality'
  | 'formula'
  | 'adding fractions'
  | 'multiplying fractions'
  | 'order'
  | 'power rule'
  | 'product rule'
  | 'quotient rule'
  | 'chain rule';

/** The next thing to do with a line, said three times with growing openness. */
export interface Move {
  concept: Concept;
  nudge: string;
  technique: string;
  /** A sentence without its full stop, such as "Subtract $3$ from both sides". */
  action: string;
  /** The line that it leads to, which is shown unless it is the answer. */
  result?: Statement;
}
