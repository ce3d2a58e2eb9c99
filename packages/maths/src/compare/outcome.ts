import type { Point } from '../expr/evaluate';
import { maths, printName, printValue } from '../expr/print';

export type Outcome =
  | {
      verdict: 'follows';
      note?: string;
      rounded?: boolean;
      /** It keeps only some solutions. */ partial?: boolean;
    }
  | { verdict: 'wrong'; counterexample: string }
  | {
      verdict: 'unchecked';
      note?: string;
      /** There is an innocent reason for the difference. */ excused?: boolean;
    };

export const FOLLOWS: Outcome = { verdict: 'follows' };
export const UNCHECKED: Outcome = { verdict: 'unchecked' };
export const ROUNDED: Outcome = { verdict: 'follows', note: 'Rounded.', rounded: true };
export const wrong = (counterexample: string): Outcome => ({ verdict: 'wrong', counterexample });
export const excused = (note: string): Outcome => ({ verdict: 'unchecked', note, excused: true });
export const isCleared = (outcome: Outcome): boolean =>
  outcome.verdict === 'follows' || (outcome.verdict === 'unchecked' && outcome.excused === true);

/** Counterexamples are worded with these, which are replaced where the two things compared are something else. */
export const ABOVE = 'the line above';
export const HERE = 'this line';

export function reworded(outcome: Outcome, above: string, here = HERE): Outcome {
  if (outcome.verdict !== 'wrong') return outcome;
  const text = outcome.counterexample.replaceAll(ABOVE, () => above).replaceAll(HERE, () => here);
  return wrong(text.charAt(0).toUpperCase() + text.slice(1));
}

/** Wrong if any is, else unchecked if any is. */
export function worstOf(outcomes: readonly Outcome[]): Outcome {
  return (
    outcomes.find(({ verdict }) => verdict === 'wrong') ??
    outcomes.find(({ verdict }) => verdict === 'unchecked') ??
    outcomes.find((outcome) => 'note' in outcome && outcome.note) ??
    FOLLOWS
  );
}

export const shown = (value: number): string => maths(printValue(value));

/** Two values, with enough figures to tell them apart. */
export function shownApart(a: number, b: number): [string, string] {
  const figures = [4, 6, 9].find((count) => printValue(a, count) !== printValue(b, count)) ?? 14;
  return [maths(printValue(a, figures)), maths(printValue(b, figures))];
}

export function shownPoint(point: Point): string {
  return Object.entries(point)
    .map(([name, value]) => maths(`${printName(name)} = ${printValue(value)}`))
    .join(', ');
}
