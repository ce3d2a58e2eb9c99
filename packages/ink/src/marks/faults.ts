import { PAGE_SIZE, type Box, type Stroke } from '../types';
import { boxAround, pathOf, resample, type Point } from './paths';
import type { PlacedMark } from './placeMarks';

export type MarkFault = 'covers ink' | 'covers a mark' | 'leaves the page';

const apart = (a: Box, b: Box): boolean =>
  a.x > b.x + b.width || b.x > a.x + a.width || a.y > b.y + b.height || b.y > a.y + a.height;

function distanceToSegment([x, y]: Point, [fromX, fromY]: Point, [toX, toY]: Point): number {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const along = Math.min(1, Math.max(0, ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x - fromX - along * dx, y - fromY - along * dy);
}

export function strokesTouch(a: Stroke, b: Stroke): boolean {
  const [first, second] = [pathOf(a), pathOf(b)];
  if (apart(boxAround(first, a.width / 2), boxAround(second, b.width / 2))) return false;
  const reach = (a.width + b.width) / 2;
  return resample(first, 0.5).some((point) =>
    second.some((to, i) => distanceToSegment(point, second[i - 1] ?? to, to) < reach),
  );
}

/** Judges placed marks by true distances, sharing no bitmap with the placement. For tests and evaluation. */
export function faultsOf(marks: readonly PlacedMark[], ink: readonly Stroke[]): MarkFault[] {
  const offPage = (stroke: Stroke): boolean => {
    const { x, y, width, height } = boxAround(pathOf(stroke), stroke.width / 2);
    return x < 0 || y < 0 || x + width > PAGE_SIZE.width || y + height > PAGE_SIZE.height;
  };
  return marks.flatMap(({ strokes }, index) => {
    const touches = (others: readonly Stroke[]): boolean =>
      strokes.some((stroke) => others.some((other) => strokesTouch(stroke, other)));
    const faults: MarkFault[] = [];
    if (touches(ink)) faults.push('covers ink');
    if (touches(marks.slice(0, index).flatMap((mark) => mark.strokes))) faults.push('covers a mark');
    if (strokes.some(offPage)) faults.push('leaves the page');
    return faults;
  });
}
