import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Odds<T> = readonly (readonly [weight: number, value: T])[];

/** Every choice made in training comes from here, so that one seed gives the same lines again. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    this.generator.jump();
  }

  between(low: number, high: number): number {
    return low + (high - low) * uniformFloat32(this.generator);
  }

  /** From `low` to `high`, both included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(share: number): boolean {
    return this.between(0, 1) < share;
  }

  normal(spread: number): number {
    return spread * Math.sqrt(-2 * Math.log(1 - this.between(0, 1))) * Math.cos(this.between(0, 2 * Math.PI));
  }

  /** A factor near 1. */
  factor(spread: number): number {
    return Math.exp(this.normal(spread));
  }

  pick<T>(choices: ArrayLike<T>): T {
    return choices[this.whole(0, choices.length - 1)]!;
  }

  weighted<T>(odds: Odds<T>): T {
    let left = this.between(
      0,
      odds.reduce((sum, [weight]) => sum + weight, 0),
    );
    return (odds.find(([weight]) => (left -= weight) < 0) ?? odds[0]!)[1];
  }

  times<T>(low: number, high: number, make: (index: number) => T): T[] {
    return Array.from({ length: this.whole(low, high) }, (_, index) => make(index));
  }
}
