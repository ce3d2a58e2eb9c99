import type { Context } from '../../context/context';
import type { Formulas } from '../../context/formulas';
import type { Expr } from '../../expr/tree';
import type { Evidence, Note } from '../../numeric/evidence';
import type { Outcome } from '../../numeric/outcome';
import type { Leeway } from '../../numeric/rounding';
import type { Case } from '../../numeric/solveAll';
import type { Claim } from '../../read/line';
import type { Statement } from '../../read/statement';

/** One way for a line to be true of the problem: on the curve, at its turning points, on its tangent. */
export interface Scene {
  formulas: Formulas;
  /** The values that the problem allows its unknowns. */
  cases?: readonly Case[];
  /** The cases are only a sample of a curve or surface, so a line must hold at all of them. */
  sampled?: boolean;
  /** Its values are bare numbers of the problem's units, so it says nothing of a line that has units. */
  unitless?: boolean;
  /** A line about these unknowns that fits no case is wrong. Otherwise the scene can only confirm. */
  firm?: boolean;
  /** Names that can only mean one thing here, so that a line which gives one another value is wrong. */
  fixes?: (name: string) => boolean;
  /** Fixed names that may first serve for something on the way, as θ does for a reference angle. */
  reuses?: RegExp;
}

/** A claim of the working, or a line of words, as a target sees it. */
export interface Said {
  line: number;
  /** The whole line as it was written. */
  text: string;
  claim?: Claim;
  /** What the first side of its chain of equals signs is, for a line that starts with one. */
  head?: Expr;
  /** It was shown to be true of the problem. */
  traced: boolean;
  /** It follows from what it was compared with, or is true by itself. */
  sound: boolean;
  /** It takes one case of several. */
  partial: boolean;
  leeway: Leeway;
}

export type Assessment =
  | { state: 'met'; by: Said[] }
  /** `evidence` is given where the line is surely meant as the answer, and surely is not it. */
  | { state: 'missed'; by: Said; evidence?: Evidence }
  | { state: 'open'; note?: Note };

/** Something that the problem asks for. */
export interface Target {
  assess(working: readonly Said[]): Assessment;
  /** The answer, with its values as they were calculated. */
  key?: Statement[];
  /** The expression to work out, where the working may start from it with an equals sign. */
  start?: Expr;
  unjudged?: boolean;
}

/** `head` is the first side of a claim that starts with an equals sign. */
export type Judge = (claim: Claim, leeway: Leeway, head?: Expr) => Outcome | undefined;

/** What a rule makes of a problem. */
export interface Model {
  scenes: Scene[];
  /** None where it is not sure what is asked. */
  targets: Target[];
  /** The expression that the problem is about, for hints to start from. */
  subject?: Expr;
  /** Judges what a scene cannot, and may add scenes as the working brings in letters of its own. */
  judge?: Judge;
}

export interface Rule {
  name: string;
  /** A problem that it reads, with the key that it gives. */
  example: [problem: string, key?: string];
  /** It is tried before the others, since an earlier topic would take its problems for its own. */
  early?: true;
  /** It knows its problems by a word, which in a story may mean something else. */
  byKeyword?: true;
  read(context: Context): Model | undefined;
}
