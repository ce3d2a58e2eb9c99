import type { Expr } from '../expr/tree';
import type { Evidence, Note } from './evidence';

export type Outcome =
  | {
      verdict: 'follows';
      note?: Note;
      rounded?: boolean;
      /** It keeps only some solutions. */
      partial?: boolean;
    }
  | {
      verdict: 'wrong';
      evidence: Evidence;
      /** The fault is between two sides of the line itself. `left` is given where it has more than two. */
      within?: { left?: Expr };
      /** A later line could still show it to be right, as a result's unit can. */
      unlessRedeemed?: boolean;
      /** The earlier claim that is at fault, where this one only shows it. */
      blames?: object;
    }
  | {
      verdict: 'unchecked';
      note?: Note;
      /** There is an innocent reason for the difference. */
      excused?: boolean;
    };

export const FOLLOWS: Outcome = { verdict: 'follows' };
export const UNCHECKED: Outcome = { verdict: 'unchecked' };
export const ROUNDED: Outcome = { verdict: 'follows', note: 'rounded', rounded: true };
export const wrong = (evidence: Evidence): Outcome => ({ verdict: 'wrong', evidence });
export const excused = (note: Note): Outcome => ({ verdict: 'unchecked', note, excused: true });
export const isCleared = (outcome: Outcome): boolean =>
  outcome.verdict === 'follows' || (outcome.verdict === 'unchecked' && outcome.excused === true);

/** Wrong if any is, else unchecked if any is. */
export function worstOf(outcomes: readonly Outcome[]): Outcome {
  return (
    outcomes.find(({ verdict }) => verdict === 'wrong') ??
    outcomes.find(({ verdict }) => verdict === 'unchecked') ??
    outcomes.find((outcome) => 'note' in outcome && outcome.note) ??
    FOLLOWS
  );
}

/** Following if any is, else unchecked if any is. */
export function bestOf(outcomes: readonly Outcome[]): Outcome {
  return (
    outcomes.find(({ verdict }) => verdict === 'follows') ??
    outcomes.find(({ verdict }) => verdict === 'unchecked') ??
    outcomes[0] ??
    UNCHECKED
  );
}
