import { POINT_STRIDE, type Box, type Stroke } from '../types';

export type Point = readonly [x: number, y: number];
export type Path = readonly Point[];

const EVEN_PRESSURE = 0.5;
/** Renderers smooth between samples, so a corner stays sharp only when samples are close. */
const SAMPLE_GAP = 2;

export function pathOf({ points }: Stroke): Point[] {
  const path: Point[] = [];
  for (let i = 0; i < points.length; i += POINT_STRIDE) path.push([points[i]!, points[i + 1]!]);
  return path;
}

/** Calls `visit` at the path's points and at most `gap` apart between them, until it returns false. */
export function everyAlong(path: Path, gap: number, visit: (x: number, y: number) => boolean): boolean {
  let previous = path[0];
  if (previous && !visit(previous[0], previous[1])) return false;
  for (let i = 1; previous && i < path.length; i++) {
    const [fromX, fromY] = previous;
    const [x, y] = (previous = path[i]!);
    const steps = Math.ceil(Math.hypot(x - fromX, y - fromY) / gap);
    for (let step = 1; step <= steps; step++) {
      if (!visit(fromX + ((x - fromX) * step) / steps, fromY + ((y - fromY) * step) / steps)) return false;
    }
  }
  return true;
}

export function resample(path: Path, gap: number): Point[] {
  const samples: Point[] = [];
  everyAlong(path, gap, (x, y) => samples.push([x, y]) > 0);
  return samples;
}

export function strokeAlong(path: Path, pen: Pick<Stroke, 'id' | 'color' | 'width'>): Stroke {
  const points = resample(path, SAMPLE_GAP).flatMap(([x, y]) => [x, y, EVEN_PRESSURE]);
  return { ...pen, tool: 'pen', points: Float32Array.from(points) };
}

export function boxAround(path: Path, margin = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of path) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {
    x: left - margin,
    y: top - margin,
    width: right - left + 2 * margin,
    height: bottom - top + 2 * margin,
  };
}

/** An elliptical arc. Degrees run clockwise on the page, from three o'clock. */
export function arc([x, y]: Point, radiusX: number, radiusY: number, from: number, to: number): Point[] {
  const steps = Math.max(1, Math.ceil(Math.abs(to - from) / 12));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

export function placed(path: Path, [originX, originY]: Point, scale: number): Point[] {
  return path.map(([x, y]) => [originX + x * scale, originY + y * scale]);
}

export function encloses(outline: Path, [x, y]: Point): boolean {
  let inside = false;
  outline.forEach(([toX, toY], i) => {
    const [fromX, fromY] = outline.at(i - 1)!;
    if (fromY > y !== toY > y && x < fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY)) inside = !inside;
  });
  return inside;
}
