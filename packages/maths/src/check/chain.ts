import type { Outcome } from '../compare/outcome';
import { isCleared, UNCHECKED } from '../compare/outcome';
import type { Leeway } from '../compare/rounding';
import { MATHS_LIMITS } from '../limits';
import type { Claim } from '../read/line';
import type { Notation } from '../read/notation';
import type { ProblemText } from '../read/problem';
import type { Statement } from '../read/statement';
import { Definitions } from './definitions';

export type Source = number | 'problem';

/** A claim that later lines can be compared with. */
export interface Entry {
  source: Source;
  kind: 'expression' | 'equation' | 'inequality';
  readings: Claim['readings'];
  /** The likeliest reading as it was written, before functions and derivatives were worked out. */
  written: Statement;
  /** It was put forward, not derived from an earlier entry. */
  given: boolean;
  /** A later line that differs from it can be called wrong. */
  binding: boolean;
  /** It was shown to follow from its parent. */
  confirmed?: boolean;
  /** It is wrong, or comes from a line that is. */
  tainted?: boolean;
  /** A calculation or identity that stands by itself. */
  aside?: boolean;
  /** "Let ...", "when ...". */
  assumed?: boolean;
  /** The entry that it was compared with. */
  parent?: Entry;
  /** It keeps only some of its parent's solutions. */
  partial?: boolean;
  /** It is not on the page, but is what differentiating its parent gives. */
  differentiated?: boolean;
}

export interface Judgement {
  outcome: Outcome;
  against?: Entry;
  opens?: boolean;
  /** What later lines can build on. */
  keep?: Pick<Entry, 'kind' | 'readings' | 'aside'>;
}

/** The working on one problem or one part of it, so far. */
export class Chain {
  readonly entries: Entry[] = [];
  readonly definitions: Definitions;
  /** The claims of the lines still to come, since a step can be the first half of something. */
  upcoming: readonly Claim[] = [];
  rounded = false;

  constructor(
    readonly problem: ProblemText,
    readonly notation: Notation,
  ) {
    this.definitions = new Definitions(notation);
  }

  add(entry: Entry): void {
    this.entries.push(entry);
    if (entry.kind === 'equation') this.definitions.learn(entry);
  }

  /** The latest first. */
  recent(...kinds: Entry['kind'][]): Entry[] {
    const reach = MATHS_LIMITS.reach;
    const inReach =
      this.entries.length > 2 * reach
        ? [...this.entries.slice(0, reach), ...this.entries.slice(-reach)]
        : this.entries;
    return inReach.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind)).reverse();
  }

  /** After a line that could not be read, a mistake could be in that line instead. */
  loosen(): void {
    for (const entry of this.recent()) entry.binding = false;
  }

  leewayFor(claim: Claim): Leeway {
    const { lead, parts } = claim.readings[0];
    const marked =
      claim.rounded || lead === '\\approx' || parts.some(({ relations }) => relations[0] === '\\approx');
    return { marked, inherited: this.rounded };
  }
}

const PAIRS_TRIED = 16;

/** The outcome for the likeliest readings, unless any other pair of readings clears the step. */
export function acrossReadings<A, B>(
  befores: readonly A[],
  afters: readonly B[],
  compare: (before: A, after: B) => Outcome | undefined,
): Outcome | undefined {
  const pairs = befores
    .flatMap((before, i) => afters.map((after, j) => ({ before, after, unusual: i + j })))
    .sort((a, b) => a.unusual - b.unusual)
    .slice(0, PAIRS_TRIED);
  let likeliest: Outcome | undefined;
  for (const { before, after, unusual } of pairs) {
    const outcome = compare(before, after);
    if (outcome && isCleared(outcome)) return outcome;
    if (unusual === 0) likeliest = outcome;
  }
  const untried = befores.length * afters.length > pairs.length;
  return untried && likeliest?.verdict === 'wrong' ? UNCHECKED : likeliest;
}

/**
 * Compares with each entry in turn. The first that is comparable gives the verdict, unless an earlier
 * one clears the step: students go back to an earlier line, or work on two side by side.
 */
export function againstEntries(
  entries: readonly Entry[],
  compare: (entry: Entry) => Outcome | undefined,
): Judgement | undefined {
  let first: Judgement | undefined;
  for (const against of entries) {
    const outcome = compare(against);
    if (!outcome) continue;
    if (isCleared(outcome)) return { outcome, against };
    first ??= { outcome, against };
  }
  return first;
}
