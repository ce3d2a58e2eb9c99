import type { Context } from '../context/context';
import { evaluate } from '../expr/evaluate';
import { literalOf, type Expr } from '../expr/tree';
import type { Outcome } from '../numeric/outcome';
import { isCleared, UNCHECKED } from '../numeric/outcome';
import type { Leeway } from '../numeric/rounding';
import { MATHS_LIMITS } from '../limits';
import type { Claim } from '../read/line';
import type { Notation } from '../read/notation';
import type { Statement } from '../read/statement';
import { Definitions } from './definitions';

export type Source = number | 'problem';

/** `traced` is true of the problem. `provisional` is one case of it, or true by itself, and is right if the answer is. */
export type Standing = 'traced' | 'provisional';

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
  /** The first side of its chain of equals signs, which may be on an earlier line. */
  head: Expr;
  standing?: Standing;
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
  /** It, or a line that it comes from, does. */
  branch?: boolean;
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
  private rounded = false;
  private readonly roundedWholes = new Set<number>();
  private readonly scaled?: ReadonlySet<number>;

  constructor(
    readonly problem: Context,
    readonly notation: Notation,
  ) {
    this.definitions = new Definitions(notation);
    const scaled = problem.quantities.filter((quantity) => evaluate(quantity) !== literalOf(quantity)?.value);
    if (problem.quantities.length > 0) this.scaled = new Set(scaled.map((one) => literalOf(one)?.value ?? 0));
  }

  /** A chain for side working, which is checked only within itself. */
  aside(): Chain {
    const chain = new Chain({ ...this.problem, direct: false }, this.notation);
    chain.rounded = this.rounded;
    return chain;
  }

  noteRounding(result: Expr): void {
    this.rounded = true;
    const value = literalOf(result)?.value;
    if (value && Number.isInteger(value)) this.roundedWholes.add(value);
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
      claim.rounded ||
      /nearest (?:whole|integer)/i.test(this.problem.ask) ||
      lead === '\\approx' ||
      parts.some(({ relations }) => relations[0] === '\\approx');
    const { numbers: given, measured, domains } = this.problem;
    const { rounded: inherited, roundedWholes, scaled } = this;
    return { marked, inherited, given, measured, domains, roundedWholes, scaled };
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
