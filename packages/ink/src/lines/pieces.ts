import type { Point } from '../box';
import { POINT_STRIDE, type Stroke } from '../types';

export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A pen stroke reduced to what line finding needs. The rules measure in digit heights, on a levelled page. */
export interface Piece extends Extent {
  /** Position in the order of writing. */
  order: number;
  x: number;
  y: number;
  width: number;
  height: number;
  /** Height of the ink at the stroke's left and right ends. */
  leftY: number;
  rightY: number;
  /** How far the pen moved across, plus how far it moved up and down. */
  travel: number;
  /** A straight, roughly level stroke: a minus, a fraction bar, half of an equals sign. */
  isDash: boolean;
  /** The side that both ends of the stroke point to, as a bracket's do. */
  opensTo: 'left' | 'right' | undefined;
}

export const DASH_MAX_SLOPE = 0.45;
const DASH_MAX_THICKNESS = 0.3;

export const byOrder = (a: Piece, b: Piece): number => a.order - b.order;
export const overlapX = (a: Extent, b: Extent): number => Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX);
export const overlapY = (a: Extent, b: Extent): number => Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY);

export const widthOf = (extent: Extent): number => extent.maxX - extent.minX;
export const heightOf = (extent: Extent): number => extent.maxY - extent.minY;
export const sizeOf = (piece: Piece): number => Math.max(piece.width, piece.height);
/** Dashes and dots say little about where writing is. */
export const isSymbol = (piece: Piece): boolean => !piece.isDash && piece.height > 0.3;
export const pointExtent = ({ x, y }: Point): Extent => ({ minX: x, maxX: x, minY: y, maxY: y });
export const holds = (extent: Extent, { x, y }: Point): boolean =>
  x >= extent.minX && x <= extent.maxX && y >= extent.minY && y <= extent.maxY;

/** The width that at least one of the parts takes up. */
export function coveredWidth(parts: readonly Pick<Extent, 'minX' | 'maxX'>[]): number {
  let [covered, reach] = [0, -Infinity];
  for (const { minX, maxX } of [...parts].sort((a, b) => a.minX - b.minX)) {
    covered += Math.max(0, maxX - Math.max(minX, reach));
    reach = Math.max(reach, maxX);
  }
  return covered;
}

export function grow(extent: Extent, x: number, y: number): Extent {
  return { minX: extent.minX - x, minY: extent.minY - y, maxX: extent.maxX + x, maxY: extent.maxY + y };
}

export function extentOf(parts: readonly Extent[]): Extent {
  const all = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const part of parts) {
    all.minX = Math.min(all.minX, part.minX);
    all.minY = Math.min(all.minY, part.minY);
    all.maxX = Math.max(all.maxX, part.maxX);
    all.maxY = Math.max(all.maxY, part.maxY);
  }
  return all;
}

/** Whether `raised` stands where an exponent of `base` would. */
export function isExponentOf(raised: Extent, base: Piece): boolean {
  const space = raised.minX - base.maxX;
  const isAbove = raised.minY < base.minY && raised.maxY < base.y + 0.1 && base.minY - raised.maxY < 0.6;
  return !base.isDash && space > -0.25 && space < 0.7 && isAbove;
}

/** Where a dash passes at `x`. */
export function dashY(dash: Piece, x: number): number {
  const along = dash.width > 0 ? Math.min(1, Math.max(0, (x - dash.minX) / dash.width)) : 0;
  return dash.leftY + along * (dash.rightY - dash.leftY);
}

/** Measures a stroke after turning the page back by `slant` radians and dividing by `unit`. */
export function measure({ points }: Stroke, order: number, unit: number, slant: number): Piece {
  const cos = Math.cos(slant) / unit;
  const sin = Math.sin(slant) / unit;
  let [minX, minY, maxX, maxY, leftY, rightY] = [Infinity, Infinity, -Infinity, -Infinity, 0, 0];
  let [travel, lastX, lastY] = [0, 0, 0];
  for (let at = 0; at + 1 < points.length; at += POINT_STRIDE) {
    const x = points[at]! * cos + points[at + 1]! * sin;
    const y = points[at + 1]! * cos - points[at]! * sin;
    if (at > 0) travel += (x > lastX ? x - lastX : lastX - x) + (y > lastY ? y - lastY : lastY - y);
    lastX = x;
    lastY = y;
    if (x < minX) {
      minX = x;
      leftY = y;
    }
    if (x > maxX) {
      maxX = x;
      rightY = y;
    }
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  const width = maxX - minX;
  const height = maxY - minY;
  const rise = Math.abs(rightY - leftY);
  const isDash =
    height < DASH_MAX_SLOPE * width &&
    height - rise < DASH_MAX_THICKNESS + 0.02 * width &&
    rise < DASH_MAX_THICKNESS + 0.3 * width;
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  const last = points.length - POINT_STRIDE;
  const startsRight = points[0]! * cos + points[1]! * sin > x;
  const endsRight = points[last]! * cos + points[last + 1]! * sin > x;
  const opensTo = startsRight !== endsRight ? undefined : startsRight ? 'right' : 'left';
  return { opensTo, order, minX, minY, maxX, maxY, x, y, width, height, leftY, rightY, travel, isDash };
}

export function quantile(values: readonly number[], share: number): number | undefined {
  return Float64Array.from(values).sort()[Math.ceil(share * (values.length - 1))];
}
