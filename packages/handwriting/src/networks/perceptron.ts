import { Dense, type StoredNetwork } from './dense';

export interface Perceived {
  scores: number[];
  /** The last hidden layer: near for inputs that the network finds alike. */
  likeness: number[];
}

/** Layers one after another, with a ReLU between them. */
export class Perceptron {
  private readonly layers: Dense[];

  constructor(stored: StoredNetwork) {
    this.layers = Object.values(stored).map((layer) => new Dense(layer));
  }

  *run(features: readonly number[]): Generator<void, Perceived> {
    let likeness = this.layers[0]!.apply(features, 0);
    for (const layer of this.layers.slice(1, -1)) {
      yield;
      likeness = layer.apply(likeness, 0);
    }
    return { scores: this.layers.at(-1)!.apply(likeness), likeness };
  }
}
