import type { Context } from '../../context/context';
import type { Expr } from '../../expr/tree';
import type { Statement } from '../../read/statement';
import type { Model } from './model';

/** The name of a lesson. */
export type Concept = string;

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

/** Where the working has got to. */
export interface Place {
  context: Context;
  model: Model;
  /** The name of the rule that read the problem. */
  rule: string;
  /** The last sound line, and its last side. */
  reached?: Statement;
  tail?: Expr;
}

export type Hints = (place: Place) => Move | undefined;

export interface Lesson {
  title: string;
  /** Words in a student's question that ask for this lesson. */
  askedBy: RegExp;
  idea: string;
  /** Two worked examples, line by line, in case one of them is too like the student's own problem. */
  examples: [string[], string[]];
}

export type Lessons = Record<Concept, Lesson>;

export const tex = String.raw;

/** Makes the moves of one lesson. */
export const movesOf =
  (concept: Concept) =>
  (nudge: string, technique: string, action: string): Move => ({ concept, nudge, technique, action });
