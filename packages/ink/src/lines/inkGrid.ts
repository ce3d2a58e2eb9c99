import type { Point } from '../box';
import { grow, type Extent } from './pieces';

const CELL = 0.35;
const ROW = 2 ** 21;

const cellOf = (value: number): number => Math.floor(value / CELL);

/** What was drawn where, to the nearest cell. A cell keeps only its first owner, so dense ink costs no more. */
export class InkGrid<Owner> {
  private readonly cells = new Map<number, Owner>();

  add(path: readonly Point[], owner: Owner): void {
    for (const { x, y } of path) {
      const key = cellOf(y) * ROW + cellOf(x);
      if (!this.cells.has(key)) this.cells.set(key, owner);
    }
  }

  /** Adds to `found` the owners of ink in or near an area. */
  near(area: Extent, reach: number, found = new Set<Owner>()): Set<Owner> {
    const { minX, minY, maxX, maxY } = grow(area, reach, reach);
    for (let row = cellOf(minY); row <= cellOf(maxY); row++) {
      for (let column = cellOf(minX); column <= cellOf(maxX); column++) {
        const owner = this.cells.get(row * ROW + column);
        if (owner) found.add(owner);
      }
    }
    return found;
  }
}
