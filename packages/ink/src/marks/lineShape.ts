import type { Box, Stroke } from '../types';
import { boxAround, pathOf, resample, type Path, type Point } from './paths';

const MAX_SLOPE = 0.3;
const SLOPE_STEP = 0.02;

/** Where a line of writing lies. A slanted line's box says little about where it starts and ends. */
export interface LineShape {
  points: Path;
  box: Box;
  slope: number;
  /** The ink's box once the slope is sheared out: a point's height there is `y - slope * x`. */
  level: Box;
  /** The middle of the writing at each end. */
  start: Point;
  end: Point;
  /** Half the width of the line's broadest stroke. */
  inkRadius: number;
}

const levelled = (points: Path, slope: number): Box => boxAround(points.map(([x, y]) => [x, y - slope * x]));

/** The slope at which the line is thinnest. Thickness is convex in the slope, so it walks downhill. */
function slopeOf(points: Path, box: Box): number {
  // A short line that ends in an exponent only looks slanted.
  if (box.width < 3 * box.height) return 0;
  let slope = 0;
  let thickness = box.height;
  for (const step of [SLOPE_STEP, -SLOPE_STEP]) {
    while (Math.abs(slope + step) <= MAX_SLOPE) {
      const next = levelled(points, slope + step).height;
      if (next >= thickness) break;
      thickness = next;
      slope += step;
    }
  }
  return slope;
}

export function shapeOf(line: readonly Stroke[]): LineShape {
  const points = line.flatMap((stroke) => resample(pathOf(stroke), 12));
  const box = boxAround(points);
  const slope = slopeOf(points, box);
  const level = levelled(points, slope);
  const middleNear = (edge: number): Point => {
    const near = boxAround(points.filter(([x]) => Math.abs(x - edge) <= 1 + 1.5 * level.height));
    return [edge, near.y + near.height / 2];
  };
  return {
    points,
    box,
    slope,
    level,
    start: middleNear(box.x),
    end: middleNear(box.x + box.width),
    inkRadius: line.reduce((radius, stroke) => Math.max(radius, stroke.width / 2), 0),
  };
}

/** The height of a usual symbol, which sets the size of everything drawn beside the writing. */
export function writingHeight(ink: readonly Stroke[]): number {
  const heights = ink.map((stroke) => boxAround(pathOf(stroke)).height).sort((a, b) => a - b);
  return heights[Math.floor(heights.length * 0.75)] ?? 0;
}
