import type { Point } from '../box';
import { POINT_STRIDE, type Stroke } from '../types';
import { sizeOf, type Piece } from './pieces';

/** A piece's path as evenly spaced points, in the piece's own measure. */
export type TraceOf = (piece: Piece) => Point[];

const STEP = 0.2;
const STEPS_ACROSS = 10;
const MAX_POINTS = 1500;

export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

function trace({ points }: Stroke, step: number, unit: number, slant: number): Point[] {
  const [cos, sin] = [Math.cos(slant) / unit, Math.sin(slant) / unit];
  const path: Point[] = [];
  let last: Point | undefined;
  for (let at = 0; at + 1 < points.length; at += POINT_STRIDE) {
    const to = { x: points[at]! * cos + points[at + 1]! * sin, y: points[at + 1]! * cos - points[at]! * sin };
    if (!last) path.push((last = to));
    for (let left = distance(last, to); left >= step; left -= step) {
      last = { x: last.x + ((to.x - last.x) * step) / left, y: last.y + ((to.y - last.y) * step) / left };
      path.push(last);
    }
  }
  return path;
}

/** Traces on demand, because most strokes are plain symbols that nothing needs to follow. */
export function tracer(strokes: readonly Stroke[], unit: number, slant: number): TraceOf {
  const known = new Map<Piece, Point[]>();
  return (piece) => {
    const step = Math.max(Math.min(STEP, sizeOf(piece) / STEPS_ACROSS), piece.travel / MAX_POINTS, 0.01);
    const path = known.get(piece) ?? trace(strokes[piece.order]!, step, unit, slant);
    known.set(piece, path);
    return path;
  };
}

export const lengthOf = (path: readonly Point[]): number =>
  path.length < 2 ? 0 : (path.length - 1) * distance(path[0]!, path[1]!);

export const isStraight = (path: readonly Point[]): boolean =>
  distance(path[0]!, path[path.length - 1]!) > 0.9 * lengthOf(path);

/** The area that a path goes round, or 0 if its ends are far apart. */
export function enclosedArea(path: readonly Point[]): number {
  if (distance(path[0]!, path[path.length - 1]!) > 0.17 * lengthOf(path)) return 0;
  const twice = path.reduce((sum, from, at) => {
    const to = path[at + 1] ?? path[0]!;
    return sum + from.x * to.y - to.x * from.y;
  }, 0);
  return Math.abs(twice) / 2;
}

/** How often the path goes to and fro along an axis by at least `reach`. */
export function swingsOf(path: readonly Point[], axis: 'x' | 'y', reach: number): number {
  let [swings, heading, low, high] = [0, 0, Infinity, -Infinity];
  for (const { [axis]: value } of path) {
    [low, high] = [Math.min(low, value), Math.max(high, value)];
    const turn = heading <= 0 && value - low > reach ? 1 : heading >= 0 && high - value > reach ? -1 : 0;
    if (turn !== 0) [swings, heading, low, high] = [swings + 1, turn, value, value];
  }
  return swings;
}
