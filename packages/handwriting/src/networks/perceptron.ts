import { Dense, type StoredLayer, type StoredNetwork } from './dense';

export interface Perceived {
  scores: number[];
  /** The last hidden layer: near for inputs that the network finds alike. */
  likeness: number[];
}

/** About 2 ms of work without a JIT. */
const OUTPUTS_AT_ONCE = 320;

const inParts = (layer: StoredLayer): Dense[] =>
  Array.from(
    { length: Math.ceil(layer.scales.length / OUTPUTS_AT_ONCE) },
    (_, part) =>
      new Dense(layer, part * OUTPUTS_AT_ONCE, Math.min(layer.scales.length, (part + 1) * OUTPUTS_AT_ONCE)),
  );

/** Layers one after another, with a ReLU between them. */
export class Perceptron {
  private readonly hidden: Dense[][];
  private readonly last: Dense;

  constructor(stored: StoredNetwork) {
    const layers = Object.values(stored);
    this.hidden = layers.slice(0, -1).map(inParts);
    this.last = new Dense(layers.at(-1)!);
  }

  *run(features: Int8Array): Generator<void, Perceived> {
    let likeness: number[] | undefined;
    for (const parts of this.hidden) {
      const input = likeness ?? features;
      likeness = [];
      for (const part of parts) {
        likeness = likeness.concat(part.apply(input, 0));
        yield;
      }
    }
    return { scores: this.last.apply(likeness!), likeness: likeness! };
  }
}
