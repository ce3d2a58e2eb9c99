import { boundsOfStrokes, clamp, PAGE_SIZE, POINT_STRIDE, type Stroke } from '@whiteboard/ink';

/** More than a thumbnail's pixels can tell apart. */
const MOST_STROKES = 1200;
const SEGMENTS_PER_STROKE = 6;
const MARGIN = 40;

export interface Sketch {
  /** The part of the page that is shown, from its top left corner, in page units. */
  width: number;
  height: number;
  /** An SVG path for each colour. */
  lines: [color: string, path: string][];
}

function roughPath({ points }: Stroke): string {
  const last = points.length / POINT_STRIDE - 1;
  const corners = Array.from({ length: SEGMENTS_PER_STROKE + 1 }, (_, step) => {
    const at = Math.round((last * step) / SEGMENTS_PER_STROKE) * POINT_STRIDE;
    return `${Math.round(points[at]!)} ${Math.round(points[at + 1]!)}`;
  });
  return `M${corners.join('L')}`;
}

/** A page's ink, simplified for a thumbnail. A page that is little used is shown closer up. */
export function sketchOf(strokes: readonly Stroke[]): Sketch {
  const stride = Math.ceil(strokes.length / MOST_STROKES);
  const shown = strokes.filter((_, index) => index % stride === 0);
  const paths = new Map<string, string>();
  for (const stroke of shown) paths.set(stroke.color, (paths.get(stroke.color) ?? '') + roughPath(stroke));
  const { x = 0, y = 0, width = 0, height = 0 } = boundsOfStrokes(shown) ?? {};
  const used = Math.max((x + width + MARGIN) / PAGE_SIZE.width, (y + height + MARGIN) / PAGE_SIZE.height);
  const share = clamp(used, 0.5, 1);
  return { width: PAGE_SIZE.width * share, height: PAGE_SIZE.height * share, lines: [...paths] };
}
