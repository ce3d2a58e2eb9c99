import { shapeFeatures } from '../geometry/shapeFeatures';
import type { Perceptron } from '../networks/perceptron';
import { LABEL_INDEX } from '../notation/labels';
import { SAMPLE_UNIT, tracesOf, type SymbolSample } from './samples';

interface KnownSymbol {
  label: number;
  /** Its likeness, of length 1, without the zeros. */
  units: number[];
  levels: number[];
}

/** Symbols more alike than this speak for a label, and those less alike speak a little against it. */
const ALIKE = 0.55;
const MOST_AGAINST = 0.1;
const OWN_HAND_WEIGHT = 8;

/** Compares new symbols with those that the student has confirmed, as the shape network sees both. */
export class OwnHand {
  private readonly known = new WeakMap<SymbolSample, KnownSymbol | undefined>();

  constructor(private readonly shapes: Perceptron) {}

  *learn(samples: readonly SymbolSample[]): Generator<void, KnownSymbol[]> {
    for (const sample of samples) {
      if (this.known.has(sample)) continue;
      const [label, traces] = [LABEL_INDEX.get(sample.label), tracesOf(sample)];
      let symbol: KnownSymbol | undefined;
      if (label !== undefined && traces) {
        const features = shapeFeatures(traces, SAMPLE_UNIT);
        yield;
        const likeness = ofLengthOne((yield* this.shapes.run(features)).likeness);
        const units = likeness.flatMap((level, unit) => (level > 0 ? [unit] : []));
        symbol = { label, units, levels: units.map((unit) => likeness[unit]!) };
      }
      this.known.set(sample, symbol);
    }
    return samples.flatMap((sample) => this.known.get(sample) ?? []);
  }
}

function ofLengthOne(vector: readonly number[]): number[] {
  const length = Math.hypot(...vector) || 1;
  return vector.map((level) => level / length);
}

/** Raises the score of each label that the student has written much like this. */
export function favourOwnHand(
  scores: number[],
  likeness: readonly number[],
  known: readonly KnownSymbol[],
): void {
  const seen = ofLengthOne(likeness);
  const nearest = new Map<number, number>();
  for (const { label, units, levels } of known) {
    let similarity = 0;
    for (let i = 0; i < units.length; i++) similarity += seen[units[i]!]! * levels[i]!;
    nearest.set(label, Math.max(similarity, nearest.get(label) ?? 0));
  }
  for (const [label, similarity] of nearest)
    scores[label]! += OWN_HAND_WEIGHT * Math.max(-MOST_AGAINST, similarity - ALIKE);
}
