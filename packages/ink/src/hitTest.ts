import { boxBetween, inflateBox, type Point } from './box';
import type { InkPage } from './page';
import { nibRadius } from './stroke';
import type { IndexedStroke } from './strokeIndex';
import { POINT_STRIDE, type Stroke } from './types';

/** A long diagonal sweep is searched in pieces, since its own box would cover far more ink. */
const SWEEP_PIECE = 48;
const LASSO_SAMPLES = 9;
const LASSO_BAND = 8;

function distanceSquared(x: number, y: number, ax: number, ay: number, bx: number, by: number): number {
  const dx = bx - ax;
  const dy = by - ay;
  const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
  const t = along < 0 ? 0 : along > 1 ? 1 : along;
  const offX = ax + t * dx - x;
  const offY = ay + t * dy - y;
  return offX * offX + offY * offY;
}

function segmentNearSweep(
  ax: number,
  ay: number,
  bx: number,
  by: number,
  from: Point,
  to: Point,
  reach: number,
) {
  const { x: px, y: py } = from;
  const { x: qx, y: qy } = to;
  const crosses =
    ((bx - ax) * (py - ay) - (by - ay) * (px - ax)) * ((bx - ax) * (qy - ay) - (by - ay) * (qx - ax)) < 0 &&
    ((qx - px) * (ay - py) - (qy - py) * (ax - px)) * ((qx - px) * (by - py) - (qy - py) * (bx - px)) < 0;
  const limit = reach * reach;
  return (
    crosses ||
    distanceSquared(bx, by, px, py, qx, qy) <= limit ||
    distanceSquared(ax, ay, px, py, qx, qy) <= limit ||
    distanceSquared(px, py, ax, ay, bx, by) <= limit ||
    distanceSquared(qx, qy, ax, ay, bx, by) <= limit
  );
}

function touchesSweep(stroke: Stroke, from: Point, to: Point, radius: number): boolean {
  const { points } = stroke;
  const margin = radius + nibRadius(stroke, 1);
  const left = Math.min(from.x, to.x) - margin;
  const right = Math.max(from.x, to.x) + margin;
  const top = Math.min(from.y, to.y) - margin;
  const bottom = Math.max(from.y, to.y) + margin;
  let ax = points[0]!;
  let ay = points[1]!;
  for (let i = 0, end = points.length; i < end; i += POINT_STRIDE) {
    const bx = points[i]!;
    const by = points[i + 1]!;
    const clear =
      (ax < left && bx < left) ||
      (ax > right && bx > right) ||
      (ay < top && by < top) ||
      (ay > bottom && by > bottom);
    if (!clear && segmentNearSweep(ax, ay, bx, by, from, to, radius + nibRadius(stroke, points[i + 2]!)))
      return true;
    ax = bx;
    ay = by;
  }
  return false;
}

/** The strokes whose ink a disc of `radius` touches on its way from one point to another. */
export function strokesSwept(page: InkPage, from: Point, to: Point, radius: number): IndexedStroke[] {
  const pieces = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / SWEEP_PIECE));
  const hit = new Set<IndexedStroke>();
  let start = from;
  for (let piece = 1; piece <= pieces; piece++) {
    const t = piece / pieces;
    const end = { x: from.x + (to.x - from.x) * t, y: from.y + (to.y - from.y) * t };
    for (const entry of page.search(inflateBox(boxBetween(start, end), radius)))
      if (!hit.has(entry) && touchesSweep(entry.stroke, start, end, radius)) hit.add(entry);
    start = end;
  }
  return [...hit];
}

/** A winding test against only the edges at the point's height, so that a loop drawn twice still holds. */
function insideTest(loop: readonly Point[]): (x: number, y: number) => boolean {
  const bands = new Map<number, [Point, Point][]>();
  loop.forEach((a, i) => {
    const b = loop[(i + 1) % loop.length]!;
    const last = Math.floor(Math.max(a.y, b.y) / LASSO_BAND);
    for (let band = Math.floor(Math.min(a.y, b.y) / LASSO_BAND); band <= last; band++) {
      if (!bands.has(band)) bands.set(band, []);
      bands.get(band)!.push([a, b]);
    }
  });
  return (x, y) => {
    let winding = 0;
    for (const edge of bands.get(Math.floor(y / LASSO_BAND)) ?? []) {
      const a = edge[0];
      const b = edge[1];
      if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x))
        winding += b.y > a.y ? 1 : -1;
    }
    return winding !== 0;
  };
}

function mostlyInside({ points }: Stroke, inside: (x: number, y: number) => boolean): boolean {
  const last = points.length / POINT_STRIDE - 1;
  let balance = 0;
  for (let left = LASSO_SAMPLES - 1; left >= 0 && Math.abs(balance) <= left + 1; left--) {
    // Between samples too: a quick dash may have only its two ends.
    const at = (last * left) / (LASSO_SAMPLES - 1);
    const a = Math.floor(at) * POINT_STRIDE;
    const b = Math.ceil(at) * POINT_STRIDE;
    const t = at % 1;
    const x = points[a]! + (points[b]! - points[a]!) * t;
    const y = points[a + 1]! + (points[b + 1]! - points[a + 1]!) * t;
    balance += inside(x, y) ? 1 : -1;
  }
  return balance > 0;
}

/** The strokes that lie mostly inside a loop, which is closed from its last point to its first. */
export function strokesInLoop(page: InkPage, loop: readonly Point[]): IndexedStroke[] {
  if (loop.length < 3) return [];
  const low = loop.reduce((a, b) => ({ x: Math.min(a.x, b.x), y: Math.min(a.y, b.y) }));
  const high = loop.reduce((a, b) => ({ x: Math.max(a.x, b.x), y: Math.max(a.y, b.y) }));
  const inside = insideTest(loop);
  return page.search(boxBetween(low, high)).filter(({ stroke }) => mostlyInside(stroke, inside));
}
