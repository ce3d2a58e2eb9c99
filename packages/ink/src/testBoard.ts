import { Board, type PointerSample } from './board';
import { InkPage } from './page';
import type { Stroke } from './types';

export const PEN = { tool: 'pen', color: '#111827', width: 4 } as const;

/** x and y, and optionally the pressure. */
export type Spot = readonly number[];

export function strokeThrough(spots: readonly Spot[], look: Partial<Stroke> = {}): Stroke {
  const points = new Float32Array(spots.flatMap(([x, y, pressure = 0.5]) => [x!, y!, pressure]));
  return { id: 'stroke', ...PEN, points, ...look };
}

export function spotsAlong([x0, y0]: Spot, [x1, y1]: Spot, steps = 8): Spot[] {
  return Array.from({ length: steps + 1 }, (_, i) => [
    x0! + ((x1! - x0!) * i) / steps,
    y0! + ((y1! - y0!) * i) / steps,
  ]);
}

/** A pointer for tests to move. Each of its events takes 4 ms of the board's clock. */
export class TestPointer {
  constructor(
    private readonly rig: TestBoard,
    private readonly traits: Pick<PointerSample, 'id' | 'kind' | 'size' | 'intent'>,
  ) {}

  send(phase: PointerSample['phase'], [x, y, pressure = 0.5]: Spot): void {
    this.rig.board.input({ ...this.traits, phase, x: x!, y: y!, pressure, time: (this.rig.time += 4) });
  }

  /** Touches down at the first spot, moves through the rest, and stays down. */
  hold(spots: readonly Spot[]): void {
    spots.forEach((spot, index) => this.send(index === 0 ? 'down' : 'move', spot));
  }

  trace(spots: readonly Spot[]): void {
    this.hold(spots);
    this.send('up', [...spots.at(-1)!.slice(0, 2), 0]);
  }
}

/** For tests: a board with the pen chosen, in an 800×600 view where a point is a page unit. */
export class TestBoard {
  time = 0;
  private ids = 0;
  readonly pen = this.pointer('pen');

  constructor(readonly board = new Board(() => `stroke-${this.ids++}`)) {
    if (!board.page) board.open(new InkPage());
    board.camera.resize({ width: 800, height: 600, pixelRatio: 1 });
    board.chooseTool(PEN);
  }

  get page(): InkPage {
    return this.board.page!;
  }

  pointer(kind: PointerSample['kind'], traits: Pick<PointerSample, 'size' | 'intent'> = {}): TestPointer {
    return new TestPointer(this, { id: this.ids++, kind, ...traits });
  }
}
