import { shapeFeatures } from '../geometry/shapeFeatures';
import type { Perceptron } from '../networks/perceptron';
import { LABEL_INDEX, LABELS } from '../notation/labels';
import { SAMPLE_UNIT, tracesOf, type SymbolSample } from './samples';

/** A vector of length 1, without its zeros. */
interface Likeness {
  units: number[];
  levels: number[];
}

interface KnownSymbol {
  label: number;
  likeness: Likeness;
}

const MOST_OUTDATED = 2000;
const SAMPLES_AT_ONCE = 100;
/** A near copy of a confirmed symbol outweighs what the network thinks. A passing likeness counts for little. */
const NEAR_COPY = 14;
const STEEPNESS = 8;

/** Compares new symbols with those that the student has confirmed, as the shape network sees both. */
export class OwnHand {
  /** By shape, so that one new sample does not cost a pass over all the others. */
  private readonly likenesses = new Map<string, Likeness | undefined>();

  constructor(private readonly shapes: Perceptron) {}

  *learn(samples: readonly SymbolSample[]): Generator<void, KnownSymbol[]> {
    if (this.likenesses.size > samples.length + MOST_OUTDATED) this.likenesses.clear();
    const known: KnownSymbol[] = [];
    for (const sample of samples) {
      if (!this.likenesses.has(sample.shape))
        this.likenesses.set(sample.shape, yield* this.likenessOf(sample));
      const [label, likeness] = [LABEL_INDEX.get(sample.label), this.likenesses.get(sample.shape)];
      if (label !== undefined && likeness) known.push({ label, likeness });
    }
    return known;
  }

  private *likenessOf(sample: SymbolSample): Generator<void, Likeness | undefined> {
    const traces = tracesOf(sample);
    if (!traces) return undefined;
    const features = shapeFeatures(traces, SAMPLE_UNIT);
    yield;
    const whole = ofLengthOne((yield* this.shapes.run(features)).likeness);
    const units = whole.flatMap((level, unit) => (level > 0 ? [unit] : []));
    return { units, levels: units.map((unit) => whole[unit]!) };
  }
}

function ofLengthOne(vector: readonly number[]): number[] {
  const length = Math.hypot(...vector) || 1;
  return vector.map((level) => level / length);
}

/** What to add to each label's log-probability, by how much like this the student has written it. */
export function* resemblance(
  likeness: readonly number[],
  known: readonly KnownSymbol[],
): Generator<void, number[]> {
  const scores = LABELS.map(() => 0);
  const seen = ofLengthOne(likeness);
  for (let at = 0; at < known.length; at++) {
    const {
      label,
      likeness: { units, levels },
    } = known[at]!;
    let similarity = 0;
    for (let i = 0; i < units.length; i++) similarity += seen[units[i]!]! * levels[i]!;
    scores[label] = Math.max(scores[label]!, NEAR_COPY * similarity ** STEEPNESS);
    if (at % SAMPLES_AT_ONCE === 0) yield;
  }
  return scores;
}
