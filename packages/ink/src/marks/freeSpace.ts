import type { Box, Stroke } from '../types';
import { everyAlong, pathOf, type Path } from './paths';

const CELL = 2;

/**
 * Which parts of an area hold no ink. It is a bitmap, so a test costs the same however full the
 * page is, and it errs only towards calling a place taken.
 */
export class FreeSpace {
  private readonly columns: number;
  private readonly rows: number;
  private readonly taken: Uint8Array;

  constructor(
    private readonly area: Box,
    ink: readonly Stroke[],
  ) {
    this.columns = Math.floor(area.width / CELL);
    this.rows = Math.floor(area.height / CELL);
    this.taken = new Uint8Array(this.columns * this.rows);
    for (const stroke of ink) this.takePath(pathOf(stroke), stroke.width / 2);
  }

  takePath(path: Path, radius: number): void {
    everyAlong(path, Math.max(CELL, radius), (x, y) => {
      this.takeBox({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius });
      return true;
    });
  }

  takeBox({ x, y, width, height }: Box): void {
    const left = Math.max(0, this.column(x));
    const right = Math.min(this.columns - 1, this.column(x + width));
    const bottom = Math.min(this.rows - 1, this.row(y + height));
    for (let row = Math.max(0, this.row(y)); row <= bottom; row++) {
      for (let column = left; column <= right; column++) this.taken[row * this.columns + column] = 1;
    }
  }

  fitsPath(path: Path, radius: number): boolean {
    return everyAlong(path, CELL, (x, y) =>
      this.fitsBox({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }),
    );
  }

  /** True when the box is empty and wholly inside the area. */
  fitsBox({ x, y, width, height }: Box): boolean {
    const left = this.column(x);
    const right = this.column(x + width);
    const top = this.row(y);
    const bottom = this.row(y + height);
    if (left < 0 || top < 0 || right >= this.columns || bottom >= this.rows) return false;
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        if (this.taken[row * this.columns + column]) return false;
      }
    }
    return true;
  }

  private column(x: number): number {
    return Math.floor((x - this.area.x) / CELL);
  }

  private row(y: number): number {
    return Math.floor((y - this.area.y) / CELL);
  }
}
