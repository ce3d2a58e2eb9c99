import { expectedLetters } from './context/expectedLetters';
import { OwnHand, resemblance } from './context/ownHand';
import { pathOf, type Ink, type SymbolSample } from './context/samples';
import { TracedLine } from './geometry/line';
import { pairFeatures, placeFeatures } from './geometry/placeFeatures';
import { around, sizeOf } from './geometry/trace';
import type { StoredNetwork } from './networks/dense';
import { LayoutNetwork, type LayoutOutput } from './networks/layoutNetwork';
import { Perceptron } from './networks/perceptron';
import { addTo, logSoftmax } from './networks/vectors';
import { LINE_KINDS, SCRAWL, type LineKind } from './notation/labels';
import type { Reading } from './notation/reading';
import { toPlainText } from './notation/toLatex';
import { toRow } from './notation/tree';
import { findCandidates } from './search/candidates';
import { rankReadings, type RankedReading } from './search/rankReadings';

export interface ReadingContext {
  problem?: string;
  /** Lines that the student confirmed or typed. */
  confirmed?: readonly string[];
  /** The student's own confirmed symbols. */
  samples?: readonly SymbolSample[];
  /** The student says that it is maths, whatever it looks like. */
  asMaths?: boolean;
}

export interface LineReading {
  /** Only maths is to be judged. Prose and code are read as plain text, for searching. */
  kind: LineKind | 'unreadable';
  /** Best first. */
  readings: Reading[];
  /** The chance that the first reading is exactly what was written. */
  confidence: number;
}

export interface Weights {
  grouping: StoredNetwork;
  shapes: StoredNetwork;
  layout: StoredNetwork;
}

/** Twice what fits across a page. Time grows with the square of a line's symbols. */
export const MAX_LINE_STROKES = 160;
/** In page units. Anything smaller is a dot. */
const SMALLEST_SYMBOL = 4;
const MOST_READINGS = 4;
const UNREADABLE: LineReading = { kind: 'unreadable', readings: [], confidence: 0 };
/** Context counts in full after the layout network, which would discount it. This much goes in too, to sway the layout. */
const CONTEXT_SHOWN = 0.5;

function kindOf({ groups }: LayoutOutput, { members }: RankedReading): LineKind {
  const votes = members.reduce((sum, member) => addTo(sum, groups[member]!.kinds), [0, 0, 0]);
  return LINE_KINDS[votes.indexOf(Math.max(...votes))]!;
}

export class Reader {
  private readonly grouping: Perceptron;
  private readonly shapes: Perceptron;
  private readonly layout: LayoutNetwork;
  private readonly ownHand: OwnHand;

  constructor(weights: Weights) {
    this.grouping = new Perceptron(weights.grouping);
    this.shapes = new Perceptron(weights.shapes);
    this.layout = new LayoutNetwork(weights.layout);
    this.ownHand = new OwnHand(this.shapes);
  }

  /** Reads one line's strokes, given in the order of writing. It yields often, so that a caller can pause or drop it. */
  *read(strokes: readonly Ink[], context: ReadingContext = {}): Generator<void, LineReading> {
    if (strokes.length === 0 || strokes.length > MAX_LINE_STROKES) return UNREADABLE;
    const paths = strokes.map(pathOf);
    if (!paths.every((path) => path.length > 0 && path.every(Number.isFinite))) return UNREADABLE;
    const line = new TracedLine(paths);
    if (sizeOf(around(line.traces)) < SMALLEST_SYMBOL) return UNREADABLE;
    yield;
    const candidates = yield* findCandidates(line, this.grouping);
    const expected = expectedLetters([context.problem ?? '', ...(context.confirmed ?? [])]);
    yield;
    const known = yield* this.ownHand.learn(context.samples ?? []);

    const shapes: number[][] = [];
    const leanings: number[][] = [];
    for (const { shape } of candidates) {
      const { scores, likeness } = yield* this.shapes.run(shape);
      const leaning =
        known.length > 0 ? addTo(yield* resemblance(likeness, known), expected.labels) : expected.labels;
      leanings.push(leaning);
      shapes.push(logSoftmax(addTo(scores, leaning, CONTEXT_SHOWN)));
      yield;
    }
    const layout = yield* this.layout.run({
      shapes,
      places: placeFeatures(
        line,
        candidates,
        candidates.map(({ wholeness }) => wholeness),
      ),
      pair: (group, other) => pairFeatures(line, candidates[group]!, candidates[other]!),
    });
    layout.groups.forEach(({ labels }, at) => addTo(labels, leanings[at]!));
    const ranked = yield* rankReadings(candidates, strokes.length, layout, expected.ofReading);

    const best = ranked[0]!;
    if (best.latex === SCRAWL) return UNREADABLE;
    const kind = context.asMaths ? 'maths' : kindOf(layout, best);
    if (kind !== 'maths') {
      return {
        kind,
        readings: [{ latex: toPlainText(toRow(best.symbols)), symbols: best.symbols }],
        confidence: 0,
      };
    }
    const legible = ranked.filter(({ symbols }) => symbols.every(({ label }) => label !== SCRAWL));
    if (legible.length === 0) return UNREADABLE;
    return {
      kind,
      readings: legible.slice(0, MOST_READINGS).map(({ latex, symbols }) => ({ latex, symbols })),
      confidence: Math.exp(legible[0]!.score),
    };
  }
}
