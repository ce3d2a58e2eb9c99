import { clamp, unionBoxes } from './box';
import { POINT_STRIDE, type Box, type Stroke } from './types';

/**
 * Samples are snapped to the stored grid as they arrive, so that neither pen-up nor a reload moves ink.
 * At 4× the snap is under a fifth of a point.
 */
export const STEPS_PER_UNIT = 16;
export const PRESSURE_STEPS = 64;
export const NEUTRAL_PRESSURE = 0.5;
export const HIGHLIGHTER_OPACITY = 0.35;

export type Nib = Pick<Stroke, 'tool' | 'color' | 'width'>;
export type StrokeShape = Pick<Stroke, 'tool' | 'width' | 'points'>;

/** A stroke in its place on a page. */
export interface PageStroke extends Stroke {
  /** Unique on the page. Within a tool's layer, a higher order is painted later. */
  order: number;
  createdRevision: number;
}

export const snapToGrid = (units: number): number => Math.round(units * STEPS_PER_UNIT) / STEPS_PER_UNIT;

export const snapPressure = (pressure: number): number =>
  Math.round(clamp(pressure, 0, 1) * PRESSURE_STEPS) / PRESSURE_STEPS;

/** The lightest touch still leaves 60% of the width, so that dots and dashes stay visible. */
export function nibRadius({ tool, width }: Pick<Stroke, 'tool' | 'width'>, pressure: number): number {
  return tool === 'pen' ? width * (0.3 + 0.4 * pressure) : width / 2;
}

/** The box around a stroke's ink, at its widest nib. */
export function strokeBounds(stroke: StrokeShape): Box {
  const { points } = stroke;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let i = 0; i < points.length; i += POINT_STRIDE) {
    const x = points[i]!;
    const y = points[i + 1]!;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  const radius = nibRadius(stroke, 1);
  return {
    x: left - radius,
    y: top - radius,
    width: right - left + 2 * radius,
    height: bottom - top + 2 * radius,
  };
}

export function boundsOfStrokes(strokes: readonly StrokeShape[]): Box | undefined {
  return strokes.length > 0 ? strokes.map(strokeBounds).reduce(unionBoxes) : undefined;
}

export function translateStroke<T extends Stroke>(stroke: T, dx: number, dy: number): T {
  const points = stroke.points.slice();
  for (let i = 0; i < points.length; i += POINT_STRIDE) {
    points[i]! += dx;
    points[i + 1]! += dy;
  }
  return { ...stroke, points };
}

/** Highlighter first, then pen, each in the order given. */
export function inPaintOrder<T extends Pick<Stroke, 'tool'>>(strokes: readonly T[]): T[] {
  return [...strokes.filter(({ tool }) => tool !== 'pen'), ...strokes.filter(({ tool }) => tool === 'pen')];
}
