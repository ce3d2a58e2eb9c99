import type { SkCanvas } from '@shopify/react-native-skia';
import { inPaintOrder, type Stroke } from '@whiteboard/ink';
import { inkPaint } from './paints';
import { outlinePath } from './paths';

/** Paints strokes in page units, highlighter below pen. */
export function paintStrokes(canvas: SkCanvas, strokes: readonly Stroke[]): void {
  for (const stroke of inPaintOrder(strokes)) {
    const path = outlinePath(stroke);
    canvas.drawPath(path, inkPaint(stroke));
    path.dispose();
  }
}
