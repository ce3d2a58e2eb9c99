import type { SkPath } from '@shopify/react-native-skia';
import {
  boundsOfStrokes,
  inflateBox,
  POINT_STRIDE,
  type Box,
  type Point,
  type Stroke,
} from '@whiteboard/ink';
import { MARK_COLOR } from '@whiteboard/ink/marks';
import type { OverlayPainter } from '../../canvas/pageRenderer';
import { fillPaint } from '../../canvas/paints';
import { outlinePath } from '../../canvas/paths';
import { MIN_TARGET } from '../../lib/theme';
import type { TutorMark } from '../../storage/tutorRequests';

const OPACITY = { current: 1, outdated: 0.35, focus: 0.08 };
const FOCUS_MARGIN = 6;
/** In points. A long mark takes only taps on its own line, so that a finger can still dot an i inside a ring. */
const LINE_REACH = 8;

/** The strokes as far as a pen has got that draws them one after another. */
export function drawnSoFar(strokes: readonly Stroke[], progress: number): readonly Stroke[] {
  if (progress >= 1) return strokes;
  return strokes.flatMap((stroke, index) => {
    const share = Math.min(1, progress * strokes.length - index);
    const samples = Math.floor((share * stroke.points.length) / POINT_STRIDE);
    return samples > 0 ? { ...stroke, points: stroke.points.subarray(0, samples * POINT_STRIDE) } : [];
  });
}

/** Outlines are swapped only while painting, when no frame can still be using the old ones. */
let outlined: { strokes: readonly Stroke[]; paths: SkPath[] } | undefined;

export function marksPainter(strokes: readonly Stroke[], outdated: boolean, focus?: Box): OverlayPainter {
  return (canvas) => {
    if (outlined?.strokes !== strokes) {
      for (const path of outlined?.paths ?? []) path.dispose();
      outlined = { strokes, paths: strokes.map(outlinePath) };
    }
    if (focus) canvas.drawRect(inflateBox(focus, FOCUS_MARGIN), fillPaint(MARK_COLOR, OPACITY.focus));
    const paint = fillPaint(MARK_COLOR, OPACITY[outdated ? 'outdated' : 'current']);
    for (const path of outlined.paths) canvas.drawPath(path, paint);
  };
}

export function centreOf({ strokes }: TutorMark): Point {
  const { x, y, width, height } = boundsOfStrokes(strokes)!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The nearest mark within reach of a tap. */
export function markAt(
  marks: readonly TutorMark[],
  { x, y }: Point,
  pointsPerUnit: number,
): TutorMark | undefined {
  let nearest: { mark: TutorMark; distance: number } | undefined;
  for (const mark of marks) {
    const centre = centreOf(mark);
    const isBadge = ['tick', 'arrow', 'pin'].includes(mark.shape);
    const onBadge = isBadge && Math.hypot(centre.x - x, centre.y - y) * pointsPerUnit <= MIN_TARGET / 2;
    for (const { points } of mark.strokes) {
      for (let i = 0; i < points.length; i += POINT_STRIDE) {
        const distance = Math.hypot(points[i]! - x, points[i + 1]! - y) * pointsPerUnit;
        if ((onBadge || distance <= LINE_REACH) && distance < (nearest?.distance ?? Infinity))
          nearest = { mark, distance };
      }
    }
  }
  return nearest?.mark;
}
