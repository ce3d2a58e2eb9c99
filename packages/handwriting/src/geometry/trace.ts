import { clamp } from '@whiteboard/ink';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** x and y in turn. */
export type Path = number[];

/** A stroke with evenly spaced points, so that the pen's speed and sample rate make no difference. */
export interface Trace extends Bounds {
  path: Path;
  length: number;
}

export const widthOf = (bounds: Bounds): number => bounds.right - bounds.left;
export const heightOf = (bounds: Bounds): number => bounds.bottom - bounds.top;
export const sizeOf = (bounds: Bounds): number => Math.max(widthOf(bounds), heightOf(bounds));
export const middleX = (bounds: Bounds): number => (bounds.left + bounds.right) / 2;
export const middleY = (bounds: Bounds): number => (bounds.top + bounds.bottom) / 2;
export const gapAcross = (a: Bounds, b: Bounds): number => Math.max(a.left - b.right, b.left - a.right);
export const gapDown = (a: Bounds, b: Bounds): number => Math.max(a.top - b.bottom, b.top - a.bottom);
export const distance = (dx: number, dy: number): number => Math.sqrt(dx * dx + dy * dy);

export function boundsOfPaths(paths: readonly Path[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of paths) {
    for (let i = 0; i < path.length; i += 2) {
      const x = path[i]!;
      const y = path[i + 1]!;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  return { left, top, right, bottom };
}

export function around(all: readonly Bounds[]): Bounds {
  let { left, top, right, bottom } = all[0]!;
  for (const bounds of all) {
    left = Math.min(left, bounds.left);
    top = Math.min(top, bounds.top);
    right = Math.max(right, bounds.right);
    bottom = Math.max(bottom, bounds.bottom);
  }
  return { left, top, right, bottom };
}

export function lengthOf(path: Path): number {
  let length = 0;
  for (let i = 2; i < path.length; i += 2)
    length += distance(path[i]! - path[i - 2]!, path[i + 1]! - path[i - 1]!);
  return length;
}

export function resample(path: Path, count: number): Path {
  const step = lengthOf(path) / (count - 1);
  const even = [path[0]!, path[1]!];
  let ahead = step;
  for (let i = 2; i < path.length; i += 2) {
    const dx = path[i]! - path[i - 2]!;
    const dy = path[i + 1]! - path[i - 1]!;
    const length = distance(dx, dy);
    for (; ahead < length && even.length < 2 * count - 2; ahead += step) {
      even.push(path[i - 2]! + (dx * ahead) / length, path[i - 1]! + (dy * ahead) / length);
    }
    ahead -= length;
  }
  while (even.length < 2 * count) even.push(path[path.length - 2]!, path[path.length - 1]!);
  return even;
}

const POINTS_ACROSS = 12;
const MAX_POINTS = 64;

export function toTrace(path: Path): Trace {
  const { left, top, right, bottom } = boundsOfPaths([path]);
  const length = lengthOf(path);
  const size = Math.max(right - left, bottom - top);
  const count = size > 0 ? clamp(Math.round((POINTS_ACROSS * length) / size), 2, MAX_POINTS) : 2;
  return { left, top, right, bottom, length, path: resample(path, count) };
}

export function quantile(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * share)]!;
}

/** About the height of a line's digits. Bars, dots and the odd tall bracket have no say. */
export function writingSize(traces: readonly Trace[]): number {
  const tall = quantile(traces.map(heightOf), 0.9);
  const heights = traces
    .filter((trace) => heightOf(trace) > Math.max(0.2 * tall, 0.25 * widthOf(trace)))
    .map(heightOf);
  if (heights.length === 0) return quantile(traces.map(sizeOf), 0.5) || 1;
  return (quantile(heights, 0.3) + quantile(heights, 0.5) + quantile(heights, 0.7)) / 3;
}
