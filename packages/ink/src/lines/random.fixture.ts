/** Seeded chance for generated ink. */
export class Random {
  constructor(private state: number) {
    for (let warming = 0; warming < 4; warming++) this.between(0, 1);
  }

  between(low: number, high: number): number {
    this.state = (Math.imul(this.state ^ (this.state >>> 15), 1664525) + 1013904223) >>> 0;
    return low + ((high - low) * this.state) / 2 ** 32;
  }

  /** Both ends can come up. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(share: number): boolean {
    return this.between(0, 1) < share;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.whole(0, choices.length - 1)]!;
  }
}
