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
  /** A straight, roughly level stroke: a minus, a fraction bar, half of an equals sign. */
  isDash: boolean;
  /** The side that both ends of the stroke point to, as a bracket's do. */
  opensTo: 'left' | 'right' | undefined;
}

const DASH_MAX_SLOPE = 0.45;
const DASH_MAX_THICKNESS = 0.3;

export const byOrder = (a: Piece, b: Piece): number => a.order - b.order;
export const overlapX = (a: Extent, b: Extent): number => Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX);
export const overlapY = (a: Extent, b: Extent): number => Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY);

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
  for (let at = 0; at + 1 < points.length; at += POINT_STRIDE) {
    const x = points[at]! * cos + points[at + 1]! * sin;
    const y = points[at + 1]! * cos - points[at]! * sin;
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
  return { opensTo, order, minX, minY, maxX, maxY, x, y, width, height, leftY, rightY, isDash };
}

export function quantile(values: readonly number[], share: number): number | undefined {
  return Float64Array.from(values).sort()[Math.ceil(share * (values.length - 1))];
}

/** The height of a digit in this hand. Dashes and dots say nothing about it, and brackets are too tall. */
export function digitHeight(pieces: readonly Piece[]): number {
  const upright = pieces.filter((piece) => piece.height > DASH_MAX_SLOPE * piece.width);
  const heights = upright.map((piece) => piece.height);
  const rough = quantile(heights, 0.75) ?? 0;
  const usual = heights.filter((height) => height > 0.4 * rough);
  const widths = pieces.map((piece) => piece.width);
  return quantile(usual, 0.75) ?? (quantile(widths, 0.5) || 1);
}
