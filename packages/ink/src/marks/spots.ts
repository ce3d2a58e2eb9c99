import type { Box } from '../types';
import type { FreeSpace } from './freeSpace';
import type { LineShape } from './lineShape';
import type { Point } from './paths';

export type Side = 'left' | 'right';
export interface Size {
  width: number;
  height: number;
}

/** Steps away from the line's end, as [outwards, down] in heights of the thing placed, best first. */
const STEPS: Point[] = Array.from({ length: 17 * 17 }, (_, i): Point => [
  Math.floor(i / 17) / 4,
  ((i % 17) - 8) / 8,
]).sort((a, b) => cost(a) - cost(b));

/** Further along its own row is clearer than nearer but level with another line. */
function cost([outwards, down]: Point): number {
  return outwards + 6 * Math.abs(down);
}

const GOOD_ENOUGH = 2.5;

export function centred([x, y]: Point, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** The centre of the best empty place of that size beside a line, on the preferred side if it has room. */
export function spotBeside(space: FreeSpace, line: LineShape, size: Size, prefer: Side): Point | undefined {
  const sides: Side[] = prefer === 'left' ? ['left', 'right'] : ['right', 'left'];
  for (const limit of [GOOD_ENOUGH, Infinity]) {
    for (const side of sides) {
      const [x, y] = side === 'left' ? line.start : line.end;
      for (const step of STEPS) {
        if (cost(step) > limit) break;
        const reach = line.inkRadius + size.width / 2 + (step[0] + 0.3) * size.height;
        const centre: Point = [side === 'left' ? x - reach : x + reach, y + step[1] * size.height];
        if (space.fitsBox(centred(centre, size))) return centre;
      }
    }
  }
  return undefined;
}
