import { shapeFeatures } from '../geometry/shapeFeatures';
import type { Perceptron } from '../networks/perceptron';
import { LABEL_INDEX, LABELS } from '../notation/labels';
import { SAMPLE_UNIT, tracesOf, type SymbolSample } from './samples';

interface KnownSymbol {
  label: number;
  /** Its likeness, of length 1, without the zeros. */
  units: number[];
  levels: number[];
}

/** A near copy of a confirmed symbol outweighs what the network thinks. A passing likeness counts for little. */
const NEAR_COPY = 14;
const STEEPNESS = 8;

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

/** What to add to each label's log-probability, by how much like this the student has written it. */
export function resemblance(likeness: readonly number[], known: readonly KnownSymbol[]): number[] {
  const scores = LABELS.map(() => 0);
  const seen = ofLengthOne(likeness);
  const nearest = new Map<number, number>();
  for (const { label, units, levels } of known) {
    let similarity = 0;
    for (let i = 0; i < units.length; i++) similarity += seen[units[i]!]! * levels[i]!;
    nearest.set(label, Math.max(similarity, nearest.get(label) ?? 0));
  }
  for (const [label, similarity] of nearest) scores[label]! += NEAR_COPY * similarity ** STEEPNESS;
  return scores;
}
