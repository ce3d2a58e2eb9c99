import { FilterMode, MipmapMode, PaintStyle, Skia } from '@shopify/react-native-skia';
import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import { inflateBox, inPaintOrder, type Board, type Box, type Point, type Selection } from '@whiteboard/ink';
import { colors } from '../lib/theme';
import { byOrder, type PagePainter } from './pagePainter';
import { fillPaint } from './paints';
import { renderBox } from './renderPage';

/** In points. */
const OUTLINE = { width: 1.5, dash: 6, gap: 4, margin: 6, corner: 6 };
const TINT_OPACITY = 0.08;
const LONGEST_LIFTED_SIDE = 2048;

function withOutline(unit: number, draw: (paint: SkPaint) => void) {
  const paint = fillPaint(colors.strong).copy();
  const dashes = Skia.PathEffect.MakeDash([OUTLINE.dash * unit, OUTLINE.gap * unit]);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(OUTLINE.width * unit);
  paint.setPathEffect(dashes);
  draw(paint);
  paint.dispose();
  dashes.dispose();
}

function paintSelectionBox(canvas: SkCanvas, box: Box, unit: number) {
  const corner = OUTLINE.corner * unit;
  const frame = { rect: inflateBox(box, OUTLINE.margin * unit), rx: corner, ry: corner };
  canvas.drawRRect(frame, fillPaint(colors.accent, TINT_OPACITY));
  withOutline(unit, (paint) => canvas.drawRRect(frame, paint));
}

function paintLoop(canvas: SkCanvas, points: readonly Point[], unit: number) {
  const path = Skia.Path.Polygon([...points], false);
  withOutline(unit, (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

/** Paints what the eraser and the lasso show over the page. */
export class ToolPreview {
  /** A dragged selection is one picture, however many strokes it holds. */
  private lifted: { selection: Selection; image: SkImage; box: Box } | undefined;

  constructor(private readonly painter: PagePainter) {}

  /** The canvas is in page units. */
  paint(canvas: SkCanvas, { preview, selection, camera }: Board): void {
    const unit = 1 / camera.transform.scale;
    if (preview?.kind === 'drag') {
      const { image, box } = this.lift(preview.selection, camera.viewport.pixelRatio / unit);
      const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
      canvas.save();
      canvas.translate(preview.dx, preview.dy);
      canvas.drawImageRectOptions(image, whole, box, FilterMode.Linear, MipmapMode.None);
      paintSelectionBox(canvas, preview.selection.box, unit);
      canvas.restore();
      return;
    }
    this.dispose();
    if (selection) paintSelectionBox(canvas, selection.box, unit);
    if (preview?.kind === 'loop') paintLoop(canvas, preview.points, unit);
    if (preview?.kind === 'eraser')
      canvas.drawCircle(preview.at.x, preview.at.y, preview.radius, fillPaint(colors.muted, 0.3));
  }

  dispose(): void {
    this.lifted?.image.dispose();
    this.lifted = undefined;
  }

  private lift(selection: Selection, viewScale: number) {
    if (this.lifted?.selection === selection) return this.lifted;
    this.dispose();
    const { box, entries } = selection;
    const scale = Math.min(viewScale, LONGEST_LIFTED_SIDE / Math.max(box.width, box.height));
    const strokes = inPaintOrder([...entries].sort(byOrder).map(({ stroke }) => stroke));
    const image = renderBox(box, scale, (canvas) => {
      for (const stroke of strokes) this.painter.paintStroke(canvas, stroke);
    });
    return (this.lifted = { selection, image, box });
  }
}
