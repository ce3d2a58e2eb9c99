import type { Random } from './random.fixture';
import type { Path } from './working.fixture';

export type Spot = Path[number];

const STEP = 0.12;

/** Draws shapes as an unsteady hand does, in digit heights. */
export class Pen {
  constructor(private readonly random: Random) {}

  /** One stroke through the corners, which it misses a little and wanders between. */
  through(...corners: Spot[]): Path {
    const { random } = this;
    const miss = (value: number): number => value + random.between(-0.08, 0.08);
    const aimed = corners.map(([x, y]): Spot => [miss(x), miss(y)]);
    const [sway, pace, phase] = [random.between(0.01, 0.07), random.between(0.5, 2), random.between(0, 6)];
    const path: Path = [];
    for (const [at, [x, y]] of aimed.entries()) {
      const [toX, toY] = aimed[at + 1] ?? [x, y];
      const steps = Math.max(1, Math.ceil(Math.hypot(toX - x, toY - y) / STEP));
      for (let step = 0; step < steps; step++) {
        const turn = phase + pace * STEP * path.length;
        path.push([
          x + ((toX - x) * step) / steps + sway * Math.cos(turn),
          y + ((toY - y) * step) / steps + sway * Math.sin(turn),
        ]);
      }
    }
    return path;
  }

  curve(count: number, at: (along: number) => Spot): Path {
    return this.through(...Array.from({ length: count + 1 }, (_, step) => at(step / count)));
  }

  /** A closed shape, in one stroke or a stroke a side. */
  polygon(...corners: Spot[]): Path[] {
    if (this.random.chance(0.5)) return [this.through(...corners, corners[0]!)];
    return corners.map((corner, at) => this.through(corner, corners[(at + 1) % corners.length]!));
  }

  box(left: number, top: number, right: number, bottom: number): Path[] {
    return this.polygon([left, top], [right, top], [right, bottom], [left, bottom]);
  }

  ring([x, y]: Spot, across: number, down = across): Path {
    const [start, sweep] = [this.random.between(0, 6), this.random.between(6.1, 6.9)];
    return this.curve(20, (along) => [
      x + across * Math.cos(start + sweep * along),
      y + down * Math.sin(start + sweep * along),
    ]);
  }

  arrow(from: Spot, to: Spot): Path[] {
    const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const [left, right] = [-0.5, 0.5].map((turn): Spot => [
      to[0] - 0.5 * Math.cos(heading + turn),
      to[1] - 0.5 * Math.sin(heading + turn),
    ]) as [Spot, Spot];
    return this.random.pick([
      [this.through(from, to), this.through(left, to, right)],
      [this.through(from, to), this.through(to, left), this.through(to, right)],
      [this.through(from, to, left, to, right)],
    ]);
  }

  zigzag(left: number, top: number, right: number, bottom: number, turns: number): Path {
    return this.curve(turns, (along) => [
      left + (right - left) * along,
      Math.round(along * turns) % 2 ? bottom : top,
    ]);
  }
}
