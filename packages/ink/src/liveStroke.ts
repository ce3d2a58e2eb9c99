import type { Point } from './box';
import { snapPressure, snapToGrid, type Nib, type StrokeShape } from './stroke';
import { POINT_STRIDE, type Stroke } from './types';

export interface PageSample extends Point {
  pressure: number;
}

const FIRST_CAPACITY = 256 * POINT_STRIDE;

/** The stroke under the nib. Samples are only ever appended. */
export class LiveStroke {
  private buffer = new Float32Array(FIRST_CAPACITY);
  sampleCount = 0;

  constructor(
    readonly id: string,
    readonly nib: Nib,
  ) {}

  append({ x, y, pressure }: PageSample): void {
    const at = this.sampleCount++ * POINT_STRIDE;
    if (at === this.buffer.length) {
      const larger = new Float32Array(at * 2);
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer[at] = snapToGrid(x);
    this.buffer[at + 1] = snapToGrid(y);
    this.buffer[at + 2] = snapPressure(pressure);
  }

  /** A lifting pen reports no pressure, so the line ends at the width that it had. */
  endAt({ x, y }: Point): void {
    const [lastX, lastY, pressure] = this.part(this.sampleCount - 1).points;
    if (snapToGrid(x) !== lastX || snapToGrid(y) !== lastY) this.append({ x, y, pressure: pressure! });
  }

  /** The samples from `start` up to `end`, without copying them. */
  part(start: number, end = this.sampleCount): StrokeShape {
    const { tool, width } = this.nib;
    return { tool, width, points: this.buffer.subarray(start * POINT_STRIDE, end * POINT_STRIDE) };
  }

  toStroke(): Stroke {
    return { id: this.id, ...this.nib, points: this.part(0).points.slice() };
  }
}
