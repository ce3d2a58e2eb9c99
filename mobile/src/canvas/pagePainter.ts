import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import {
  boxesOverlap,
  PAGE_BOX,
  type Box,
  type IndexedStroke,
  type InkPage,
  type Stroke,
} from '@whiteboard/ink';
import { paintBackground, type Background } from './background';
import type { LiveInk } from './liveInk';
import { PAPER } from './look';
import { fillPaint, inkPaint } from './paints';
import { PathCache } from './paths';

export const byOrder = (a: IndexedStroke, b: IndexedStroke): number => a.stroke.order - b.stroke.order;

/** Lines are a whole number of pixels wide and start on a pixel, so they are crisp at every zoom. */
function paintGrid(canvas: SkCanvas, region: Box, scale: number, lineWidth: number) {
  const width = lineWidth / scale;
  for (const [color, step] of [
    [PAPER.line, PAPER.square],
    [PAPER.heavyLine, PAPER.square * PAPER.squaresPerHeavyLine],
  ] as const) {
    const paint = fillPaint(color);
    const eachLine = (from: number, length: number, line: (at: number) => Box) => {
      for (let at = Math.max(1, Math.floor(from / step)) * step; at <= from + length + width; at += step)
        canvas.drawRect(line(Math.round(at * scale) / scale), paint);
    };
    eachLine(region.x, region.width, (x) => ({ ...region, x, width }));
    eachLine(region.y, region.height, (y) => ({ ...region, y, height: width }));
  }
}

/** Paints what the tiles hold. From the bottom up: paper, the problem's image, highlighter, pen. */
export class PagePainter {
  background: Background | undefined;
  liveInk: LiveInk | undefined;
  /** Settled strokes drawn so far. */
  pathsDrawn = 0;
  private readonly paths = new PathCache();

  constructor(private readonly page: InkPage) {}

  /** The canvas is in page units, at `scale` pixels each, and clipped to the region. */
  paintRegion(canvas: SkCanvas, region: Box, scale: number, lineWidth: number): void {
    const { background, liveInk } = this;
    const pastEdge = region.x + region.width > PAGE_BOX.width || region.y + region.height > PAGE_BOX.height;
    if (pastEdge) canvas.drawPaint(fillPaint(PAPER.desk));
    canvas.clipRect(PAGE_BOX, ClipOp.Intersect, false);
    canvas.drawPaint(fillPaint(PAPER.sheet));
    paintGrid(canvas, region, scale, lineWidth);
    if (background && boxesOverlap(background.box, region)) paintBackground(canvas, background);
    const entries = this.page.search(region).sort(byOrder);
    for (const tool of ['highlighter', 'pen'] as const) {
      for (const { stroke } of entries) if (stroke.tool === tool) this.paintStroke(canvas, stroke);
      if (liveInk?.live.nib.tool === tool) liveInk.paintInTile(canvas, region);
    }
  }

  paintStroke(canvas: SkCanvas, stroke: Stroke): void {
    this.pathsDrawn++;
    canvas.drawPath(this.paths.pathOf(stroke), inkPaint(stroke));
  }

  /** True when painting the stroke over finished tiles looks the same as painting it in its turn. */
  canGoOnTop({ stroke, bounds }: IndexedStroke): boolean {
    const covers = ({ stroke: other }: IndexedStroke) =>
      other.order > stroke.order && other.tool === 'pen' && other.color !== stroke.color;
    return stroke.tool === 'pen' && !this.page.search(bounds).some(covers);
  }

  dispose(): void {
    this.paths.dispose();
    this.liveInk?.dispose();
  }
}
